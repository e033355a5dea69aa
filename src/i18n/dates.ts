import { partsOfDay, weekdayOf, type Day, type DayRange } from '@/domain/calendar';
import type { ClockTime } from '@/domain/datetime';
import { services } from '@/services';

import { t } from '.';

type Length = 'long' | 'short';

// Names come from the strings, not from Intl, whose formatters are slow to build on a phone.
// Asking by place translates one name, where `returnObjects` would translate the whole list.
const nameIn = (list: 'months' | 'weekdays', length: Length, place: number): string =>
  t(`dates.${list}.${length}.${place as 0}`);

export const weekdayName = (weekday: number, length: Length): string =>
  nameIn('weekdays', length, weekday);
export const monthName = (day: Day, length: Length): string =>
  nameIn('months', length, partsOfDay(day).month);

// The device's conventions are read once, at launch, so a screen may keep what it has worded.
export const uses24Hours = (): boolean => services.clock.conventions.uses24Hours;
const order = (): 'monthFirst' | 'dayFirst' =>
  services.clock.conventions.isMonthFirst ? 'monthFirst' : 'dayFirst';

/** "19:05" or "7:05 PM" */
export function clockTime(time: ClockTime): string {
  if (uses24Hours()) return time;
  const hour = +time.slice(0, 2);
  return t(hour < 12 ? 'dates.beforeNoon' : 'dates.afterNoon', {
    hour: hour % 12 || 12,
    minute: time.slice(3),
  });
}

const yearOf = (day: Day): number => partsOfDay(day).year;

/** "6 January" or "January 6", with the year when it is not that of `today`. */
export function dayAndMonth(day: Day, today: Day, length: Length = 'long'): string {
  const { year, dayOfMonth } = partsOfDay(day);
  return t(`dates.${order()}.${year === yearOf(today) ? 'withoutYear' : 'withYear'}`, {
    day: dayOfMonth,
    month: monthName(day, length),
    year,
  });
}

export function fullDay(day: Day, today: Day, length: Length = 'long'): string {
  return t(`dates.${order()}.withWeekday`, {
    weekday: weekdayName(weekdayOf(day), length),
    date: dayAndMonth(day, today, length),
  });
}

/** "Today, 6 January" */
export function dayHeading(day: Day, today: Day): string {
  if (day !== today && day !== today - 1) return fullDay(day, today);
  return t(day === today ? 'dates.todayHeading' : 'dates.yesterdayHeading', {
    date: dayAndMonth(day, today),
  });
}

/** For the middle of a sentence: "yesterday", "4 Jan". */
export function relativeDay(day: Day, today: Day): string {
  if (day === today) return t('dates.today');
  if (Math.abs(day - today) > 1) return dayAndMonth(day, today, 'short');
  return t(day < today ? 'dates.yesterday' : 'dates.tomorrow');
}

export function monthAndYear(day: Day, length: Length): string {
  return t('dates.monthYear', { month: monthName(day, length), year: yearOf(day) });
}

const span = (from: string, to: string): string =>
  from === to ? from : t('dates.span', { from, to });

export function daySpan({ first, last }: DayRange, today: Day): string {
  if (first === last) return dayAndMonth(first, today, 'short');
  return span(dayAndMonth(first, last, 'short'), dayAndMonth(last, today, 'short'));
}

export function monthSpan({ first, last }: DayRange): string {
  const isOneYear =
    yearOf(first) === yearOf(last) && partsOfDay(first).month !== partsOfDay(last).month;
  return span(
    isOneYear ? monthName(first, 'short') : monthAndYear(first, 'short'),
    monthAndYear(last, 'short'),
  );
}
