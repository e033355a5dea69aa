const CHARACTERS_SHOWN = 120;
const CHARACTERS_BEFORE = 30;

/** Shortens two versions of a text to the part where they begin to differ. */
export function aroundDifference(one: string, other: string): [string, string] {
  const [first, second] = [[...one], [...other]];
  let shared = 0;
  while (shared < first.length && first[shared] === second[shared]) shared++;
  const isShort = Math.max(first.length, second.length) <= CHARACTERS_SHOWN;
  const from = isShort ? 0 : Math.max(0, shared - CHARACTERS_BEFORE);
  const to = from + CHARACTERS_SHOWN;
  const excerpt = (characters: string[]): string =>
    `${from > 0 ? '…' : ''}${characters.slice(from, to).join('')}${characters.length > to ? '…' : ''}`;
  return [excerpt(first), excerpt(second)];
}
