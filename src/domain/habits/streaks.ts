import type { DayRange } from '../calendar';
import type { History } from './history';

export interface Run extends DayRange {
  length: number;
}

/** The periods after one that was missed, and how many of them were met. */
interface Stretch {
  after: number;
  through: number;
  length: number;
}

function stretchThrough(
  { firstPeriod, verdictOf }: Pick<History, 'firstPeriod' | 'verdictOf'>,
  through: number,
): Stretch {
  let after = through;
  let length = 0;
  for (; after >= firstPeriod; after--) {
    const verdict = verdictOf(after);
    if (verdict === 'met') length++;
    else if (verdict === 'missed') break;
  }
  return { after, through, length };
}

// A habit's page reads its current and best streak, and its milestone, from one history.
const latestStretches = new WeakMap<History, Stretch>();

function latestStretch(history: History): Stretch {
  const stretch = latestStretches.get(history) ?? stretchThrough(history, history.currentPeriod);
  latestStretches.set(history, stretch);
  return stretch;
}

/** The met periods since the last missed one. */
export const currentStreak = (history: History): number => latestStretch(history).length;

export function bestStreak(history: History): number {
  const { firstPeriod, verdictOf } = history;
  let { after: miss, length: best } = latestStretch(history);
  // No longer run fits between two misses that are close together, so what lies there is skipped.
  while (miss - best > firstPeriod) {
    let earlier = miss - best - 1;
    while (earlier < miss && verdictOf(earlier) !== 'missed') earlier++;
    if (earlier === miss) {
      const stretch = stretchThrough(history, miss - 1);
      best = Math.max(best, stretch.length);
      earlier = stretch.after;
    }
    miss = earlier;
  }
  return best;
}

/** A run is dated from its first met period to its last. */
function runIn({ verdictOf, rangeOf, today }: History, { after, through, length }: Stretch): Run {
  let [firstMet, lastMet] = [after + 1, through];
  while (firstMet < through && verdictOf(firstMet) !== 'met') firstMet++;
  while (lastMet > firstMet && verdictOf(lastMet) !== 'met') lastMet--;
  return { length, first: rangeOf(firstMet).first, last: Math.min(rangeOf(lastMet).last, today) };
}

/** Longest first; of equal runs, the later one. `within` cuts them to a range of periods. */
export function longestRuns(
  history: History,
  limit: number,
  within = { first: -Infinity, last: Infinity },
): Run[] {
  const firstPeriod = Math.max(history.firstPeriod, within.first);
  const stretches: Stretch[] = [];
  for (let through = Math.min(history.currentPeriod, within.last); through >= firstPeriod;) {
    const stretch = stretchThrough({ firstPeriod, verdictOf: history.verdictOf }, through);
    if (stretch.length > 0) stretches.push(stretch);
    through = stretch.after - 1;
  }
  return stretches
    .sort((a, b) => b.length - a.length || b.through - a.through)
    .slice(0, limit)
    .map((stretch) => runIn(history, stretch));
}

export interface StreakChange {
  name: string;
  figure: 'current' | 'best' | 'total';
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
