import { parse } from 'papaparse';

import { HEADINGS } from './headings';
import { columnNamed } from './table';

const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];
const CHARACTERS_THAT_TELL = 65_536;

/**
 * The separator that sets a date heading apart, and then the one that most rows fit. Papa
 * Parse's own guess wants rows of equal width, which title rows and decimal commas lead astray.
 */
export function separatorOf(text: string): string {
  const scored = SEPARATORS.map((delimiter) => {
    const { data, errors } = parse<string[]>(text.slice(0, CHARACTERS_THAT_TELL), { delimiter });
    const split = data.filter((cells) => cells.length > 1);
    const headingRows = split.filter((headings) => columnNamed({ headings }, HEADINGS.date) >= 0);
    const headings = Math.max(0, ...headingRows.map(({ length }) => length));
    const fitting = split.filter(({ length }) => headings === 0 || length === headings);
    return { delimiter, headings, rows: fitting.length - errors.length };
  });
  return scored.sort((a, b) => b.headings - a.headings || b.rows - a.rows)[0]?.delimiter ?? ',';
}
