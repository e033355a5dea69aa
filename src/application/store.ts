import { create } from 'zustand';

import type { Day } from '@/domain/calendar';
import type { CountsByHabit } from '@/domain/habits/dayCounts';
import { DEFAULT_SETTINGS } from '@/domain/records/journal';
import type { Habit, HabitRest, Settings, Value } from '@/domain/records/types';
import type { ReminderPermission } from '@/services/reminders/types';
import type { StorageError } from '@/services/repository/errors';

/**
 * What every screen needs at once, and what stays small however old the journal is.
 * Logs, dreams, moods, ratings and tasks are read on demand through `queries`.
 */
export interface JournalState {
  isLoaded: boolean;
  openError: StorageError | undefined;
  /** Set once a read or a write has met a damaged part of the file. */
  isDamaged: boolean;
  /** The browser would not promise to keep the journal when space runs low. */
  mayBeCleared: boolean;
  showsIntro: boolean;
  today: Day;
  hour: number;
  settings: Settings;
  /** In the user's order. */
  habits: Habit[];
  counts: CountsByHabit;
  /** By habit. */
  rests: ReadonlyMap<string, readonly HabitRest[]>;
  values: Value[];
  reminderPermission: ReminderPermission | undefined;
  /** Goes up on Replace and Erase, when open forms no longer belong to the journal. */
  generation: number;
}

export const useJournal = create<JournalState>(() => ({
  isLoaded: false,
  openError: undefined,
  isDamaged: false,
  mayBeCleared: false,
  showsIntro: false,
  today: 0,
  hour: 0,
  settings: DEFAULT_SETTINGS,
  habits: [],
  counts: new Map(),
  rests: new Map(),
  values: [],
  reminderPermission: undefined,
  generation: 0,
}));
