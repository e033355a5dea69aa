import { countAside, nameAfter } from '../../journalFile/browserNames';
import { failAs, StorageError } from '../errors';
import type { Connection } from './connection';
import { openFile } from './openFile';

// Long enough for a page that is reloading to let go. Tries are counted, not time:
// a deadline would also pass while this page is merely slow to start.
const LOCK_TRIES = 20;
const PAUSE_MS = 100;
const WARM_UP = `SELECT json_group_array(json_object('name', name)) FROM sqlite_schema ORDER BY rowid`;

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

// expo-sqlite neither listens for its worker's errors nor gives the worker out, so a script that
// fails to load would leave every call waiting for good.
const workerFailure = new Promise<never>((_, reject) => {
  globalThis.Worker = class extends Worker {
    constructor(...given: ConstructorParameters<typeof Worker>) {
      super(...given);
      this.addEventListener('error', ({ message }) => reject(new Error(message)));
    }
  };
});

// In a private window, a write past the quota comes up short where it would otherwise throw. Nothing
// else makes this build of SQLite report an I/O error.
function rethrow(error: Error): never {
  throw error.message.includes('disk I/O error') ? new StorageError('full', error) : error;
}

// Opening reads nothing from the file yet, so whatever fails here is the worker's start.
const openInWorker = (): Promise<Connection> =>
  Promise.race([openFile(nameAfter(countAside()), rethrow), workerFailure]).catch(
    failAs('workerFailed'),
  );

/**
 * Only one tab can hold the database file. Asking for a lock first tells a second tab why it cannot,
 * and keeps it from a failed open, which expo-sqlite's worker does not recover from.
 */
async function lockAndOpen(): Promise<Connection> {
  for (let tries = 0; tries < LOCK_TRIES; tries++) {
    isOwner ||= await takeLock();
    if (isOwner) return openInWorker();
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  throw new StorageError('openElsewhere');
}

let ahead: Promise<Connection> | undefined;

/** Starts the first connection before anything asks for it. That caller also gets its failure. */
export function connectAhead(): void {
  ahead = lockAndOpen();
  // A worker's first query is slow: it compiles SQLite's code and reads the schema.
  ahead.then((connection) => connection.execAsync(WARM_UP)).catch(() => undefined);
}

export function connect(): Promise<Connection> {
  const connection = ahead ?? lockAndOpen();
  ahead = undefined;
  return connection;
}
