import type { HabitStatus, Standing } from '@/domain/habits/figures';
import type { Period } from '@/domain/periods';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';

/** "2/3 this week", or "2/3 that week" for a period that has ended. */
export function progressText(
  period: Period,
  { progress, target }: Standing,
  isPast = false,
): string {
  return t(`habits.${isPast ? 'pastProgress' : 'progress'}.${period}`, { progress, target });
}

export const goalText = ({ period, target }: Habit): string =>
  t(`habits.goal.${period}`, { count: target });

export const lengthText = (period: Period, count: number): string =>
  t(`habits.length.${period}`, { count });

export function statusSpoken({ name, period }: Habit, status: HabitStatus): string {
  const state = status.isMet ? 'met' : status.isLoggedToday ? 'logged' : 'waiting';
  return spoken(
    name,
    progressText(period, status),
    t('habits.streakSpoken', { length: lengthText(period, status.streak) }),
    t(`habits.state.${state}`),
  );
}
