import { FIRST_YEAR, LAST_YEAR } from '@/domain/calendar';
import type { Problem } from '@/domain/records/problems';

import { t } from '.';

const TYPE_NAMES = ['string', 'number', 'int', 'boolean', 'array', 'object'] as const;

export function problemText(problem: Problem): string {
  if (problem.kind === 'wrongType') {
    return t(
      `problems.wrongType.${TYPE_NAMES.find((name) => name === problem.expected) ?? 'object'}`,
    );
  }
  const details = { limit: 0, length: 0, choices: '', from: FIRST_YEAR, to: LAST_YEAR, ...problem };
  return t(`problems.${problem.kind}`, details);
}
