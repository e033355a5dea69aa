import type { Reminder } from '@/domain/habits/reminders';

import type { ReminderPermission, Reminders } from './types';

export interface MemoryReminders extends Reminders {
  answer: ReminderPermission;
  timesSettingsOpened: number;
  tap(habitId: string): void;
}

export function createMemoryReminders(answer: ReminderPermission): MemoryReminders {
  const items = new Map<string, Reminder>();
  const listeners = new Set<(habitId: string) => void>();

  const reminders: MemoryReminders = {
    answer,
    timesSettingsOpened: 0,
    permission: async () => reminders.answer,
    requestPermission: async () => reminders.answer,
    scheduled: async () => [...items.values()],
    schedule: async (reminder) => void items.set(reminder.habitId, reminder),
    cancel: async (habitId) => void items.delete(habitId),
    dismissShown: async () => undefined,
    onTap(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSystemSettings: async () => void reminders.timesSettingsOpened++,
    tap: (habitId) => listeners.forEach((listener) => listener(habitId)),
  };
  return reminders;
}
