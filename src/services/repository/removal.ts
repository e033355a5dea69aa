import { upsertById } from '@/domain/collections';
import { REFERENCES, type Reference } from '@/domain/records/journal';

import type { Removed, RowOf, Rows, TableName, Tables } from './types';

type AnyRows = Partial<Record<TableName, RowOf[TableName][]>>;

const referencesTo = (table: TableName): Reference[] =>
  REFERENCES.filter(({ parent }) => parent === table);

/** A record, with all that its removal would delete or unlink. */
export async function withDependants(
  tables: Tables,
  table: TableName,
  id: string,
): Promise<Removed> {
  const rows: AnyRows = { [table]: await tables.select(table, { where: { id } }) };
  for (const { list, field } of referencesTo(table))
    rows[list] = await tables.select(list, { where: { [field]: id } });
  if (table === 'dreams') rows.dreamDrafts = await tables.select('dreamDrafts', { where: { id } });
  return { table, id, place: await tables.placeOf(table, id), rows: rows as Rows };
}

/** Records that outlived the removal may have changed since, so they get back the link and nothing else. */
export async function rowsToRestore(tables: Tables, { table, id, rows }: Removed): Promise<Rows> {
  const restored: AnyRows = { ...rows };
  for (const { list, field, whenParentGoes } of referencesTo(table)) {
    const former = restored[list] ?? [];
    const survivors = await tables.select(list, { where: { id: former.map((row) => row.id) } });
    restored[list] =
      whenParentGoes === 'unlink'
        ? survivors.map((row) => ({ [field]: id, ...row }))
        : upsertById(
            former,
            survivors.map((row) => ({ ...row, [field]: id })),
          );
  }
  return restored as Rows;
}
