import { useLatestMood } from '@/application/queries/mood';
import { useJournal } from '@/application/store';
import { toDay } from '@/domain/calendar';
import { timeOf } from '@/domain/datetime';
import type { DayTally } from '@/domain/today/tally';
import { t } from '@/i18n';
import { clockTime, relativeDay } from '@/i18n/dates';
import { levelName } from '@/screens/mood/levels';

export const tallyText = ({ done, of }: DayTally): string =>
  of === 0 ? t('today.nothingDue') : t('today.done', { done, of });

export function useLastMoodText(): string | undefined {
  const today = useJournal((state) => state.today);
  const mood = useLatestMood();
  if (!mood) return undefined;
  return t('today.lastMood', {
    level: levelName(mood.level).toLowerCase(),
    day: relativeDay(toDay(mood.timestamp), today),
    time: clockTime(timeOf(mood.timestamp)),
  });
}
