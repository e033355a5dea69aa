import type { OnProgress } from '@/domain/progress';
import { services } from '@/services';
import { SharingError, type Destination, type OutgoingFile } from '@/services/files/types';
import { isLackOfRoom, StorageError } from '@/services/repository/errors';

import { backupFile } from './backup';
import { markExported } from './backupMarks';
import { markDamaged, noticeDamage } from './storageTrouble';
import { now } from './time';

type Failure = 'sharingFailed' | 'tooDamaged' | 'full' | 'readingFailed' | 'writingFailed';
/** `damaged` and `overLimit` are files that were sent, but are no complete backup. */
export type ExportResult = 'sent' | 'cancelled' | 'damaged' | 'overLimit' | Failure;

function failureOf(error: unknown): Failure {
  if (error instanceof SharingError) return 'sharingFailed';
  if (noticeDamage(error)) return 'tooDamaged';
  if (isLackOfRoom(error)) return 'full';
  return error instanceof StorageError ? 'readingFailed' : 'writingFailed';
}

export async function sendFile(
  file: OutgoingFile,
  destination: Destination,
): Promise<ExportResult> {
  try {
    return (await services.files.send(file, destination)) ? 'sent' : 'cancelled';
  } catch (error) {
    return failureOf(error);
  }
}

export async function sendBackup(
  destination: Destination,
  onProgress: OnProgress,
): Promise<ExportResult> {
  const flaws: ExportResult[] = [];
  const result = await sendFile(
    backupFile(onProgress, (flaw) => flaws.push(flaw)),
    destination,
  );
  if (flaws.includes('damaged')) markDamaged();
  if (result !== 'sent') return result;
  if (flaws.length === 0) await markExported(now());
  return flaws[0] ?? result;
}
