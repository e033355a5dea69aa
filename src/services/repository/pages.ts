import { chunksOf } from '@/domain/collections';

import type { Reader, RowOf, TableName, Where } from './types';

export const ROWS_PER_STATEMENT = 4000;

export async function eachPage<Table extends TableName>(
  reader: Reader,
  table: Table,
  visit: (rows: RowOf[Table][]) => unknown,
): Promise<void> {
  let page = await reader.page(table, 0, ROWS_PER_STATEMENT);
  while (page) {
    await visit(page.rows);
    page = await reader.page(table, page.lastPlace, ROWS_PER_STATEMENT);
  }
}

export async function selectByIds<Table extends TableName>(
  reader: Reader,
  table: Table,
  ids: Iterable<string>,
): Promise<RowOf[Table][]> {
  let rows: RowOf[Table][] = [];
  for (const id of chunksOf([...ids], ROWS_PER_STATEMENT))
    rows = rows.concat(await reader.select(table, { where: { id } as Where<Table> }));
  return rows;
}

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);
