import type { DoubleAnswer } from '@/domain/backup/facts';
import { chunksOf, sum } from '@/domain/collections';
import { countedOnce, settle } from '@/domain/merge/doubleDays';
import { progressThrough, stretch, type OnProgress } from '@/domain/progress';
import { ENTRY_LISTS, type EntryList } from '@/domain/records/journal';
import type { Settings } from '@/domain/records/types';

import { CHILDREN_FIRST, writeRows } from '../change';
import { DREAM_PARTS } from '../dreamParts';
import { eachPage, ROWS_PER_STATEMENT } from '../pages';
import { SETTINGS_ID, type Tables } from '../types';
import type { MergePlan } from './types';

const ROWS_PER_COPY = 20_000;
const SHARE_SPENT_COPYING = 0.9;

async function copyNew(
  { stage }: Tables,
  lists: readonly EntryList[],
  onProgress?: OnProgress,
): Promise<void> {
  const sizes = new Map<EntryList, number>();
  for (const list of lists) sizes.set(list, await stage.file.count(list, {}));
  const advance = progressThrough(
    sum([...sizes.values()]),
    stretch(onProgress, 0, SHARE_SPENT_COPYING),
  );
  for (const [list, size] of sizes) {
    for (let place = 0; place < size; place += ROWS_PER_COPY) {
      await stage.copyNew(list, place, ROWS_PER_COPY);
      advance(Math.min(ROWS_PER_COPY, size - place));
    }
  }
}

export async function applyMerge(
  tables: Tables,
  plan: MergePlan,
  answer: DoubleAnswer,
  onProgress?: OnProgress,
): Promise<void> {
  // Which of the file's parts a dream takes is in the plan.
  const copied = ENTRY_LISTS.filter(
    (list) => plan.arriving[list] > 0 && DREAM_PARTS.every(([parts]) => parts !== list),
  );
  await copyNew(tables, copied, onProgress);
  for (const list of ENTRY_LISTS) {
    for (const id of chunksOf([...plan.gone[list]], ROWS_PER_STATEMENT))
      await tables.delete(list, { id });
  }
  await writeRows(tables, plan.save);
  for (const days of chunksOf(countedOnce(plan.doubleDays, answer), ROWS_PER_STATEMENT)) {
    await tables.delete('habitLogs', { id: days.flatMap(({ dropped }) => dropped) });
    await tables.upsert('settledDays', days.map(settle));
  }
  await tables.recount('everything');
  onProgress?.(1);
}

/** Logs are most of a journal and rarely differ from its backup, so those that agree stay in place. */
export async function applyReplacement(
  tables: Tables,
  { arriving, counts, differing }: MergePlan,
  settings: Settings,
  onProgress?: OnProgress,
): Promise<void> {
  const { stage } = tables;
  const overwrite = (list: EntryList): Promise<void> =>
    eachPage(stage.changedInFile, list, (rows) => tables.upsert(list, rows));

  const sharedLogs = counts.habitLogs.inFile - arriving.habitLogs;
  if (counts.habitLogs.onDevice > sharedLogs) await stage.deleteOnlyOnDevice('habitLogs');
  for (const table of CHILDREN_FIRST) {
    if (table !== 'habits' && table !== 'habitLogs') await tables.delete(table, {});
  }
  const copied = ENTRY_LISTS.filter((list) => list !== 'habitLogs' || arriving[list] > 0);
  await copyNew(tables, copied, onProgress);
  await overwrite('habits');
  if (differing.has('habitLogs')) await overwrite('habitLogs');
  await stage.deleteOnlyOnDevice('habits');
  await tables.upsert('settings', [{ ...settings, id: SETTINGS_ID }]);
  await tables.recount('everything');
  onProgress?.(1);
}
