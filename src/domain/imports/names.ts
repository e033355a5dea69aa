/** Names that a person would call the same have the same key. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();

/** Hands out each name once. A repeat becomes "Read (2)". */
export function createNamer(): (name: string) => string {
  const taken = new Set<string>();
  return (name) => {
    let distinct = name;
    for (let turn = 2; taken.has(nameKey(distinct)); turn++) distinct = `${name} (${turn})`;
    taken.add(nameKey(distinct));
    return distinct;
  };
}

/** Never cuts an emoji in half. */
export const shortened = (text: string, limit: number): string =>
  text.slice(0, limit).replace(/[\ud800-\udbff]$/, '');
