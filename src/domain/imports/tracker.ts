import type { Day } from '../calendar';
import type { Habit } from '../records/types';

export type Goal = Pick<Habit, 'period' | 'target' | 'unit'>;

export const ONCE_A_DAY: Goal = { period: 'daily', target: 1 };

/** Something about a habit that could not be kept exactly. */
export type Remark =
  | { kind: 'frequency'; times: number; days: number }
  | { kind: 'doneFrom' | 'doneUpTo' | 'targetDropped' | 'targetLowered'; amount: string }
  | { kind: 'futureDays'; count: number }
  | { kind: 'amountsInNotes' | 'roundedDown' | 'earlierGoals' | 'nameShortened' | 'unitShortened' };

export interface TrackedDay {
  count: number;
  isRest?: boolean;
  note?: string;
}

export interface TrackedHabit {
  /** Names the same habit in a later export. */
  key: string;
  name: string;
  goal: Goal;
  days: Map<Day, TrackedDay>;
  remarks: Remark[];
  archived?: boolean;
  color?: string;
  /** Only this app's CSV plans ahead: its rests may lie after today, and one may have no end. */
  plansRests?: boolean;
  restsFrom?: Day;
}

export type ScoredHistory = Pick<TrackedHabit, 'goal' | 'days' | 'remarks'>;

export interface LeftOut {
  name: string;
  why: 'lapses' | 'noHistory' | 'column';
}

/** The plain table that every reader gives. */
export interface Tracker {
  source: 'loop' | 'habitKit' | 'table';
  habits: TrackedHabit[];
  leftOut: LeftOut[];
}

/** The distinct parts, one below the other. */
export const joinNotes = (...parts: (string | null | undefined)[]): string | undefined =>
  [...new Set(parts)].filter(Boolean).join('\n') || undefined;

/** Adds a row to its day. `combine` settles the count where the day has a row already. */
export function enter(
  days: TrackedHabit['days'],
  day: Day,
  row: TrackedDay,
  combine: (earlier: number, later: number) => number = Math.max,
): void {
  if (row.count === 0 && !row.isRest && !row.note) return;
  const earlier = days.get(day);
  days.set(
    day,
    earlier
      ? {
          count: combine(earlier.count, row.count),
          isRest: earlier.isRest || row.isRest,
          note: joinNotes(earlier.note, row.note),
        }
      : row,
  );
}

export const addUp = (earlier: number, later: number): number => earlier + later;
