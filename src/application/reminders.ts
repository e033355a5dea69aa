import { reminderWork, wantedReminders } from '@/domain/habits/reminders';
import { t } from '@/i18n';
import { services } from '@/services';
import { createQueue } from '@/services/queue';

import { useJournal, type JournalState } from './store';
import { showToast } from './toasts';

const inTurn = createQueue();

function reportFailure(): void {
  showToast({ message: t('reminders.failed'), isError: true });
}

/** Makes the device's reminders match the stored habits and settings. */
export function syncReminders({ rearm = false } = {}): Promise<void> {
  return inTurn(async () => {
    const { reminders } = services;
    const reminderPermission = await reminders.permission();
    useJournal.setState({ reminderPermission });

    const { habits, settings } = useJournal.getState();
    const wanted = reminderPermission === 'granted' ? wantedReminders(habits, settings) : [];
    const { cancel, schedule } = reminderWork(wanted, await reminders.scheduled(), rearm);
    for (const habitId of cancel) await reminders.cancel(habitId);
    for (const reminder of schedule) await reminders.schedule(reminder);
  }).catch(reportFailure);
}

function syncOnChange(state: JournalState, before: JournalState): void {
  if (!state.isLoaded || !before.isLoaded) return;
  if (state.habits !== before.habits || state.settings !== before.settings) void syncReminders();
}

/** From here on reminders follow the store, so no command needs to think of them. */
export function keepRemindersInStep(): void {
  useJournal.subscribe(syncOnChange);
}

export async function askToRemind(): Promise<boolean> {
  return (await services.reminders.requestPermission().catch(reportFailure)) === 'granted';
}

/** For times that arrive without the editor: by import, or by turning the switch back on. */
export async function askAndSyncReminders(): Promise<void> {
  const { habits, settings } = useJournal.getState();
  if (wantedReminders(habits, settings).length > 0) await askToRemind();
  await syncReminders();
}

export function openNotificationSettings(): void {
  services.reminders.openSystemSettings().catch(reportFailure);
}

export function onReminderTap(listener: (habitId: string) => void): () => void {
  return services.reminders.onTap(listener);
}
