import { simpleCommand } from './command';
import { endDrafts } from './dreams';
import { reloadJournal } from './reload';
import { askAndSyncReminders } from './reminders';
import { useJournal } from './store';
import { dismissAllToasts } from './toasts';

/** Runs a write that may touch any record, then brings screens and reminders up to date. */
export async function rewriteJournal(
  write: () => Promise<void>,
  { startsAfresh }: { startsAfresh: boolean },
): Promise<boolean> {
  const isStored = await simpleCommand(async () => {
    await write();
    dismissAllToasts();
    await reloadJournal();
    if (startsAfresh) {
      endDrafts();
      useJournal.setState(({ generation }) => ({ generation: generation + 1 }));
    }
  });
  if (isStored) await askAndSyncReminders();
  return isStored;
}
