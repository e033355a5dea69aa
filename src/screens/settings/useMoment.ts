import { useJournal } from '@/application/store';
import { toDay } from '@/domain/calendar';
import { timeOf, type IsoDateTime } from '@/domain/datetime';
import { t } from '@/i18n';
import { clockTime, relativeDay } from '@/i18n/dates';

/** "yesterday at 19:05" */
export function useMoment(stamp: IsoDateTime | undefined): string {
  const today = useJournal((state) => state.today);
  if (!stamp) return '';
  return t('exporting.moment', {
    day: relativeDay(toDay(stamp), today),
    time: clockTime(timeOf(stamp)),
  });
}
