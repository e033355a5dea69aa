import { COUNTED_LISTS, type ComingBack, type MergeCounts } from '@/domain/backup/facts';
import { chunksOf, sum } from '@/domain/collections';
import type { Zone } from '@/domain/datetime';
import { nameOf } from '@/domain/merge/texts';
import { stretch, type OnProgress } from '@/domain/progress';
import { ENTRY_LISTS, KEPT_IDS, recordOf } from '@/domain/records/journal';
import { compareText } from '@/domain/text';

import { eachPage, ROWS_PER_STATEMENT } from '../pages';
import type { Tables } from '../types';
import { planEdits } from './planEdits';
import { applyAnswers, planHabits } from './planHabits';
import type { MergePlan } from './types';

const NAMED_LISTS = ['habits', 'values', 'tasks', 'dreams'] as const;
const MOST_NAMES = 50;

/** The plan for two sides that agree on every record that they share. */
async function planUnion(tables: Tables): Promise<MergePlan> {
  const { file, onlyInFile } = tables.stage;
  const arriving = recordOf(ENTRY_LISTS, () => 0);
  for (const list of ENTRY_LISTS) arriving[list] = await onlyInFile.count(list, {});

  const counts = {} as MergeCounts;
  for (const list of COUNTED_LISTS) {
    const [onDevice, inFile] = [await tables.count(list, {}), await file.count(list, {})];
    counts[list] = { onDevice, inFile, added: arriving[list], updated: 0, removed: 0 };
  }

  const comingBack: ComingBack[] = [];
  for (const list of NAMED_LISTS.filter((name) => arriving[name] > 0)) {
    const first = await onlyInFile.page(list, 0, MOST_NAMES);
    comingBack.push({ list, count: arriving[list], names: first?.rows.map(nameOf) ?? [] });
  }

  const rows = Object.values(counts);
  return {
    counts,
    isDeviceEmpty: rows.every(({ onDevice }) => onDevice === 0),
    lostByReplace: sum(rows.map(({ onDevice, inFile, added }) => onDevice - (inFile - added))),
    comingBack,
    overwritten: [],
    doubleDays: [],
    habits: [],
    arriving,
    differing: new Set(),
    save: recordOf(ENTRY_LISTS, (): never[] => []),
    gone: recordOf(ENTRY_LISTS, () => new Set()),
  };
}

/** What was removed on either side leaves the device, or does not arrive. */
async function planRemovals(tables: Tables, plan: MergePlan): Promise<void> {
  const { onlyInFile } = tables.stage;
  await applyAnswers(tables, plan);
  for (const [list, keptIn] of KEPT_IDS) {
    const gone = plan.gone[list];
    for (const side of [tables, onlyInFile])
      await eachPage(side, keptIn, (rows) => rows.forEach(({ id }) => gone.add(id)));
    for (const id of chunksOf([...gone], ROWS_PER_STATEMENT)) {
      plan.counts[list].removed += await tables.count(list, { id });
      plan.counts[list].added -= await onlyInFile.count(list, { id });
    }
  }
}

export async function planMerge(
  tables: Tables,
  zone: Zone,
  onProgress?: OnProgress,
): Promise<MergePlan> {
  const plan = await planUnion(tables);
  await planRemovals(tables, plan);
  onProgress?.(0.2);
  await planEdits(tables, zone, plan);
  onProgress?.(0.5);
  await planHabits(tables, plan, stretch(onProgress, 0.5, 1));
  plan.doubleDays.sort((a, b) => compareText(b.date, a.date));
  return plan;
}
