import { sequence, type Day, type DayRange } from '../calendar';
import { completionsOn } from './figures';
import type { History } from './history';

/** Under half of a daily target, short of it, and a full day. */
export const LOGGED_SHADES = ['little', 'most', 'full'] as const;

/** How a grid draws a day. `outside` is before the habit's start, or still to come. */
export type Shade = (typeof LOGGED_SHADES)[number] | 'none' | 'rest' | 'off' | 'outside';

export const isLogged = (shade: Shade): boolean => LOGGED_SHADES.some((one) => one === shade);

export function shadeOn(history: History, day: Day): Shade {
  const done = completionsOn(history, day);
  if (done > 0) {
    if (history.period !== 'daily' || history.verdictOf(day) === 'met') return 'full';
    return done * 2 < history.targetOf(day) ? 'little' : 'most';
  }
  if (day < history.startDay) return 'outside';
  if (history.isOff(day)) return history.isResting(day) ? 'rest' : 'off';
  return day > history.today ? 'outside' : 'none';
}

export const shadesOver = (history: History, { first, last }: DayRange): Shade[] =>
  sequence(first, last).map((day) => shadeOn(history, day));

/** The met weeks or months that touch the range, cut to it. A daily habit's cells say this already. */
export function metRangesIn(history: History, { first, last }: DayRange): DayRange[] {
  if (history.period === 'daily') return [];
  return sequence(history.scale.indexOf(first), history.scale.indexOf(last))
    .filter((index) => history.verdictOf(index) === 'met')
    .map(history.rangeOf)
    .map((range) => ({ first: Math.max(range.first, first), last: Math.min(range.last, last) }));
}
