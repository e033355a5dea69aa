import type { Day, DayRange } from '@/domain/calendar';
import type { Habit } from '@/domain/records/types';

import { t } from '.';
import { dayAndMonth, daySpan } from './dates';

/** "Meditate", or "3 habits". */
export const namesOrCount = (habits: readonly Habit[]): string =>
  (habits.length === 1 && habits[0]?.name) || t('habits.count', { count: habits.length });

/** "21 Nov – 29 Nov", or "21 Nov until resumed". */
export function restDates(days: DayRange, today: Day): string {
  return days.last < Infinity
    ? daySpan(days, today)
    : t('rests.untilResumed', { from: dayAndMonth(days.first, today, 'short') });
}
