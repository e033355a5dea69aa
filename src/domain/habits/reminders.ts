import type { ClockTime } from '../datetime';
import type { Habit, Settings } from '../records/types';

export interface Reminder {
  habitId: string;
  title: string;
  time: ClockTime;
}

export function wantedReminders(habits: readonly Habit[], settings: Settings): Reminder[] {
  if (!settings.remindersEnabled) return [];
  return habits.flatMap(({ id, name, reminderTime, archived }) =>
    reminderTime && !archived ? [{ habitId: id, title: name, time: reminderTime }] : [],
  );
}

export interface ReminderWork {
  cancel: string[];
  schedule: Reminder[];
}

/** Leaves unchanged reminders alone unless `rearm`: on Android, re-arming can skip a late one. */
export function reminderWork(
  wanted: readonly Reminder[],
  scheduled: readonly Reminder[],
  rearm: boolean,
): ReminderWork {
  const isInPlace = ({ habitId, title, time }: Reminder): boolean =>
    scheduled.some(
      (other) => other.habitId === habitId && other.title === title && other.time === time,
    );
  return {
    cancel: scheduled
      .map(({ habitId }) => habitId)
      .filter((id) => !wanted.some(({ habitId }) => habitId === id)),
    schedule: wanted.filter((reminder) => rearm || !isInPlace(reminder)),
  };
}
