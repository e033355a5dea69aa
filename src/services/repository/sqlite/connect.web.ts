import { StorageError } from '../errors';
import type { Connection } from './connection';
import { openFile } from './openFile';

// Long enough for a page that is reloading to let go.
const LOCK_WAIT_MS = 2000;

let isOwner = false;

/**
 * Only one tab can hold the database file. Asking for a lock first tells a second tab why it cannot,
 * and keeps it from a failed open, which expo-sqlite's worker does not recover from.
 */
function becomeOwner(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('journal-database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        isOwner = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch((error: unknown) => reject(new StorageError('openElsewhere', error)));
  });
}

export async function connect(): Promise<Connection> {
  if (!isOwner) await becomeOwner();
  return openFile();
}
