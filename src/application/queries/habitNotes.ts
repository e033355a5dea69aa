import { toDay, toIsoDate, type Day, type DayRange } from '@/domain/calendar';
import type { HabitNote } from '@/domain/records/types';

import { within } from './conditions';
import { useStored } from './useStored';

/** A merge can leave more than one. */
export function useNotesOn(habitId: string, day: Day): HabitNote[] | undefined {
  return useStored(['notes', habitId, 'on', day], (repository) =>
    repository.list('habitNotes', { where: { habitId, date: toIsoDate(day) } }),
  );
}

export function useNoteDays(habitId: string, range: DayRange): Day[] | undefined {
  return useStored(['notes', habitId, 'days', range.first, range.last], async (repository) => {
    const notes = await repository.list('habitNotes', { where: { habitId, date: within(range) } });
    return [...new Set(notes.map(({ date }) => toDay(date)))];
  });
}

export function useLatestNotes(habitId: string, limit: number): HabitNote[] | undefined {
  return useStored(
    ['notes', habitId, 'latest', limit],
    (repository) =>
      repository.list('habitNotes', { where: { habitId }, newestBy: ['date'], limit }),
    { keepsPrevious: true },
  );
}
