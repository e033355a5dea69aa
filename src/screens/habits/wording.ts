import { weekdayOf, type Day, type WeekStart } from '@/domain/calendar';
import { nextDayOn } from '@/domain/habits/due';
import { completionsOn, standingOn } from '@/domain/habits/figures';
import type { History } from '@/domain/habits/history';
import { daysOfRest, type RestSpan } from '@/domain/habits/restDays';
import { currentStreak } from '@/domain/habits/streaks';
import { isEveryDay, weekdaysFrom, type Weekday } from '@/domain/habits/weekdays';
import type { Period } from '@/domain/periods';
import type { Habit } from '@/domain/records/types';
import { WEEKDAYS } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { dayAndMonth, weekdayName } from '@/i18n/dates';
import { inLine, spoken } from '@/i18n/phrases';

export const lengthText = (period: Period, count: number): string =>
  t(`habits.length.${period}`, { count });

/** "9 days"; nothing for a rest that lasts until resumed. */
export function restLengthText(rest: RestSpan): string | undefined {
  const { first, last } = daysOfRest(rest);
  return rest.until && lengthText('daily', last - first + 1);
}

export const weekdayText = (weekday: Weekday, length: 'long' | 'short'): string =>
  weekdayName(WEEKDAYS.indexOf(weekday), length);

/** "12 pages", or "12". The unit was written to suit the target, so "1 pages" drops it. */
export function amountText({ unit, target }: Habit, amount: number): string {
  const suits = unit && (amount === 1) === (target === 1);
  return suits ? t('habits.withUnit', { figure: amount, unit }) : String(amount);
}

/** "3 times a week", or "20 pages a day · Mon, Wed, Fri". */
export function goalText(habit: Habit, weekStart: WeekStart = 'mon'): string {
  const { period, target, unit, weekdays } = habit;
  const howMuch = unit
    ? t(`habits.amountGoal.${period}`, { amount: amountText(habit, target) })
    : t(`habits.goal.${period}`, { count: target });
  if (period !== 'daily' || isEveryDay(habit)) return howMuch;
  const days = weekdaysFrom(weekStart).filter((weekday) => weekdays?.includes(weekday));
  return inLine(
    Boolean(unit || target > 1) && howMuch,
    spoken(...days.map((weekday) => weekdayText(weekday, 'short'))),
  );
}

/** "12/20 pages", "2/3 this week", or "2/3 that week" for a period that has ended. */
export function progressOn({ unit, period }: Habit, history: History, day: Day): string {
  const { progress, target } = standingOn(history, day);
  const fraction = t('common.fraction', { part: progress, whole: target });
  const figure = unit ? t('habits.withUnit', { figure: fraction, unit }) : fraction;
  if (history.scale.indexOf(day) !== history.currentPeriod)
    return t(`habits.pastProgress.${period}`, { figure });
  return unit && period === 'daily' ? figure : t(`habits.progress.${period}`, { figure });
}

/** Why nothing is asked on that day: "Resting to 22 Nov", "Next on Friday". */
export function dayOffText(history: History, day: Day): string | undefined {
  const { today, isOff, restEndFrom } = history;
  if (!isOff(day)) return undefined;
  const restEnd = restEndFrom(day);
  if (day !== today) return t(restEnd === undefined ? 'habits.off.dayOff' : 'habits.off.restDay');
  if (restEnd === Infinity) return t('habits.off.resting');
  if (restEnd === today) return t('habits.off.restingToday');
  if (restEnd !== undefined)
    return t('habits.off.restingTo', { day: dayAndMonth(restEnd, today, 'short') });

  const next = nextDayOn(history, today);
  if (next === undefined) return t('habits.off.dayOff');
  const isThisWeek = next - today < WEEKDAYS.length;
  return t('habits.off.nextOn', {
    day: isThisWeek ? weekdayName(weekdayOf(next), 'long') : dayAndMonth(next, today, 'short'),
  });
}

/** The habit's progress or, on a day off with no log, why there is none to make. */
export function statusText(habit: Habit, history: History, day: Day = history.today): string {
  const excuse = completionsOn(history, day) === 0 && dayOffText(history, day);
  return excuse || progressOn(habit, history, day);
}

/** The whole label of a chip or a row. */
export function habitSpoken(habit: Habit, history: History, day: Day = history.today): string {
  const logged = completionsOn(history, day) > 0 ? 'logged' : 'waiting';
  const state = standingOn(history, day).isMet ? 'met' : logged;
  return spoken(
    habit.name,
    statusText(habit, history, day),
    t('habits.streakSpoken', { length: lengthText(habit.period, currentStreak(history)) }),
    t(`habits.${day === history.today ? 'state' : 'pastState'}.${state}`),
  );
}
