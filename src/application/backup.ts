import {
  BackupError,
  backupFileName,
  writeBackup,
  type Backup,
  type BackupFault,
} from '@/domain/backup/format';
import { fallingStreaks, planMerge } from '@/domain/backup/merge';
import { readBackup } from '@/domain/backup/read';
import type { StreakChange } from '@/domain/habits/streaks';
import { stretch, type OnProgress } from '@/domain/progress';
import { sizesOf, type ListSizes } from '@/domain/records/journal';
import { services } from '@/services';
import { SharingError, type Anchor } from '@/services/files/types';

import { rewriteJournal } from './rewrite';
import { viewpointOf } from './selectors';
import { useJournal } from './store';
import { now } from './time';

export async function exportJournal(
  anchor: Anchor,
  onProgress: OnProgress,
): Promise<'handedOver' | 'sharingFailed' | 'writingFailed'> {
  try {
    const exportedAt = now();
    const journal = await services.repository.exportAll(onProgress);
    await services.files.share(
      backupFileName(exportedAt),
      writeBackup({ exportedAt, journal }),
      anchor,
    );
    return 'handedOver';
  } catch (error) {
    return error instanceof SharingError ? 'sharingFailed' : 'writingFailed';
  }
}

export interface ImportPreview {
  backup: Backup;
  onDevice: ListSizes;
  inFile: ListSizes;
  added: number;
  updated: number;
  fallingStreaks: StreakChange[];
}

/** Asks for a file and checks it, changing nothing. Gives neither part when the user cancels. */
export async function previewImport(
  onProgress: OnProgress,
): Promise<{ preview?: ImportPreview; fault?: BackupFault }> {
  try {
    const file = await services.files.pick();
    if (!file) return {};
    onProgress(0);
    const backup = await readBackup(file, stretch(onProgress, 0, 0.6));
    const device = await services.repository.exportAll(stretch(onProgress, 0.6, 1));
    const plan = planMerge(device, backup.journal, services.clock.zone);
    return {
      preview: {
        backup,
        onDevice: sizesOf(device),
        inFile: sizesOf(backup.journal),
        added: plan.added,
        updated: plan.updated,
        fallingStreaks: fallingStreaks(device, plan, viewpointOf(useJournal.getState())),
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

export function replaceJournal({ journal }: Backup, onProgress: OnProgress): Promise<boolean> {
  return rewriteJournal(() => services.repository.replaceAll(journal, onProgress), {
    startsAfresh: true,
  });
}

export function mergeJournal({ journal }: Backup, onProgress: OnProgress): Promise<boolean> {
  return rewriteJournal(
    () => services.repository.mergeById(journal, services.clock.zone, onProgress),
    { startsAfresh: false },
  );
}
