// The accent and vowel-point blocks, spelled out because Hermes may lack \p{M}.
const ACCENTS =
  /[\u0300-\u036f\u0483-\u0489\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06dc\u0730-\u074a\u093c\u0951-\u0954\u09bc\u0a3c\u0abc\u0b3c\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe20-\ufe2f]/g;

// Characters that Unicode does not split into a plain form and an accent.
const PLAIN_FORMS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const withPlainForms = (text: string): string =>
  text.replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character);

// Anything but ASCII, and the dashes and curly quotes that keyboards put in.
const MAY_HAVE_ACCENTS = /[\u0080-\u200f\u2028-\uffff]/;

/** Text as search sees it: without letter case or accents. */
export function fold(text: string): string {
  if (!MAY_HAVE_ACCENTS.test(text)) return withPlainForms(text.toLowerCase());
  const unaccented = text.toUpperCase().toLowerCase().normalize('NFD').replace(ACCENTS, '');
  return withPlainForms(unaccented).normalize('NFC');
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function compareAlphabetically(a: string, b: string): number {
  return compareText(fold(a), fold(b)) || compareText(a, b);
}

export const isBlank = (text: string): boolean => text.trim() === '';

/** What an optional text field stores: nothing when left blank. */
export const unlessBlank = (text: string): string | undefined => (isBlank(text) ? undefined : text);

export const toTag = (text: string): string => text.trim().toLowerCase();

export function uniqueTags(texts: readonly string[]): string[] {
  return [...new Set(texts.map(toTag))].filter((tag) => tag !== '');
}

/** Half of an emoji has no UTF-8 form. One stand-in character keeps the text's length. */
export function mendSurrogates(text: string): string {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (found) =>
    found.length === 2 ? found : '\ufffd',
  );
}
