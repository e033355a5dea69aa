import { requireOptionalNativeModule } from 'expo';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { Connection } from './connection';
import { openFile } from './openFile';

interface BackupExclusion {
  excludeDirectory(path: string): Promise<void>;
}

export async function connect(): Promise<Connection> {
  // Only iOS builds have the module. Android's backup is off in the manifest.
  await requireOptionalNativeModule<BackupExclusion>('BackupExclusion')?.excludeDirectory(
    defaultDatabaseDirectory,
  );
  return openFile();
}
