import { contentKeys, fieldOf, OTHERS, shortestStamps, stampOf, valueAt } from './fieldStamps';
import { checkEntry } from '../backup/entries';
import { lastChange, stampAt, UTC, type IsoDateTime, type Zone } from '../datetime';
import type { ListName } from '../records/journal';
import type { FieldStamps, Stamped } from '../records/types';

/** Fields that can each be right and together wrong: a dream without words, a rest that ends before it starts. */
const DEPENDENT_FIELDS: Partial<Record<ListName, string[]>> = {
  dreams: ['title', 'text'],
  habitRests: ['from', 'until'],
};

interface MergedRecord<Item> {
  merged: Item;
  isFromFile(field: string): boolean;
}

/** Takes each field from the copy that changed it later, and from the file on a tie. */
export function mergeRecord<Item extends Stamped>(
  list: ListName,
  onDevice: Item,
  inFile: Item,
  zone: Zone,
): MergedRecord<Item> {
  const instant = (updatedAt: IsoDateTime | undefined): number => lastChange({ updatedAt }, zone);
  const changedAt = (copy: Item, fields: string[]): number =>
    Math.max(...fields.map((field) => instant(stampOf(copy, field))));
  const laterIn = (fields: string[]): Item =>
    changedAt(inFile, fields) >= changedAt(onDevice, fields) ? inFile : onDevice;

  function sourceOf(field: string): Item {
    const isTie = changedAt(inFile, [field]) === changedAt(onDevice, [field]);
    // Deleting a value unlinks its habits without an edit. The value survives the merge, so the link does too.
    if (field === 'valueId' && isTie && !valueAt(inFile, field)) return onDevice;
    return laterIn([field]);
  }

  const keys = contentKeys(onDevice, inFile);
  const content = Object.fromEntries(
    keys.map((key) => [key, valueAt(sourceOf(fieldOf(key)), key)]),
  );
  const named = Object.keys({ ...onDevice.fieldStamps, ...inFile.fieldStamps });
  const stamps: FieldStamps = {};
  for (const field of [OTHERS, ...named, ...keys.map(fieldOf)])
    stamps[field] = stampOf(sourceOf(field), field);

  const { id } = onDevice;
  const dependent = DEPENDENT_FIELDS[list];
  if (dependent && !checkEntry(list, { id, ...content }).valid) {
    // The later edit decides both. That counts as an edit of its own, so that it reaches other devices.
    const later = laterIn(dependent);
    const stamp = stampAt(Math.max(0, changedAt(later, dependent)) + 1000, UTC);
    for (const field of dependent) [content[field], stamps[field]] = [valueAt(later, field), stamp];
  }

  const { updatedAt } =
    instant(inFile.updatedAt) >= instant(onDevice.updatedAt) ? inFile : onDevice;
  return {
    merged: { ...onDevice, ...content, updatedAt, fieldStamps: shortestStamps(stamps, updatedAt) },
    isFromFile: (field) => sourceOf(field) === inFile,
  };
}
