import type { Ring, Trigger } from '@/domain/reminders/triggers';

import type { ReminderPermission, Reminders, RingListener } from './types';

export interface MemoryReminders extends Reminders {
  answer: ReminderPermission;
  timesSettingsOpened: number;
  /** Sets a trigger off, at its first instant unless another is given. */
  ring(id: string, shownAt?: number): Ring;
  tap(id: string, choice?: Parameters<RingListener>[1]): void;
}

export function createMemoryReminders(answer: ReminderPermission): MemoryReminders {
  const triggers = new Map<string, Trigger>();
  const rings = new Map<string, Ring>();
  const listeners = new Set<RingListener>();

  const reminders: MemoryReminders = {
    answer,
    ringsLate: false,
    timesSettingsOpened: 0,
    permission: async () => reminders.answer,
    requestPermission: async () => reminders.answer,
    scheduled: async () => [...triggers.values()],
    schedule: async (added) => added.forEach((trigger) => triggers.set(trigger.id, trigger)),
    cancel: async (id) => void triggers.delete(id),
    shown: async () => [...rings.values()],
    dismiss: async (id) => void rings.delete(id),
    dismissShown: async () => rings.clear(),
    onTap(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSystemSettings: async () => void reminders.timesSettingsOpened++,
    ring(id, shownAt) {
      const trigger = triggers.get(id);
      if (!trigger) throw new Error(`No trigger has the id ${id}`);
      if (trigger.day !== undefined) triggers.delete(id);
      const ring = { ...trigger, shownAt: shownAt ?? trigger.at };
      rings.set(id, ring);
      return ring;
    },
    tap(id, choice = 'open') {
      const ring = rings.get(id) ?? reminders.ring(id);
      rings.delete(id);
      listeners.forEach((listener) => listener(ring, choice));
    },
  };
  return reminders;
}
