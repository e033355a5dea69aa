import { stretch } from '@/domain/progress';
import { DEFAULT_SETTINGS, LIST_NAMES } from '@/domain/records/journal';
import type { Stamped } from '@/domain/records/types';

import { applyChange, CHILDREN_FIRST, writeRows } from './change';
import { failAs } from './errors';
import { exportAll, exportInPages } from './exporting';
import { createStaging } from './merge/staging';
import { rowsToRestore, withDependants } from './removal';
import { SETTINGS_ID, type Database, type Repository, type Tables } from './types';

/** Field stamps are the repository's own business. */
function withoutStamps<Row extends Stamped>(row: Row): Row {
  if (!row.fieldStamps) return row;
  const { fieldStamps, ...record } = row;
  return record as Row;
}

/** The rules of storage, written once over either database. */
export function createRepository(database: Database): Repository {
  let revision = 0;
  let onChanged: (() => void) | undefined;

  const read: Database['read'] = (job) => database.read(job).catch(failAs('read'));
  const write: Database['write'] = (job) =>
    database.write((tables) => job(tables).finally(() => revision++)).catch(failAs('write'));

  async function change<Result>(
    touched: string[],
    job: (tables: Tables) => Promise<Result>,
  ): Promise<Result> {
    const result = await write(job);
    if (LIST_NAMES.some((list) => touched.includes(list))) onChanged?.();
    return result;
  }

  const stage = createStaging(database, {
    read,
    write,
    revision: () => revision,
    onMerged: () => onChanged?.(),
  });

  return {
    list: async (table, selection = {}) =>
      (await read((tables) => tables.select(table, selection))).map(withoutStamps),
    count: (table, where = {}) => read((tables) => tables.count(table, where)),
    dayCounts: () => read((tables) => tables.dayCounts()),

    async settings(whenUnset = DEFAULT_SETTINGS) {
      const [row] = await read((tables) => tables.select('settings', {}));
      if (!row) return whenUnset;
      const { id, ...settings } = row;
      return settings;
    },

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
      change([removed.table], async (tables) => {
        await applyChange(tables, await rowsToRestore(tables, removed), {});
        await tables.moveTo(removed.table, removed.id, removed.place);
      }),

    exportAll: (onProgress) => read((tables) => exportAll(tables, onProgress)),
    exportInPages: (onPage, onProgress) =>
      read((tables) => exportInPages(tables, onPage, onProgress)),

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

    async mergeById(lists, zone, onProgress) {
      const staged = await stage(zone);
      try {
        await staged.add(lists, stretch(onProgress, 0, 0.3));
        await staged.plan(stretch(onProgress, 0.3, 0.5));
        await staged.merge('usual', stretch(onProgress, 0.5, 1));
      } finally {
        await staged.close();
      }
    },

    stage,
    whileClosed: (job) => database.whileClosed(job).catch(failAs('write')),
    onRecordsChanged(listener) {
      onChanged = listener;
    },
  };
}
