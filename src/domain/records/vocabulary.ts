export const EMOTIONS = [
  'joy',
  'fear',
  'sadness',
  'anger',
  'surprise',
  'calm',
  'shame',
  'love',
  'confusion',
] as const;
export type Emotion = (typeof EMOTIONS)[number];

export const ELEMENT_KINDS = ['person', 'place', 'object', 'symbol'] as const;
export type ElementKind = (typeof ELEMENT_KINDS)[number];

export const LIFE_DOMAINS = [
  'relationships',
  'work',
  'health',
  'growth',
  'leisure',
  'community',
  'spirituality',
  'other',
] as const;

export const TASK_STATUSES = ['open', 'done', 'dropped'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

/** In the order of `weekdayOf`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export const WEEK_STARTS = ['mon', 'sun'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const MAX_TARGET = 31;
export const MAX_HABIT_NAME = 50;
export const MAX_UNIT = 12;
export const MAX_DAY_NOTE = 1000;
export const MAX_LOG_COUNT = 1_000_000;

export const ONE_TO_FIVE: readonly number[] = [1, 2, 3, 4, 5];
