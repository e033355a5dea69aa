import { upsertById } from '@/domain/collections';
import { countLogsByHabit } from '@/domain/habits/dayCounts';
import { parentIdOf, REFERENCES } from '@/domain/records/journal';

import { idsOf } from '../pages';
import type { RowOf, TableName, Tables } from '../types';
import { copyOf, matches, memoryReader, type Contents, type Row } from './reader';
import { memoryStage } from './stage';

export function memoryTables(contents: Contents, staged: Contents): Tables {
  function deleteRows(table: TableName, where: object): void {
    const ids = idsOf(contents[table].filter((row) => matches(row, where)));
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

  const writer: Pick<Tables, 'upsert' | 'delete'> = {
    async upsert(table, rows) {
      for (const reference of REFERENCES.filter(({ list }) => list === table)) {
        const parents = new Set([undefined, ...contents[reference.parent].map(({ id }) => id)]);
        if (rows.some((row) => !parents.has(parentIdOf(row, reference))))
          throw new Error(`${table}.${reference.field} refers to nothing`);
      }
      contents[table] = upsertById(contents[table], copyOf<Row[]>(rows));
    },
    delete: async (table, where) => deleteRows(table, where),
  };

  return {
    ...memoryReader(contents),
    ...writer,
    stage: memoryStage(contents, staged, writer),
    placeOf: async (table, id) => idsOf(contents[table]).indexOf(id) + 1,
    async moveTo(table, id, place) {
      const rows = contents[table].filter((row) => row.id !== id);
      rows.splice(place - 1, 0, ...contents[table].filter((row) => row.id === id));
      contents[table] = rows;
    },
    isSound: async () => true,
    dayCounts: async () => countLogsByHabit(contents.habitLogs as RowOf['habitLogs'][]),
    // Counts are derived on each read here, so there is nothing to bring in line.
    recount: async () => undefined,
  };
}
