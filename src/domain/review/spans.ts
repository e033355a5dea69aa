import { dayFromParts, partsOfDay, type WeekStart } from '../calendar';
import { scaleOf, type PeriodScale } from '../periods';

export const SPANS = ['week', 'month', 'year'] as const;
export type Span = (typeof SPANS)[number];

const YEARS: PeriodScale = {
  indexOf: (day) => partsOfDay(day).year,
  firstDayOf: (year) => dayFromParts(year, 0, 1),
};

export function spanScale(span: Span, weekStart: WeekStart): PeriodScale {
  if (span === 'year') return YEARS;
  return scaleOf(span === 'week' ? 'weekly' : 'monthly', weekStart);
}
