import { toIsoDate, type Day } from '../calendar';
import type { Period } from '../periods';
import type { DayCounts } from './dayCounts';
import { historyOf, type HabitGoal, type Viewpoint } from './history';
import type { Habit } from '../records/types';

export interface GoalEdit {
  period: Period;
  target: number;
  applyToPast: boolean;
}

/** The habit's past targets after an edit, so that a new target does not re-score the past. */
export function pastTargetsAfter(
  habit: HabitGoal,
  edit: GoalEdit,
  counts: DayCounts,
  viewpoint: Viewpoint,
): Habit['pastTargets'] {
  if (edit.applyToPast || edit.period !== habit.period) return undefined;
  const { firstPeriod, currentPeriod, verdictOf, rangeOf } = historyOf(
    habit,
    counts,
    [],
    viewpoint,
  );
  if (edit.target === habit.target || firstPeriod === currentPeriod) return habit.pastTargets;

  const until = toIsoDate(
    rangeOf(verdictOf(currentPeriod) === 'met' ? currentPeriod : currentPeriod - 1).last,
  );
  const earlier = habit.pastTargets ?? [];
  if (earlier.some((entry) => entry.until >= until)) return habit.pastTargets;
  return [...earlier, { until, target: habit.target }];
}

/** The first day of the first period, from now on, that the habit's own target judges. */
export function targetStartsOn(habit: HabitGoal, counts: DayCounts, viewpoint: Viewpoint): Day {
  const { currentPeriod, lastPastTargetPeriod, rangeOf } = historyOf(habit, counts, [], viewpoint);
  return rangeOf(Math.max(currentPeriod, lastPastTargetPeriod + 1)).first;
}
