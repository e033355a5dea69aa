import { toIsoDate, type Day } from '@/domain/calendar';
import type { HabitLog } from '@/domain/records/types';

import { useStored } from './useStored';

export function useLogsOn(habitId: string, day: Day): HabitLog[] | undefined {
  return useStored(['logs', habitId, day], (repository) =>
    repository.list('habitLogs', {
      where: { habitId, date: toIsoDate(day) },
      newestBy: ['createdAt'],
    }),
  );
}
