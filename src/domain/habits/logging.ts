import type { Day } from '../calendar';
import { hourOf, type IsoDateTime } from '../datetime';
import { NIGHT_ENDS_AT_HOUR } from '../timeOfDay';
import type { History } from './history';
import { currentStreak } from './streaks';

const MILESTONES = [3, 7, 30, 100] as const;
export type Milestone = (typeof MILESTONES)[number];

export type LogRefusal = 'future' | 'capped';

export function logRefusal(history: History, day: Day): LogRefusal | undefined {
  if (day > history.today) return 'future';
  return history.period === 'daily' && history.verdictOf(day) === 'met' ? 'capped' : undefined;
}

/** Someone still up after midnight may mean the day that just ended. */
export function isSmallHours(now: IsoDateTime): boolean {
  return hourOf(now) < NIGHT_ENDS_AT_HOUR;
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
