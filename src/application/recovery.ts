import { stretch, type OnProgress } from '@/domain/progress';
import { services } from '@/services';
import type { PickedFile } from '@/services/files/types';

import { markExported } from './backupMarks';
import { previewBackup, replaceJournal, type BackupPreview } from './restore';
import { resumeJournal } from './startup';

/** The journal then equals the file, which so becomes its last export. */
export async function restoreBackup(
  preview: BackupPreview,
  onProgress: OnProgress,
): Promise<boolean> {
  if (!(await replaceJournal(preview, onProgress))) return false;
  await markExported(preview.exportedAt);
  await resumeJournal();
  return true;
}

/** Restores into a new database and keeps the damaged one aside. After a failure, that one is back in use. */
export async function restoreBesideDamage(
  file: PickedFile,
  onProgress: OnProgress,
): Promise<boolean> {
  const { repository, journalFile } = services;
  await repository.whileClosed(journalFile.setAside);
  let isRestored = false;
  try {
    const preview = await previewBackup(file, stretch(onProgress, 0, 0.5));
    isRestored = await restoreBackup(preview, stretch(onProgress, 0.5, 1)).finally(preview.close);
    return isRestored;
  } finally {
    if (!isRestored) await repository.whileClosed(journalFile.putBack);
  }
}
