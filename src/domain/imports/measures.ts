import type { Period } from '../periods';
import {
  enter,
  joinNotes,
  ONCE_A_DAY,
  type Goal,
  type Remark,
  type ScoredHistory,
  type TrackedDay,
  type TrackedHabit,
} from './tracker';
import { MAX_TARGET } from '../records/vocabulary';

/** What another tracker asks of a habit that records amounts. */
export interface Measure {
  target?: number;
  /** Absent where the target spans a number of days that is no period of ours. */
  period?: Period;
  isCeiling?: boolean;
  unit?: string;
}

export interface Scoring {
  goal: Goal;
  remarks: Remark[];
  /** Whether amounts become counts. Otherwise a day is done or not, and its note keeps the amount. */
  keepsAmounts: boolean;
  dayOf(amount: number): TrackedDay;
}

const withUnit = (amount: number, unit: string | undefined): string =>
  unit ? `${amount} ${unit}` : String(amount);

function ticking(
  isDone: (amount: number) => boolean,
  unit: string | undefined,
  ...remarks: Remark[]
): Scoring {
  return {
    goal: ONCE_A_DAY,
    remarks: [...remarks, { kind: 'amountsInNotes' }],
    keepsAmounts: false,
    dayOf(amount) {
      const count = Number(isDone(amount));
      return { count, note: amount === 0 || amount === count ? undefined : withUnit(amount, unit) };
    },
  };
}

export const tickingFrom = (least: number, unit?: string): Scoring =>
  ticking((amount) => amount >= least, unit, { kind: 'doneFrom', amount: withUnit(least, unit) });

export function scoringOf({ target, period, isCeiling, unit }: Measure): Scoring {
  if (period && target && !isCeiling && Number.isInteger(target) && target <= MAX_TARGET) {
    return {
      goal: { period, target, unit },
      remarks: [],
      keepsAmounts: true,
      dayOf: (amount) => ({ count: Math.floor(amount) }),
    };
  }
  const anyAmount = (amount: number): boolean => amount > 0;
  if (target === undefined || (target === 0 && !isCeiling)) return ticking(anyAmount, unit);
  const stated = withUnit(target, unit);
  if (period !== 'daily')
    return ticking(anyAmount, unit, { kind: 'targetDropped', amount: stated });
  if (!isCeiling) return tickingFrom(target, unit);
  return ticking((amount) => amount <= target, unit, { kind: 'doneUpTo', amount: stated });
}

/** The scoring's own remarks, and one more if it rounds any of `amounts`. */
export function remarksOn(
  { remarks, keepsAmounts }: Scoring,
  amounts: readonly number[],
): Remark[] {
  return keepsAmounts && !amounts.every(Number.isInteger)
    ? [...remarks, { kind: 'roundedDown' }]
    : remarks;
}

/** Scores days whose counts are still the amounts as written. */
export function scoreDays(scoring: Scoring, amounts: TrackedHabit['days']): ScoredHistory {
  const days: TrackedHabit['days'] = new Map();
  for (const [day, { count: amount, isRest, note }] of amounts) {
    const scored = scoring.dayOf(amount);
    enter(days, day, { count: scored.count, isRest, note: joinNotes(scored.note, note) });
  }
  const written = [...amounts.values()].map(({ count }) => count);
  return { goal: scoring.goal, days, remarks: remarksOn(scoring, written) };
}

type Stated = Pick<Measure, 'period' | 'target'>;

/** Only the latest goal comes along, so the preview must say if there were others. */
export function withEarlierGoals(
  history: ScoredHistory,
  latest: Stated,
  all: readonly Stated[],
): ScoredHistory {
  const hadOthers = all.some(
    ({ period, target }) => period !== latest.period || target !== latest.target,
  );
  return hadOthers
    ? { ...history, remarks: [...history.remarks, { kind: 'earlierGoals' }] }
    : history;
}
