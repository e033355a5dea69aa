import { expect, test } from 'vitest';

import {
  archiveHabit,
  checkHabit,
  deleteHabit,
  moveHabit,
  previewHabitEdit,
  restoreHabit,
  saveHabit,
} from '@/application/habits';
import { addLog, undoLog } from '@/application/logs';
import { previewWeekStart } from '@/application/settings';
import { openJournal } from '@/application/startup';
import { useJournal } from '@/application/store';
import { toDay, weekdayOf } from '@/domain/calendar';
import { totalCompletions } from '@/domain/habits/figures';
import { habitToForm } from '@/domain/habits/form';
import { bestStreak } from '@/domain/habits/streaks';

import { habitNow, historyNow, lastToast, pressInToast, statusNow } from '../../support/observe';
import { addDays } from '../../support/plainHabitRules';
import { aHabit, aLog, aNote, aRest, dailyLogs } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';
import { startOnStandIns } from '../../support/standIns';

const formOf = (id, change) => ({ ...habitToForm(habitNow(id)), ...change });
const edit = (id, change) => saveHabit(formOf(id, change), id);

test('raising the target after 200 days keeps the streak; applying it to the past is previewed', async () => {
  const habit = aHabit();
  const habitLogs = dailyLogs(habit, addDays('2026-06-10', -200), 200);
  const { repository } = await startOnStandIns({ journal: { habits: [habit], habitLogs } });
  await edit(habit.id, { target: '2' });
  expect(statusNow(habit.id)).toMatchObject({ streak: 200, target: 2 });

  const preview = (change) =>
    previewHabitEdit(checkHabit(formOf(habit.id, change), habit.id).valid).map(
      ({ figure, before, after }) => `${figure} ${before.length} ${after.length}`,
    );
  expect(preview({ applyToPast: true })).toEqual(['current 200 0', 'best 200 0']);
  expect(preview({ period: 'monthly' })).toEqual(['current 200 8', 'best 200 8']);
  await edit(habit.id, { period: 'monthly' });
  expect(await repository.list('habitLogs')).toEqual(habitLogs);
});

test.each([
  [{ name: '   ' }, { name: { kind: 'required' } }],
  [{ name: 'n'.repeat(51) }, { name: { kind: 'tooLong', limit: 50, length: 51 } }],
  [{ unit: 'u'.repeat(13) }, { unit: { kind: 'tooLong', limit: 12, length: 13 } }],
  [{ weekdays: [] }, { weekdays: { kind: 'noWeekday' } }],
  [{ target: '0' }, { target: { kind: 'tooSmall', limit: 1 } }],
  [{ target: '32' }, { target: { kind: 'tooBig', limit: 31 } }],
  [{ target: '2.5' }, { target: { kind: 'wrongType', expected: 'number' } }],
])('the editor refuses %j', async (change, problems) => {
  const habit = aHabit();
  await startOnStandIns({ journal: { habits: [habit] } });
  expect(checkHabit(formOf(habit.id, change), habit.id).problems).toEqual(problems);
});

test('a change of period previews a lower total', async () => {
  const habit = aHabit({ period: 'weekly', target: 9 });
  await startOnStandIns({
    journal: { habits: [habit], habitLogs: [aLog(habit, '2026-05-05', { count: 5 })] },
  });
  const { valid } = checkHabit(formOf(habit.id, { period: 'daily', target: '2' }), habit.id);
  expect(previewHabitEdit(valid).at(-1)).toMatchObject({
    figure: 'total',
    before: { length: 5 },
    after: { length: 2 },
  });
});

test("after a change to Wednesdays, Thursday's log still counts and can be undone", async () => {
  const habit = aHabit();
  const log = aLog(habit, '2026-06-11');
  await startOnStandIns({
    at: '2026-06-11T09:00:00+00:00',
    journal: { habits: [habit], habitLogs: [log] },
  });
  await edit(habit.id, { weekdays: ['wed'] });
  expect(statusNow(habit.id)).toMatchObject({ progress: 1, streak: 1 });
  await undoLog(log.id);
  expect(statusNow(habit.id)).toMatchObject({ progress: 0, streak: 0 });
});

test.each([
  [{}, { unit: '  ' }, { unit: undefined, weekdays: undefined, quietWhenDone: undefined }],
  [{}, { unit: ' pages ', weekdays: ['sun', 'mon'] }, { unit: 'pages', weekdays: ['mon', 'sun'] }],
  [{ weekdays: ['mon'] }, { period: 'weekly' }, { weekdays: undefined, quietWhenDone: undefined }],
  [{}, { reminderTime: '09:00' }, { quietWhenDone: undefined }],
  [{}, { reminderTime: '09:00', period: 'monthly' }, { quietWhenDone: true }],
  [
    { period: 'weekly' },
    { reminderTime: '09:00', quietWhenDone: false },
    { quietWhenDone: undefined },
  ],
  [
    { period: 'weekly', reminderTime: '08:00' },
    { reminderTime: '09:00' },
    { quietWhenDone: undefined },
  ],
])('a habit with %j, given %j, stores %j', async (fields, change, stored) => {
  const habit = aHabit(fields);
  await startOnStandIns({ journal: { habits: [habit] } });
  await edit(habit.id, change);
  expect(Object.keys(stored).map((name) => habitNow(habit.id)[name])).toEqual(
    Object.values(stored),
  );
});

