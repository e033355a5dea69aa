import { EARLIEST_DAY, toIsoDate, type Day, type DayRange } from '@/domain/calendar';
import type { Condition } from '@/services/repository/types';

/** Matches dates, and datetimes as written, within the range. */
export function within({ first, last }: DayRange): Condition {
  return { from: toIsoDate(first), before: toIsoDate(last + 1) };
}

export const upTo = (last: Day): Condition => within({ first: EARLIEST_DAY, last });
