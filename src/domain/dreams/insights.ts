import { tally, wholePercent, type Tally } from '../collections';
import type { DreamSummary } from './entries';
import type { Emotion } from '../records/vocabulary';

export const MIN_DREAMS_FOR_INSIGHTS = 3;
const TOP_ELEMENTS = 10;

export interface DreamInsights {
  dreams: number;
  elements: Tally[];
  emotions: Tally<Emotion>[];
  lucidPercent: number;
  recurringPercent: number;
}

const topElements = (dreams: readonly DreamSummary[]): Tally[] =>
  tally(dreams.map(({ labels }) => labels)).slice(0, TOP_ELEMENTS);

/** `null` when there are too few dreams to show a pattern. */
export function dreamInsights(dreams: readonly DreamSummary[]): DreamInsights | null {
  if (dreams.length < MIN_DREAMS_FOR_INSIGHTS) return null;
  const share = (flag: 'lucid' | 'recurring'): number =>
    wholePercent(dreams.filter((dream) => dream[flag]).length, dreams.length);
  return {
    dreams: dreams.length,
    elements: topElements(dreams),
    emotions: tally(dreams.map(({ emotions }) => emotions)),
    lucidPercent: share('lucid'),
    recurringPercent: share('recurring'),
  };
}

export function elementsSeenWith(dreams: readonly DreamSummary[], emotion: Emotion): Tally[] {
  return topElements(dreams.filter(({ emotions }) => emotions.includes(emotion)));
}
