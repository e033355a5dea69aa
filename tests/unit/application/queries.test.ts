import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { saveDream } from '@/application/dreams';
import { upTo, within } from '@/application/queries/conditions';
import { searchDreams } from '@/application/queries/dreamSearch';
import { readLatestMood } from '@/application/queries/mood';
import { lastDays, toDay, toIsoDate } from '@/domain/calendar';
import { stampAt } from '@/domain/datetime';

import { aDream, aMood } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';
import { startOnStandIns } from '../../support/standIns';

const TODAY = toDay('2026-06-10');

test('a range takes in the whole of its first and last days, and nothing else', async () => {
  const moodEntries = ['07T23:59', '08T00:00', '10T23:59', '11T00:00'].map((time, place) =>
    aMood(`2026-06-${time}:00+02:00`, place + 1),
  );
  const { repository } = await startOnStandIns({ journal: { moodEntries } });
  const levels = async (timestamp) =>
    (await repository.list('moodEntries', { where: { timestamp } })).map(({ level }) => level);
  expect(await levels(within(lastDays(3, TODAY)))).toEqual([2, 3]);
  expect(await levels(upTo(TODAY))).toEqual([1, 2, 3]);
});

test('the last mood is the one at the latest instant, whatever the clocks showed', () => {
  const anyEntry = fc.tuple(fc.integer({ min: 0, max: 60 }), fc.constantFrom(-720, 60, 120, 840));
  return fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(anyEntry, { minLength: 1, selector: ([hour]) => hour }),
      async (entries) => {
        const moodEntries = entries.map(([hour, offset]) =>
          aMood(
            stampAt(Date.UTC(2026, 5, 1, hour), () => offset),
            3,
            { id: String(hour) },
          ),
        );
        const { repository } = await startOnStandIns({ journal: { moodEntries } });
        expect((await readLatestMood(repository)).id).toBe(
          String(Math.max(...entries.map(([hour]) => hour))),
        );
      },
    ),
  );
});

describe('searching dreams', () => {
  async function startWith(count, textOf, repository) {
    const dreams = Array.from({ length: count }, (_, back) =>
      aDream({ date: toIsoDate(TODAY - back), title: `Night ${back}.`, text: textOf(back) }),
    );
    const app = await startOnStandIns({ journal: { dreams }, repository });
    const list = vi.spyOn(app.repository, 'list');
    async function search(words, limit = 30, { signal } = new AbortController()) {
      list.mockClear();
      const found = await searchDreams(app.repository, { words }, limit, signal);
      const pagesRead = list.mock.calls.filter(([table]) => table === 'dreams').length;
      return { ids: found.map(({ id }) => id), pagesRead };
    }
    return { dreams, search };
  }

  test('reads only as far as it must, reads nothing twice, and sees a change', async () => {
    const { dreams, search } = await startWith(
      250,
      (back) => (back % 2 ? 'Héron' : 'Crow'),
      repositoryOn(sqliteConnection()),
    );
    const herons = dreams.filter((_, back) => back % 2).map(({ id }) => id);
    expect(await search('heron')).toEqual({ ids: herons.slice(0, 30), pagesRead: 1 });
    expect(await search('heron', 999)).toEqual({ ids: herons, pagesRead: 2 });
    expect(await search('owl')).toEqual({ ids: [], pagesRead: 0 });

    await saveDream({ dream: { ...dreams[249], text: 'Owl' }, elements: [], emotions: [] }, '');
    expect((await search('owl')).ids).toEqual([dreams[249].id]);
  });

  test('stops when its answer is no longer wanted', async () => {
    const { search } = await startWith(250, () => 'Crow');
    const typing = new AbortController();
    const searching = search('owl', 30, typing);
    typing.abort();
    expect((await searching).pagesRead).toBe(1);
  });

  test('remembers only so much text, and still finds the oldest dream', async () => {
    const { dreams, search } = await startWith(950, () => 'z'.repeat(10_000));
    expect(await search('949.')).toEqual({ ids: [dreams[949].id], pagesRead: 10 });
    expect(await search('948.')).toEqual({ ids: [dreams[948].id], pagesRead: 2 });
  });
});
