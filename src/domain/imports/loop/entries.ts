import type { Day } from '../../calendar';
import type { Period } from '../../periods';
import { MAX_TARGET } from '../../records/vocabulary';
import { remarksOn, scoringOf, type Measure } from '../measures';
import { enter, joinNotes, ONCE_A_DAY, type ScoredHistory, type TrackedHabit } from '../tracker';

const [UNKNOWN, NO, AUTOMATIC, DONE, SKIP] = [-1, 0, 1, 2, 3] as const;
const WORDS = new Map<string, number>([
  ['UNKNOWN', UNKNOWN],
  ['NO', NO],
  ['YES_AUTO', AUTOMATIC],
  ['YES_MANUAL', DONE],
  ['SKIP', SKIP],
]);
const PARTS_PER_UNIT = 1000;

export interface LoopEntry {
  day: Day;
  value: number;
  note?: string;
}

/** What Loop's list of habits says of one. Older releases state only the frequency. */
export interface LoopGoal extends Omit<Measure, 'period'> {
  times: number;
  days: number;
  isMeasured?: boolean;
}

/** `undefined` for a cell that Loop cannot have written for such a habit. */
export function loopValue(text: string, isMeasured?: boolean): number | undefined {
  const value = /^-?\d{1,10}$/.test(text) ? Number(text) : WORDS.get(text.toUpperCase());
  return isMeasured === false && Number(value) > SKIP ? undefined : value;
}

const PERIOD_OF_DAYS: Partial<Record<number, Period>> = {
  1: 'daily',
  7: 'weekly',
  30: 'monthly',
  31: 'monthly',
};

function frequencyGoal({ times, days }: LoopGoal): Omit<ScoredHistory, 'days'> {
  if (times === days) return { goal: ONCE_A_DAY, remarks: [] };
  const [period, length] = days <= 7 ? (['weekly', 7] as const) : (['monthly', 30] as const);
  const isSamePeriod = PERIOD_OF_DAYS[days] === period;
  const scaled = isSamePeriod ? times : Math.floor((length * times) / days);
  const target = Math.min(Math.max(scaled, 1), MAX_TARGET);
  const isExact = isSamePeriod && target === times;
  return { goal: { period, target }, remarks: isExact ? [] : [{ kind: 'frequency', times, days }] };
}

const isAmount = (value: number): boolean => value === NO || value > SKIP;

export function loopHistory(stated: LoopGoal, entries: readonly LoopEntry[]): ScoredHistory {
  const isMeasured = stated.isMeasured ?? entries.some(({ value }) => value > SKIP);
  const scoring = isMeasured
    ? scoringOf({ ...stated, period: PERIOD_OF_DAYS[stated.days] })
    : undefined;

  const days: TrackedHabit['days'] = new Map();
  const amounts: number[] = [];
  for (const { day, value, note } of entries) {
    if (scoring && isAmount(value)) {
      const amount = value / PARTS_PER_UNIT;
      const scored = scoring.dayOf(amount);
      amounts.push(amount);
      enter(days, day, note ? { ...scored, note: joinNotes(scored.note, note) } : scored);
    } else {
      // An automatic tick is Loop's own filling-in between two real ones.
      enter(days, day, { count: Number(value === DONE), isRest: value === SKIP, note });
    }
  }
  return {
    days,
    ...(scoring
      ? { goal: scoring.goal, remarks: remarksOn(scoring, amounts) }
      : frequencyGoal(stated)),
  };
}
