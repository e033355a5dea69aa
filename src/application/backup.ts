import { BackupError, type BackupFault } from '@/domain/backup/format';
import { SharingError, type Anchor } from '@/services/files/types';
import type { Journal } from '@/domain/records/journal';
import * as restore from './restore';
import { rewriteJournal } from './rewrite';
import { backupFileName, MAX_BACKUP_BYTES } from '@/domain/backup/format';
import { createBackupWriter } from '@/domain/backup/write';
import type { OnProgress } from '@/domain/progress';
import { t } from '@/i18n';
import { services } from '@/services';
import type { OutgoingFile } from '@/services/files/types';

import { now } from './time';

/** A damaged journal still gives a file that imports, with whatever could be read. */
export function backupFile(
  onProgress: OnProgress,
  onFlaw: (flaw: 'damaged' | 'overLimit') => void,
): OutgoingFile {
  const exportedAt = now();
  return {
    name: backupFileName(exportedAt),
    mimeType: 'application/json',
    async write(put) {
      const encoder = new TextEncoder();
      let bytes = 0;
      const writer = createBackupWriter(
        (text) => {
          bytes += encoder.encode(text).length;
          put(text);
        },
        { exportedAt, standInName: (list, number) => t(`problems.recovered.${list}`, { number }) },
      );
      const { settings, isWhole } = await services.repository.exportInPages(writer.add, onProgress);
      if (!writer.finish(settings) || !isWhole) onFlaw('damaged');
      if (bytes > MAX_BACKUP_BYTES) onFlaw('overLimit');
    },
  };
}

// The forms below go once the screens use `backupFile` and `restore.ts`.
export async function exportJournal(
  anchor: Anchor,
  onProgress: OnProgress,
): Promise<'handedOver' | 'sharingFailed' | 'writingFailed'> {
  return services.files
    .send(
      backupFile(onProgress, () => undefined),
      anchor,
    )
    .then(
      () => 'handedOver',
      (error) => (error instanceof SharingError ? 'sharingFailed' : 'writingFailed'),
    );
}

export type ImportPreview = Pick<
  ReturnType<restore.BackupPreview['outcome']>,
  'added' | 'updated'
> &
  Record<'onDevice' | 'inFile', Record<keyof restore.BackupPreview['counts'], number>> & {
    backup: restore.BackupPreview;
    fallingStreaks: ReturnType<restore.BackupPreview['outcome']>['streakChanges'];
  };

export async function previewImport(
  onProgress: OnProgress,
): Promise<{ preview?: ImportPreview; fault?: BackupFault }> {
  const file = await services.files.pickFile();
  if (!file) return {};
  try {
    const backup = await restore.previewBackup(file, onProgress);
    const { added, updated, streakChanges: fallingStreaks } = backup.outcome('usual');
    const sizes = (side: 'onDevice' | 'inFile'): ImportPreview['inFile'] =>
      Object.fromEntries(
        Object.entries(backup.counts).map(([list, row]) => [list, row[side]]),
      ) as ImportPreview['inFile'];
    return {
      preview: {
        backup,
        added,
        updated,
        fallingStreaks,
        onDevice: sizes('onDevice'),
        inFile: sizes('inFile'),
      },
    };
  } catch (error) {
    return {
      fault:
        error instanceof BackupError
          ? error.fault
          : { kind: 'unreadable', detail: (error as Error).message },
    };
  }
}

export const replaceJournal = (
  backup: restore.BackupPreview | { journal: Journal },
  onProgress: OnProgress,
): Promise<boolean> =>
  'journal' in backup
    ? rewriteJournal(() => services.repository.replaceAll(backup.journal), { startsAfresh: true })
    : restore.replaceJournal(backup, onProgress);

export const mergeJournal = (
  backup: restore.BackupPreview,
  onProgress: OnProgress,
): Promise<boolean> => restore.mergeJournal(backup, 'usual', onProgress);
