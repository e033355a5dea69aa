import { sequence, type Day } from '../calendar';
import { completionsBetween, completionsOn } from './figures';
import type { History } from './history';

/** Whether a weekly or monthly habit needs a log on each of its days from `day` on, not to be missed. */
function cannotWait(history: History, day: Day): boolean {
  const index = history.scale.indexOf(day);
  const { first, last } = history.rangeOf(index);
  const needed = history.neededIn(index) - completionsBetween(history, first, day - 1);
  return needed > 0 && needed >= sequence(day, last).filter((next) => !history.isOff(next)).length;
}

/** How the habit counts in that day's "2 of 4 done"; `undefined` leaves it out. */
export function dueOn(history: History, day: Day): 'done' | 'due' | undefined {
  const isDaily = history.period === 'daily';
  if (isDaily ? history.verdictOf(day) === 'met' : completionsOn(history, day) > 0) return 'done';
  if (day < history.startDay || history.isOff(day)) return undefined;
  return isDaily || cannotWait(history, day) ? 'due' : undefined;
}

/** The first day that is not off, from `from` on; `undefined` while resting until resumed. */
export function nextDayOn({ isOff, restEndFrom }: History, from: Day): Day | undefined {
  // Each step passes a whole rest or one weekday, and every goal has a weekday, so this ends.
  let day = from;
  while (day < Infinity && isOff(day)) day = (restEndFrom(day) ?? day) + 1;
  return day < Infinity ? day : undefined;
}
