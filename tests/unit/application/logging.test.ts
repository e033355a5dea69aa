import { describe, expect, test } from 'vitest';

import { addLog, checkIn, fillHabits, undoLog } from '@/application/logs';
import { keepTime, openJournal } from '@/application/startup';
import { toDay } from '@/domain/calendar';

import { lastToast, pressInToast, statusNow } from '../../support/observe';
import { aHabit, aLog, dailyLogs } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';
import { startOnStandIns } from '../../support/standIns';

const startWith = (habit, habitLogs = [], options = {}) =>
  startOnStandIns({ journal: { habits: [habit], habitLogs }, ...options });
const loggedDates = async ({ repository }) =>
  (await repository.list('habitLogs')).map(({ date }) => date);

test('twelve fast taps on a target of 8 store 8 logs', async () => {
  const habit = aHabit({ target: 8 });
  const app = await startWith(habit);
  await Promise.all(Array.from({ length: 12 }, () => addLog(habit.id)));
  expect(statusNow(habit.id)).toMatchObject({ progress: 8, isMet: true });
  expect(await loggedDates(app)).toHaveLength(8);
});

test('a double tap on a chip logs once; a weekly habit can still pass its target', async () => {
  const habit = aHabit({ period: 'weekly' });
  await startWith(habit);
  expect(await Promise.all([checkIn(habit.id), checkIn(habit.id)])).toEqual([
    'logged',
    'alreadyLogged',
  ]);
  await addLog(habit.id);
  expect(statusNow(habit.id)).toMatchObject({ progress: 2, target: 1 });
});

test('an amount is one log, cut to what a daily target leaves', async () => {
  const [read, run] = [aHabit({ target: 20 }), aHabit({ period: 'weekly', target: 20 })];
  const { repository } = await startOnStandIns({ journal: { habits: [read, run] } });
  for (const { id } of [read, read, read, run, run]) await addLog(id, undefined, 12);
  expect((await repository.list('habitLogs')).map(({ count }) => count)).toEqual([12, 8, 12, 12]);
});

test('filling a day tops each habit up in one change, celebrates once, and has one Undo', async () => {
  const [water, done, sit, run] = [
    aHabit({ target: 8 }),
    aHabit(),
    aHabit(),
    aHabit({ period: 'weekly', target: 3 }),
  ];
  const habits = [water, done, sit, run];
  const habitLogs = [
    aLog(water, '2026-06-09', { count: 5 }),
    aLog(done, '2026-06-09'),
    ...dailyLogs(sit, '2026-06-07', 2),
  ];
  const { repository, felt } = await startOnStandIns({ journal: { habits, habitLogs } });
  const fill = () =>
    fillHabits(
      habits.map(({ id }) => id),
      toDay('2026-06-09'),
    );

  expect(await Promise.all([fill(), fill()])).toEqual(['logged', 'alreadyLogged']);
  const added = (await repository.list('habitLogs')).slice(habitLogs.length);
  expect(added.map(({ habitId, count }) => [habitId, count])).toEqual([
    [water.id, 3],
    [sit.id, 1],
    [run.id, 1],
  ]);
  expect([lastToast().message, felt]).toEqual(['3-day streak!', ['success']]);
  await pressInToast('Undo');
  expect(await repository.list('habitLogs')).toEqual(habitLogs);
  expect(lastToast()).toBeUndefined();
});

test('an archived habit cannot be logged in any way', async () => {
  const { id, ...habit } = aHabit({ archived: true });
  const app = await startWith({ id, ...habit });
  const ways = [checkIn(id), addLog(id, toDay('2026-06-01'), 2), fillHabits([id])];
  expect(await Promise.all(ways)).toEqual(['archived', 'archived', 'archived']);
  expect(await loggedDates(app)).toEqual([]);
});

test('a future day is refused, and a day before the habit existed is not', async () => {
  const habit = aHabit();
  const app = await startWith(habit);
  expect(await addLog(habit.id, toDay('2026-06-11'))).toBe('future');
  expect(await addLog(habit.id, toDay('2020-03-01'))).toBe('logged');
  expect(await loggedDates(app)).toEqual(['2020-03-01']);
});

test('a tap reads the clock itself, even if the screen has not rolled over', async () => {
  const habit = aHabit();
  const app = await startWith(habit, [], { at: '2026-06-10T23:58:00-05:00' });
  await checkIn(habit.id);
  app.clock.setTo('2026-06-11T00:01:00-05:00');
  await checkIn(habit.id);
  expect(await loggedDates(app)).toEqual(['2026-06-10', '2026-06-11']);
});

test('a log that became future after flying west counts when its date arrives', async () => {
  const habit = aHabit();
  const { clock } = await startWith(habit, dailyLogs(habit, '2026-04-10', 3), {
    at: '2026-04-11T20:00:00-07:00',
  });
  expect(statusNow(habit.id).streak).toBe(2);
  clock.setTo('2026-04-12T08:00:00-07:00');
  keepTime();
  expect(statusNow(habit.id).streak).toBe(3);
});

