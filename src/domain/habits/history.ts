import { sequence, toDay, weekdayOf, type Day, type DayRange, type WeekStart } from '../calendar';
import { rangeOf, scaleOf, type Period, type PeriodScale } from '../periods';
import { firstLoggedDay, type DayCounts } from './dayCounts';
import type { Habit, HabitRest } from '../records/types';
import { WEEKDAYS } from '../records/vocabulary';

export type HabitGoal = Pick<Habit, 'period' | 'target' | 'weekdays' | 'pastTargets' | 'createdAt'>;
export type Rests = readonly Pick<HabitRest, 'from' | 'until'>[];

/** The two things outside a habit that its figures depend on. */
export interface Viewpoint {
  today: Day;
  weekStart: WeekStart;
}

/** Only a missed period ends a run, and only a met one lengthens it. */
export type Verdict = 'met' | 'open' | 'excused' | 'missed';

/** A habit's logs grouped into numbered periods. Every habit figure is read from this. */
export interface History extends Viewpoint {
  period: Period;
  scale: PeriodScale;
  counts: DayCounts;
  /** The earlier of the day the habit was created and the day of its first log. */
  startDay: Day;
  firstPeriod: number;
  currentPeriod: number;
  /** The last period that a past target still judges. */
  lastPastTargetPeriod: number;
  rangeOf(index: number): DayRange;
  targetOf(index: number): number;
  progressOf(index: number): number;
  isResting(day: Day): boolean;
  /** In a rest, or not one of the habit's weekdays. */
  isOff(day: Day): boolean;
  verdictOf(index: number): Verdict;
}

/** The last period judged by a target that holds through `until`. */
function lastPeriodThrough(until: Day, period: Period, scale: PeriodScale): number {
  // A week goes by its fourth day, so that a new week start moves no week to another target.
  return period === 'weekly' ? scale.indexOf(until - 3) : scale.indexOf(until + 1) - 1;
}

export function historyOf(
  habit: HabitGoal,
  counts: DayCounts,
  rests: Rests,
  { today, weekStart }: Viewpoint,
): History {
  const { period, target } = habit;
  const scale = scaleOf(period, weekStart);
  const currentPeriod = scale.indexOf(today);
  const startDay = Math.min(toDay(habit.createdAt), firstLoggedDay(counts) ?? Infinity, today);
  const pastTargets = (habit.pastTargets ?? []).map((entry) => ({
    lastPeriod: lastPeriodThrough(toDay(entry.until), period, scale),
    target: entry.target,
    weekdays: entry.weekdays,
  }));

  const targetOf = (index: number): number => {
    for (let place = 0; place < pastTargets.length; place++) {
      const entry = pastTargets[place];
      if (entry && index <= entry.lastPeriod) return entry.target;
    }
    return target;
  };

  const { firstDay, counts: perDay } = counts;
  // Logs dated after today, as after flying west, wait for their date.
  const countedDays = Math.min(perDay.length, today - firstDay + 1);
  const loggedOnDay = (day: Day): number => {
    const place = day - firstDay;
    return place >= 0 && place < countedDays ? (perDay[place] ?? 0) : 0;
  };
  const loggedInSpan = (index: number): number => {
    const end = scale.firstDayOf(index + 1);
    let total = 0;
    for (let day = scale.firstDayOf(index); day < end; day++) total += loggedOnDay(day);
    return total;
  };
  const loggedIn = period === 'daily' ? loggedOnDay : loggedInSpan;

  const restRanges = rests.map(({ from, until }) => ({
    first: toDay(from),
    last: until ? toDay(until) : Infinity,
  }));
  const isResting = (day: Day): boolean =>
    restRanges.some(({ first, last }) => first <= day && day <= last);
  const isOff = (day: Day): boolean => {
    const { weekdays } = pastTargets.find(({ lastPeriod }) => day <= lastPeriod) ?? habit;
    const isOffWeekday =
      period === 'daily' && weekdays?.every((name) => name !== WEEKDAYS[weekdayOf(day)]);
    return isOffWeekday || isResting(day);
  };
  const isExcused = (index: number): boolean => {
    const days = sequence(scale.firstDayOf(index), scale.firstDayOf(index + 1) - 1);
    const daysOn = days.filter((day) => !isOff(day)).length;
    return (
      daysOn < days.length &&
      loggedIn(index) >= Math.floor((targetOf(index) * daysOn) / days.length)
    );
  };

  return {
    today,
    weekStart,
    period,
    scale,
    counts,
    startDay,
    firstPeriod: scale.indexOf(startDay),
    currentPeriod,
    lastPastTargetPeriod: pastTargets.at(-1)?.lastPeriod ?? -Infinity,
    rangeOf: (index) => rangeOf(scale, index),
    targetOf,
    progressOf: (index) =>
      period === 'daily' ? Math.min(loggedIn(index), targetOf(index)) : loggedIn(index),
    isResting,
    isOff,
    verdictOf(index) {
      if (loggedIn(index) >= targetOf(index)) return 'met';
      if (index >= currentPeriod) return 'open';
      return isExcused(index) ? 'excused' : 'missed';
    },
  };
}
