import { countedOnce, type Contest } from './doubleDays';
import type {
  DoubleAnswer,
  ImportFacts,
  ListCounts,
  MergeCounts,
  MergeOutcome,
} from '../backup/facts';
import { dayFromParts, partsOfDay, sequence, toDay, type Day } from '../calendar';
import { groupBy, sum } from '../collections';
import { countOn, firstLoggedDay, joinYears, type DayCounts } from '../habits/dayCounts';
import { historyOf, type Rests, type Viewpoint } from '../habits/history';
import { streakChanges } from '../habits/streaks';
import type { Habit } from '../records/types';

/** How far each day's count moves. */
export type CountShifts = Map<Day, number>;

export function shiftCount(shifts: CountShifts, date: string, change: number): void {
  const day = toDay(date);
  shifts.set(day, (shifts.get(day) ?? 0) + change);
}

function shifted(counts: DayCounts, shifts: CountShifts): DayCounts {
  if (shifts.size === 0) return counts;
  let [first, last] = [firstLoggedDay(counts) ?? Infinity, counts.firstDay + counts.counts.length];
  for (const day of shifts.keys()) [first, last] = [Math.min(first, day), Math.max(last, day)];
  const { year } = partsOfDay(first);
  const days = sequence(dayFromParts(year, 0, 1), last);
  return joinYears([
    { year, counts: days.map((day) => countOn(counts, day) + (shifts.get(day) ?? 0)) },
  ]);
}

/** One of the device's habits, as it is and as it would be. */
export interface HabitChange {
  before: { habit: Habit; rests: Rests; counts: DayCounts };
  after: { habit: Habit; rests: Rests; shifts: CountShifts };
}

/** What a merge would do if every day ticked on both sides were added up. */
export interface MergeFacts extends Omit<ImportFacts, 'outcome'> {
  habits: HabitChange[];
  doubleDays: Contest[];
}

export function countsAfter({ counts, doubleDays }: MergeFacts, answer: DoubleAnswer): MergeCounts {
  const habitLogs = { ...counts.habitLogs };
  for (const { keepsDevice, dropped } of countedOnce(doubleDays, answer)) {
    if (keepsDevice) habitLogs.added -= dropped.length;
    else habitLogs.removed += dropped.length;
  }
  return { ...counts, habitLogs };
}

export function outcomeOf(
  plan: MergeFacts,
  answer: DoubleAnswer,
  viewpoint: Viewpoint,
): MergeOutcome {
  const counts = countsAfter(plan, answer);
  const total = (column: keyof ListCounts): number =>
    sum(Object.values(counts).map((row) => row[column]));

  const settledByHabit = groupBy(countedOnce(plan.doubleDays, answer), ({ habitId }) => habitId);
  const changes = plan.habits.flatMap(({ before, after }) => {
    const shifts = new Map(after.shifts);
    for (const { date, onDevice, inFile } of settledByHabit.get(before.habit.id) ?? [])
      shiftCount(shifts, date, -Math.min(onDevice, inFile));
    return streakChanges(
      before.habit.name,
      historyOf(before.habit, before.counts, before.rests, viewpoint),
      historyOf(after.habit, shifted(before.counts, shifts), after.rests, viewpoint),
    );
  });

  return {
    counts,
    added: total('added'),
    updated: total('updated'),
    removed: total('removed'),
    streakChanges: changes,
  };
}
