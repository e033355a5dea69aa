import { refresh } from './queryClient';
import { openJournal, readStored } from './startup';
import { useJournal } from './store';

/** Brings every screen up to date, after a write that may have touched any record. */
export async function reloadJournal(): Promise<void> {
  // The write has happened, so a failed read must not leave the old journal on screen.
  await readStored().then(useJournal.setState, openJournal);
  await refresh();
}
