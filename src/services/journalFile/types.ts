/** The database's file as a whole. Each call belongs inside the repository's `whileClosed`. */
export interface JournalFile {
  /** Keeps the file as it is, out of use. The next opening starts an empty one. */
  setAside(): Promise<void>;
  /** Undoes the last `setAside`, deleting the file that was started since. */
  putBack(): Promise<void>;
  /** Deletes the file and all that were set aside. Needs no free space. */
  deleteAll(): Promise<void>;
}
