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
  return { table, id, rows: rows as Rows };
}

/** Records that only lost a link may have changed since, so they get back the link and nothing else. */
export async function rowsToRestore(tables: Tables, { table, id, rows }: Removed): Promise<Rows> {
  const restored: AnyRows = { ...rows };
  for (const { list, field, whenParentGoes } of referencesTo(table)) {
    if (whenParentGoes !== 'unlink') continue;
    const where = { id: (rows[list] ?? []).map((row) => row.id) };
    restored[list] = (await tables.select(list, { where })).map((row) => ({ [field]: id, ...row }));
  }
  return restored as Rows;
}
