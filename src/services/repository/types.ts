import type { DoubleAnswer } from '@/domain/backup/facts';
import type { RecordPlace } from '@/domain/backup/format';
import type { Zone } from '@/domain/datetime';
import type { DreamDraft } from '@/domain/dreams/form';
import type { CountsByHabit } from '@/domain/habits/dayCounts';
import type { MergeFacts } from '@/domain/merge/outcome';
import type { OnProgress } from '@/domain/progress';
import type { Entries, EntryList, EntryOf, Journal } from '@/domain/records/journal';
import type { Settings } from '@/domain/records/types';

export const SETTINGS_ID = 'settings';

export interface RowOf extends EntryOf {
  settings: Settings & { id: typeof SETTINGS_ID };
  dreamDrafts: DreamDraft;
}
export type TableName = keyof RowOf;

/** Equal to a text, one of several, or from one text up to (not including) another. */
export type Condition = string | string[] | { from: string; before: string };
export type Where<Table extends TableName> = { [Field in keyof RowOf[Table]]?: Condition };

export interface Selection<Table extends TableName> {
  where?: Where<Table>;
  /** Without it, rows come in the order they were first saved. */
  newestBy?: (keyof RowOf[Table] & string)[];
  offset?: number;
  limit?: number;
}

export type Rows = { [Table in TableName]?: RowOf[Table][] };
export type Removals = { [Table in TableName]?: Where<Table> };

/** A record that was removed, with the rows that went or changed with it. */
export interface Removed {
  table: TableName;
  id: string;
  place: number;
  rows: Rows;
}

/** Each call is one transaction, and rejects only with a `StorageError`. */
export interface Repository {
  list<Table extends TableName>(
    table: Table,
    selection?: Selection<Table>,
  ): Promise<RowOf[Table][]>;
  count<Table extends TableName>(table: Table, where?: Where<Table>): Promise<number>;
  settings(whenUnset?: Settings): Promise<Settings>;
  dayCounts(): Promise<CountsByHabit>;
  /** Removes, then adds or updates by id. Notes for later merges which fields changed and which ids went. */
  save(rows: Rows, removals?: Removals): Promise<void>;
  /** Takes dependent records along. Refuses a value that has open tasks once `first` is saved. */
  remove(table: TableName, id: string, first?: Rows): Promise<Removed>;
  restore(removed: Removed): Promise<void>;
  exportAll(onProgress?: OnProgress): Promise<Journal>;
  /** Hands over whatever can be read, a page at a time and parents first. */
  exportInPages(
    onPage: (list: EntryList, rows: object[]) => void,
    onProgress?: OnProgress,
  ): Promise<{ settings: Settings | undefined; isWhole: boolean }>;
  replaceAll(journal: Journal, onProgress?: OnProgress): Promise<void>;
  /** Gives each day that was ticked on both sides its usual answer. */
  mergeById(lists: Entries, zone: Zone, onProgress?: OnProgress): Promise<void>;
  /** Makes room for a file beside the journal, in place of any staged before. */
  stage(zone: Zone): Promise<StagedFile>;
  whileClosed: Database['whileClosed'];
  /** Sets the one listener to stored changes. Settings, drafts and replacing everything do not count. */
  onRecordsChanged(listener: () => void): void;
}

/** A file that waits in a temporary database, so that neither it nor the journal has to fit in memory. */
export interface StagedFile {
  add(batch: Entries, onProgress?: OnProgress): Promise<void>;
  firstRepeatedId(): Promise<RecordPlace | undefined>;
  plan(onProgress?: OnProgress): Promise<MergeFacts>;
  /** Follows the plan, and makes a new one only if the journal has changed since. */
  merge(answer: DoubleAnswer, onProgress?: OnProgress): Promise<void>;
  replace(settings: Settings, onProgress?: OnProgress): Promise<void>;
  /** Never rejects. */
  close(): Promise<void>;
}

export interface Page<Table extends TableName> {
  rows: RowOf[Table][];
  lastPlace: number;
}

/** Rows have places, which count up from 1 in the order they were first saved and may have gaps. */
export interface Reader {
  select<Table extends TableName>(
    table: Table,
    selection: Selection<Table>,
  ): Promise<RowOf[Table][]>;
  count<Table extends TableName>(table: Table, where: Where<Table>): Promise<number>;
  /** Fewer rows than `limit` if they are long, and `undefined` after the last. */
  page<Table extends TableName>(
    table: Table,
    afterPlace: number,
    limit: number,
  ): Promise<Page<Table> | undefined>;
}

/** The staged file, and how it differs by id from the journal as that stands. */
export interface Stage {
  file: Reader;
  onlyInFile: Reader;
  onlyOnDevice: Reader;
  /** The file's copy of each row that both sides hold in different forms. */
  changedInFile: Reader;
  add(list: EntryList, rows: readonly RowOf[EntryList][]): Promise<void>;
  /** Only for speed, and too slow to do for files that do not need it. */
  indexLogsByDay(): Promise<void>;
  firstRepeatedId(list: EntryList): Promise<{ place: number; id: string } | undefined>;
  /** Adds to the journal what it lacks of the file's next `limit` rows. */
  copyNew(list: EntryList, afterPlace: number, limit: number): Promise<void>;
  deleteOnlyOnDevice(list: EntryList): Promise<void>;
}

/** What the repository needs from a database. A deletion takes dependent rows along. */
export interface Tables extends Reader {
  stage: Stage;
  upsert<Table extends TableName>(table: Table, rows: readonly RowOf[Table][]): Promise<void>;
  delete<Table extends TableName>(table: Table, where: Where<Table>): Promise<void>;
  dayCounts(): Promise<CountsByHabit>;
  /** Brings the day counts in line with the logs, around the logs given or everywhere. */
  recount(around: readonly RowOf['habitLogs'][] | 'everything'): Promise<void>;
  placeOf(table: TableName, id: string): Promise<number>;
  /** Puts a row that was just saved again back where it stood. */
  moveTo(table: TableName, id: string, place: number): Promise<void>;
  /** Whether the database itself finds nothing wrong with one table and its indexes, or with any. */
  isSound(table?: TableName): Promise<boolean>;
}

export interface Database {
  /** Both run one job at a time; `write` also undoes a job that fails. */
  read<Result>(job: (tables: Tables) => Promise<Result>): Promise<Result>;
  write<Result>(job: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** Both drop whatever was staged. */
  openStage(): Promise<void>;
  closeStage(): Promise<void>;
  /** Closes the file for `job`. The next call opens it again. */
  whileClosed(job: () => Promise<void>): Promise<void>;
}
