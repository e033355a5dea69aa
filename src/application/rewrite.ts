import { simpleCommand } from './command';
import { endDrafts } from './dreams';
import { refresh } from './queryClient';
import { askAndSyncReminders } from './reminders';
import { openJournal, readStored } from './startup';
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
    // The write has happened, so a failed read must not leave the old journal on screen.
    await readStored().then(useJournal.setState, openJournal);
    await refresh();
    if (startsAfresh) {
      endDrafts();
      useJournal.setState(({ generation }) => ({ generation: generation + 1 }));
    }
  });
  if (isStored) await askAndSyncReminders();
  return isStored;
}
