import { partsOfDay, type Day, type DayRange } from '@/domain/calendar';
import type { GroupedBar, PeriodBar } from '@/domain/habits/series';
import type { Period } from '@/domain/periods';
import { t } from '@/i18n';
import { dayAndMonth, daySpan, fullDay, monthAndYear, monthName } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';

export function axisLabel({ first, last }: DayRange, grouping: Period, today: Day): string {
  if (last >= today) return t('charts.now');
  if (grouping !== 'monthly') return dayAndMonth(first, first, 'short');
  return partsOfDay(first).month < 2 ? monthAndYear(first, 'short') : monthName(first, 'short');
}

export function barName(range: DayRange, grouping: Period, today: Day): string {
  if (grouping === 'daily') return fullDay(range.first, today, 'short');
  return grouping === 'weekly' ? daySpan(range, today) : monthAndYear(range.first, 'long');
}

/** "5 of 8, not met" */
export function periodReading({ first, last, value, target, state }: PeriodBar): string {
  const isExcused = state === 'rest' || state === 'off';
  const words = t(`charts.barState.${isExcused && last > first ? 'excused' : state}`);
  if (state === 'unstarted' || (isExcused && value === 0)) return words;
  return t('charts.barReading', { value, target, state: words });
}

/** "29 of 30, 97% done" */
export function groupedReading({ done, hasRest }: GroupedBar): string {
  return spoken(
    done ? t('charts.shareReading', { ...done }) : t('charts.nothingDue'),
    hasRest && t('charts.restsLeftOut'),
  );
}

/** "target met in 5 of 6, 2 excused" */
export function periodsReading(bars: readonly PeriodBar[]): string {
  const countOf = (...states: PeriodBar['state'][]): number =>
    bars.filter(({ state }) => states.includes(state)).length;
  const excused = countOf('rest', 'off');
  return spoken(
    t('charts.targetMetIn', { met: countOf('met'), of: countOf('met', 'missed', 'open') }),
    excused > 0 && t('charts.excused', { count: excused }),
  );
}
