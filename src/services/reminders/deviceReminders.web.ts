import { createMemoryReminders } from './memoryReminders';
import type { Reminders } from './types';

/** A page cannot schedule a notification without a push server, so the browser build has none. */
export function createDeviceReminders(): Reminders {
  return createMemoryReminders('unsupported');
}
