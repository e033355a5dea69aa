import type {
  AlignmentRating,
  Dream,
  DreamElement,
  DreamEmotion,
  Habit,
  HabitLog,
  HabitNote,
  HabitRest,
  MoodEntry,
  Settings,
  Task,
  Value,
} from './types';

export interface RecordOf {
  values: Value;
  alignmentRatings: AlignmentRating;
  tasks: Task;
  habits: Habit;
  habitLogs: HabitLog;
  habitRests: HabitRest;
  habitNotes: HabitNote;
  dreams: Dream;
  dreamElements: DreamElement;
  dreamEmotions: DreamEmotion;
  moodEntries: MoodEntry;
}

export type ListName = keyof RecordOf;
export type Lists = { [Name in ListName]: RecordOf[Name][] };
export type Journal = Lists & { settings: Settings };
export type ListSizes = Record<ListName, number>;

/** Parents come before their children, so the lists can be written in this order. */
export const LIST_NAMES: readonly ListName[] = [
  'values',
  'alignmentRatings',
  'tasks',
  'habits',
  'habitLogs',
  'habitRests',
  'habitNotes',
  'dreams',
  'dreamElements',
  'dreamEmotions',
  'moodEntries',
];

export interface Reference {
  list: ListName;
  field: 'valueId' | 'habitId' | 'dreamId';
  parent: ListName;
  whenParentGoes: 'delete' | 'unlink';
}

export const REFERENCES: readonly Reference[] = [
  { list: 'alignmentRatings', field: 'valueId', parent: 'values', whenParentGoes: 'delete' },
  { list: 'tasks', field: 'valueId', parent: 'values', whenParentGoes: 'delete' },
  { list: 'habits', field: 'valueId', parent: 'values', whenParentGoes: 'unlink' },
  { list: 'habitLogs', field: 'habitId', parent: 'habits', whenParentGoes: 'delete' },
  { list: 'habitRests', field: 'habitId', parent: 'habits', whenParentGoes: 'delete' },
  { list: 'habitNotes', field: 'habitId', parent: 'habits', whenParentGoes: 'delete' },
  { list: 'dreamElements', field: 'dreamId', parent: 'dreams', whenParentGoes: 'delete' },
  { list: 'dreamEmotions', field: 'dreamId', parent: 'dreams', whenParentGoes: 'delete' },
];

export function parentIdOf(record: object, { field }: Reference): string | undefined {
  return (record as Partial<Record<Reference['field'], string>>)[field];
}

export const DEFAULT_SETTINGS: Settings = {
  weekStart: 'mon',
  remindersEnabled: true,
  theme: 'system',
  onboarded: false,
};

export function perList<Result>(make: (name: ListName) => Result): Record<ListName, Result> {
  return Object.fromEntries(LIST_NAMES.map((name) => [name, make(name)])) as Record<
    ListName,
    Result
  >;
}

export const emptyLists = (): Lists => perList<never[]>(() => []);
export const sizesOf = (lists: Lists): ListSizes => perList((name) => lists[name].length);
