import { sequence, type Day } from '../calendar';
import { wholePercent } from '../collections';
import { countOn } from './dayCounts';
import type { History } from './history';
import { currentStreak } from './streaks';

const RATE_DAYS = 30;

export interface Standing {
  progress: number;
  target: number;
  isMet: boolean;
}

/** Where the habit stands in the period that holds `day`. */
export function standingOn(history: History, day: Day): Standing {
  const index = history.scale.indexOf(day);
  return {
    progress: history.progressOf(index),
    target: history.targetOf(index),
    isMet: history.verdictOf(index) === 'met',
  };
}

export interface HabitStatus extends Standing {
  streak: number;
  isLoggedToday: boolean;
}

export function statusOf(history: History): HabitStatus {
  return {
    ...standingOn(history, history.today),
    streak: currentStreak(history),
    isLoggedToday: countOn(history.counts, history.today) > 0,
  };
}

export interface CompletionRate {
  met: number;
  of: number;
  percent: number;
}

/** Over the periods that ended in the last 30 days; `null` when there is none to judge. */
export function completionRate(history: History): CompletionRate | null {
  const { scale, today, startDay, firstPeriod, currentPeriod, verdictOf } = history;
  const isMet = (index: number): boolean => verdictOf(index) === 'met';
  const earliest = Math.max(scale.indexOf(today - RATE_DAYS), firstPeriod);
  const judged = sequence(earliest, currentPeriod - 1).filter(
    (index) =>
      isMet(index) || (verdictOf(index) === 'missed' && scale.firstDayOf(index) >= startDay),
  );
  if (judged.length === 0) return null;
  const met = judged.filter(isMet).length;
  return { met, of: judged.length, percent: wholePercent(met, judged.length) };
}

/** What one day adds to the habit's totals. */
export function completionsOn(history: History, day: Day): number {
  if (history.period === 'daily') return history.progressOf(day);
  return day > history.today ? 0 : countOn(history.counts, day);
}

export function completionsBetween(history: History, first: Day, last: Day, everyDays = 1): number {
  let total = 0;
  for (let day = first; day <= last; day += everyDays) total += completionsOn(history, day);
  return total;
}

export function totalCompletions(history: History): number {
  return completionsBetween(history, history.startDay, history.today);
}
