import { fold, uniqueTags } from './text';

/** Tags in a form: the finished ones, and the one still being typed. */
export interface TagList {
  tags: string[];
  typing: string;
}

const SUGGESTIONS = 8;

/** Saving includes the tag still being typed. */
export const allTags = ({ tags, typing }: TagList): string[] => uniqueTags([...tags, typing]);

export function suggestTags(known: readonly string[], { tags, typing }: TagList): string[] {
  const typed = fold(typing.trim());
  return known
    .filter((tag) => !tags.includes(tag) && fold(tag).includes(typed))
    .slice(0, SUGGESTIONS);
}
