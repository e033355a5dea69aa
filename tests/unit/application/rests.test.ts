import { expect, test } from 'vitest';

import { archiveHabit, deleteHabit } from '@/application/habits';
import { checkIn } from '@/application/logs';
import { changeRest, removeRest, restHabits, resumeHabits, setRestDay } from '@/application/rests';
import { keepTime, openJournal } from '@/application/startup';
import { toDay } from '@/domain/calendar';
import { completionRate } from '@/domain/habits/figures';

import { habitNow, historyNow, lastToast, pressInToast, statusNow } from '../../support/observe';
import { aHabit, aRest, dailyLogs } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';
import { startOnStandIns } from '../../support/standIns';

const habit = aHabit({ createdAt: '2026-05-13T08:00:00+00:00' });

async function startWith(journal, options) {
  const app = await startOnStandIns({ journal: { habits: [habit], ...journal }, ...options });
  const stored = async () =>
    (await app.repository.list('habitRests'))
      .map(({ from, until = '' }) => `${from.slice(5)}/${until.slice(5)}`)
      .sort();
  return { ...app, stored };
}

test('a work-day habit done for two weeks has a streak of 10 on Sunday and on Monday morning', async () => {
  const work = aHabit({ weekdays: ['mon', 'tue', 'wed', 'thu', 'fri'] });
  const habitLogs = [...dailyLogs(work, '2026-06-01', 5), ...dailyLogs(work, '2026-06-08', 5)];
  const { clock } = await startWith({ habits: [work], habitLogs });
  const streaks = ['14', '15', '16'].map((day) => {
    clock.setTo(`2026-06-${day}T08:00:00+00:00`);
    keepTime();
    return statusNow(work.id).streak;
  });
  expect(streaks).toEqual([10, 10, 0]);
});

test('a rest over a week of illness gives a streak back, uncelebrated, and the rate ignores it', async () => {
  const { felt } = await startWith(
    { habitLogs: dailyLogs(habit, '2026-05-13', 21) },
    { repository: repositoryOn(sqliteConnection()) },
  );
  expect(statusNow(habit.id).streak).toBe(0);
  await restHabits([habit.id], toDay('2026-06-03'), toDay('2026-06-09'));
  expect(statusNow(habit.id).streak).toBe(21);
  await checkIn(habit.id);
  await openJournal();
  expect(statusNow(habit.id).streak).toBe(22);
  expect(completionRate(historyNow(habit.id))).toEqual({ met: 21, of: 21, percent: 100 });
  expect(felt).toEqual(['tick']);
});

test('several habits rest in one change, which one Undo takes back', async () => {
  const habits = [aHabit(), aHabit(), aHabit()];
  const { stored } = await startWith({ habits });
  const resting = () => habits.map(({ id }) => historyNow(id).isResting(toDay('2026-07-01')));
  await restHabits([habits[0].id, habits[2].id], toDay('2026-06-12'));
  expect(lastToast().message).toMatch(/^Resting 2 habits: .* until resumed$/);
  expect(resting()).toEqual([true, false, true]);
  await pressInToast('Undo');
  expect(resting()).toEqual([false, false, false]);
  expect(await stored()).toEqual([]);
});

test('the switch splits a rest and joins it again', async () => {
  const { stored } = await startWith({ habitRests: [aRest(habit, '2026-06-01')] });
  await setRestDay(habit.id, toDay('2026-06-05'), false);
  expect(await stored()).toEqual(['06-01/06-04', '06-06/']);
  await Promise.all([1, 2].map(() => setRestDay(habit.id, toDay('2026-06-05'), true)));
  expect(await stored()).toEqual(['06-01/']);
});

const current = aRest(habit, '2026-06-08', '2026-06-14');

test.each([
  ['ended', () => resumeHabits([habit.id]), ['06-08/06-09']],
  ['changed', () => changeRest(current, { from: '2026-06-09' }), ['06-09/']],
  ['removed', () => removeRest(current), []],
])('a rest can be %s, and Undo brings it back once, under a new id', async (_, edit, after) => {
  const { stored, repository } = await startWith({ habitRests: [current] });
  await edit();
  expect(await stored()).toEqual(after);
  await Promise.all([pressInToast('Undo'), pressInToast('Undo')]);
  expect(await stored()).toEqual(['06-08/06-14']);
  expect(await repository.count('habitRests', { id: current.id })).toBe(0);
});

test('an Undo goes once the switch has replaced its rest, and does nothing for a deleted habit', async () => {
  const { stored } = await startWith({ habitRests: [current] });
  await resumeHabits([habit.id]);
  const [undo] = lastToast().actions;
  await setRestDay(habit.id, toDay('2026-06-08'), false);
  expect(lastToast()).toBeUndefined();
  await deleteHabit(habit.id);
  expect(await undo.run()).toBe(true);
  expect(await stored()).toEqual([]);
});

test('a rest that could not be stored is not shown', async () => {
  const { database } = await startWith();
  database.isFull = true;
  expect(await restHabits([habit.id], toDay('2026-06-10'))).toBe(false);
  expect(historyNow(habit.id).isResting(toDay('2026-06-10'))).toBe(false);
});

test('archiving offers a rest in its place, which holds the streak', async () => {
  const { clock } = await startWith({ habitLogs: dailyLogs(habit, '2026-06-05', 5) });
  await archiveHabit(habit);
  await pressInToast('Rest instead');
  clock.setTo('2026-09-01T08:00:00+00:00');
  keepTime();
  expect([habitNow(habit.id).archived, statusNow(habit.id).streak]).toEqual([false, 5]);
});
