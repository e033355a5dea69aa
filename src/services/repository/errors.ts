export type StorageFailure =
  | 'read'
  | 'write'
  | 'open'
  | 'openElsewhere'
  | 'workerFailed'
  | 'newerRelease'
  | 'damaged'
  | 'full'
  | 'valueHasOpenTasks';

export class StorageError extends Error {
  constructor(
    readonly failure: StorageFailure,
    cause?: unknown,
  ) {
    super(cause instanceof Error ? cause.message : failure, { cause });
  }
}

// expo-sqlite passes on SQLite's words but not its codes. A changed byte can also rename a table or
// a column, break the JSON in a row or forbid writing, in a file that SQLite itself finds sound.
const SIGNS_OF_DAMAGE =
  /malformed|not a database|unsupported file format|no such (table|column)|has no column|cannot hold BLOB|readonly database|^SyntaxError/;
// From SQLite, Android, iOS and browsers.
const SIGNS_OF_NO_ROOM = /disk is full|no space|enough space|out of space|quota/i;

const isFailure =
  (failure: StorageFailure, signs: RegExp) =>
  (error: unknown): boolean =>
    error instanceof StorageError ? error.failure === failure : signs.test(String(error));

export const isDamage = isFailure('damaged', SIGNS_OF_DAMAGE);
export const isLackOfRoom = isFailure('full', SIGNS_OF_NO_ROOM);

/** A `catch` handler that gives any error the repository's type, and its real cause if it shows one. */
export function failAs(failure: StorageFailure): (error: unknown) => never {
  return (error) => {
    if (error instanceof StorageError) throw error;
    if (isDamage(error)) throw new StorageError('damaged', error);
    throw new StorageError(isLackOfRoom(error) ? 'full' : failure, error);
  };
}
