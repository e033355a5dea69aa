import type { Day } from '../calendar';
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

export const rateOf = (met: number, of: number): CompletionRate | null =>
  of === 0 ? null : { met, of, percent: wholePercent(met, of) };

/** Met ÷ (met + missed) over these periods; `null` when there is none to judge. */
export function rateOver(history: History, first: number, last: number): CompletionRate | null {
  const { scale, startDay, firstPeriod, currentPeriod, verdictOf } = history;
  // A period that began before the habit did counts only if it was met.
  const firstWhole = scale.firstDayOf(firstPeriod) < startDay ? firstPeriod + 1 : firstPeriod;
  const end = Math.min(last, currentPeriod);
  let [met, missed] = [0, 0];
  for (let index = Math.max(first, firstPeriod); index <= end; index++) {
    const verdict = verdictOf(index);
    if (verdict === 'met') met++;
    else if (verdict === 'missed' && index >= firstWhole) missed++;
  }
  return rateOf(met, met + missed);
}

/** Over the periods that ended in the last 30 days. */
export function completionRate(history: History): CompletionRate | null {
  const { scale, today, currentPeriod } = history;
  return rateOver(history, scale.indexOf(today - RATE_DAYS), currentPeriod - 1);
}

/** What one day adds to the habit's totals. */
export function completionsOn(history: History, day: Day): number {
  if (history.period === 'daily') return history.progressOf(day);
  return day > history.today ? 0 : countOn(history.counts, day);
}

export function completionsBetween(history: History, first: Day, last: Day): number {
  let total = 0;
  for (let day = first; day <= last; day++) total += completionsOn(history, day);
  return total;
}

export function totalCompletions(history: History): number {
  return completionsBetween(history, history.startDay, history.today);
}
