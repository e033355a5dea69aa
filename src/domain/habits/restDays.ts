import { toDay, type Day, type DayRange } from '../calendar';
import type { HabitRest } from '../records/types';

export type RestSpan = Pick<HabitRest, 'from' | 'until'>;

/** A rest that lasts until resumed ends at `Infinity`. */
export function daysOfRest({ from, until }: RestSpan): DayRange {
  return { first: toDay(from), last: until === undefined ? Infinity : toDay(until) };
}

/** A habit's rests, laid out so that asking about a day costs the same however many there are. */
interface RestDays {
  firstDay: Day;
  /** 1 for each day from `firstDay` that lies in a rest with an end. */
  marks: Uint8Array;
  endlessFrom: Day;
}

function layOut(rests: readonly RestSpan[]): RestDays {
  const ranges = rests.map(daysOfRest).sort((a, b) => a.first - b.first);
  const ending = ranges.filter(({ last }) => last < Infinity);
  const firstDay = ending[0]?.first ?? 0;
  const marks = new Uint8Array(
    ending.reduce((length, { last }) => Math.max(length, last - firstDay + 1), 0),
  );
  for (const { first, last } of ending) marks.fill(1, first - firstDay, last - firstDay + 1);
  const endlessFrom = ranges.find(({ last }) => last === Infinity)?.first ?? Infinity;
  return { firstDay, marks, endlessFrom };
}

const laidOut = new WeakMap<readonly RestSpan[], RestDays>();

/** Worked out once for each list, since every tap makes a new history from the same rests. */
export function restDaysOf(rests: readonly RestSpan[]): RestDays {
  const days = laidOut.get(rests) ?? layOut(rests);
  laidOut.set(rests, days);
  return days;
}
