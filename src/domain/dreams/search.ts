import type { Emotion } from '../records/vocabulary';
import { fold } from '../text';
import { summaryOf, type DreamEntry, type DreamSummary } from './entries';

export interface SearchableDream {
  summary: DreamSummary;
  /** Folded once, so that a keystroke only has to scan. */
  foldedWords: string;
}

export interface DreamFilter {
  words: string;
  tag: string | undefined;
  emotion: Emotion | undefined;
}

export function searchable(entry: DreamEntry): SearchableDream {
  const { title, text } = entry.dream;
  return { summary: summaryOf(entry), foldedWords: fold(`${title}\n${text}`) };
}

/** Keeps the dreams that hold every typed word, the tag and the emotion. */
export function filterDreams(
  dreams: readonly SearchableDream[],
  { words, tag, emotion }: DreamFilter,
): DreamSummary[] {
  const terms = fold(words).split(/\s+/).filter(Boolean);
  return dreams
    .filter(
      ({ summary, foldedWords }) =>
        (!tag || summary.labels.includes(tag)) &&
        (!emotion || summary.emotions.includes(emotion)) &&
        terms.every((term) => foldedWords.includes(term)),
    )
    .map(({ summary }) => summary);
}
