import { sequence, type Day, type DayRange } from '../calendar';
import { sum } from '../collections';
import { dueOn } from '../habits/due';
import { rateOf, rateOver, type CompletionRate } from '../habits/figures';
import type { History } from '../habits/history';
import { longestRuns, type Run } from '../habits/streaks';

/** A period belongs to the span that holds its last day, or today if it is not over. */
function periodsIn(history: History, span: DayRange): { first: number; last: number } {
  const { scale, today, firstPeriod, currentPeriod } = history;
  const firstFrom = (day: Day): number => (day > today ? currentPeriod + 1 : scale.indexOf(day));
  return {
    first: Math.max(firstFrom(span.first), firstPeriod),
    last: firstFrom(span.last + 1) - 1,
  };
}

/** `null` when the span has no period to judge. */
export function targetsMet(histories: readonly History[], span: DayRange): CompletionRate | null {
  const rates = histories.map((history) => {
    const { first, last } = periodsIn(history, span);
    return rateOver(history, first, last) ?? { met: 0, of: 0 };
  });
  return rateOf(sum(rates.map(({ met }) => met)), sum(rates.map(({ of }) => of)));
}

/** Days with at least one daily habit due, and all of those done. */
export function perfectDays(histories: readonly History[], span: DayRange): number {
  const daily = histories.filter(({ period }) => period === 'daily');
  return sequence(span.first, Math.min(span.last, daily[0]?.today ?? -Infinity)).filter(
    (day) =>
      daily.some((history) => dueOn(history, day) === 'done') &&
      daily.every((history) => dueOn(history, day) !== 'due'),
  ).length;
}

/** The most periods met in a row within the span. Of equal runs, the later; then the first habit's. */
export function longestRun<Of extends History>(
  histories: readonly Of[],
  span: DayRange,
): (Run & { history: Of }) | undefined {
  return histories
    .flatMap((history) =>
      longestRuns(history, 1, periodsIn(history, span)).map((run) => ({ ...run, history })),
    )
    .sort((a, b) => b.length - a.length || b.last - a.last)[0];
}
