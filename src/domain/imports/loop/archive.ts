import { decodeText } from '../decode';
import { refuse } from '../faults';
import { createNamer, nameKey } from '../names';
import { loopHistory, loopValue, type LoopEntry, type LoopGoal } from './entries';
import { listZip, unpack } from './unzip';
import { createDateReader, type DateReader } from '../tables/dates';
import { readNumber } from '../tables/marks';
import {
  cellAt,
  columnNamed,
  need,
  parseRows,
  refuseCell,
  type Row,
  type Table,
} from '../tables/table';
import type { Tracker } from '../tracker';

// Entry names are only matched, never opened as paths. Some Windows tools write them with backslashes.
const HABIT_LIST = /(^|[/\\])Habits\.csv$/i;
const HISTORY = /^(\d{3,})( [^/\\]*)?[/\\]Checkmarks\.csv$/i;
const WORKBOOK_PART = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
const HISTORY_HEADINGS = ['Date', 'Value', 'Notes'];

function wholeNumber(text: string): number | undefined {
  return /^\d+$/.test(text) && Number(text) > 0 ? Number(text) : undefined;
}

function goalIn(list: Table, row: Row): LoopGoal {
  const text = (heading: string): string => cellAt(row, columnNamed(list, [heading]));
  const type = text('type');
  const amount = (cell: string): number | undefined =>
    cell.startsWith('-') ? undefined : readNumber(cell);
  return {
    times: need(
      list,
      row,
      columnNamed(list, ['frequencynumerator', 'numrepetitions']),
      'number',
      wholeNumber,
    ),
    days: need(
      list,
      row,
      columnNamed(list, ['frequencydenominator', 'interval']),
      'number',
      wholeNumber,
    ),
    isMeasured: type ? /^(numerical|1)$/i.test(type) : undefined,
    target: text('targetvalue')
      ? need(list, row, columnNamed(list, ['targetvalue']), 'number', amount)
      : undefined,
    isCeiling: /^(at_most|1)$/i.test(text('targettype')),
    unit: text('unit') || undefined,
  };
}

function entriesIn(history: Table, { isMeasured }: LoopGoal, readDates: DateReader): LoopEntry[] {
  const [{ days, example }, otherReading] = readDates(history, 0);
  // Loop writes ISO dates, so this file went through a spreadsheet.
  if (otherReading && example) refuseCell(history, example.row, 0, 'date');
  return history.rows.map((row, place) => ({
    day: days[place] as number,
    value: need(history, row, 1, 'loopValue', (text) => loopValue(text, isMeasured)),
    // Some releases leave a note's commas unquoted.
    note: row.cells.slice(2).join(',').trim(),
  }));
}

export const isLoopHabitList = (table: Table): boolean =>
  [['position'], ['name'], ['frequencydenominator', 'interval']].every(
    (names) => columnNamed(table, names) >= 0,
  );

/** The names of Loop's list of habits, and of each habit's history by its position in that list. */
function partsOf(names: string[]): { listName: string; historyNames: Map<number, string> } {
  const listName = names.find((name) => HABIT_LIST.test(name));
  if (!listName)
    refuse({ kind: names.some((name) => WORKBOOK_PART.test(name)) ? 'workbook' : 'otherZip' });
  const folder = listName.replace(HABIT_LIST, '$1');
  const historyNames = new Map<number, string>();
  for (const name of names.filter((other) => other.startsWith(folder))) {
    const position = HISTORY.exec(name.slice(folder.length))?.[1];
    if (position) historyNames.set(Number(position), name);
  }
  return historyNames.size > 0 ? { listName, historyNames } : refuse({ kind: 'needsWholeZip' });
}

export function readLoopZip(zip: Uint8Array): Tracker {
  const sizes = listZip(zip);
  const { listName, historyNames } = partsOf([...sizes.keys()]);
  const wanted = new Set([listName, ...historyNames.values()]);
  const contents = unpack(zip, new Map([...sizes].filter(([name]) => wanted.has(name))));
  const rowsOf = (file: string): Row[] =>
    parseRows(decodeText(contents.get(file) as Uint8Array), ',', file);

  const [top, ...rows] = rowsOf(listName);
  const list = { file: listName, headings: top?.cells ?? [], rows };
  if (!isLoopHabitList(list)) refuse({ kind: 'otherZip' });

  const tracker: Tracker = { source: 'loop', habits: [], leftOut: [] };
  const [distinct, readDates] = [createNamer(), createDateReader()];
  for (const row of rows) {
    const column = (heading: string): number => columnNamed(list, [heading]);
    const name = distinct(need(list, row, column('name'), 'name', (text) => text || undefined));
    // An export of one habit still lists them all.
    const file = historyNames.get(need(list, row, column('position'), 'number', wholeNumber));
    if (!file) {
      tracker.leftOut.push({ name, why: 'noHistory' });
      continue;
    }
    const goal = goalIn(list, row);
    const days = rowsOf(file).filter((day, place) => place > 0 || !/^date$/i.test(cellAt(day, 0)));
    tracker.habits.push({
      key: nameKey(name),
      name,
      archived: /^true$/i.test(cellAt(row, column('archived'))),
      color: cellAt(row, column('color')),
      ...loopHistory(
        goal,
        entriesIn({ file, headings: HISTORY_HEADINGS, rows: days }, goal, readDates),
      ),
    });
  }
  return tracker;
}
