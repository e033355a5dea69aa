import type { Day } from '@/domain/calendar';
import type { CompletionRate } from '@/domain/habits/figures';
import { isLogged, type Shade } from '@/domain/habits/shades';
import type { Period } from '@/domain/periods';
import { t } from '@/i18n';
import { monthName } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';

import { lengthText } from './wording';

export const percentText = (percent: number | null | undefined): string =>
  typeof percent === 'number' ? t('common.percent', { percent }) : t('common.noFigure');

/** "272 of 309 days" */
export const metText = (period: Period, { met, of }: CompletionRate): string =>
  t('charts.metOf', { met, length: lengthText(period, of) });

/** What a grid of days says aloud. Rests and days off are counted apart, as neither done nor missed. */
export function daysSpoken(shades: readonly Shade[]): string {
  const countOf = (wanted: Shade): number => shades.filter((shade) => shade === wanted).length;
  const logged = shades.filter(isLogged).length;
  return spoken(
    t('charts.days.logged', { logged, count: logged + countOf('none') }),
    ...(['rest', 'off'] as const).map(
      (shade) => countOf(shade) > 0 && t(`charts.days.${shade}`, { count: countOf(shade) }),
    ),
  );
}

const MONTH_NAMES_FROM_WIDTH = 380;

/** For an axis of twelve months: "Jan", or "J" where that would not fit. */
export const monthLabel = (day: Day, axisWidth: number): string =>
  monthName(day, 'short').slice(0, axisWidth >= MONTH_NAMES_FROM_WIDTH ? undefined : 1);