test('a failed write says so, and shows what is really stored', async () => {
  const habit = aHabit();
  const { database, felt } = await startWith(habit);
  database.isFull = true;
  expect(await checkIn(habit.id)).toBeUndefined();
  expect(lastToast().message).toContain("Couldn't save, try again");
  expect(statusNow(habit.id).progress).toBe(0);
  expect(felt).toEqual([]);
});

test('undoing one log twice takes away only that log', async () => {
  const habit = aHabit({ target: 8 });
  const logs = [aLog(habit, '2026-06-10'), aLog(habit, '2026-06-10')];
  await startWith(habit, logs);
  await Promise.all([undoLog(logs[0].id), undoLog(logs[0].id)]);
  expect(statusNow(habit.id).progress).toBe(1);
});

describe('moving to yesterday', () => {
  const habit = aHabit();
  const offers = () => lastToast().actions.map(({ label }) => label);

  test('is offered before 05:00, and can complete a streak', async () => {
    const app = await startWith(habit, dailyLogs(habit, '2026-06-07', 2), {
      at: '2026-06-10T04:59:00+00:00',
    });
    await checkIn(habit.id);
    await pressInToast('Move to yesterday');
    expect(await loggedDates(app)).toEqual(['2026-06-07', '2026-06-08', '2026-06-09']);
    expect(lastToast().message).toBe('3-day streak!');
    expect(offers()).toEqual(['Undo']);
  });

  test('moves a whole amount, and is not offered for one that yesterday has no room for', async () => {
    const read = aHabit({ target: 20 });
    const { repository } = await startWith(read, [], { at: '2026-06-10T00:30:00+00:00' });
    await addLog(read.id, undefined, 12);
    await pressInToast('Move to yesterday');
    expect(await repository.list('habitLogs')).toMatchObject([{ date: '2026-06-09', count: 12 }]);
    await addLog(read.id, undefined, 9);
    expect(offers()).toEqual(['Undo']);
  });

  test.each([
    ['from 05:00', '2026-06-10T05:00:00+00:00', []],
    ['when yesterday is at its cap', '2026-06-10T01:00:00+00:00', [aLog(habit, '2026-06-09')]],
  ])('is not offered %s', async (_, at, logs) => {
    await startWith(habit, logs, { at });
    await checkIn(habit.id);
    expect(offers()).toEqual(['Undo']);
  });
});

describe('celebration', () => {
  test('comes at 3, 7, 30 and 100, and at no other streak', async () => {
    const habit = aHabit();
    const { clock } = await startWith(habit);
    const celebrated = [];
    for (const { date } of dailyLogs(habit, '2026-06-10', 105)) {
      clock.setTo(`${date}T09:00:00+00:00`);
      await checkIn(habit.id);
      if (lastToast().celebration) celebrated.push(lastToast().message);
    }
    expect(celebrated).toEqual([3, 7, 30, 100].map((streak) => `${streak}-day streak!`));
  });

  test('a backfill from 2 to 9 celebrates once and says 9', async () => {
    const habit = aHabit();
    const { felt } = await startWith(habit, [
      ...dailyLogs(habit, '2026-06-01', 6),
      ...dailyLogs(habit, '2026-06-08', 2),
    ]);
    await addLog(habit.id, toDay('2026-06-07'));
    expect(lastToast()).toMatchObject({
      message: '9-day streak!',
      celebration: { milestone: 7, detail: 'Meditate · next stop 30' },
    });
    expect(felt).toEqual(['success']);
  });

  test("is in the habit's unit, not repeated past the target or at launch, and comes again once rebuilt", async () => {
    const habit = aHabit({ period: 'weekly' });
    const { felt } = await startWith(habit, [aLog(habit, '2026-05-26'), aLog(habit, '2026-06-02')]);
    await addLog(habit.id);
    expect(lastToast().message).toBe('3-week streak!');
    await pressInToast('Undo');
    await addLog(habit.id);
    await addLog(habit.id);
    await openJournal();
    expect(felt).toEqual(['success', 'success', 'tick']);
  });
});

test('start-up reads no log, and a tap scans none', async () => {
  const habit = aHabit();
  const connection = sqliteConnection();
  await startWith(habit, dailyLogs(habit, '2025-01-01', 400), {
    repository: repositoryOn(connection),
  });
  connection.statements.length = 0;
  await openJournal();
  expect(connection.statements.join()).not.toContain('habitLogs');

  await checkIn(habit.id);
  const plans = connection.statements
    .filter((sql) => sql.includes('habitLogs'))
    .flatMap((sql) => connection.rows(`EXPLAIN QUERY PLAN ${sql}`))
    .join('\n');
  expect(plans).toContain('SEARCH habitLogs');
  expect(plans).not.toContain('SCAN habitLogs');
});
