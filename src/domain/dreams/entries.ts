import { groupBy } from '../collections';
import type { Lists } from '../records/journal';
import type { Dream, DreamElement, DreamEmotion } from '../records/types';

/** A dream with the records that belong to it. */
export interface DreamEntry {
  dream: Dream;
  elements: DreamElement[];
  emotions: DreamEmotion[];
}

export function joinDreams(
  lists: Pick<Lists, 'dreams' | 'dreamElements' | 'dreamEmotions'>,
): DreamEntry[] {
  const elements = groupBy(lists.dreamElements, (element) => element.dreamId);
  const emotions = groupBy(lists.dreamEmotions, (emotion) => emotion.dreamId);
  return lists.dreams.map((dream) => ({
    dream,
    elements: elements.get(dream.id) ?? [],
    emotions: emotions.get(dream.id) ?? [],
  }));
}

const HEADLINE_CHARACTERS = 60;

/** The title, or the opening words of a dream that has none. */
export function headlineOf({ title, text }: Pick<Dream, 'title' | 'text'>): string {
  if (title.trim()) return title.trim();
  const opening = [
    ...text
      .trim()
      .slice(0, HEADLINE_CHARACTERS * 3)
      .replace(/\s+/g, ' '),
  ];
  return (
    opening.slice(0, HEADLINE_CHARACTERS).join('') +
    (opening.length > HEADLINE_CHARACTERS ? '…' : '')
  );
}

/** What lists and insights need of a dream. It leaves out the text, so thousands stay small. */
export interface DreamSummary extends Pick<Dream, 'id' | 'date' | 'lucid' | 'recurring'> {
  headline: string;
  labels: string[];
  emotions: DreamEmotion['emotion'][];
}

export function summaryOf({ dream, elements, emotions }: DreamEntry): DreamSummary {
  const { id, date, lucid, recurring } = dream;
  return {
    id,
    date,
    lucid,
    recurring,
    headline: headlineOf(dream),
    labels: elements.map(({ label }) => label),
    emotions: [...new Set(emotions.map(({ emotion }) => emotion))],
  };
}
