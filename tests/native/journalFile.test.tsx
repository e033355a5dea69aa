import { expect, jest, test } from '@jest/globals';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { nativeModule, stub } from './nativeModules';

const FOLDER = '/Documents/SQLite';
const steps = [];

Object.assign(nativeModule('ExpoSQLite'), {
  defaultDatabaseDirectory: FOLDER,
  ensureDatabasePathExistsAsync: async () => undefined,
  NativeDatabase: class {
    constructor(path, options) {
      steps.push([path, options]);
    }
    async initAsync() {}
    async execAsync(sql) {
      steps.push(sql);
    }
  },
});

test('the database folder is kept out of iCloud before the file opens on its own connection', async () => {
  stub('BackupExclusion', 'excludeDirectory').mockImplementation(async (path) => steps.push(path));
  await jest.requireActual('@/services/repository/sqlite/connect').connect();
  expect(steps).toEqual([
    FOLDER,
    [`${FOLDER}/journal.db`, { useNewConnection: true }],
    ...(Platform.OS === 'android' ? [`PRAGMA temp_store_directory = '${FOLDER}'`] : []),
  ]);
});

test('damaged files are kept side by side, can be put back, and all go with Erase', async () => {
  const { deviceJournalFile } = jest.requireActual('@/services/journalFile/deviceJournalFile');
  const folder = new Directory(`file://${FOLDER}`);
  const write = (name, text) => new File(folder, name).write(text);
  const contents = () =>
    Object.fromEntries(folder.list().map((file) => [file.name, file.textSync()]));
  folder.create({ intermediates: true });

  write('journal.db', 'first');
  write('journal.db-journal', 'half a write');
  await deviceJournalFile.setAside();
  write('journal.db', 'second');
  await deviceJournalFile.setAside();
  const first = { 'damaged-1.db': 'first', 'damaged-1.db-journal': 'half a write' };
  expect(contents()).toEqual({ ...first, 'damaged-2.db': 'second' });

  write('journal.db', 'a restore that failed');
  await deviceJournalFile.putBack();
  expect(contents()).toEqual({ ...first, 'journal.db': 'second' });

  await deviceJournalFile.deleteAll({ isSound: true });
  expect(contents()).toEqual({});
});
