import type { Reminder } from '@/domain/habits/reminders';

/** `askable` means that the system would show its prompt; `unsupported` is the browser. */
export type ReminderPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface Reminders {
  permission(): Promise<ReminderPermission>;
  /** Prompts when the system still allows it. */
  requestPermission(): Promise<ReminderPermission>;
  scheduled(): Promise<Reminder[]>;
  /** Replaces the habit's earlier reminder. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(habitId: string): Promise<void>;
  /** Clears reminders that have already appeared, since they show habit names. */
  dismissShown(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops listening. */
  onTap(listener: (habitId: string) => void): () => void;
  openSystemSettings(): Promise<void>;
}
