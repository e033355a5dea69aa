import type { BackupSource } from '@/domain/backup/read';

/** Where on screen the share sheet points, on an iPad. */
export interface Anchor {
  x: number;
  y: number;
}

/** The file was written, but could not be handed on. */
export class SharingError extends Error {}

export interface Files {
  /** Resolves alike whether the user saved the file or cancelled. */
  share(name: string, text: string, anchor: Anchor): Promise<void>;
  /** `undefined` when the user cancels. */
  pick(): Promise<BackupSource | undefined>;
  /** Deletes exports and picked files from the cache: they are the journal in plain text. */
  clearCache(): Promise<void>;
}
