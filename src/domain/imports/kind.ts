import type { ForeignKind } from './faults';

export const BYTES_THAT_TELL = 16_384;

export type FileKind = ForeignKind | 'zip' | 'habitKit' | 'json' | 'table';

const SIGNATURES: [FileKind, RegExp][] = [
  ['zip', /^PK(\x03\x04|\x05\x06)/],
  ['database', /^SQLite format 3/],
  ['workbook', /^\xd0\xcf\x11\xe0/],
  ['picture', /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp)/],
  ['pdf', /^%PDF-/],
];

// A blank file counts too, since the backup reader has the words for that.
const STARTS_LIKE_JSON = /^(\xef\xbb\xbf)?\s*(\{|\[\s*([[{"\]\d]|$)|$)/;
const HABITKIT_KEY =
  /"(isInverse|orderIndex|timezoneOffsetInMinutes|requiredNumberOfCompletions|completions)"\s*:/;

/** What a file is, by its first bytes. Its name says nothing: providers and people rename files. */
export function kindOf(head: Uint8Array): FileKind {
  const start = String.fromCharCode(...head);
  const signed = SIGNATURES.find(([, signature]) => signature.test(start));
  if (signed) return signed[0];
  if (!STARTS_LIKE_JSON.test(start)) return 'table';
  return HABITKIT_KEY.test(start) ? 'habitKit' : 'json';
}
