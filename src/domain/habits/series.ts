import { sequence, weekdayOf, type Day, type DayRange } from '../calendar';
import { sum } from '../collections';
import { rangeOf, scaleOf, type Period, type PeriodScale } from '../periods';
import { completionsBetween, rateOf, rateOver, type CompletionRate } from './figures';
import type { History } from './history';
import { shadeOn } from './shades';

export interface PeriodBar extends DayRange {
  value: number;
  target: number;
  state: 'met' | 'missed' | 'open' | 'rest' | 'off' | 'unstarted';
}

function stateOf(history: History, index: number): PeriodBar['state'] {
  if (index < history.firstPeriod) return 'unstarted';
  const verdict = history.verdictOf(index);
  // Today is open even when it is off, but it asks for nothing.
  if (history.period === 'daily' && verdict !== 'met' && history.isOff(index))
    return history.isResting(index) ? 'rest' : 'off';
  return verdict === 'excused' ? 'rest' : verdict;
}

/** One of the habit's own periods against its target. */
export function periodBar(history: History, index: number): PeriodBar {
  return {
    ...history.rangeOf(index),
    value: history.progressOf(index),
    target: history.targetOf(index),
    state: stateOf(history, index),
  };
}

export interface GroupedBar {
  /** Completions out of those asked for; `null` when none was. */
  done: CompletionRate | null;
  hasRest: boolean;
}

/** A week or month of a daily habit. Only a missed day asks for more than it got. */
export function groupedBar(history: History, range: DayRange): GroupedBar {
  const { startDay, today, targetOf, progressOf, verdictOf, isResting } = history;
  const days = sequence(Math.max(range.first, startDay), Math.min(range.last, today));
  const asked = days.map((day) => (verdictOf(day) === 'missed' ? targetOf(day) : progressOf(day)));
  return {
    done: rateOf(completionsBetween(history, range.first, range.last), sum(asked)),
    hasRest: days.some(isResting),
  };
}

/**
 * For each weekday, from the week's first: the share of its due days that were met or, for a weekly
 * or monthly habit, logged. Days off are left out, and so is today until it is done.
 */
export function weekdayRates(history: History): { weekday: number; rate: CompletionRate | null }[] {
  const { startDay, today, weekStart, isOff } = history;
  const weeks = scaleOf('weekly', weekStart);
  const { first, last } = rangeOf(weeks, weeks.indexOf(startDay));
  return sequence(first, last).map((firstOfItsKind) => {
    let [met, of] = [0, 0];
    for (let day = firstOfItsKind; day <= today; day += 7) {
      if (day < startDay || isOff(day)) continue;
      const isDone = shadeOn(history, day) === 'full';
      if (isDone) met++;
      if (isDone || day < today) of++;
    }
    return { weekday: weekdayOf(firstOfItsKind), rate: rateOf(met, of) };
  });
}

/** Enough periods that one miss does not swing the line from top to bottom. */
export const PERIODS_PER_RATE: Record<Period, number> = { daily: 30, weekly: 8, monthly: 6 };

/** How far apart the points of the rate over time are. */
export const rateSteps = ({ period, weekStart }: History): PeriodScale =>
  scaleOf(period === 'monthly' ? 'monthly' : 'weekly', weekStart);

/** The rate over the periods that had ended when a step did, or by today. */
export function rateAfter(history: History, step: number): { day: Day; value: number | null } {
  const { last } = rangeOf(rateSteps(history), step);
  const unended = history.scale.indexOf(Math.min(last + 1, history.today));
  const rate = rateOver(history, unended - PERIODS_PER_RATE[history.period], unended - 1);
  return { day: Math.min(last, history.today), value: rate && rate.percent };
}
