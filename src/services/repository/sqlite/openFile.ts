import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './connection';

export function openFile(): Promise<Connection> {
  // On Android, handles that share a connection can close each other.
  return openDatabaseAsync('journal.db', { useNewConnection: true });
}
