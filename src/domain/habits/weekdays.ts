import type { WeekStart } from '../calendar';
import type { Habit } from '../records/types';
import { WEEKDAYS } from '../records/vocabulary';

export type Weekday = (typeof WEEKDAYS)[number];

/** Each once, from Monday. A goal that names none has all seven. */
export function weekdaysOf({ weekdays }: Pick<Habit, 'weekdays'>): Weekday[] {
  return weekdaysFrom('mon').filter((weekday) => weekdays?.includes(weekday) ?? true);
}

export const isEveryDay = (goal: Pick<Habit, 'weekdays'>): boolean =>
  weekdaysOf(goal).length === WEEKDAYS.length;

export function weekdaysFrom(weekStart: WeekStart): Weekday[] {
  const first = WEEKDAYS.indexOf(weekStart);
  return [...WEEKDAYS.slice(first), ...WEEKDAYS.slice(0, first)];
}
