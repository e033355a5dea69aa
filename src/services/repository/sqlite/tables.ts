import type { Condition, RowOf, TableName, Tables } from '../types';
import { columnsOf, decodeRows, encodeRows, rowAsJson } from './columns';
import { queryResult, type Connection } from './connection';
import { readDayCounts, recount } from './dayCountsTable';

const ROWS_PER_PAGE = 8000;

// Rows and conditions cross to SQLite as bound JSON. One statement then carries thousands of rows,
// and text with a NUL in it, which iOS would cut, arrives whole.

function testFor(field: string, condition: Condition): { sql: string; operands: unknown[] } {
  if (typeof condition === 'string')
    return { sql: `"${field}" = (? ->> '$')`, operands: [condition] };
  if (Array.isArray(condition))
    return { sql: `"${field}" IN (SELECT value FROM json_each(?))`, operands: [condition] };
  return {
    sql: `"${field}" >= (? ->> '$') AND "${field}" < (? ->> '$')`,
    operands: [condition.from, condition.before],
  };
}

function rowsWhere(table: TableName, where: object): { from: string; parameters: string[] } {
  const tests = Object.entries(where).map(([field, condition]) => testFor(field, condition));
  const filter = tests.length > 0 ? ` WHERE ${tests.map(({ sql }) => sql).join(' AND ')}` : '';
  return {
    from: `FROM "${table}"${filter}`,
    parameters: tests.flatMap(({ operands }) => operands.map((operand) => JSON.stringify(operand))),
  };
}

function upsertSql(table: TableName): string {
  const columns = columnsOf(table);
  const updates = columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  // INSERT OR REPLACE would delete the row's children.
  return `INSERT INTO "${table}" (${columns.map((column) => `"${column}"`).join(', ')})
    SELECT ${columns.map((_, place) => `value ->> ${place}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`;
}

export function sqliteTables(connection: Connection): Tables {
  return {
    async select(table, { where = {}, newestBy, offset = 0, limit = -1 }) {
      const { from, parameters } = rowsWhere(table, where);
      const order = newestBy
        ? `${newestBy.map((field) => `"${field}" DESC`).join(', ')}, rowid DESC`
        : 'rowid';
      const sql = `SELECT json_group_array(${rowAsJson(table)}) AS result FROM (SELECT * ${from} ORDER BY ${order} LIMIT ? OFFSET ?)`;
      return decodeRows(table, await queryResult(connection, sql, [...parameters, limit, offset]));
    },

    async selectAll<Table extends TableName>(table: Table, onRead: (rows: number) => void) {
      const sql = `SELECT json_group_array(${rowAsJson(table)}) AS json, max(place) AS lastPlace
        FROM (SELECT rowid AS place, * FROM "${table}" WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_PAGE})`;
      const pages: RowOf[Table][][] = [];
      for (let after = 0; ;) {
        const page = await connection.getFirstAsync<{ json: string; lastPlace: number | null }>(
          sql,
          [after],
        );
        if (!page?.lastPlace) return pages.flat() as RowOf[Table][];
        const rows = decodeRows(table, page.json);
        pages.push(rows);
        onRead(rows.length);
        after = page.lastPlace;
      }
    },

    count(table, where) {
      const { from, parameters } = rowsWhere(table, where);
      return queryResult(connection, `SELECT count(*) AS result ${from}`, parameters);
    },

    async upsert(table, rows) {
      await connection.runAsync(upsertSql(table), [encodeRows(table, rows)]);
    },

    async delete(table, where) {
      const { from, parameters } = rowsWhere(table, where);
      await connection.runAsync(`DELETE ${from}`, parameters);
    },

    dayCounts: () => readDayCounts(connection),
    recount: (around) => recount(connection, around),
  };
}
