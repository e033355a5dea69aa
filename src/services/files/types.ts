/** Where on screen the share sheet points, on an iPad. */
export interface Anchor {
  x: number;
  y: number;
}

/** The share sheet (a download in a browser), or a folder that the user picks. */
export type Destination = Anchor | 'folder';

/** Can be read any number of times, until the next file is picked. */
export interface PickedFile {
  name: string;
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  /** Text given to `put` leaves memory at once, so a file can be larger than the heap. */
  write(put: (text: string) => void): Promise<void>;
}

/** The file was written, but could not be handed on. */
export class SharingError extends Error {}

export interface Files {
  /** True on Android, whose share sheet may have no way to save a file. */
  offersFolder: boolean;
  /** False when no folder was chosen. The share sheet does not tell whether the user cancelled. */
  send(file: OutgoingFile, destination: Destination): Promise<boolean>;
  /** `undefined` when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Asks that the app's files never be cleared to free space. Only a browser can refuse. */
  askToPersist(): Promise<boolean>;
  /** Deletes exports and picked files from the cache: they are the journal in plain text. */
  clearCache(): Promise<void>;
}
