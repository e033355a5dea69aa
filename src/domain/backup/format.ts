import type { IsoDateTime } from '../datetime';
import type { Journal } from '../records/journal';
import type { Problem } from '../records/problems';

export const BACKUP_VERSION = 2;
export const MAX_BACKUP_MEGABYTES = 128;
export const MAX_NESTING = 32;

export interface Backup {
  exportedAt: IsoDateTime;
  journal: Journal;
}

/** Why a file was refused. */
export type BackupFault =
  | { kind: 'tooLarge' | 'empty' | 'notUtf8' | 'tooDeep' | 'notBackup' }
  | { kind: 'notJson' | 'unreadable'; detail: string }
  | { kind: 'newerVersion'; version: number }
  | { kind: 'field'; field: string; problem: Problem }
  | {
      kind: 'record';
      list: string;
      place: number;
      id: string | undefined;
      field: string;
      problem: Problem;
    };

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`Backup refused: ${JSON.stringify(fault)}`);
  }
}

export function backupFileName(exportedAt: IsoDateTime): string {
  return `dream-journal-${exportedAt.slice(0, 10)}.json`;
}

export function writeBackup({ exportedAt, journal }: Backup): string {
  return JSON.stringify({ version: BACKUP_VERSION, exportedAt, ...journal });
}
