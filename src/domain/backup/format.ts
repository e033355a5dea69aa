import type { IsoDateTime } from '../datetime';
import type { Problem } from '../records/problems';
import type { Settings } from '../records/types';

export const BACKUP_VERSION = 2;
export const MAX_BACKUP_GIGABYTES = 1;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1024 ** 3;

/** All that a backup holds beside its lists. */
export interface BackupHead {
  exportedAt: IsoDateTime;
  settings: Settings;
}

export interface RecordPlace {
  list: string;
  /** Counted from 1. */
  place: number;
  id: string | undefined;
}

/** Why a file was refused. */
export type BackupFault =
  | { kind: 'tooLarge' | 'empty' | 'notUtf8' | 'cutShort' | 'tooDeep' | 'hugeRecord' | 'notBackup' }
  | { kind: 'notJson' | 'unreadable'; detail: string }
  | { kind: 'newerVersion'; version: number }
  | { kind: 'field'; field: string; problem: Problem }
  | ({ kind: 'record'; field: string; problem: Problem } & RecordPlace);

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`Backup refused: ${JSON.stringify(fault)}`);
  }
}

export function backupFileName(exportedAt: IsoDateTime): string {
  return `dream-journal-${exportedAt.slice(0, 10)}.json`;
}
