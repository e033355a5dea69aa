import { groupBy } from '@/domain/collections';
import type { DreamElement, DreamEmotion, Stamped } from '@/domain/records/types';

import { idsOf } from './pages';
import type { Reader, TableName } from './types';

export type DreamPart = DreamElement | DreamEmotion;

/** Each list of parts, with the name of the one field that a dream's parts in it make. */
export const DREAM_PARTS = [
  ['dreamElements', 'elements'],
  ['dreamEmotions', 'emotions'],
] as const;
export type PartList = (typeof DREAM_PARTS)[number][0];

/** A part without its id, which every save of the dream renews. */
export const describePart = (part: DreamPart): string =>
  'label' in part ? `${part.label} (${part.kind})` : `${part.emotion} (${part.intensity})`;

export async function partsByDream(
  reader: Reader,
  list: PartList,
  dreamId: string[],
): Promise<Map<string, DreamPart[]>> {
  return groupBy(await reader.select(list, { where: { dreamId } }), (part) => part.dreamId);
}

/** Records with all of their fields: dreams get their parts. */
export async function withParts(
  reader: Reader,
  table: TableName,
  records: Stamped[],
): Promise<Stamped[]> {
  if (table !== 'dreams' || records.length === 0) return records;
  let whole = records;
  for (const [list, field] of DREAM_PARTS) {
    const parts = await partsByDream(reader, list, idsOf(records));
    whole = whole.map((dream) => ({
      ...dream,
      [field]: (parts.get(dream.id) ?? []).map(describePart).sort(),
    }));
  }
  return whole;
}

export const withoutParts = (table: TableName, record: Stamped): Stamped =>
  table === 'dreams'
    ? { ...record, ...Object.fromEntries(DREAM_PARTS.map(([, field]) => [field, undefined])) }
    : record;
