import { lastDays, toDay, type Day, type DayRange } from '@/domain/calendar';
import { tally } from '@/domain/collections';
import { inTimelineOrder, latestFirst } from '@/domain/mood/order';
import type { MoodEntry } from '@/domain/records/types';
import { services } from '@/services';
import type { Condition, Repository } from '@/services/repository/types';

import { upTo, within } from './conditions';
import { useStored } from './useStored';

const ENTRIES_BEHIND_SUGGESTIONS = 2000;
/** Clocks around the world differ by up to 26 hours, so one instant can fall on three dates. */
const DATES_OF_AN_INSTANT = 3;

/** By the time as written. */
function readNewest(
  repository: Repository,
  { timestamp, limit }: { timestamp?: Condition; limit?: number },
): Promise<MoodEntry[]> {
  const where = timestamp ? { timestamp } : {};
  return repository.list('moodEntries', { where, newestBy: ['timestamp'], limit });
}

/** Newest first, from the end of `lastDay` if one is given. */
export function useMoodTimeline(limit: number, lastDay?: Day): MoodEntry[] | undefined {
  const timestamp = lastDay === undefined ? undefined : upTo(lastDay);
  return useStored(
    ['mood', 'timeline', limit, lastDay],
    async (repository) =>
      inTimelineOrder(await readNewest(repository, { timestamp, limit }), services.clock.zone),
    { keepsPrevious: true, isList: true },
  );
}

/** `null` when there is no entry at all. */
export async function readLatestMood(repository: Repository): Promise<MoodEntry | null> {
  const [newest] = await readNewest(repository, { limit: 1 });
  if (!newest) return null;
  const timestamp = within(lastDays(DATES_OF_AN_INSTANT, toDay(newest.timestamp)));
  return latestFirst(await readNewest(repository, { timestamp }), services.clock.zone)[0] ?? null;
}

export const useLatestMood = (): MoodEntry | null | undefined =>
  useStored(['mood', 'latest'], readLatestMood);

export interface MoodWindow {
  range: DayRange;
  entries: MoodEntry[];
  hasEarlier: boolean;
}

export function useMoodWindow(range: DayRange): MoodWindow | undefined {
  return useStored(
    ['mood', 'within', range],
    async (repository) => {
      const entries = await readNewest(repository, { timestamp: within(range) });
      const earlier = await readNewest(repository, { timestamp: upTo(range.first - 1), limit: 1 });
      return { range, entries, hasEarlier: earlier.length > 0 };
    },
    { keepsPrevious: true, isList: true },
  );
}

/** The most used first. */
export function useKnownTriggers(): string[] | undefined {
  return useStored(
    ['mood', 'triggers'],
    async (repository) => {
      const entries = await readNewest(repository, { limit: ENTRIES_BEHIND_SUGGESTIONS });
      return tally(entries.map(({ triggers }) => triggers)).map(({ label }) => label);
    },
    { isList: true },
  );
}
