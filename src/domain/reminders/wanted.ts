import type { ClockTime } from '../datetime';
import type { Habit, Settings } from '../records/types';

/** iOS keeps no more triggers than this. */
export const MOST_TRIGGERS = 64;

type RemindedHabit = Habit & { reminderTime: ClockTime };

export function remindedHabits(habits: readonly Habit[], settings: Settings): RemindedHabit[] {
  if (!settings.remindersEnabled) return [];
  return habits.filter(
    (habit): habit is RemindedHabit => habit.reminderTime !== undefined && !habit.archived,
  );
}
