import { MOST_TRIGGERS, remindedHabits } from '@/domain/reminders/wanted';

import { findHabit, isRestingNow } from './selectors';
import type { JournalState } from './store';

type Silence = 'archived' | 'needsDevice' | 'switchedOff' | 'blocked' | 'tooMany' | 'resting';

export function areRemindersBlocked({
  habits,
  settings,
  reminderPermission,
}: JournalState): boolean {
  const isRefused = reminderPermission === 'denied' || reminderPermission === 'askable';
  return isRefused && remindedHabits(habits, settings).length > 0;
}

/** Why a reminder of this habit, which may be unsaved, would not ring. */
export function silenceOf(state: JournalState, habitId: string | undefined): Silence | undefined {
  const habit = findHabit(state, habitId);
  if (habit?.archived) return 'archived';
  if (state.reminderPermission === 'unsupported') return 'needsDevice';
  if (!state.settings.remindersEnabled) return 'switchedOff';
  if (areRemindersBlocked(state)) return 'blocked';
  const ahead = state.habits.slice(0, habit && state.habits.indexOf(habit));
  if (remindedHabits(ahead, state.settings).length >= MOST_TRIGGERS) return 'tooMany';
  return habit && isRestingNow(state, habit.id) ? 'resting' : undefined;
}
