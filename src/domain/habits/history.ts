import { toDay, type Day, type DayRange, type WeekStart } from '../calendar';
import { rangeOf, scaleOf, type Period, type PeriodScale } from '../periods';
import { firstLoggedDay, type DayCounts } from './dayCounts';
import { goalsOf, type HabitGoal } from './goals';
import { restDaysOf, type RestSpan } from './restDays';

export type Rests = readonly RestSpan[];

/** The two things outside a habit that its figures depend on. */
export interface Viewpoint {
  today: Day;
  weekStart: WeekStart;
}

/** Only a missed period ends a run, and only a met one lengthens it. */
type Verdict = 'met' | 'open' | 'excused' | 'missed';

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
  /** The logs that keep a period from being missed: its target, less the share of its days off. */
  neededIn(index: number): number;
  progressOf(index: number): number;
  isResting(day: Day): boolean;
  /** The last day of the unbroken rest that holds `day`, or `Infinity` if it lasts until resumed. */
  restEndFrom(day: Day): Day | undefined;
  /** In a rest, or not one of the habit's weekdays. */
  isOff(day: Day): boolean;
  verdictOf(index: number): Verdict;
}

// Makes a day before 1970 positive, and leaves its weekday as it is.
const WHOLE_WEEKS = 7 * 10_000;

export function historyOf(
  habit: HabitGoal,
  counts: DayCounts,
  rests: Rests,
  { today, weekStart }: Viewpoint,
): History {
  const { period } = habit;
  const isDaily = period === 'daily';
  const scale = scaleOf(period, weekStart);
  const currentPeriod = scale.indexOf(today);
  const startDay = Math.min(toDay(habit.createdAt), firstLoggedDay(counts) ?? Infinity, today);
  const { own, lastPastPeriod, goalOf } = goalsOf(habit, scale);
  const { target: ownTarget, offWeekdays: ownOffWeekdays } = own;
  const { firstDay: firstRestDay, marks, endlessFrom } = restDaysOf(rests);
  const { firstDay, counts: perDay } = counts;
  // Logs dated after today, as after flying west, wait for their date.
  const lastDay = Math.min(firstDay + perDay.length - 1, today);

  function loggedIn(index: number): number {
    const last = Math.min(scale.firstDayOf(index + 1) - 1, lastDay);
    let total = 0;
    for (let day = Math.max(scale.firstDayOf(index), firstDay); day <= last; day++)
      total += perDay[day - firstDay] ?? 0;
    return total;
  }

  const isResting = (day: Day): boolean =>
    day >= endlessFrom || (day >= firstRestDay && marks[day - firstRestDay] === 1);

  function isOff(day: Day): boolean {
    const offWeekdays = day > lastPastPeriod ? ownOffWeekdays : goalOf(day).offWeekdays;
    const days = day + WHOLE_WEEKS;
    // This is `days % 7`, which is slower on Hermes.
    const inWeek = days - 7 * ((days / 7) | 0);
    return (offWeekdays & (1 << inWeek)) !== 0 || isResting(day);
  }

  function neededIn(index: number): number {
    const { first, last } = rangeOf(scale, index);
    let daysOn = 0;
    for (let day = first; day <= last; day++) if (!isOff(day)) daysOn++;
    return Math.floor((goalOf(index).target * daysOn) / (last - first + 1));
  }

  // A streak asks this of every day, and on Hermes a call costs more than all the rest of it.
  function verdictOf(index: number): Verdict {
    const logged =
      isDaily && index >= firstDay && index <= lastDay
        ? (perDay[index - firstDay] ?? 0)
        : loggedIn(index);
    if (logged >= (index > lastPastPeriod ? ownTarget : goalOf(index).target)) return 'met';
    if (index >= currentPeriod) return 'open';
    return (isDaily ? isOff(index) : logged >= neededIn(index)) ? 'excused' : 'missed';
  }

  return {
    today,
    weekStart,
    period,
    scale,
    counts,
    startDay,
    firstPeriod: scale.indexOf(startDay),
    currentPeriod,
    lastPastTargetPeriod: lastPastPeriod,
    rangeOf: (index) => rangeOf(scale, index),
    targetOf: (index) => goalOf(index).target,
    neededIn,
    progressOf: (index) => Math.min(loggedIn(index), isDaily ? goalOf(index).target : Infinity),
    isResting,
    restEndFrom(day) {
      if (!isResting(day)) return undefined;
      let last = day;
      while (last < endlessFrom && isResting(last + 1)) last++;
      return last < endlessFrom ? last : Infinity;
    },
    isOff,
    verdictOf,
  };
}
