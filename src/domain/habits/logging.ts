import { toDay, type Day } from '../calendar';
import { dateOf, hourOf } from '../datetime';
import { NIGHT_ENDS_AT_HOUR } from '../timeOfDay';
import { countOn } from './dayCounts';
import type { History } from './history';
import { currentStreak } from './streaks';
import type { Habit, HabitLog } from '../records/types';

const MILESTONES = [3, 7, 30, 100] as const;
export type Milestone = (typeof MILESTONES)[number];

export type LogRefusal = 'future' | 'capped';

/** The most that one log can be typed as. */
export const MAX_AMOUNT = 999;

/** A daily habit that has only ever asked for one log a day has no amounts. */
export const isOneTick = ({ period, target, pastTargets = [] }: Habit): boolean =>
  period === 'daily' && target === 1 && pastTargets.every((past) => past.target === 1);

function leftOn({ scale, targetOf, progressOf }: History, day: Day): number {
  const index = scale.indexOf(day);
  return targetOf(index) - progressOf(index);
}

/** How much more the day can take: only a daily habit is capped. */
export const roomOn = (history: History, day: Day): number =>
  history.period === 'daily' ? leftOn(history, day) : Infinity;

/** What meets the target, or one more once it is met. */
export const presetAmount = (history: History, day: Day): number =>
  Math.max(1, leftOn(history, day));

/** What makes the day count as done: the rest of a daily target, or else the day's first log. */
export const amountToFill = (history: History, day: Day): number =>
  history.period === 'daily' ? leftOn(history, day) : Number(countOn(history.counts, day) === 0);

export function logRefusal(history: History, day: Day): LogRefusal | undefined {
  if (day > history.today) return 'future';
  return roomOn(history, day) === 0 ? 'capped' : undefined;
}

/** Someone still up after midnight may mean the day that just ended, if it has room for the log. */
export function mayMoveToDayBefore(
  history: History,
  { date, createdAt, count }: HabitLog,
): boolean {
  const isSmallHours = dateOf(createdAt) === date && hourOf(createdAt) < NIGHT_ENDS_AT_HOUR;
  return isSmallHours && roomOn(history, toDay(date) - 1) >= count;
}

export function nextMilestone(streak: number): Milestone | undefined {
  return MILESTONES.find((milestone) => milestone > streak);
}

export interface Celebration {
  streak: number;
  /** The highest milestone that this log passed. */
  milestone: Milestone;
}

/** `before` and `after` differ by the user's own log, so a longer streak means it met a period. */
export function celebrationFor(before: History, after: History): Celebration | undefined {
  const from = currentStreak(before);
  const streak = currentStreak(after);
  const milestone = MILESTONES.filter((length) => from < length && length <= streak).at(-1);
  return milestone && { streak, milestone };
}
