/** The database's file as a whole. Each call belongs inside the repository's `whileClosed`. */
export interface JournalFile {
  /** Keeps the file as it is, out of use. The next opening starts an empty one. */
  setAside(): Promise<void>;
  /** Undoes the last `setAside`, deleting the file that was started since. */
  putBack(): Promise<void>;
  /** Leaves no record in this file or any set aside, and needs no free space. A sound file may be reused. */
  deleteAll(file: { isSound: boolean }): Promise<void>;
}
