import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { UTC } from '@/domain/datetime';
import { countLogsByHabit } from '@/domain/habits/dayCounts';
import { createRepository } from '@/services/repository/createRepository';
import { StorageError } from '@/services/repository/errors';
import { createMemoryDatabase } from '@/services/repository/memoryDatabase';

import { anyDate, anyJournal } from '../../support/arbitraries';
import {
  aDream,
  aHabit,
  aJournal,
  aLog,
  aMood,
  anElement,
  anEmotion,
  aRating,
  aTask,
  aValue,
  dailyLogs,
} from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';

describe.each([
  ['in memory', () => createRepository(createMemoryDatabase())],
  ['on SQLite', () => repositoryOn(sqliteConnection())],
])('the repository %s', (_, create) => {
  let repository;
  beforeEach(() => void (repository = create()));

  const storedCounts = async () =>
    new Map([...(await repository.dayCounts())].filter(([, { counts }]) => counts.length > 0));

  test('starts empty, with default settings', async () => {
    expect(await repository.exportAll()).toEqual(aJournal({ settings: { onboarded: false } }));
  });

  test('updates by id, clearing absent fields and keeping children', async () => {
    const habit = aHabit({ reminderTime: '07:30' });
    await repository.save({ habits: [habit], habitLogs: [aLog(habit, '2026-06-10')] });
    await repository.save({ habits: [{ ...habit, name: 'Sit', reminderTime: undefined }] });
    expect(await repository.list('habits')).toEqual([aHabit({ id: habit.id, name: 'Sit' })]);
    expect(await repository.count('habitLogs')).toBe(1);
  });

  test('filters, orders and limits', async () => {
    const [early, late, next] = [
      '2026-06-10T08:00',
      '2026-06-10T23:59:59+09:00',
      '2026-06-11T00:00',
    ].map((stamp) => aMood(stamp, 3));
    await repository.save({ moodEntries: [late, next, early] });
    expect(
      await repository.list('moodEntries', {
        where: { timestamp: { from: '2026-06-10', before: '2026-06-11' } },
      }),
    ).toEqual([late, early]);
    expect(await repository.list('moodEntries', { newestBy: ['timestamp'], limit: 2 })).toEqual([
      next,
      late,
    ]);
    expect(
      await repository.list('moodEntries', { where: { id: [early.id, "' OR 1=1 --"] } }),
    ).toEqual([early]);
    expect(await repository.list('moodEntries', { where: { id: [] } })).toEqual([]);
  });

  test('removes a habit with its logs, and a dream with its parts and draft', async () => {
    const [habit, dream] = [aHabit(), aDream()];
    await repository.save({
      habits: [habit],
      habitLogs: [aLog(habit, '2026-06-10')],
      dreams: [dream],
      dreamElements: [anElement(dream, 'water')],
      dreamEmotions: [anEmotion(dream, 'fear')],
      dreamDrafts: [{ id: dream.id, form: { text: 'more' } }],
    });
    await repository.remove('habits', habit.id);
    await repository.remove('dreams', dream.id);
    expect(await repository.exportAll()).toEqual(aJournal({ settings: { onboarded: false } }));
    expect(await repository.list('dreamDrafts')).toEqual([]);
    expect(await repository.dayCounts()).toEqual(new Map());
  });

  test('refuses to remove a value with open tasks; otherwise its habit only loses the link', async () => {
    const value = aValue();
    const [task, habit] = [aTask(value), aHabit({ valueId: value.id })];
    await repository.save({
      values: [value],
      tasks: [task],
      habits: [habit],
      alignmentRatings: [aRating(value, '2026-06-10', 4)],
    });
    await expect(repository.remove('values', value.id)).rejects.toMatchObject({
      failure: 'valueHasOpenTasks',
    });

    await repository.save({ tasks: [{ ...task, status: 'dropped' }] });
    await repository.remove('values', value.id);
    expect(await repository.exportAll()).toEqual(
      aJournal({ settings: { onboarded: false }, habits: [{ ...habit, valueId: undefined }] }),
    );
  });

  test('a failed write throws a typed error, stores nothing, and spares the write beside it', async () => {
    const [lost, kept] = [aHabit(), aHabit()];
    const failing = repository.save({
      habits: [lost],
      habitLogs: [aLog({ id: 'missing' }, '2026-06-10')],
    });
    const beside = repository.save({ habits: [kept] });
    await expect(failing).rejects.toBeInstanceOf(StorageError);
    await beside;
    expect(await repository.list('habits')).toEqual([kept]);
  });

  test('gives back any journal exactly, whatever its text holds', async () => {
    await fc.assert(
      fc.asyncProperty(anyJournal, async (journal) => {
        await repository.replaceAll(journal);
        expect(await repository.exportAll()).toEqual(journal);
        for (const value of journal.values)
          expect(await repository.list('values', { where: { id: value.id } })).toEqual([value]);
      }),
      { numRuns: 50 },
    );
  });

  test('day counts always agree with the logs', async () => {
    const step = fc.oneof(
      fc.record({
        save: fc.record({
          id: fc.constantFrom('1', 'a', 'b'),
          date: anyDate,
          count: fc.integer({ min: 1, max: 9 }),
        }),
        habit: fc.nat(),
      }),
      fc.record({ remove: fc.constantFrom('1', 'a', 'b') }),
      fc.record({ merge: anyJournal }),
    );
    await fc.assert(
      fc.asyncProperty(anyJournal, fc.array(step, { maxLength: 6 }), async (journal, steps) => {
        await repository.replaceAll(journal);
        for (const { save, habit, remove, merge } of steps) {
          const owner = journal.habits[habit % journal.habits.length];
          if (save && owner) await repository.save({ habitLogs: [aLog(owner, save.date, save)] });
          if (remove) await repository.remove('habitLogs', remove);
          if (merge) await repository.mergeById(merge, UTC);
          expect(await storedCounts()).toEqual(
            countLogsByHabit(await repository.list('habitLogs')),
          );
        }
      }),
      { numRuns: 40 },
    );
  });

  test('carries thousands of logs across year ends and gaps, reporting progress', async () => {
    const habit = aHabit();
    const habitLogs = [
      ...dailyLogs(habit, '1968-12-30', 5),
      ...dailyLogs(habit, '1999-01-01', 9000),
    ];
    const shares = [];
    await repository.mergeById(aJournal({ habits: [habit], habitLogs }), UTC, (share) =>
      shares.push(share),
    );
    expect((await repository.exportAll()).habitLogs).toEqual(habitLogs);
    expect(await storedCounts()).toEqual(countLogsByHabit(habitLogs));
    expect(new Set(shares).size).toBeGreaterThan(3);
    expect(shares.at(-1)).toBe(1);
  });
});
