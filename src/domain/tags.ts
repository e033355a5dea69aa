import { fold, uniqueTags } from './text';

/** Tags in a form: the finished ones, and the one still being typed. */
export interface TagList {
  tags: string[];
  typing: string;
}

const SUGGESTIONS = 8;
// With the Arabic, ideographic and full-width commas.
const COMMA = /[,،、，]/;

/** Saving includes the tag still being typed. */
export const allTags = ({ tags, typing }: TagList): string[] =>
  uniqueTags([...tags, ...typing.split(COMMA)]);

/** The list once its box holds `typed`. A comma, typed or pasted, ends a tag. */
export function withTyping({ tags }: TagList, typed: string): TagList {
  const ended = typed.split(COMMA);
  const typing = ended.pop() ?? '';
  return { tags: uniqueTags([...tags, ...ended]), typing: typing.trimStart() };
}

export function suggestTags(known: readonly string[], { tags, typing }: TagList): string[] {
  const typed = fold(typing.trim());
  return known
    .filter((tag) => !tags.includes(tag) && fold(tag).includes(typed))
    .slice(0, SUGGESTIONS);
}
