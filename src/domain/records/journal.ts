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
  SettledDay,
  Stamped,
  Task,
  Value,
} from './types';

interface RecordOf {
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

/** The lists whose records can be edited, and so carry stamps. */
export const EDITABLE_LISTS = [
  'values',
  'alignmentRatings',
  'tasks',
  'habits',
  'habitRests',
  'habitNotes',
  'dreams',
  'moodEntries',
] as const;
type EditableList = (typeof EDITABLE_LISTS)[number];

/** What a journal remembers only so that merges come out right. */
interface TraceOf {
  removedLogs: { id: string };
  removedRests: { id: string };
  removedNotes: { id: string };
  settledDays: SettledDay;
}

/** Records as they are stored and exported: with their field stamps, and beside the traces. */
export type EntryOf = TraceOf & {
  [Name in ListName]: Name extends EditableList ? RecordOf[Name] & Stamped : RecordOf[Name];
};
export type EntryList = keyof EntryOf;
export type Entries = { [Name in EntryList]?: EntryOf[Name][] };
export type Journal = Lists & Pick<Entries, keyof TraceOf> & { settings: Settings };

/** Each list whose removals are remembered, with the list that keeps the ids. */
export const KEPT_IDS = [
  ['habitLogs', 'removedLogs'],
  ['habitRests', 'removedRests'],
  ['habitNotes', 'removedNotes'],
] as const;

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

export const ENTRY_LISTS: readonly EntryList[] = [
  ...LIST_NAMES,
  ...KEPT_IDS.map(([, keptIn]) => keptIn),
  'settledDays',
];

export interface Reference {
  list: EntryList;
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
  { list: 'settledDays', field: 'habitId', parent: 'habits', whenParentGoes: 'delete' },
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

export function recordOf<Name extends string, Result>(
  names: readonly Name[],
  make: (name: Name) => Result,
): Record<Name, Result> {
  return Object.fromEntries(names.map((name) => [name, make(name)])) as Record<Name, Result>;
}

export const emptyLists = (): Lists => recordOf(LIST_NAMES, (): never[] => []);
