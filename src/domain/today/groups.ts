import { toDay, type Day } from '../calendar';
import { dueOn } from '../habits/due';
import type { HabitHistory } from '../habits/habitHistory';

export const CHIP_GROUPS = ['due', 'longer', 'notDue'] as const;
export type ChipGroup = (typeof CHIP_GROUPS)[number];

/** Nothing here depends on the day's own logs, so a tap never moves a chip. */
export function groupOn({ habit, startDay, today, isOff }: HabitHistory, day: Day): ChipGroup {
  const hadStarted = startDay < day || Math.min(toDay(habit.createdAt), today) <= day;
  if (!hadStarted || isOff(day)) return 'notDue';
  return habit.period === 'daily' ? 'due' : 'longer';
}

/** The ids that "Mark all done" fills. */
export function unfinishedOn(histories: readonly HabitHistory[], day: Day): string[] {
  return histories
    .filter((history) => history.period === 'daily' && dueOn(history, day) === 'due')
    .map(({ habit }) => habit.id);
}
