import { LAST_YEAR } from '@/domain/calendar';
import { groupBy, indexById, upsertById } from '@/domain/collections';
import { NO_COUNTS } from '@/domain/habits/dayCounts';
import { droppedLogs, findContests } from '@/domain/merge/doubleDays';
import { shiftCount, type CountShifts, type HabitChange } from '@/domain/merge/outcome';
import { progressThrough, type OnProgress } from '@/domain/progress';
import type { HabitLog, SettledDay } from '@/domain/records/types';

import { idsOf, selectByIds } from '../pages';
import type { Tables } from '../types';
import type { MergePlan } from './types';

async function answersFor(tables: Tables, habitId: string): Promise<SettledDay[]> {
  const selection = { where: { habitId } };
  return (await tables.select('settledDays', selection)).concat(
    await tables.stage.onlyInFile.select('settledDays', selection),
  );
}

/** Marks as gone the logs that an earlier answer, given on either side, dropped. */
export async function applyAnswers(tables: Tables, plan: MergePlan): Promise<void> {
  for (const habit of await tables.select('habits', {})) {
    for (const id of droppedLogs(await answersFor(tables, habit.id))) plan.gone.habitLogs.add(id);
  }
}

/** Goes through the logs that only the file holds, a year at a time from the latest. */
async function planArrivingLogs(
  tables: Tables,
  { habit, shifts }: HabitChange['after'],
  plan: MergePlan,
): Promise<void> {
  const { onlyInFile, onlyOnDevice } = tables.stage;
  const habitId = habit.id;
  const answersByDate = groupBy(await answersFor(tables, habitId), ({ date }) => date);
  const isGone = (id: string): boolean => plan.gone.habitLogs.has(id);

  for (let before = String(LAST_YEAR + 1); ;) {
    const [latest] = await onlyInFile.select('habitLogs', {
      where: { habitId, date: { from: '', before } },
      newestBy: ['date'],
      limit: 1,
    });
    if (!latest) return;
    const from = latest.date.slice(0, 4);
    const year = { where: { habitId, date: { from, before } } };
    const inFile = await onlyInFile.select('habitLogs', year);
    const onDevice = await onlyOnDevice.select('habitLogs', year);
    for (const { id, date, count } of inFile) if (!isGone(id)) shiftCount(shifts, date, count);
    plan.doubleDays.push(...findContests(habit, { onDevice, inFile, answersByDate, isGone }));
    before = from;
  }
}

/** Works out how each habit on the device would change, and which of its days both sides ticked. */
export async function planHabits(
  tables: Tables,
  plan: MergePlan,
  onProgress: OnProgress,
): Promise<void> {
  const counts = await tables.dayCounts();
  const edited = indexById(plan.save.habits);
  const rests = await tables.select('habitRests', {});
  const newRests = await tables.stage.onlyInFile.select('habitRests', {});
  const [restsBefore, restsAfter] = [
    rests,
    upsertById(rests, [...newRests, ...plan.save.habitRests]).filter(
      ({ id }) => !plan.gone.habitRests.has(id),
    ),
  ].map((list) => groupBy(list, ({ habitId }) => habitId));

  const shiftsByHabit = new Map<string, CountShifts>();
  for (const habit of await tables.select('habits', {})) {
    const { id } = habit;
    const shifts: CountShifts = new Map();
    shiftsByHabit.set(id, shifts);
    plan.habits.push({
      before: { habit, rests: restsBefore?.get(id) ?? [], counts: counts.get(id) ?? NO_COUNTS },
      after: { habit: edited.get(id) ?? habit, rests: restsAfter?.get(id) ?? [], shifts },
    });
  }

  function shift(logs: HabitLog[], sign: 1 | -1): void {
    for (const { habitId, date, count } of logs) {
      const shifts = shiftsByHabit.get(habitId);
      if (shifts) shiftCount(shifts, date, sign * count);
    }
  }
  const leaving = [...plan.gone.habitLogs, ...idsOf(plan.save.habitLogs)];
  shift(await selectByIds(tables, 'habitLogs', leaving), -1);
  shift(plan.save.habitLogs, 1);

  if (plan.arriving.habitLogs === 0 || plan.habits.length === 0) return;
  await tables.stage.indexLogsByDay();
  const advance = progressThrough(plan.habits.length, onProgress);
  for (const { after } of plan.habits) {
    await planArrivingLogs(tables, after, plan);
    advance(1);
  }
}