test('saving, archiving and restoring each stamp the habit later than before', async () => {
  const habit = aHabit({ updatedAt: '2026-02-01T08:00:00Z' });
  const { repository } = await startOnStandIns({ journal: { habits: [habit] } });
  const stamp = async () => Date.parse((await repository.list('habits'))[0].updatedAt);
  for (const change of [
    () => edit(habit.id, { name: 'Sit' }),
    () => archiveHabit(habit),
    () => restoreHabit(habit.id),
  ]) {
    const before = await stamp();
    await change();
    expect(await stamp()).toBeGreaterThan(before);
  }
});

test('restoring a habit takes away the toast that says it is archived', async () => {
  const habit = aHabit();
  await startOnStandIns({ journal: { habits: [habit] } });
  await archiveHabit(habit);
  expect(lastToast().message).toContain('is archived');
  await restoreHabit(habit.id);
  expect(lastToast()).toBeUndefined();
});

test('Undo brings a deleted habit back with its year of logs, its rests, notes and place', async () => {
  const habits = [aHabit(), aHabit(), aHabit()];
  const [, habit] = habits;
  const dependants = {
    habitLogs: dailyLogs(habit, '2025-06-08', 365),
    habitRests: [aRest(habit, '2026-06-08', '2026-06-09')],
    habitNotes: [aNote(habit, '2026-06-08', 'Flu')],
  };
  const { repository } = await startOnStandIns({
    journal: { habits, ...dependants },
    repository: repositoryOn(sqliteConnection()),
  });
  await deleteHabit(habit.id);
  for (const list of Object.keys(dependants)) expect(await repository.count(list)).toBe(0);

  await pressInToast('Undo');
  for (const [list, records] of Object.entries(dependants))
    expect(await repository.list(list)).toMatchObject(records);
  expect(useJournal.getState().habits.map(({ id }) => id)).toEqual(habits.map(({ id }) => id));
  expect(statusNow(habit.id).streak).toBe(365);
});

test('a change of week start previews only the streaks that move', async () => {
  const [weekly, daily] = [aHabit({ name: 'Run', period: 'weekly', target: 3 }), aHabit()];
  await startOnStandIns({
    journal: {
      habits: [weekly, daily],
      habitLogs: [...dailyLogs(weekly, '2026-06-07', 3), aLog(daily, '2026-06-09')],
    },
  });
  expect(previewWeekStart('sun').map(({ name, after }) => [name, after.length])).toEqual([
    ['Run', 1],
    ['Run', 1],
  ]);
});

test('reordering lasts, and is stamped as an edit', async () => {
  const habits = [aHabit(), aHabit({ updatedAt: '2026-02-01T08:00:00Z' })];
  await startOnStandIns({ journal: { habits } });
  await moveHabit(habits[1].id, -1);
  await openJournal();
  expect(useJournal.getState().habits).toEqual([
    { ...habits[1], position: 0, updatedAt: expect.stringMatching(/^2026-06-10/) },
    { ...habits[0], position: 1, updatedAt: expect.stringMatching(/^2026-06-10/) },
  ]);
});

test('a year of eight glasses, three runs and a review, with a forgotten day and a raised target', async () => {
  const createdAt = '2026-01-05T08:00:00+00:00';
  const [water, run, review] = [
    aHabit({ target: 8, createdAt }),
    aHabit({ period: 'weekly', target: 3, createdAt }),
    aHabit({ period: 'monthly', createdAt }),
  ];
  const { clock } = await startOnStandIns({
    at: createdAt,
    journal: { habits: [water, run, review] },
    repository: repositoryOn(sqliteConnection()),
  });
  const drink = (day) => Promise.all(Array.from({ length: 8 }, () => addLog(water.id, day)));

  for (let date = '2026-01-05'; date <= '2027-01-03'; date = addDays(date, 1)) {
    clock.setTo(`${date}T09:00:00+00:00`);
    if (date !== '2026-04-20') await drink();
    if (date === '2026-04-21') {
      expect(statusNow(water.id).streak).toBe(1);
      await drink(toDay('2026-04-20'));
    }
    if (date === '2026-07-06') await edit(run.id, { target: '4' });
    if ((date < '2026-07-06' ? [1, 3, 5] : [1, 3, 5, 6]).includes(weekdayOf(toDay(date))))
      await addLog(run.id);
    if (date.endsWith('-28')) await addLog(review.id);
  }

  await openJournal();
  const figures = ({ id }) => [
    statusNow(id).streak,
    bestStreak(historyNow(id)),
    totalCompletions(historyNow(id)),
  ];
  expect([water, run, review].map(figures)).toEqual([
    [364, 364, 2912],
    [52, 52, 182],
    [12, 12, 12],
  ]);
});
