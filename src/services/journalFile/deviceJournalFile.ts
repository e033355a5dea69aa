import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { JournalFile } from './types';
import { FILE_NAME, withRollbackFile } from '../repository/sqlite/openFile';

// Files set aside stay in this folder, because it is kept out of the system's backups.
const folder = (): Directory => new Directory(`file://${encodeURI(defaultDatabaseDirectory)}`);
const asideName = (number: number): string => `damaged-${number}.db`;

const filesOf = (name: string): File[] =>
  withRollbackFile(name)
    .map((part) => new File(folder(), part))
    .filter(({ exists }) => exists);

function countAside(): number {
  let count = 0;
  while (filesOf(asideName(count + 1)).length > 0) count++;
  return count;
}

function rename(from: string, to: string): void {
  for (const file of filesOf(from)) file.rename(file.name.replace(from, to));
}

function remove(name: string): void {
  for (const file of filesOf(name)) file.delete();
}

export const deviceJournalFile: JournalFile = {
  setAside: async () => rename(FILE_NAME, asideName(countAside() + 1)),

  async putBack() {
    remove(FILE_NAME);
    rename(asideName(countAside()), FILE_NAME);
  },

  async deleteAll() {
    for (let number = countAside(); number > 0; number--) remove(asideName(number));
    remove(FILE_NAME);
  },
};
