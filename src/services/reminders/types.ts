import type { Ring, Trigger } from '@/domain/reminders/triggers';

/** `askable` means that the system would show its prompt; `unsupported` is the browser. */
export type ReminderPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

/** A tap on the notification, or on its "Done". */
export type RingListener = (ring: Ring, choice: 'open' | 'done') => void;

export interface Reminders {
  /** Whether the system may hold a ring back past its time. */
  ringsLate: boolean;
  permission(): Promise<ReminderPermission>;
  /** Prompts when the system still allows it. */
  requestPermission(): Promise<ReminderPermission>;
  scheduled(): Promise<Trigger[]>;
  /** Replaces any triggers with the same ids. */
  schedule(triggers: readonly Trigger[]): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The rings that the system's list of notifications still shows. */
  shown(): Promise<Ring[]>;
  dismiss(id: string): Promise<void>;
  /** Clears every ring that is shown, since they hold habit names. */
  dismissShown(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops listening. */
  onTap(listener: RingListener): () => void;
  openSystemSettings(): Promise<void>;
}
