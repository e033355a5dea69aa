import type { IsoDate } from '../calendar';
import type { StreakChange } from '../habits/streaks';

/** The lists that a preview counts. A dream's elements and emotions count as fields of the dream. */
export const COUNTED_LISTS = [
  'habits',
  'habitLogs',
  'habitRests',
  'habitNotes',
  'dreams',
  'moodEntries',
  'values',
  'alignmentRatings',
  'tasks',
] as const;
export type CountedList = (typeof COUNTED_LISTS)[number];

export interface ListCounts {
  onDevice: number;
  inFile: number;
  added: number;
  updated: number;
  removed: number;
}
export type MergeCounts = Record<CountedList, ListCounts>;

/** Records that only the file holds: made elsewhere, or deleted here since the export. */
export interface ComingBack {
  list: 'habits' | 'values' | 'tasks' | 'dreams';
  count: number;
  /** Only the first few, when there are many. */
  names: string[];
}

export const TEXT_FIELDS = [
  'name',
  'unit',
  'title',
  'text',
  'reflection',
  'note',
  'description',
  'actionNote',
  'obstacle',
  'willingness',
  'elements',
  'triggers',
] as const;
type TextField = (typeof TEXT_FIELDS)[number];

export interface OverwrittenText {
  list: CountedList;
  id: string;
  /** The record's name or title, or else its date. */
  name: string;
  field: TextField;
  before: string;
  after: string;
}

/** A day on which each side has logs that the other lacks, with what those logs add up to. */
export interface DoubleDay {
  habitId: string;
  name: string;
  date: IsoDate;
  onDevice: number;
  inFile: number;
  usual: 'add' | 'once';
}

/** `usual` gives each day the default of its habit. */
export type DoubleAnswer = 'usual' | 'add' | 'once';

export interface MergeOutcome extends Pick<ListCounts, 'added' | 'updated' | 'removed'> {
  counts: MergeCounts;
  streakChanges: StreakChange[];
}

/** What merging a file, or replacing the journal with it, would do. */
export interface ImportFacts {
  /** Under the usual answer. */
  counts: MergeCounts;
  isDeviceEmpty: boolean;
  /** How many of the device's records the file lacks. */
  lostByReplace: number;
  comingBack: ComingBack[];
  overwritten: OverwrittenText[];
  doubleDays: DoubleDay[];
  outcome(answer: DoubleAnswer): MergeOutcome;
}
