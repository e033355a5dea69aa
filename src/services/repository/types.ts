import type { Zone } from '@/domain/datetime';
import type { DreamDraft } from '@/domain/dreams/form';
import type { CountsByHabit } from '@/domain/habits/dayCounts';
import type { OnProgress } from '@/domain/progress';
import type { Journal, Lists, RecordOf } from '@/domain/records/journal';
import type { Settings } from '@/domain/records/types';

export const SETTINGS_ID = 'settings';

export interface RowOf extends RecordOf {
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
  /** Removes, then adds or updates by id. */
  save(rows: Rows, removals?: Removals): Promise<void>;
  /** Takes dependent records along. Refuses a value that has open tasks once `first` is saved. */
  remove(table: TableName, id: string, first?: Rows): Promise<Removed>;
  restore(removed: Removed): Promise<void>;
  exportAll(onProgress?: OnProgress): Promise<Journal>;
  replaceAll(journal: Journal, onProgress?: OnProgress): Promise<void>;
  mergeById(lists: Lists, zone: Zone, onProgress?: OnProgress): Promise<void>;
  /** Rewrites the file, so that nothing deleted stays in it. */
  compact(): Promise<void>;
  whileClosed: Database['whileClosed'];
  /** Sets the one listener to stored changes. Settings, drafts and replacing everything do not count. */
  onRecordsChanged(listener: () => void): void;
}

/** What the repository needs from a database. Deleting follows the domain's `REFERENCES`. */
export interface Tables {
  select<Table extends TableName>(
    table: Table,
    selection: Selection<Table>,
  ): Promise<RowOf[Table][]>;
  selectAll<Table extends TableName>(
    table: Table,
    onRead: (rows: number) => void,
  ): Promise<RowOf[Table][]>;
  count<Table extends TableName>(table: Table, where: Where<Table>): Promise<number>;
  upsert<Table extends TableName>(table: Table, rows: readonly RowOf[Table][]): Promise<void>;
  delete<Table extends TableName>(table: Table, where: Where<Table>): Promise<void>;
  dayCounts(): Promise<CountsByHabit>;
  /** Brings the day counts in line with the logs, around the logs given or everywhere. */
  recount(around: readonly RowOf['habitLogs'][] | 'everything'): Promise<void>;
}

export interface Database {
  /** Both run one job at a time; `write` also undoes a job that fails. */
  read<Result>(job: (tables: Tables) => Promise<Result>): Promise<Result>;
  write<Result>(job: (tables: Tables) => Promise<Result>): Promise<Result>;
  compact(): Promise<void>;
  /** Closes the file for `job`. The next call opens it again. */
  whileClosed(job: () => Promise<void>): Promise<void>;
}
