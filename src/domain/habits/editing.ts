import { toIsoDate, type Day } from '../calendar';
import { totalCompletions } from './figures';
import type { HabitGoal } from './goals';
import type { History } from './history';
import { streakChanges, type StreakChange } from './streaks';
import { weekdaysOf } from './weekdays';
import type { Habit } from '../records/types';

type Goal = Pick<Habit, 'target' | 'weekdays'>;
type PastTargets = NonNullable<Habit['pastTargets']>;

export interface GoalEdit extends Goal, Pick<Habit, 'period'> {
  applyToPast: boolean;
}

export function goalChange(before: Goal, after: Goal): 'target' | 'weekdays' | 'both' | undefined {
  const hasNewDays = String(weekdaysOf(before)) !== String(weekdaysOf(after));
  if (before.target === after.target) return hasNewDays ? 'weekdays' : undefined;
  return hasNewDays ? 'both' : 'target';
}

/** An entry can end after the current period only if the clock was wrong when it was made. */
function cutBack(entries: PastTargets, lastDay: Day): PastTargets {
  const until = toIsoDate(lastDay);
  const reaching = entries.find((entry) => entry.until >= until);
  const earlier = entries.filter((entry) => entry.until < until);
  return reaching ? [...earlier, { ...reaching, until }] : earlier;
}

/** The habit's past targets after an edit, so that a new goal does not re-score the past. */
export function pastTargetsAfter(
  habit: HabitGoal,
  edit: GoalEdit,
  { firstPeriod, currentPeriod, verdictOf, rangeOf }: History,
): Habit['pastTargets'] {
  if (edit.applyToPast || edit.period !== habit.period) return undefined;
  const kept = habit.pastTargets && cutBack(habit.pastTargets, rangeOf(currentPeriod).last);
  const lastPeriod = verdictOf(currentPeriod) === 'met' ? currentPeriod : currentPeriod - 1;
  const until = toIsoDate(rangeOf(lastPeriod).last);
  const isPastSafe = lastPeriod < firstPeriod || kept?.some((entry) => entry.until >= until);
  if (isPastSafe || !goalChange(habit, edit)) return kept;
  return [...(kept ?? []), { until, target: habit.target, weekdays: habit.weekdays }];
}

/** The first day of the first period, from now on, that the habit's own goal judges. */
export function goalStartsOn({ currentPeriod, lastPastTargetPeriod, rangeOf }: History): Day {
  return rangeOf(Math.max(currentPeriod, lastPastTargetPeriod + 1)).first;
}

/** The streaks and the total that an edit would move. A daily target caps the total, day by day. */
export function figureChanges(name: string, before: History, after: History): StreakChange[] {
  const totalOf = (history: History): StreakChange['before'] => ({
    length: totalCompletions(history),
    period: history.period,
  });
  const total: StreakChange = {
    name,
    figure: 'total',
    before: totalOf(before),
    after: totalOf(after),
  };
  return [
    ...streakChanges(name, before, after),
    ...(total.before.length === total.after.length ? [] : [total]),
  ];
}
