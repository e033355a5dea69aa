import { toDay, weekdayOf, type Day } from '../calendar';
import type { Period, PeriodScale } from '../periods';
import type { Habit } from '../records/types';
import { WEEKDAYS } from '../records/vocabulary';

export type HabitGoal = Pick<Habit, 'period' | 'target' | 'weekdays' | 'pastTargets' | 'createdAt'>;

/** What a habit asked for over some stretch of its life. */
interface Goal {
  target: number;
  /** Bit `day % 7` is set for each weekday that is off. */
  offWeekdays: number;
}

interface Goals {
  own: Goal;
  /** The last period that a past target judges. */
  lastPastPeriod: number;
  goalOf(index: number): Goal;
}

function offWeekdaysOf(period: Period, weekdays: Habit['weekdays']): number {
  if (period !== 'daily' || !weekdays) return 0;
  return WEEKDAYS.reduce(
    (bits, _, day) =>
      weekdays.some((name) => name === WEEKDAYS[weekdayOf(day)]) ? bits : bits | (1 << day),
    0,
  );
}

/** The last period judged by a target that holds through `until`. */
function lastPeriodThrough(until: Day, period: Period, scale: PeriodScale): number {
  // A week goes by its fourth day, so that a new week start moves no week to another target.
  return period === 'weekly' ? scale.indexOf(until - 3) : scale.indexOf(until + 1) - 1;
}

export function goalsOf(habit: HabitGoal, scale: PeriodScale): Goals {
  const { period, pastTargets = [] } = habit;
  const own = { target: habit.target, offWeekdays: offWeekdaysOf(period, habit.weekdays) };
  const past = pastTargets.map(({ until, target, weekdays }) => ({
    lastPeriod: lastPeriodThrough(toDay(until), period, scale),
    goal: { target, offWeekdays: offWeekdaysOf(period, weekdays) },
  }));
  return {
    own,
    lastPastPeriod: past.at(-1)?.lastPeriod ?? -Infinity,
    goalOf(index) {
      for (let place = 0; place < past.length; place++) {
        const entry = past[place];
        if (entry && index <= entry.lastPeriod) return entry.goal;
      }
      return own;
    },
  };
}
