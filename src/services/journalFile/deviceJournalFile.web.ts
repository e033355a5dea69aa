import { deleteDatabaseAsync } from 'expo-sqlite';

import { countAside, nameAfter, setCountAside } from './browserNames';
import type { JournalFile } from './types';
import { withRollbackFile } from '../repository/sqlite/openFile';

async function removeNewest(): Promise<void> {
  for (const part of withRollbackFile(nameAfter(countAside()))) await deleteDatabaseAsync(part);
  setCountAside(countAside() - 1);
}

export const deviceJournalFile: JournalFile = {
  setAside: async () => setCountAside(countAside() + 1),
  putBack: removeNewest,
  async deleteAll() {
    for (let left = countAside(); left >= 0; left--) await removeNewest();
  },
};
