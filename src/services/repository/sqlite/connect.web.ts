import { StorageError } from '../errors';
import type { Connection } from './connection';
import { openFile } from './openFile';

// Long enough for a page that is reloading to let go. Tries are counted, not time:
// a deadline would also pass while this page is merely slow to start.
const LOCK_TRIES = 20;
const PAUSE_MS = 100;

let isOwner = false;

/** Keeps the lock, if it is free, for as long as the page lives. */
function takeLock(): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('journal-database', { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(reject);
  });
}

/**
 * Only one tab can hold the database file. Asking for a lock first tells a second tab why it cannot,
 * and keeps it from a failed open, which expo-sqlite's worker does not recover from.
 */
export async function connect(): Promise<Connection> {
  for (let tries = 0; tries < LOCK_TRIES; tries++) {
    isOwner ||= await takeLock();
    if (isOwner) return openFile();
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  throw new StorageError('openElsewhere');
}
