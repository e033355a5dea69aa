import type { TrackedDay } from '../tracker';

const DONE = /^(x|✓|✔|✅|☑|y|yes|true|done|completed?)$/;
const NOTHING = /^(|n|no|false|[-–—]|☐|❌|missed|failed)$/;
const REST = /^(skip|skipped|rest)$/;

const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i;
const GROUPED = /^([+-]?[1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** 1,250 is a little over one in some countries, and over a thousand in others. */
const EITHER_SIZE = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LONGEST_NUMBER = 40;

export function readNumber(text: string): number | undefined {
  if (text.length > LONGEST_NUMBER) return undefined;
  const [, whole, , fraction = '0'] = (!EITHER_SIZE.test(text) && GROUPED.exec(text)) || [];
  const plain = whole ? `${whole.replace(/[., ']/g, '')}.${fraction}` : text.replace(',', '.');
  return PLAIN_NUMBER.test(plain) ? Number(plain) : undefined;
}

/** A cell as a person fills it in, with its number as the count. `undefined` if it makes no sense. */
function readCell(written: string): TrackedDay | undefined {
  const text = written.normalize('NFKC').toLowerCase().replace('\ufe0f', '');
  if (NOTHING.test(text)) return { count: 0 };
  if (DONE.test(text)) return { count: 1 };
  if (REST.test(text)) return { count: 0, isRest: true };
  const amount = readNumber(text);
  return amount === undefined ? undefined : { count: Math.max(amount, 0) };
}

/** Where the size of a number matters, one that has two sizes makes no sense. */
export const readAmount = (text: string): TrackedDay | undefined =>
  EITHER_SIZE.test(text) ? undefined : readCell(text);

/** Any amount is one tick. The note keeps it, as written where it has two sizes. */
export function readTick(text: string): TrackedDay | undefined {
  const cell = readCell(text);
  if (EITHER_SIZE.test(text)) return { count: 1, note: text };
  return !cell || cell.count === 0 || cell.count === 1
    ? cell
    : { count: 1, note: String(cell.count) };
}
