import { EARLIEST_DAY, type Day, type DayRange } from '@/domain/calendar';
import { tally } from '@/domain/collections';
import type { MoodEntry } from '@/domain/records/types';

import { within } from './conditions';
import { useStored } from './useStored';

const ENTRIES_BEHIND_SUGGESTIONS = 2000;

/** Newest first, from the end of the day `upTo` if one is given. */
export function useMoodTimeline(limit: number, upTo?: Day): MoodEntry[] | undefined {
  const where =
    upTo === undefined ? undefined : { timestamp: within({ first: EARLIEST_DAY, last: upTo }) };
  return useStored(
    ['mood', 'timeline', limit, upTo],
    (repository) => repository.list('moodEntries', { where, newestBy: ['timestamp'], limit }),
    { keepsPrevious: true },
  );
}

/** `null` when there is no entry at all. */
export function useLatestMood(): MoodEntry | null | undefined {
  const entries = useMoodTimeline(1);
  return entries && (entries[0] ?? null);
}

export interface MoodWindow {
  range: DayRange;
  entries: MoodEntry[];
  hasEarlier: boolean;
}

export function useMoodWindow(range: DayRange): MoodWindow | undefined {
  return useStored(
    ['mood', 'within', range],
    async (repository) => {
      const earlier = { timestamp: within({ first: EARLIEST_DAY, last: range.first - 1 }) };
      return {
        range,
        entries: await repository.list('moodEntries', { where: { timestamp: within(range) } }),
        hasEarlier:
          (
            await repository.list('moodEntries', {
              where: earlier,
              newestBy: ['timestamp'],
              limit: 1,
            })
          ).length > 0,
      };
    },
    { keepsPrevious: true },
  );
}

/** The most used first. */
export function useKnownTriggers(): string[] | undefined {
  return useStored(['mood', 'triggers'], async (repository) => {
    const entries = await repository.list('moodEntries', {
      newestBy: ['timestamp'],
      limit: ENTRIES_BEHIND_SUGGESTIONS,
    });
    return tally(entries.map(({ triggers }) => triggers)).map(({ label }) => label);
  });
}
