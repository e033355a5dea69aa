import type { DayRange } from '../calendar';
import type { History } from './history';

export interface Run extends DayRange {
  length: number;
}

/** The met periods since the last missed one. */
export function currentStreak({ firstPeriod, currentPeriod, verdictOf }: History): number {
  let length = 0;
  for (let index = currentPeriod; index >= firstPeriod; index--) {
    const verdict = verdictOf(index);
    if (verdict === 'missed') break;
    if (verdict === 'met') length++;
  }
  return length;
}

function eachRun(
  { firstPeriod, currentPeriod, verdictOf }: History,
  visit: (length: number, firstMet: number, lastMet: number) => void,
): void {
  let [length, firstMet, lastMet] = [0, 0, 0];
  for (let index = firstPeriod; index <= currentPeriod; index++) {
    const verdict = verdictOf(index);
    if (verdict === 'met') {
      if (length++ === 0) firstMet = index;
      lastMet = index;
    } else if (verdict === 'missed' && length > 0) {
      visit(length, firstMet, lastMet);
      length = 0;
    }
  }
  if (length > 0) visit(length, firstMet, lastMet);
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
  const runs: { length: number; firstMet: number; lastMet: number }[] = [];
  eachRun(history, (length, firstMet, lastMet) => runs.push({ length, firstMet, lastMet }));
  return runs
    .sort((a, b) => b.length - a.length || b.lastMet - a.lastMet)
    .slice(0, limit)
    .map(({ length, firstMet, lastMet }) => ({
      length,
      first: history.rangeOf(firstMet).first,
      last: Math.min(history.rangeOf(lastMet).last, history.today),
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
