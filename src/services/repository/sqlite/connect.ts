import { requireOptionalNativeModule } from 'expo';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { Connection } from './connection';
import { FILE_NAME, openFile } from './openFile';

interface BackupExclusion {
  excludeDirectory(path: string): Promise<void>;
}

export async function connect(): Promise<Connection> {
  // Only iOS builds have the module. Android's backup is off in the manifest.
  await requireOptionalNativeModule<BackupExclusion>('BackupExclusion')?.excludeDirectory(
    defaultDatabaseDirectory,
  );
  const connection = await openFile(FILE_NAME);
  // Before Android 13, SQLite finds no folder for its temporary files.
  if (Platform.OS === 'android')
    await connection.execAsync(`PRAGMA temp_store_directory = '${defaultDatabaseDirectory}'`);
  return connection;
}
