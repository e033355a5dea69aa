import type { Day } from '@/domain/calendar';
import { dailyAverages } from '@/domain/mood/insights';
import { moodLinkRange, type DailyMoods } from '@/domain/review/moodLink';

import { within } from './conditions';
import { useStored } from './useStored';

/** The days that habits are compared with. One read serves every habit. */
export function useDailyMoods(today: Day): DailyMoods | undefined {
  const range = moodLinkRange(today);
  return useStored(['mood', 'daily', range], async (repository) =>
    dailyAverages(
      await repository.list('moodEntries', { where: { timestamp: within(range) } }),
      range,
    ),
  );
}
