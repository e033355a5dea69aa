import { editStamp, instantOf, UTC, zoneOf, type IsoDateTime } from '../datetime';
import type { FieldStamps, Stamped } from '../records/types';

export const OTHERS = 'others';

/** Keys that only make sense together, and so change as one field. */
const SHARED_FIELDS: Partial<Record<string, string>> = {
  period: 'goal',
  target: 'goal',
  weekdays: 'goal',
  pastTargets: 'goal',
  status: 'state',
  completedAt: 'state',
};
const BOOKKEEPING = ['id', 'updatedAt', 'fieldStamps'];

export const fieldOf = (key: string): string => SHARED_FIELDS[key] ?? key;
export const valueAt = (record: object, key: string): unknown =>
  (record as Record<string, unknown>)[key];

/** The keys that either record uses for what the user entered. */
export const contentKeys = (a: object, b: object): string[] =>
  Object.keys({ ...a, ...b }).filter((key) => !BOOKKEEPING.includes(key));

export const stampNamesFor = (keys: readonly string[]): string[] => [
  OTHERS,
  'elements',
  'emotions',
  ...keys.filter((key) => !BOOKKEEPING.includes(key)).map(fieldOf),
];

export const isSame = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

export const changedKeys = (before: object, after: object): string[] =>
  contentKeys(before, after).filter((key) => !isSame(valueAt(before, key), valueAt(after, key)));

/** `undefined` is older than any stamp. */
export function stampOf(
  { updatedAt, fieldStamps }: Stamped,
  field: string,
): IsoDateTime | undefined {
  return fieldStamps ? (fieldStamps[field] ?? fieldStamps[OTHERS]) : updatedAt;
}

/** One form for equal stamps: without what `others` or `updatedAt` already says. */
export function shortestStamps(
  stamps: FieldStamps,
  updatedAt: IsoDateTime | undefined,
): FieldStamps | undefined {
  const named = Object.keys(stamps).filter(
    (field) => stamps[field] && stamps[field] !== stamps[OTHERS],
  );
  if (named.length === 0 && stamps[OTHERS] === updatedAt) return undefined;
  return Object.fromEntries([...named.sort(), OTHERS].map((field) => [field, stamps[field]]));
}

/** Dates the fields that an edit changed by its `updatedAt`, and leaves the rest as they were. */
export function stampsAfterEdit(before: Stamped, after: Stamped): FieldStamps | undefined {
  const { updatedAt } = after;
  if (!updatedAt || updatedAt === before.updatedAt) return before.fieldStamps;
  const zone = zoneOf(updatedAt, UTC);
  const stamps: FieldStamps = { ...before.fieldStamps, [OTHERS]: stampOf(before, OTHERS) };
  for (const field of changedKeys(before, after).map(fieldOf))
    stamps[field] = editStamp(
      { updatedAt: stampOf(before, field) },
      instantOf(updatedAt, zone),
      zone,
    );
  return shortestStamps(stamps, updatedAt);
}
