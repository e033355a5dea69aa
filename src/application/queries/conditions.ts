import { toIsoDate, type DayRange } from '@/domain/calendar';
import type { Condition } from '@/services/repository/types';

/** Matches dates, and datetimes as written, within the range. */
export function within({ first, last }: DayRange): Condition {
  return { from: toIsoDate(first), before: toIsoDate(last + 1) };
}
