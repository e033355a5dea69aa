import { valueAt } from './fieldStamps';
import { TEXT_FIELDS, type CountedList, type OverwrittenText } from '../backup/facts';
import { dateOf } from '../datetime';
import { isBlank, unlessBlank } from '../text';

const textAt = (record: object, key: string): string => [valueAt(record, key)].flat().join(', ');

export const nameOf = (record: object): string =>
  unlessBlank(textAt(record, 'name') + textAt(record, 'title')) ??
  dateOf(textAt(record, 'date') + textAt(record, 'timestamp'));

export function overwrittenTexts(
  list: CountedList,
  stored: { id: string },
  merged: object,
): OverwrittenText[] {
  const record = { list, id: stored.id, name: nameOf(stored) };
  return TEXT_FIELDS.map((field) => ({
    ...record,
    field,
    before: textAt(stored, field),
    after: textAt(merged, field),
  })).filter(({ before, after }) => before !== after && !isBlank(before));
}
