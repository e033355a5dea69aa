import { upsertById } from '@/domain/collections';
import { countLogsByHabit } from '@/domain/habits/dayCounts';
import { emptyLists, parentIdOf, REFERENCES } from '@/domain/records/journal';
import { compareText } from '@/domain/text';

import { createQueue } from '../queue';
import type { Condition, Database, RowOf, TableName, Tables } from './types';

type Row = RowOf[TableName];
type Contents = Record<TableName, Row[]>;

const fieldOf = (row: Row, field: string): string =>
  (row as unknown as Record<string, string>)[field] as string;
const copyOf = <Data>(data: unknown): Data => JSON.parse(JSON.stringify(data));

function matches(row: Row, where: object): boolean {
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

function tablesOver(contents: Contents): Tables {
  const rowsWhere = (table: TableName, where: object): Row[] =>
    contents[table].filter((row) => matches(row, where));

  function deleteRows(table: TableName, where: object): void {
    const ids = rowsWhere(table, where).map(({ id }) => id);
    contents[table] = contents[table].filter((row) => !matches(row, where));
    for (const { list, field, whenParentGoes } of REFERENCES.filter(
      ({ parent }) => parent === table,
    )) {
      const orphans = { [field]: ids };
      if (whenParentGoes === 'delete') deleteRows(list, orphans);
      else
        contents[list] = contents[list].map((row) =>
          matches(row, orphans) ? { ...row, [field]: undefined } : row,
        );
    }
  }

  return {
    async select(table, { where = {}, newestBy, offset, limit }) {
      const rows = rowsWhere(table, where);
      return copyOf((newestBy ? newestFirst(rows, newestBy) : rows).slice(offset).slice(0, limit));
    },
    async selectAll(table, onRead) {
      onRead(contents[table].length);
      return copyOf(contents[table]);
    },
    count: async (table, where) => rowsWhere(table, where).length,
    async upsert(table, rows) {
      for (const reference of REFERENCES.filter(({ list }) => list === table)) {
        const parents = new Set([undefined, ...contents[reference.parent].map(({ id }) => id)]);
        if (rows.some((row) => !parents.has(parentIdOf(row, reference))))
          throw new Error(`${table}.${reference.field} refers to nothing`);
      }
      contents[table] = upsertById(contents[table], copyOf<Row[]>(rows));
    },
    delete: async (table, where) => deleteRows(table, where),
    dayCounts: async () => countLogsByHabit(contents.habitLogs as RowOf['habitLogs'][]),
    // Counts are derived on each read here, so there is nothing to bring in line.
    recount: async () => undefined,
  };
}

export interface MemoryDatabase extends Database {
  /** While set, every write fails as on a full disk. */
  isFull: boolean;
}

export function createMemoryDatabase(): MemoryDatabase {
  const inTurn = createQueue();
  let contents: Contents = { ...emptyLists(), settings: [], dreamDrafts: [] };

  const database: MemoryDatabase = {
    isFull: false,
    read: (job) => inTurn(() => job(tablesOver(contents))),
    write: (job) =>
      inTurn(async () => {
        const changed = { ...contents };
        const result = await job(tablesOver(changed));
        if (database.isFull) throw new Error('database or disk is full');
        contents = changed;
        return result;
      }),
    compact: async () => undefined,
    whileClosed: inTurn,
  };
  return database;
}
