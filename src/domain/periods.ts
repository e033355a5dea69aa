import {
  dayFromParts,
  partsOfDay,
  sequence,
  type Day,
  type DayRange,
  type WeekStart,
} from './calendar';

export const PERIODS = ['daily', 'weekly', 'monthly'] as const;
export type Period = (typeof PERIODS)[number];

/** Numbers the periods of one kind in order, so that the one before `index` is `index - 1`. */
export interface PeriodScale {
  indexOf(day: Day): number;
  firstDayOf(index: number): Day;
}

export const DAYS: PeriodScale = { indexOf: (day) => day, firstDayOf: (index) => index };

const MONTHS: PeriodScale = {
  indexOf(day) {
    const { year, month } = partsOfDay(day);
    return (year - 1970) * 12 + month;
  },
  firstDayOf: (index) => dayFromParts(1970, index, 1),
};

function weeksFrom(anchor: Day): PeriodScale {
  return {
    indexOf: (day) => Math.floor((day - anchor) / 7),
    firstDayOf: (index) => anchor + index * 7,
  };
}

// Days 3 and 4 were the first Sunday and Monday of 1970.
const WEEKS: Record<WeekStart, PeriodScale> = { sun: weeksFrom(3), mon: weeksFrom(4) };

export function scaleOf(period: Period, weekStart: WeekStart): PeriodScale {
  if (period === 'weekly') return WEEKS[weekStart];
  return period === 'daily' ? DAYS : MONTHS;
}

export function rangeOf(scale: PeriodScale, index: number): DayRange {
  return { first: scale.firstDayOf(index), last: scale.firstDayOf(index + 1) - 1 };
}

/** The whole months that a range touches. */
export const monthsOf = ({ first, last }: DayRange): DayRange[] =>
  sequence(MONTHS.indexOf(first), MONTHS.indexOf(last)).map((index) => rangeOf(MONTHS, index));

/** 0 for the week's first day. */
export const placeInWeek = (day: Day, weekStart: WeekStart): number =>
  day - WEEKS[weekStart].firstDayOf(WEEKS[weekStart].indexOf(day));
