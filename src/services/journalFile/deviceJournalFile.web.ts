import { deleteDatabaseAsync } from 'expo-sqlite';

import { countAside, nameAfter, setCountAside } from './browserNames';
import type { JournalFile } from './types';
import { queryResult } from '../repository/sqlite/connection';
import { openFile, withRollbackFile } from '../repository/sqlite/openFile';

const DELETIONS = `
  SELECT group_concat(format('DELETE FROM "%w";', name), '') AS result
  FROM sqlite_schema WHERE type = 'table' AND name <> 'settings'`;

async function remove(name: string): Promise<void> {
  for (const part of withRollbackFile(name)) await deleteDatabaseAsync(part);
}

// A browser frees a deleted file's space only when the page closes. So with storage full, the empty
// journal has to be made inside the old file, and without any other.
async function emptyInPlace(name: string): Promise<void> {
  const connection = await openFile(name);
  try {
    await connection.execAsync(`
      PRAGMA journal_mode = MEMORY;
      PRAGMA temp_store = MEMORY;
      BEGIN; ${await queryResult<string>(connection, DELETIONS)} COMMIT;
      VACUUM;`);
  } finally {
    await connection.closeAsync();
  }
}

export const deviceJournalFile: JournalFile = {
  setAside: async () => setCountAside(countAside() + 1),

  async putBack() {
    await remove(nameAfter(countAside()));
    setCountAside(countAside() - 1);
  },

  async deleteAll({ isSound }) {
    for (let earlier = 0; earlier < countAside(); earlier++) await remove(nameAfter(earlier));
    const name = nameAfter(countAside());
    await (isSound ? emptyInPlace(name).catch(() => remove(name)) : remove(name));
  },
};
