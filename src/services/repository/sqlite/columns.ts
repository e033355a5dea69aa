import type { RowOf, TableName } from '../types';

/** `long` is text that can make a few thousand rows too many to read at once. */
type Kind = 'plain' | 'long' | 'boolean' | 'json';

/** Each field has a column of the same name. The type makes a forgotten field a compile error. */
const COLUMNS: { [Table in TableName]: Record<keyof RowOf[Table], Kind> } = {
  settings: {
    id: 'plain',
    weekStart: 'plain',
    remindersEnabled: 'boolean',
    theme: 'plain',
    onboarded: 'boolean',
    missDismissedOn: 'plain',
    lastExportAt: 'plain',
    unexportedSince: 'plain',
    exportPutOffOn: 'plain',
  },
  values: {
    id: 'plain',
    name: 'plain',
    domain: 'plain',
    description: 'long',
    importance: 'plain',
    archived: 'boolean',
    updatedAt: 'plain',
    fieldStamps: 'json',
  },
  alignmentRatings: {
    id: 'plain',
    valueId: 'plain',
    date: 'plain',
    score: 'plain',
    note: 'long',
    updatedAt: 'plain',
    fieldStamps: 'json',
  },
  tasks: {
    id: 'plain',
    valueId: 'plain',
    title: 'plain',
    dueDate: 'plain',
    actionNote: 'long',
    obstacle: 'long',
    willingness: 'long',
    status: 'plain',
    completedAt: 'plain',
    updatedAt: 'plain',
    fieldStamps: 'json',
  },
  habits: {
    id: 'plain',
    name: 'plain',
    icon: 'plain',
    color: 'plain',
    period: 'plain',
    target: 'plain',
    valueId: 'plain',
    reminderTime: 'plain',
    archived: 'boolean',
    createdAt: 'plain',
    updatedAt: 'plain',
    fieldStamps: 'json',
    position: 'plain',
    pastTargets: 'json',
    unit: 'plain',
    weekdays: 'json',
    quietWhenDone: 'boolean',
  },
  habitLogs: { id: 'plain', habitId: 'plain', date: 'plain', count: 'plain', createdAt: 'plain' },
  habitRests: {
    id: 'plain',
    habitId: 'plain',
    from: 'plain',
    until: 'plain',
    updatedAt: 'plain',
    fieldStamps: 'json',
  },
  habitNotes: {
    id: 'plain',
    habitId: 'plain',
    date: 'plain',
    text: 'long',
    updatedAt: 'plain',
    fieldStamps: 'json',
  },
  dreams: {
    id: 'plain',
    date: 'plain',
    title: 'plain',
    text: 'long',
    vividness: 'plain',
    lucid: 'boolean',
    recurring: 'boolean',
    reflection: 'long',
    createdAt: 'plain',
    updatedAt: 'plain',
    fieldStamps: 'json',
  },
  dreamElements: { id: 'plain', dreamId: 'plain', kind: 'plain', label: 'plain' },
  dreamEmotions: { id: 'plain', dreamId: 'plain', emotion: 'plain', intensity: 'plain' },
  removedLogs: { id: 'plain' },
  removedRests: { id: 'plain' },
  removedNotes: { id: 'plain' },
  settledDays: {
    id: 'plain',
    habitId: 'plain',
    date: 'plain',
    round: 'plain',
    kept: 'json',
    dropped: 'json',
  },
  dreamDrafts: { id: 'plain', form: 'json' },
  moodEntries: {
    id: 'plain',
    timestamp: 'plain',
    level: 'plain',
    emotions: 'json',
    triggers: 'json',
    note: 'long',
    updatedAt: 'plain',
    fieldStamps: 'json',
  },
};

const columnsOf = (table: TableName): string[] => Object.keys(COLUMNS[table]);
export const quotedColumns = (table: TableName): string[] =>
  columnsOf(table).map((column) => `"${column}"`);

/** SQL for the size of each column that can be large. */
export const cellSizes = (table: TableName): string[] =>
  Object.entries<Kind>(COLUMNS[table])
    .filter(([, kind]) => kind === 'long' || kind === 'json')
    .map(([column]) => `ifnull(octet_length("${column}"), 0)`);

/** SQL for one row as a JSON list of its columns. */
export function rowAsJson(table: TableName): string {
  const cells = Object.entries(COLUMNS[table]).map(([column, kind]) =>
    kind === 'json' ? `json("${column}")` : `"${column}"`,
  );
  return `json_array(${cells.join(', ')})`;
}

/** SQL that inserts the rows which `encodeRows` gives. */
export function insertFromJson(schema: string, table: TableName): string {
  const columns = quotedColumns(table);
  const cells = columns.map((_, place) => `cells ->> '$[${place}]'`);
  // The offset keeps SQLite from folding the subquery in, and so from parsing each row once for each cell.
  return `INSERT INTO ${schema}."${table}" (${columns.join(', ')}) SELECT ${cells.join(', ')}
    FROM (SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true`;
}

export function encodeRows(table: TableName, rows: readonly object[]): string {
  const columns = columnsOf(table);
  return JSON.stringify(
    rows.map((row) => columns.map((column) => (row as Record<string, unknown>)[column])),
  );
}

export function decodeRows<Table extends TableName>(table: Table, json: string): RowOf[Table][] {
  const columns = Object.entries<Kind>(COLUMNS[table]);
  return (JSON.parse(json) as unknown[][]).map((cells) => {
    const row: Record<string, unknown> = {};
    columns.forEach(([column, kind], place) => {
      const cell = cells[place];
      if (cell !== null) row[column] = kind === 'boolean' ? cell === 1 : cell;
    });
    return row as unknown as RowOf[Table];
  });
}
