import { compareAlphabetically } from './text';

export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** The list with `changed` in place of the items that share their ids, and new ones at the end. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  changed: readonly Item[],
): Item[] {
  return [...indexById([...items, ...changed]).values()];
}

export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function chunksOf<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, chunk) =>
    items.slice(chunk * size, (chunk + 1) * size),
  );
}

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

/** Rounds half up. */
export const wholePercent = (part: number, whole: number): number =>
  Math.round((part * 100) / whole);

/** Rounds an average half up. `toFixed` alone gives 3.1 for 3.15, which a float holds as 3.1499…. */
export const withDecimals = (average: number, places: number): string =>
  (average + 1e-9).toFixed(places);

export interface Tally<Label extends string = string> {
  label: Label;
  count: number;
}

/** How many of the lists hold each label: most first, ties alphabetically. */
export function tally<Label extends string>(lists: readonly (readonly Label[])[]): Tally<Label>[] {
  const mentions = lists.flatMap((labels) => [...new Set(labels)]);
  return [...groupBy(mentions, (label) => label)]
    .map(([label, group]) => ({ label, count: group.length }))
    .sort((a, b) => b.count - a.count || compareAlphabetically(a.label, b.label));
}
