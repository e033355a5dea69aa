import { t } from '.';

type Part = string | false | null | undefined;

/** Short facts on one line: "3 times a week · Health". */
export const inLine = (...parts: Part[]): string =>
  parts.filter(Boolean).join(t('common.lineSeparator'));

/** The same for a screen reader, which pauses at commas. */
export const spoken = (...parts: Part[]): string =>
  parts.filter(Boolean).join(t('common.listSeparator'));
