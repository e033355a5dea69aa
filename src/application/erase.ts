import { emptyLists } from '@/domain/records/journal';
import { services } from '@/services';

import { freshSettings } from './locale';
import { rewriteJournal } from './rewrite';
import { resumeJournal } from './startup';
import { isJournalSound } from './storageTrouble';

/** Goes round the repository, whose own deleting needs a sound file and free space. */
async function startEmpty(): Promise<void> {
  const { repository, journalFile } = services;
  await repository.whileClosed(() => journalFile.deleteAll({ isSound: isJournalSound() }));
  const settings = { ...freshSettings(), onboarded: true };
  // The records are gone by now, and must leave the screen even if the settings cannot be written.
  await repository.replaceAll({ ...emptyLists(), settings }).catch(() => undefined);
}

/** `leftovers` means that the records are gone but a copy may remain, so erasing should be repeated. */
export async function eraseJournal(): Promise<'erased' | 'leftovers' | undefined> {
  // First, since an export in the cache may be what fills the storage.
  const sweeps = await Promise.allSettled([
    services.files.clearCache(),
    services.reminders.dismissShown(),
  ]);
  if (!(await rewriteJournal(startEmpty, { startsAfresh: true }))) return undefined;
  await resumeJournal();
  return sweeps.every(({ status }) => status === 'fulfilled') ? 'erased' : 'leftovers';
}
