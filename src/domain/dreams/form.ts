import type { IsoDate } from '../calendar';
import { dateOf, type IsoDateTime } from '../datetime';
import { longTextProblems } from '../editorLimits';
import { check, type Checked, type FieldProblems } from '../records/problems';
import { dreamElementSchema, dreamSchema } from '../records/schemas';
import type { DreamElement, DreamEmotion } from '../records/types';
import { ELEMENT_KINDS, EMOTIONS, type ElementKind, type Emotion } from '../records/vocabulary';
import { allTags, type TagList } from '../tags';
import { unlessBlank } from '../text';
import type { DreamEntry } from './entries';

export type DreamForm = Record<ElementKind, TagList> & {
  date: IsoDate;
  title: string;
  text: string;
  intensities: Partial<Record<Emotion, number>>;
  vividness: number;
  lucid: boolean;
  recurring: boolean;
  reflection: string;
};

/** The unsaved edits of a dream, under the dream's id. A new dream's also hold its date. */
export interface DreamDraft {
  id: string;
  form: Partial<DreamForm>;
}

export function dreamToForm(entry: DreamEntry | undefined, today: IsoDate): DreamForm {
  const { dream, elements = [], emotions = [] } = entry ?? {};
  const tagsOf = (kind: ElementKind): TagList => ({
    tags: [
      ...new Set(elements.filter((element) => element.kind === kind).map(({ label }) => label)),
    ],
    typing: '',
  });
  return {
    title: dream?.title ?? '',
    text: dream?.text ?? '',
    date: dream?.date ?? today,
    person: tagsOf('person'),
    place: tagsOf('place'),
    object: tagsOf('object'),
    symbol: tagsOf('symbol'),
    intensities: Object.fromEntries(emotions.map(({ emotion, intensity }) => [emotion, intensity])),
    vividness: dream?.vividness ?? 3,
    lucid: dream?.lucid ?? false,
    recurring: dream?.recurring ?? false,
    reflection: dream?.reflection ?? '',
  };
}

export interface DreamContext {
  id: string;
  now: IsoDateTime;
  stored: DreamEntry | undefined;
  newId(): string;
}

export function dreamFromForm(
  form: DreamForm,
  { id, now, stored, newId }: DreamContext,
): Checked<DreamEntry> {
  const dream = check(dreamSchema, {
    id,
    createdAt: now,
    ...stored?.dream,
    ...form,
    title: form.title.trim(),
    reflection: unlessBlank(form.reflection),
  });
  // A stored date can lie ahead after a flight west, and must not block other edits.
  const isAhead = form.date > dateOf(now) && form.date !== stored?.dream.date;
  const problems: FieldProblems = {
    ...(isAhead && { date: { kind: 'future' } }),
    ...longTextProblems(['reflection'], form, stored?.dream),
    ...dream.problems,
  };

  const elements: DreamElement[] = [];
  for (const kind of ELEMENT_KINDS) {
    for (const label of allTags(form[kind])) {
      const element = check(dreamElementSchema, { id: newId(), dreamId: id, kind, label });
      if (element.valid) elements.push(element.valid);
      else problems[kind] = element.problems.label;
    }
  }
  const emotions = EMOTIONS.flatMap((emotion): DreamEmotion[] => {
    const intensity = form.intensities[emotion];
    return intensity ? [{ id: newId(), dreamId: id, emotion, intensity }] : [];
  });

  if (!dream.valid || Object.keys(problems).length > 0) return { problems };
  return { valid: { dream: dream.valid, elements, emotions } };
}
