import type { Emotion } from '../records/vocabulary';
import { fold } from '../text';
import { emotionsOf, labelsOf, type DreamEntry } from './entries';

export interface SearchableDream extends DreamEntry {
  /** Folded once, so that a keystroke only has to scan. */
  foldedWords: string;
}

export interface DreamFilter {
  words: string;
  tag: string | undefined;
  emotion: Emotion | undefined;
}

export function searchable(entry: DreamEntry): SearchableDream {
  return { ...entry, foldedWords: fold(`${entry.dream.title}\n${entry.dream.text}`) };
}

/** Keeps the dreams that hold every typed word, the tag and the emotion. */
export function filterDreams(
  dreams: readonly SearchableDream[],
  { words, tag, emotion }: DreamFilter,
): SearchableDream[] {
  const terms = fold(words).split(/\s+/).filter(Boolean);
  return dreams.filter(
    (entry) =>
      terms.every((term) => entry.foldedWords.includes(term)) &&
      (!tag || labelsOf(entry).includes(tag)) &&
      (!emotion || emotionsOf(entry).includes(emotion)),
  );
}
