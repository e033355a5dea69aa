import type { Checked, FieldProblems, Problem } from './records/problems';

// The records' schemas leave these texts unbounded, so that longer ones already stored still import.
const LONG_TEXT_LIMIT = 10_000;
const TRIGGER_LIMIT = 100;

const tooLong = ({ length }: string, limit: number): Problem => ({
  kind: 'tooLong',
  limit,
  length,
});

/** A stored text that is over the limit can be kept or mended, but not lengthened. */
export function longTextProblems<Field extends string>(
  fields: readonly Field[],
  form: Record<Field, string>,
  stored: Partial<Record<Field, string>> | undefined,
): FieldProblems {
  const over = fields.filter(
    (field) => form[field].length > Math.max(LONG_TEXT_LIMIT, stored?.[field]?.length ?? 0),
  );
  return Object.fromEntries(over.map((field) => [field, tooLong(form[field], LONG_TEXT_LIMIT)]));
}

export function triggerProblems(
  triggers: readonly string[],
  stored: readonly string[] = [],
): FieldProblems {
  const over = triggers.find((tag) => tag.length > TRIGGER_LIMIT && !stored.includes(tag));
  return over ? { triggers: tooLong(over, TRIGGER_LIMIT) } : {};
}

/** A record's own check, together with what only an editor refuses. */
export function withProblems<Valid>(checked: Checked<Valid>, more: FieldProblems): Checked<Valid> {
  return Object.keys(more).length === 0 ? checked : { problems: { ...more, ...checked.problems } };
}
