import * as z from 'zod/mini';

import { isIsoDate } from '../calendar';
import { isClockTime, isIsoDateTime } from '../datetime';
import { isBlank, mendSurrogates, toTag } from '../text';
import type { RuleName } from './problems';

/** A check of our own, reported under `rule`. */
export function rule<Checked>(
  name: RuleName,
  holds: (value: Checked) => boolean,
  field?: string,
): z.core.$ZodCheck<Checked> {
  return z.refine<Checked>(holds, { params: { rule: name }, path: field ? [field] : [] });
}

// Limits count `string.length`. Zod's own check counts code points.
const lengthUpTo = (limit: number): z.core.$ZodCheck<string> =>
  z.refine<string>((text) => text.length <= limit, { params: { limit } });

type Text = z.ZodMiniString<string>;

// Looking is much faster than replacing, and a large file has a million texts.
const mended = (text: string): string =>
  /[\ud800-\udfff]/.test(text) ? mendSurrogates(text) : text;

export const anyText: Text = z.string().check(z.overwrite(mended));
export const textUpTo = (limit: number): Text => anyText.check(lengthUpTo(limit));
export const nameUpTo = (limit: number): Text =>
  textUpTo(limit).check(rule('required', (text: string) => !isBlank(text)));

export const id = anyText.check(rule('required', (text: string) => text !== ''));
export const tagUpTo = (limit: number): Text =>
  anyText.check(
    z.overwrite(toTag),
    lengthUpTo(limit),
    rule('required', (text: string) => text !== ''),
  );

export const date = z.string().check(rule('date', isIsoDate));
// RFC 3339 allows a space for the T, and databases write one. Sorting as text needs a single form.
export const dateTime = z.string().check(
  z.overwrite((text: string) => text.replace(' ', 'T')),
  rule('dateTime', isIsoDateTime),
);
export const clockTime = z.string().check(rule('time', isClockTime));
export const hexColor = z
  .string()
  .check(rule('color', (text: string) => /^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i.test(text)));

export const wholeNumber = (low: number, high: number): z.ZodMiniNumberFormat =>
  z.int().check(z.gte(low), z.lte(high));

/** Accepts `null` or absence, and gives `undefined` for both. */
export function optional<Inner>(
  inner: z.ZodMiniType<Inner>,
): z.ZodMiniOptional<z.ZodMiniType<Inner | undefined>> {
  return z.optional(
    z.pipe(
      z.nullable(inner),
      z.transform((value) => value ?? undefined),
    ),
  );
}
