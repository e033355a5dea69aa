import * as z from 'zod/mini';

import { PERIODS } from '../periods';
import { isBlank, uniqueTags } from '../text';
import {
  anyText,
  clockTime,
  date,
  dateTime,
  hexColor,
  id,
  nameUpTo,
  optional,
  rule,
  tagUpTo,
  textUpTo,
  wholeNumber,
} from './fields';
import {
  ELEMENT_KINDS,
  EMOTIONS,
  LIFE_DOMAINS,
  MAX_DAY_NOTE,
  MAX_HABIT_NAME,
  MAX_LOG_COUNT,
  MAX_TARGET,
  MAX_UNIT,
  TASK_STATUSES,
  THEME_CHOICES,
  WEEK_STARTS,
  WEEKDAYS,
} from './vocabulary';

export const LAST_ROUND = 1_000_000;

const emotion = z.enum(EMOTIONS);
const target = wholeNumber(1, MAX_TARGET);
const updatedAt = optional(dateTime);

/** A dream needs only one of its title and text, so a file may leave the other out. */
const dreamWords = (limit: number): z.ZodMiniType<string> =>
  z.pipe(
    z.transform((value: unknown) => value ?? ''),
    textUpTo(limit),
  );

export const dreamSchema = z
  .object({
    id,
    date,
    title: dreamWords(80),
    text: dreamWords(10_000),
    vividness: wholeNumber(1, 5),
    lucid: z.boolean(),
    recurring: z.boolean(),
    reflection: optional(anyText),
    createdAt: dateTime,
    updatedAt,
  })
  .check(
    rule(
      'titleOrText',
      (dream: { title: string; text: string }) => !isBlank(dream.title + dream.text),
      'title',
    ),
  );

export const dreamElementSchema = z.object({
  id,
  dreamId: id,
  kind: z.enum(ELEMENT_KINDS),
  label: tagUpTo(40),
});

export const dreamEmotionSchema = z.object({
  id,
  dreamId: id,
  emotion,
  intensity: wholeNumber(1, 5),
});

const weekdays = optional(
  z.array(z.enum(WEEKDAYS)).check(rule('noWeekday', (days: string[]) => days.length > 0)),
);

const pastTargets = z
  .array(z.object({ until: date, target, weekdays }))
  .check(
    rule('dateOrder', (entries: { until: string }[]) =>
      entries.every((entry, place) => entry.until >= (entries[place - 1]?.until ?? '')),
    ),
  );

export const habitSchema = z.object({
  id,
  name: nameUpTo(MAX_HABIT_NAME),
  icon: anyText,
  color: hexColor,
  period: z.enum(PERIODS),
  target,
  valueId: optional(id),
  reminderTime: optional(clockTime),
  archived: z.boolean(),
  createdAt: dateTime,
  updatedAt,
  position: optional(z.int()),
  pastTargets: optional(pastTargets),
  unit: optional(textUpTo(MAX_UNIT)),
  weekdays,
  quietWhenDone: optional(z.boolean()),
});

export const habitLogSchema = z.object({
  id,
  habitId: id,
  date,
  count: wholeNumber(1, MAX_LOG_COUNT),
  createdAt: dateTime,
});

export const habitRestSchema = z
  .object({ id, habitId: id, from: date, until: optional(date), updatedAt })
  .check(
    rule(
      'endsBeforeStart',
      ({ from, until = from }: { from: string; until?: string }) => until >= from,
      'until',
    ),
  );

export const habitNoteSchema = z.object({
  id,
  habitId: id,
  date,
  text: nameUpTo(MAX_DAY_NOTE),
  updatedAt,
});

const logIds = z.array(id).check(rule('required', (ids: string[]) => ids.length > 0));

/** The answer that two devices' logs of a day were one completion. A higher round overrules a lower. */
export const settledDaySchema = z.object({
  id,
  habitId: id,
  date,
  round: wholeNumber(1, LAST_ROUND),
  kept: logIds,
  dropped: logIds,
});

export const moodEntrySchema = z.object({
  id,
  timestamp: dateTime,
  level: wholeNumber(1, 5),
  emotions: z.array(emotion),
  triggers: z.array(anyText).check(z.overwrite(uniqueTags)),
  note: optional(textUpTo(1000)),
  updatedAt,
});

export const valueSchema = z.object({
  id,
  name: nameUpTo(40),
  domain: z.enum(LIFE_DOMAINS),
  description: optional(anyText),
  importance: wholeNumber(1, 10),
  archived: z.boolean(),
  updatedAt,
});

export const alignmentRatingSchema = z.object({
  id,
  valueId: id,
  date,
  score: wholeNumber(1, 10),
  note: optional(anyText),
  updatedAt,
});

export const taskSchema = z.object({
  id,
  valueId: id,
  title: nameUpTo(100),
  dueDate: optional(date),
  actionNote: optional(anyText),
  obstacle: optional(anyText),
  willingness: optional(anyText),
  status: z.enum(TASK_STATUSES),
  completedAt: optional(dateTime),
  updatedAt,
});

export const settingsSchema = z.object({
  weekStart: z.enum(WEEK_STARTS),
  remindersEnabled: z.boolean(),
  theme: z.enum(THEME_CHOICES),
  onboarded: z.boolean(),
});
