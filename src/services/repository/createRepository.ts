import { planMerge } from '@/domain/backup/merge';
import { chunksOf, sum } from '@/domain/collections';
import { progressThrough, stretch, type OnProgress } from '@/domain/progress';
import { DEFAULT_SETTINGS, LIST_NAMES, type Lists } from '@/domain/records/journal';
import type { Settings } from '@/domain/records/types';

import { failAs, StorageError } from './errors';
import { rowsToRestore, withDependants } from './removal';
import {
  SETTINGS_ID,
  type Database,
  type Removals,
  type Repository,
  type RowOf,
  type Rows,
  type TableName,
  type Tables,
  type Where,
} from './types';

const ROWS_PER_STATEMENT = 4000;
const MOST_DAYS_RECOUNTED_SINGLY = 100;
const PARENTS_FIRST: readonly TableName[] = ['settings', ...LIST_NAMES, 'dreamDrafts'];
const CHILDREN_FIRST = [...PARENTS_FIRST].reverse();

async function readSettings(tables: Tables, whenUnset = DEFAULT_SETTINGS): Promise<Settings> {
  const [row] = await tables.select('settings', {});
  if (!row) return whenUnset;
  const { id, ...settings } = row;
  return settings;
}

function withoutMarks({ weekStart, remindersEnabled, theme, onboarded }: Settings): Settings {
  return { weekStart, remindersEnabled, theme, onboarded };
}

async function readLists(tables: Tables, onProgress?: OnProgress): Promise<Lists> {
  let total = 0;
  for (const list of LIST_NAMES) total += await tables.count(list, {});
  const advance = progressThrough(total, onProgress);
  const lists: Partial<Record<TableName, unknown>> = {};
  for (const list of LIST_NAMES) lists[list] = await tables.selectAll(list, advance);
  return lists as Lists;
}

async function writeRows(tables: Tables, rows: Rows, onProgress?: OnProgress): Promise<void> {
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
  const valueId = (await tables.select('values', { where })).map(({ id }) => id);
  if ((await tables.count('tasks', { valueId, status: 'open' })) > 0)
    throw new StorageError('valueHasOpenTasks');
}

async function applyChange(
  tables: Tables,
  rows: Rows,
  removals: Removals,
  onProgress?: OnProgress,
): Promise<void> {
  if (removals.values) await refuseValuesInUse(tables, removals.values);

  // A log that goes, or is overwritten, leaves a day whose count must be redone too.
  const logs = rows.habitLogs ?? [];
  const isBulk = logs.length > MOST_DAYS_RECOUNTED_SINGLY;
  const overwritten =
    logs.length > 0 && !isBulk
      ? await tables.select('habitLogs', { where: { id: logs.map(({ id }) => id) } })
      : [];
  const removed = removals.habitLogs
    ? await tables.select('habitLogs', { where: removals.habitLogs })
    : [];

  for (const table of CHILDREN_FIRST) {
    const where = removals[table];
    if (where) await tables.delete(table, where as Where<TableName>);
  }
  await writeRows(tables, rows, onProgress);
  await tables.recount(isBulk ? 'everything' : [...logs, ...overwritten, ...removed]);
}

/** The rules of storage, written once over either database. */
export function createRepository(database: Database): Repository {
  const read: Database['read'] = (job) => database.read(job).catch(failAs('read'));
  const write: Database['write'] = (job) => database.write(job).catch(failAs('write'));

  let onChanged: (() => void) | undefined;
  async function change<Result>(
    touched: string[],
    job: (tables: Tables) => Promise<Result>,
  ): Promise<Result> {
    const result = await write(job);
    if (LIST_NAMES.some((list) => touched.includes(list))) onChanged?.();
    return result;
  }

  return {
    list: (table, selection = {}) => read((tables) => tables.select(table, selection)),
    count: (table, where = {}) => read((tables) => tables.count(table, where)),
    settings: (whenUnset) => read((tables) => readSettings(tables, whenUnset)),
    dayCounts: () => read((tables) => tables.dayCounts()),
    save: (rows, removals = {}) =>
      change(Object.keys({ ...rows, ...removals }), (tables) =>
        applyChange(tables, rows, removals),
      ),
    remove: (table, id, first = {}) =>
      change([table], async (tables) => {
        const removed = await withDependants(tables, table, id);
        await applyChange(tables, first, {});
        const draft = table === 'dreams' && { dreamDrafts: { id } };
        await applyChange(tables, {}, { ...draft, [table]: { id } });
        return removed;
      }),
    restore: (removed) =>
      change([removed.table], async (tables) =>
        applyChange(tables, await rowsToRestore(tables, removed), {}),
      ),

    exportAll: (onProgress) =>
      read(async (tables) => ({
        settings: withoutMarks(await readSettings(tables)),
        ...(await readLists(tables, onProgress)),
      })),

    replaceAll: ({ settings, ...lists }, onProgress) =>
      write(async (tables) => {
        for (const table of CHILDREN_FIRST) await tables.delete(table, {});
        await writeRows(
          tables,
          { ...lists, settings: [{ ...settings, id: SETTINGS_ID }] },
          onProgress,
        );
        await tables.recount('everything');
      }),

    mergeById: (lists, zone, onProgress) =>
      change(Object.keys(lists), async (tables) => {
        const { save, remove } = planMerge(
          await readLists(tables, stretch(onProgress, 0, 0.4)),
          lists,
          zone,
        );
        const removals = {
          dreamElements: { id: remove.dreamElements },
          dreamEmotions: { id: remove.dreamEmotions },
        };
        await applyChange(tables, save, removals, stretch(onProgress, 0.4, 1));
      }),

    compact: () => database.compact().catch(failAs('write')),
    whileClosed: (job) => database.whileClosed(job).catch(failAs('write')),
    onRecordsChanged(listener) {
      onChanged = listener;
    },
  };
}
