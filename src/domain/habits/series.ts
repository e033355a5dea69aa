import { sequence, weekdayOf, type Day, type DayRange } from '../calendar';
import { sum } from '../collections';
import { rangeOf, scaleOf, type Period } from '../periods';
import { completionsBetween, completionsOn } from './figures';
import type { History } from './history';

/** 0 is nothing logged, 1 and 2 are part of a daily target, 3 is a full day. */
export type Shade = 0 | 1 | 2 | 3;

export function shadeOn(history: History, day: Day): Shade {
  const done = completionsOn(history, day);
  if (done === 0) return 0;
  if (history.period !== 'daily' || history.verdictOf(day) === 'met') return 3;
  return done * 2 < history.targetOf(day) ? 1 : 2;
}

export interface HeatmapSeries extends DayRange {
  /** One shade a day from `first`, which starts a week, through `last`, which is today at the latest. */
  shades: Shade[];
  /** The met weeks or months in view, cut to the weeks shown. */
  metRanges: DayRange[];
}

export function heatmapSeries(
  history: History,
  firstWeek: number,
  lastWeek: number,
): HeatmapSeries {
  const weeks = scaleOf('weekly', history.weekStart);
  const first = weeks.firstDayOf(firstWeek);
  const end = rangeOf(weeks, lastWeek).last;
  const last = Math.min(end, history.today);
  const periods =
    history.period === 'daily'
      ? []
      : sequence(history.scale.indexOf(first), history.scale.indexOf(last));
  return {
    first,
    last,
    shades: sequence(first, last).map((day) => shadeOn(history, day)),
    metRanges: periods
      .filter((index) => history.verdictOf(index) === 'met')
      .map(history.rangeOf)
      .map((range) => ({ first: Math.max(range.first, first), last: Math.min(range.last, end) })),
  };
}

export interface PeriodBar extends DayRange {
  value: number;
  /** Absent before the habit started. */
  target: number | undefined;
  state: 'met' | 'unmet' | 'open';
}

/** A daily habit grouped by week or month aims at the sum of its days' targets. */
function targetOver(history: History, { first, last }: DayRange): number | undefined {
  if (last < history.startDay) return undefined;
  const { scale, startDay, targetOf } = history;
  return sum(sequence(scale.indexOf(Math.max(first, startDay)), scale.indexOf(last)).map(targetOf));
}

export function periodBars(
  history: History,
  grouping: Period,
  firstIndex: number,
  lastIndex: number,
): PeriodBar[] {
  const scale = scaleOf(grouping, history.weekStart);
  return sequence(firstIndex, lastIndex).map((index) => {
    const range = rangeOf(scale, index);
    const value = completionsBetween(history, range.first, range.last);
    const target = targetOver(history, range);
    const shortOfTarget = range.last >= history.today ? 'open' : 'unmet';
    return {
      ...range,
      value,
      target,
      state: value >= (target ?? Infinity) ? 'met' : shortOfTarget,
    };
  });
}

/** All-time completions for each weekday, from the week's first day. */
export function weekdayTotals(history: History): { weekday: number; total: number }[] {
  const weeks = scaleOf('weekly', history.weekStart);
  const { first, last } = rangeOf(weeks, weeks.indexOf(history.startDay));
  return sequence(first, last).map((day) => ({
    weekday: weekdayOf(day),
    total: completionsBetween(history, day, history.today, 7),
  }));
}
