import { COUNTED_LISTS, type CountedList } from '@/domain/backup/facts';
import { chunksOf, indexById } from '@/domain/collections';
import type { Zone } from '@/domain/datetime';
import { changedKeys, isSame } from '@/domain/merge/fieldStamps';
import { mergeRecord } from '@/domain/merge/records';
import { overwrittenTexts } from '@/domain/merge/texts';
import type { Stamped } from '@/domain/records/types';

import {
  describePart,
  DREAM_PARTS,
  partsByDream,
  withoutParts,
  withParts,
  type DreamPart,
  type PartList,
} from '../dreamParts';
import { eachPage, idsOf, selectByIds } from '../pages';
import type { Tables } from '../types';
import type { MergePlan } from './types';

const DREAMS_AT_ONCE = 200;

type FieldSources = Map<string, (field: string) => boolean>;

/** Merges the file's records with the device's copies, and tells for each which fields the file won. */
async function mergeCopies(
  tables: Tables,
  list: CountedList,
  records: Stamped[],
  zone: Zone,
  plan: MergePlan,
): Promise<FieldSources> {
  const staying = records.filter(({ id }) => !plan.gone[list].has(id));
  const inFile = indexById(await withParts(tables.stage.file, list, staying));
  const onDevice = await withParts(tables, list, await selectByIds(tables, list, inFile.keys()));
  const sources: FieldSources = new Map();
  for (const stored of onDevice) {
    const { merged, isFromFile } = mergeRecord(list, stored, inFile.get(stored.id) ?? stored, zone);
    sources.set(stored.id, isFromFile);
    if (isSame(stored, merged)) continue;
    (plan.save[list] as Stamped[]).push(withoutParts(list, merged));
    if (changedKeys(stored, merged).length > 0) plan.counts[list].updated++;
    plan.overwritten.push(...overwrittenTexts(list, stored, merged));
  }
  return sources;
}

/** Where another dream's part already has the id, both must survive. */
const spareId = ({ dreamId, id }: DreamPart): string => `${dreamId}/${id}`;

const isCopyOf = (part: DreamPart) => (stored: DreamPart) =>
  [part.id, spareId(part)].includes(stored.id) && describePart(stored) === describePart(part);

/** Gives these dreams the file's parts in place of their own. */
async function takeParts(
  tables: Tables,
  list: PartList,
  dreamIds: string[],
  plan: MergePlan,
): Promise<void> {
  const onDevice = await partsByDream(tables, list, dreamIds);
  const inFile = await partsByDream(tables.stage.file, list, dreamIds);
  const holders = indexById(await selectByIds(tables, list, idsOf([...inFile.values()].flat())));
  for (const dreamId of dreamIds) {
    const [mine, theirs] = [onDevice.get(dreamId) ?? [], inFile.get(dreamId) ?? []];
    if (mine.length === theirs.length && theirs.every((part) => mine.some(isCopyOf(part))))
      continue;
    for (const { id } of mine) plan.gone[list].add(id);
    for (const part of theirs) {
      const isTaken = (holders.get(part.id) ?? part).dreamId !== dreamId;
      (plan.save[list] as DreamPart[]).push(isTaken ? { ...part, id: spareId(part) } : part);
    }
  }
}

async function dreamsThatDiffer({ stage }: Tables): Promise<string[]> {
  const ids = new Set<string>();
  await eachPage(stage.changedInFile, 'dreams', (rows) => rows.forEach(({ id }) => ids.add(id)));
  for (const [list] of DREAM_PARTS) {
    for (const side of [stage.changedInFile, stage.onlyInFile, stage.onlyOnDevice])
      await eachPage(side, list, (parts) => parts.forEach(({ dreamId }) => ids.add(dreamId)));
  }
  return [...ids];
}

async function planDreams(tables: Tables, zone: Zone, plan: MergePlan): Promise<void> {
  for (const ids of chunksOf(await dreamsThatDiffer(tables), DREAMS_AT_ONCE)) {
    const known = new Set(idsOf(await selectByIds(tables, 'dreams', ids)));
    const copies = await selectByIds(tables.stage.file, 'dreams', known);
    const sources = await mergeCopies(tables, 'dreams', copies, zone, plan);
    for (const [list, field] of DREAM_PARTS) {
      const won = ids.filter((id) => !known.has(id) || sources.get(id)?.(field));
      await takeParts(tables, list, won, plan);
    }
  }
}

/** Plans for the records that both sides hold in different forms. */
export async function planEdits(tables: Tables, zone: Zone, plan: MergePlan): Promise<void> {
  for (const list of COUNTED_LISTS) {
    if (list === 'dreams') await planDreams(tables, zone, plan);
    else if (plan.counts[list].inFile > plan.arriving[list])
      await eachPage(tables.stage.changedInFile, list, (rows) => {
        plan.differing.add(list);
        return mergeCopies(tables, list, rows, zone, plan);
      });
  }
}
