import { toIsoDate, type Day, type IsoDate } from '../calendar';
import { daysOfRest, type RestSpan } from './restDays';
import { check, type Checked } from '../records/problems';
import { habitRestSchema } from '../records/schemas';

const FIRST_OFFERED_DAYS = 7;

export interface BreakDates {
  from: IsoDate;
  /** Kept while `isEndless`, for when that is switched off again. */
  until: IsoDate;
  isEndless: boolean;
}

export const breakFrom = (day: Day): BreakDates => ({
  from: toIsoDate(day),
  until: toIsoDate(day + FIRST_OFFERED_DAYS - 1),
  isEndless: false,
});

export function restToDates(rest: RestSpan, today: Day): BreakDates {
  const { from, until = toIsoDate(Math.max(today, daysOfRest(rest).first)) } = rest;
  return { from, until, isEndless: rest.until === undefined };
}

export function spanFromDates({ from, until, isEndless }: BreakDates): Checked<RestSpan> {
  const span = { from, until: isEndless ? undefined : until };
  const { problems } = check(habitRestSchema, { id: 'any', habitId: 'any', ...span });
  return problems ? { problems } : { valid: span };
}
