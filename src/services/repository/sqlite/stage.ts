import { ENTRY_LISTS } from '@/domain/records/journal';

import type { Stage, TableName } from '../types';
import { encodeRows, insertFromJson, quotedColumns } from './columns';
import { queryResult, type Connection } from './connection';
import { rowsWhere, sqliteReader, type View } from './reader';

// A database without a name stays in its cache while it fits, and then in a file that the system
// deletes even after a crash. It needs no journal, because after any failure it is dropped whole.
const ATTACH = `
  PRAGMA temp_store = FILE;
  ATTACH '' AS staged;
  PRAGMA temp_store = MEMORY;
  PRAGMA staged.page_size = 16384;
  PRAGMA staged.cache_size = -65536;
  PRAGMA staged.journal_mode = OFF;`;

const blankCopyOf = (table: TableName): string => `
  CREATE TABLE staged."${table}" AS SELECT * FROM main."${table}" WHERE false;
  CREATE INDEX staged."${table}ById" ON "${table}" (id);`;

const LOOKUPS = `
  CREATE INDEX staged.answersByHabit ON settledDays (habitId);
  CREATE INDEX staged.elementsByDream ON dreamElements (dreamId);
  CREATE INDEX staged.emotionsByDream ON dreamEmotions (dreamId);`;

export async function closeStage(connection: Connection): Promise<void> {
  const sql = "SELECT count(*) AS result FROM pragma_database_list WHERE name = 'staged'";
  if (await queryResult(connection, sql)) await connection.execAsync('DETACH staged');
}

export async function openStage(connection: Connection): Promise<void> {
  await closeStage(connection);
  await connection.execAsync(ATTACH + ENTRY_LISTS.map(blankCopyOf).join('') + LOOKUPS);
}

const twinIn = (schema: View['schema'], table: TableName): string =>
  `SELECT 1 FROM ${schema}."${table}" AS twin WHERE twin.id = this.id`;

const cellsOf = (row: string, table: TableName): string =>
  `(${quotedColumns(table)
    .map((column) => `${row}.${column}`)
    .join(', ')})`;

const ONLY_IN_FILE: View = {
  schema: 'staged',
  test: (table) => `NOT EXISTS (${twinIn('main', table)})`,
};
const ONLY_ON_DEVICE: View = {
  schema: 'main',
  test: (table) => `NOT EXISTS (${twinIn('staged', table)})`,
};
const CHANGED_IN_FILE: View = {
  schema: 'staged',
  test: (table) =>
    `EXISTS (${twinIn('main', table)} AND ${cellsOf('twin', table)} IS NOT ${cellsOf('this', table)})`,
};

export function sqliteStage(connection: Connection): Stage {
  return {
    file: sqliteReader(connection, { schema: 'staged' }),
    onlyInFile: sqliteReader(connection, ONLY_IN_FILE),
    onlyOnDevice: sqliteReader(connection, ONLY_ON_DEVICE),
    changedInFile: sqliteReader(connection, CHANGED_IN_FILE),

    async add(list, rows) {
      await connection.runAsync(insertFromJson('staged', list), [encodeRows(list, rows)]);
    },

    indexLogsByDay: () =>
      connection.execAsync(
        'CREATE INDEX IF NOT EXISTS staged.logsByDay ON habitLogs (habitId, date)',
      ),

    async firstRepeatedId(list) {
      const repeat = await connection.getFirstAsync<{ place: number; id: string }>(
        `SELECT max(rowid) AS place, id FROM staged."${list}" GROUP BY id HAVING count(*) > 1 LIMIT 1`,
        [],
      );
      return repeat ?? undefined;
    },

    async copyNew(list, afterPlace, limit) {
      const columns = quotedColumns(list).join(', ');
      await connection.runAsync(
        `INSERT INTO main."${list}" (${columns}) SELECT ${columns} FROM staged."${list}"
         WHERE rowid > ? AND rowid <= ? ORDER BY rowid ON CONFLICT (id) DO NOTHING`,
        [afterPlace, afterPlace + limit],
      );
    },

    async deleteOnlyOnDevice(list) {
      // The subquery walks the two indexes side by side, which is faster than testing row by row.
      await connection.execAsync(
        `DELETE FROM main."${list}" WHERE rowid IN (SELECT rowid ${rowsWhere(ONLY_ON_DEVICE, list).from})`,
      );
    },
  };
}
