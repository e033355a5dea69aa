import { alongside } from '@/domain/progress';

import { ROWS_PER_STATEMENT } from './pages';
import type { Page, RowOf, TableName, Tables } from './types';

// Far beyond the places of any journal that fits in a backup.
const LAST_PLACE = 2 ** 31;
// Steps over a hole grow with the hole, so at most this share of its size is overshot.
const STRIDE = 1 / 16;

/** The next rows that can be read, asking for fewer and then further on until some can. */
async function readablePage<Table extends TableName>(
  tables: Tables,
  table: Table,
  afterPlace: number,
  onHole: () => void,
): Promise<Page<Table> | undefined> {
  let [limit, skipped] = [ROWS_PER_STATEMENT, 0];
  while (afterPlace + skipped < LAST_PLACE) {
    try {
      return await tables.page(table, afterPlace + skipped, limit);
    } catch {
      if (limit === 1) {
        onHole();
        skipped += 1 + Math.floor(skipped * STRIDE);
      }
      limit = Math.ceil(limit / 4);
    }
  }
  return undefined;
}

/** Visits each row of a table that can be read, once. Gives false if the table is damaged. */
export async function salvage<Table extends TableName>(
  tables: Tables,
  table: Table,
  visit: (rows: RowOf[Table][]) => void,
): Promise<boolean> {
  const isSound = await tables.isSound(table).catch(() => false);
  let hasHoles = false;
  const pageAfter = (place: number): Promise<Page<Table> | undefined> =>
    readablePage(tables, table, place, () => (hasHoles = true));

  // Damage can make two ids equal, and put places out of order.
  const seen = new Set<string>();
  const isFirstSight = ({ id }: { id: string }): boolean => seen.size < seen.add(id).size;
  for (let place = 0, page = await pageAfter(place); page;) {
    const rows = isSound ? page.rows : page.rows.filter(isFirstSight);
    place = Math.max(page.lastPlace, place + 1);
    page = await alongside(pageAfter(place), () => visit(rows));
  }
  return isSound && !hasHoles;
}
