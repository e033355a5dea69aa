import { tally, wholePercent, type Tally } from '../collections';
import { emotionsOf, labelsOf, type DreamEntry } from './entries';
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

const topElements = (entries: readonly DreamEntry[]): Tally[] =>
  tally(entries.map(labelsOf)).slice(0, TOP_ELEMENTS);

/** `null` when there are too few dreams to show a pattern. */
export function dreamInsights(entries: readonly DreamEntry[]): DreamInsights | null {
  if (entries.length < MIN_DREAMS_FOR_INSIGHTS) return null;
  const share = (flag: 'lucid' | 'recurring'): number =>
    wholePercent(entries.filter(({ dream }) => dream[flag]).length, entries.length);
  return {
    dreams: entries.length,
    elements: topElements(entries),
    emotions: tally(entries.map(emotionsOf)),
    lucidPercent: share('lucid'),
    recurringPercent: share('recurring'),
  };
}

export function elementsSeenWith(entries: readonly DreamEntry[], emotion: Emotion): Tally[] {
  return topElements(entries.filter((entry) => emotionsOf(entry).includes(emotion)));
}
