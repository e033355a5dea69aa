import { QueryObserver } from '@tanstack/react-query';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { eraseJournal } from '@/application/erase';
import { queryClient } from '@/application/queryClient';
import { previewBackup, replaceJournal } from '@/application/restore';
import { openJournal } from '@/application/startup';
import { useJournal } from '@/application/store';
import { saveValue } from '@/application/values';

import { anyJournal } from '../../support/arbitraries';
import { exported, fileOf, merge, restore } from '../../support/backups';
import { lastToast, statusNow } from '../../support/observe';
import { aBackup, aDream, aHabit, aValue, dailyLogs } from '../../support/records';
import { startOnStandIns } from '../../support/standIns';

test('any journal survives export, erase and import, and the intro stays away', () =>
  fc.assert(
    fc.asyncProperty(anyJournal, async (journal) => {
      const { repository } = await startOnStandIns({ journal });
      const file = await exported();
      await eraseJournal();
      expect((await previewBackup(fileOf(file))).isDeviceEmpty).toBe(true);
      await restore(file);
      await openJournal();
      const settings = { ...journal.settings, onboarded: true };
      expect(await repository.exportAll()).toEqual({ ...journal, settings });
      expect(useJournal.getState().showsIntro).toBe(false);
    }),
    { numRuns: 30 },
  ));

test('an edit made in the same second as the export still wins the merge', async () => {
  await startOnStandIns();
  await saveValue(aValue());
  const file = await exported();
  await saveValue({ ...useJournal.getState().values[0], name: 'Newer' });
  await merge(file);
  expect(useJournal.getState().values).toMatchObject([{ name: 'Newer' }]);
});

test('imported logs count at once, with no celebration', async () => {
  const habit = aHabit();
  const { felt } = await startOnStandIns({ at: '2026-06-11T09:00:00+00:00' });
  await merge(aBackup({ habits: [habit], habitLogs: dailyLogs(habit, '2026-06-01', 10) }));
  expect(statusNow(habit.id).streak).toBe(10);
  expect([lastToast(), felt]).toEqual([undefined, []]);
});

test.each([
  ['Replace', restore],
  ['Merge', merge],
])('%s updates a list that is on screen', async (_, importFile) => {
  const { repository } = await startOnStandIns();
  const list = new QueryObserver(queryClient, {
    queryKey: ['dreams'],
    queryFn: () => repository.list('dreams'),
  });
  const stopWatching = list.subscribe(() => undefined);
  await expect.poll(() => list.getCurrentResult().data).toEqual([]);
  const dreams = [aDream()];
  await importFile(aBackup({ dreams }));
  await expect.poll(() => list.getCurrentResult().data).toEqual(dreams);
  stopWatching();
});

test('an import that found storage full can be tried again from its preview', async () => {
  const { database, repository } = await startOnStandIns();
  const preview = await previewBackup(fileOf(aBackup({ dreams: [aDream()] })));
  for (const isFull of [true, false]) {
    database.isFull = isFull;
    expect(await replaceJournal(preview)).toBe(!isFull);
    expect(await repository.count('dreams')).toBe(isFull ? 0 : 1);
  }
});

test('erasing forgets the ids of what was removed', async () => {
  await startOnStandIns({ journal: { removedLogs: [{ id: 'undone' }] } });
  expect((await exported()).removedLogs).toEqual([{ id: 'undone' }]);
  await eraseJournal();
  expect((await exported()).removedLogs).toBeUndefined();
});
