import type { Condition, Reader, TableName } from '../types';
import { cellSizes, decodeRows, rowAsJson } from './columns';
import { queryResult, type Connection } from './connection';

const BYTES_PER_PAGE = 1024 * 1024;

/** Some of a database's rows. `test` is SQL about one of them, which it calls `this`. */
export interface View {
  schema: 'main' | 'staged';
  test?(table: TableName): string;
}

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

/** `from` ends in a WHERE clause, so more tests can follow it. */
export function rowsWhere(
  { schema, test }: View,
  table: TableName,
  where: object = {},
): { from: string; parameters: string[] } {
  const tests = Object.entries(where).map(([field, condition]) => testFor(field, condition));
  const filter = [test?.(table) ?? 'true', ...tests.map(({ sql }) => sql)].join(' AND ');
  return {
    from: `FROM ${schema}."${table}" AS this WHERE ${filter}`,
    parameters: tests.flatMap(({ operands }) => operands.map((operand) => JSON.stringify(operand))),
  };
}

export function sqliteReader(connection: Connection, view: View): Reader {
  const rowsAfter = (table: TableName): string =>
    `${rowsWhere(view, table).from} AND rowid > ? ORDER BY rowid LIMIT ?`;

  /** At least one, however long. */
  async function rowsThatFit(table: TableName, afterPlace: number, limit: number): Promise<number> {
    const size = cellSizes(table).join(' + ');
    if (!size) return limit;
    const sql = `SELECT json_group_array(size) AS result FROM (SELECT ${size} AS size ${rowsAfter(table)})`;
    const sizes: number[] = JSON.parse(await queryResult(connection, sql, [afterPlace, limit]));
    let bytes = 0;
    return sizes.findIndex((next) => (bytes += next) >= BYTES_PER_PAGE) + 1 || sizes.length;
  }

  return {
    async select(table, { where, newestBy, offset = 0, limit = -1 }) {
      const { from, parameters } = rowsWhere(view, table, where);
      const order = newestBy
        ? `${newestBy.map((field) => `"${field}" DESC`).join(', ')}, rowid DESC`
        : 'rowid';
      const sql = `SELECT json_group_array(${rowAsJson(table)}) AS result
        FROM (SELECT * ${from} ORDER BY ${order} LIMIT ? OFFSET ?)`;
      return decodeRows(table, await queryResult(connection, sql, [...parameters, limit, offset]));
    },

    count(table, where) {
      const { from, parameters } = rowsWhere(view, table, where);
      return queryResult(connection, `SELECT count(*) AS result ${from}`, parameters);
    },

    async page(table, afterPlace, limit) {
      const fitting = await rowsThatFit(table, afterPlace, limit);
      if (fitting === 0) return undefined;
      // The last place, not the highest: in a damaged table one place can lie far ahead.
      const page = await connection.getFirstAsync<{ json: string; lastPlace: number | null }>(
        `SELECT json_group_array(${rowAsJson(table)}) AS json, json_group_array(place) ->> '$[#-1]' AS lastPlace
         FROM (SELECT rowid AS place, * ${rowsAfter(table)})`,
        [afterPlace, fitting],
      );
      if (!page || page.lastPlace === null) return undefined;
      return { rows: decodeRows(table, page.json), lastPlace: page.lastPlace };
    },
  };
}
