import { chunksOf, indexById, sum } from '@/domain/collections';
import { stampsAfterEdit } from '@/domain/merge/fieldStamps';
import { progressThrough, type OnProgress } from '@/domain/progress';
import { EDITABLE_LISTS, ENTRY_LISTS, KEPT_IDS } from '@/domain/records/journal';
import type { Stamped } from '@/domain/records/types';

import { withoutParts, withParts } from './dreamParts';
import { StorageError } from './errors';
import { idsOf, ROWS_PER_STATEMENT, selectByIds } from './pages';
import type { Removals, RowOf, Rows, TableName, Tables, Where } from './types';

const MOST_DAYS_RECOUNTED_SINGLY = 100;
const PARENTS_FIRST: readonly TableName[] = ['settings', ...ENTRY_LISTS, 'dreamDrafts'];
export const CHILDREN_FIRST = [...PARENTS_FIRST].reverse();

/** Writes rows exactly as they are given. */
export async function writeRows(
  tables: Tables,
  rows: Rows,
  onProgress?: OnProgress,
): Promise<void> {
  const advance = progressThrough(
    sum(PARENTS_FIRST.map((table) => rows[table]?.length ?? 0)),
    onProgress,
  );
  for (const table of PARENTS_FIRST) {
    for (const chunk of chunksOf<RowOf[TableName]>(rows[table] ?? [], ROWS_PER_STATEMENT)) {
      await tables.upsert(table, chunk);
      advance(chunk.length);
    }
  }
}

async function refuseValuesInUse(tables: Tables, where: Where<'values'>): Promise<void> {
  const valueId = idsOf(await tables.select('values', { where }));
  if ((await tables.count('tasks', { valueId, status: 'open' })) > 0)
    throw new StorageError('valueHasOpenTasks');
}

/** Runs `write`, then stamps the fields that it changed in records that were stored already. */
async function stampingEdits(
  tables: Tables,
  rows: Rows,
  write: () => Promise<void>,
): Promise<void> {
  const before = new Map<TableName, Stamped[]>();
  for (const list of EDITABLE_LISTS.filter((name) => rows[name])) {
    const stored = await selectByIds(tables, list, idsOf(rows[list] ?? []));
    if (stored.length > 0) before.set(list, await withParts(tables, list, stored));
  }
  await write();
  for (const [list, stored] of before) {
    const saved = indexById(await withParts(tables, list, rows[list] ?? []));
    const stamped = stored.map((old) => {
      const record = saved.get(old.id) ?? old;
      return { ...record, fieldStamps: stampsAfterEdit(old, record) };
    });
    await writeRows(tables, { [list]: stamped.map((record) => withoutParts(list, record)) });
  }
}

/** Keeps the ids of what is about to go, and forgets those of what comes back. */
async function keepIds(tables: Tables, rows: Rows, gone: Rows): Promise<void> {
  for (const [list, keptIn] of KEPT_IDS) {
    await writeRows(tables, { [keptIn]: idsOf(gone[list] ?? []).map((id) => ({ id })) });
    const id = idsOf(rows[list] ?? []);
    if (id.length > 0) await tables.delete(keptIn, { id });
  }
}

/** One change that the user made. */
export async function applyChange(tables: Tables, rows: Rows, removals: Removals): Promise<void> {
  if (removals.values) await refuseValuesInUse(tables, removals.values);

  const gone: Rows = {};
  for (const [list] of KEPT_IDS) {
    const where = removals[list];
    if (where) Object.assign(gone, { [list]: await tables.select(list, { where }) });
  }
  await keepIds(tables, rows, gone);

  // A log that goes, or is overwritten, leaves a day whose count must be redone too.
  const logs = [...(rows.habitLogs ?? []), ...(gone.habitLogs ?? [])];
  const recounted =
    logs.length > MOST_DAYS_RECOUNTED_SINGLY
      ? 'everything'
      : [...logs, ...(await selectByIds(tables, 'habitLogs', idsOf(rows.habitLogs ?? [])))];

  await stampingEdits(tables, rows, async () => {
    for (const table of CHILDREN_FIRST) {
      const where = removals[table];
      if (where) await tables.delete(table, where as Where<TableName>);
    }
    await writeRows(tables, rows);
  });
  await tables.recount(recounted);
}
