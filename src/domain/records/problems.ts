import type * as z from 'zod/mini';

export type RuleName =
  | 'required'
  | 'date'
  | 'dateTime'
  | 'time'
  | 'color'
  | 'titleOrText'
  | 'dateOrder'
  | 'noWeekday'
  | 'endsBeforeStart'
  | 'future'
  | 'repeatedId'
  | 'missingRecord';

/** What is wrong with one field. Editors and import put the same problems into words. */
export type Problem =
  | { kind: RuleName }
  | { kind: 'tooLong'; limit: number; length: number }
  | { kind: 'tooSmall' | 'tooBig'; limit: number }
  | { kind: 'wrongType'; expected: string }
  | { kind: 'notOneOf'; choices: string };

export type FieldProblems = Partial<Record<string, Problem>>;

export type Checked<Valid> =
  { valid: Valid; problems?: never } | { valid?: never; problems: FieldProblems };

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (issue.code === 'custom') {
    const { rule, limit } = issue.params ?? {};
    return rule ? { kind: rule } : { kind: 'tooLong', limit, length: String(issue.input).length };
  }
  if (issue.input === undefined || issue.input === null) return { kind: 'required' };
  switch (issue.code) {
    case 'too_big':
      return { kind: 'tooBig', limit: Number(issue.maximum) };
    case 'too_small':
      return { kind: 'tooSmall', limit: Number(issue.minimum) };
    case 'invalid_value':
      return { kind: 'notOneOf', choices: issue.values.join(', ') };
    default:
      return { kind: 'wrongType', expected: 'expected' in issue ? issue.expected : 'object' };
  }
}

/** Problems are keyed by field path, such as `name` or `pastTargets.0.until`. */
export function check<Valid>(schema: z.ZodMiniType<Valid>, input: unknown): Checked<Valid> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { valid: result.data };
  const problems: FieldProblems = {};
  for (const issue of result.error.issues) problems[issue.path.join('.')] ??= problemOf(issue);
  return { problems };
}
