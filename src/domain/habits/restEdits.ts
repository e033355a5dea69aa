import { toIsoDate, type Day } from '../calendar';
import type { HabitRest } from '../records/types';

export type NewRest = Omit<HabitRest, 'id'>;

/** A rest is never edited in place: others replace it, so that a merge cannot bring its old dates back. */
export interface RestEdit {
  removed: readonly HabitRest[];
  added: readonly NewRest[];
}

export function holdsDay({ from, until }: NewRest, day: Day): boolean {
  const date = toIsoDate(day);
  return from <= date && (until === undefined || date <= until);
}

const partBefore = (rest: NewRest, day: Day): NewRest[] =>
  holdsDay(rest, day - 1) ? [{ ...rest, until: toIsoDate(day - 1) }] : [];

const partAfter = (rest: NewRest, day: Day): NewRest[] =>
  holdsDay(rest, day + 1) ? [{ ...rest, from: toIsoDate(day + 1) }] : [];

/** Splits each rest that holds the day. */
export function takingOut(rests: readonly HabitRest[], day: Day): RestEdit {
  const removed = rests.filter((rest) => holdsDay(rest, day));
  return {
    removed,
    added: removed.flatMap((rest) => [...partBefore(rest, day), ...partAfter(rest, day)]),
  };
}

/** Joins the day to the rests on either side, so that switching day after day makes one rest. */
export function puttingIn(rests: readonly HabitRest[], habitId: string, day: Day): RestEdit {
  if (rests.some((rest) => holdsDay(rest, day))) return { removed: [], added: [] };
  const before = rests.find((rest) => holdsDay(rest, day - 1));
  const after = rests.find((rest) => holdsDay(rest, day + 1));
  const date = toIsoDate(day);
  return {
    removed: [before, after].filter((rest) => rest !== undefined),
    added: [{ habitId, from: before?.from ?? date, until: after ? after.until : date }],
  };
}

/** Makes `day` the first one back. Rests that start later stay as planned. */
export function resumingOn(rests: readonly HabitRest[], day: Day): RestEdit {
  const removed = rests.filter((rest) => holdsDay(rest, day));
  return { removed, added: removed.flatMap((rest) => partBefore(rest, day)) };
}
