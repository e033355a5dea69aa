import type { TableName, Tables } from '../types';
import { encodeRows, insertFromJson, quotedColumns } from './columns';
import { queryResult, type Connection } from './connection';
import { readDayCounts, recount } from './dayCountsTable';
import { rowsWhere, sqliteReader, type View } from './reader';
import { sqliteStage } from './stage';

const JOURNAL: View = { schema: 'main' };

function upsertSql(table: TableName): string {
  const updates = quotedColumns(table)
    .filter((column) => column !== '"id"')
    .map((column) => `${column} = excluded.${column}`);
  // INSERT OR REPLACE would delete the row's children.
  return `${insertFromJson('main', table)}
    ON CONFLICT (id) DO ${updates.length > 0 ? `UPDATE SET ${updates.join(', ')}` : 'NOTHING'}`;
}

export function sqliteTables(connection: Connection): Tables {
  return {
    ...sqliteReader(connection, JOURNAL),
    stage: sqliteStage(connection),

    async upsert(table, rows) {
      await connection.runAsync(upsertSql(table), [encodeRows(table, rows)]);
    },

    async delete(table, where) {
      const { from, parameters } = rowsWhere(JOURNAL, table, where);
      await connection.runAsync(`DELETE ${from}`, parameters);
    },

    placeOf(table, id) {
      const { from, parameters } = rowsWhere(JOURNAL, table, { id });
      return queryResult(connection, `SELECT ifnull(max(rowid), 0) AS result ${from}`, parameters);
    },

    async moveTo(table, id, place) {
      const sql = `UPDATE OR IGNORE main."${table}" SET rowid = ? WHERE id = (? ->> '$')`;
      await connection.runAsync(sql, [place, JSON.stringify(id)]);
    },

    dayCounts: () => readDayCounts(connection),
    recount: (around) => recount(connection, around),

    async isSound(table) {
      const report = await connection.getFirstAsync<{ integrity_check: string }>(
        `PRAGMA main.integrity_check${table ? `("${table}")` : ''}`,
        [],
      );
      return report?.integrity_check === 'ok';
    },
  };
}
