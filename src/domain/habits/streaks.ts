import type { DayRange } from '../calendar';
import type { History } from './history';

export interface Run extends DayRange {
  length: number;
}

/** An open period adds to the streak once it is met, and never breaks it. */
export function currentStreak({ currentPeriod, isMet }: History): number {
  let ended = 0;
  while (isMet(currentPeriod - 1 - ended)) ended++;
  return ended + Number(isMet(currentPeriod));
}

function eachRun(
  { firstPeriod, currentPeriod, isMet }: History,
  visit: (length: number, lastPeriod: number) => void,
): void {
  let length = 0;
  for (let index = firstPeriod; index <= currentPeriod; index++) {
    if (isMet(index)) {
      length++;
    } else if (length > 0) {
      visit(length, index - 1);
      length = 0;
    }
  }
  if (length > 0) visit(length, currentPeriod);
}

export function bestStreak(history: History): number {
  let best = 0;
  eachRun(history, (length) => {
    if (length > best) best = length;
  });
  return best;
}

/** Longest first; of equal runs, the later one. */
export function longestRuns(history: History, limit: number): Run[] {
  const runs: { length: number; lastPeriod: number }[] = [];
  eachRun(history, (length, lastPeriod) => runs.push({ length, lastPeriod }));
  return runs
    .sort((a, b) => b.length - a.length || b.lastPeriod - a.lastPeriod)
    .slice(0, limit)
    .map(({ length, lastPeriod }) => ({
      length,
      first: history.rangeOf(lastPeriod - length + 1).first,
      last: Math.min(history.rangeOf(lastPeriod).last, history.today),
    }));
}

export interface StreakChange {
  name: string;
  figure: 'current' | 'best';
  before: { length: number; period: History['period'] };
  after: { length: number; period: History['period'] };
}

/** What a user would see move if `before` became `after`. */
export function streakChanges(name: string, before: History, after: History): StreakChange[] {
  const figures = [
    ['current', currentStreak],
    ['best', bestStreak],
  ] as const;
  return figures
    .map(([figure, measure]) => ({
      name,
      figure,
      before: { length: measure(before), period: before.period },
      after: { length: measure(after), period: after.period },
    }))
    .filter(
      ({ before: from, after: to }) =>
        from.length !== to.length || (from.period !== to.period && to.length > 0),
    );
}
