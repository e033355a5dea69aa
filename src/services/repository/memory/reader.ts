import { compareText } from '@/domain/text';

import type { Condition, Reader, RowOf, TableName } from '../types';

export type Row = RowOf[TableName];
export type Contents = Record<TableName, Row[]>;

const fieldOf = (row: Row, field: string): string =>
  (row as unknown as Record<string, string>)[field] as string;
export const copyOf = <Data>(data: unknown): Data => JSON.parse(JSON.stringify(data));

export function matches(row: Row, where: object): boolean {
  return Object.entries(where as Record<string, Condition>).every(([field, condition]) => {
    const value = fieldOf(row, field);
    if (typeof condition === 'string') return value === condition;
    return Array.isArray(condition)
      ? condition.includes(value)
      : value >= condition.from && value < condition.before;
  });
}

function newestFirst(rows: Row[], fields: string[]): Row[] {
  return rows
    .reverse()
    .sort((a, b) =>
      fields.reduce(
        (order, field) => order || compareText(fieldOf(b, field), fieldOf(a, field)),
        0,
      ),
    );
}

type RowTest = (table: TableName) => (row: Row) => boolean;

/** Reads those of the contents that pass a test, or all of them. */
export function memoryReader(contents: Contents, testFor: RowTest = () => () => true): Reader {
  const rowsWhere = (table: TableName, where: object): Row[] =>
    contents[table].filter((row) => matches(row, where)).filter(testFor(table));

  return {
    async select(table, { where = {}, newestBy, offset, limit }) {
      const rows = rowsWhere(table, where);
      return copyOf((newestBy ? newestFirst(rows, newestBy) : rows).slice(offset).slice(0, limit));
    },
    count: async (table, where) => rowsWhere(table, where).length,
    async page(table, afterPlace, limit) {
      const rows = contents[table].slice(afterPlace).filter(testFor(table)).slice(0, limit);
      const last = rows.at(-1);
      return last && { rows: copyOf(rows), lastPlace: contents[table].indexOf(last) + 1 };
    },
  };
}
