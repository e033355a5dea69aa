import type { DayRange } from '@/domain/calendar';
import type { Habit } from '@/domain/records/types';

/** The span's days come as two numbers, so that a memoised row sees when nothing has changed. */
export interface RowProps extends DayRange {
  habit: Habit;
}
