/** A local calendar date, `2027-01-06`. */
export type IsoDate = string;
/** Whole days since 1970-01-01. All calendar arithmetic uses these, so clock changes cannot skew it. */
export type Day = number;
export type WeekStart = 'mon' | 'sun';

export interface DayRange {
  first: Day;
  last: Day;
}

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2999;

const MS_PER_DAY = 86_400_000;
const WEEKDAY_OF_DAY_ZERO = 4;

/** `month` counts from 0 and may overflow into other years. */
export function dayFromParts(year: number, month: number, dayOfMonth: number): Day {
  // Already whole, but V8 keeps a quotient as a float, which slows every walk over days.
  return Math.floor(Date.UTC(year, month, dayOfMonth) / MS_PER_DAY);
}

export const EARLIEST_DAY: Day = dayFromParts(FIRST_YEAR, 0, 1);

export function partsOfDay(day: Day): { year: number; month: number; dayOfMonth: number } {
  const date = new Date(day * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth(), dayOfMonth: date.getUTCDate() };
}

/** The day of a date, or of a datetime as it was written. */
export function toDay(text: string): Day {
  return dayFromParts(+text.slice(0, 4), +text.slice(5, 7) - 1, +text.slice(8, 10));
}

export function toIsoDate(day: Day): IsoDate {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

export function isIsoDate(text: string): boolean {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const year = +text.slice(0, 4);
  if (year < FIRST_YEAR || year > LAST_YEAR) return false;
  return +text.slice(8) <= 28 || toDay(text) < dayFromParts(year, +text.slice(5, 7), 1);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return (((day + WEEKDAY_OF_DAY_ZERO) % 7) + 7) % 7;
}

/** Today and the dates before it, `length` in all. */
export function lastDays(length: number, today: Day): DayRange {
  return { first: today - length + 1, last: today };
}

/** Every whole number from `first` through `last`. */
export function sequence(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, step) => first + step);
}
