import { createDateReader, readBothWays, type DateColumn } from './dates';
import { HEADINGS } from './headings';
import { isLong, readLong } from './long';
import { separatorOf } from './separator';
import { cellAt, columnNamed, parseRows, refuseCell, widthOf, type Row, type Table } from './table';
import { readWide } from './wide';
import { refuse } from '../faults';
import { isLoopHabitList } from '../loop/archive';
import { isLoopSummary, readLoopSummary } from '../loop/summary';
import type { Tracker } from '../tracker';

const MOST_TITLE_ROWS = 50;
const SUMMARY_ROW = /^((grand )?totals?|sum|average):?$/i;

/** One way to read a file. */
export interface Reading {
  tracker: Tracker;
  /** Where there are two readings, a date that tells them apart. */
  example?: DateColumn['example'];
}

const isDate = (text: string): boolean =>
  readBothWays(text.trim()).some((day) => day !== undefined);

/** The row of headings: one that names a date column, or else the last row above a column of dates. */
function findHeadings(rows: Row[]): { place: number; dateColumn: number } {
  const candidates = rows
    .slice(0, MOST_TITLE_ROWS)
    .map(({ cells }, place) => ({
      cells,
      place,
      dateColumn: columnNamed({ headings: cells }, HEADINGS.date),
    }))
    .filter(({ cells }) => widthOf(cells) > 1 && !cells.some(isDate));
  const named = candidates.find(({ dateColumn }) => dateColumn >= 0);
  if (named) return named;
  if (isLoopHabitList({ headings: rows[0]?.cells ?? [], rows })) refuse({ kind: 'needsWholeZip' });
  const aboveDates = candidates.find(({ place }) => isDate(rows[place + 1]?.cells[0] ?? ''));
  return aboveDates ? { ...aboveDates, dateColumn: 0 } : refuse({ kind: 'noTable' });
}

/** A cell past the last heading means that a separator split something that it should not have. */
function refuseOverflow(table: Table): void {
  const width = widthOf(table.headings);
  const row = table.rows.find(({ cells }) => widthOf(cells) > width);
  if (row) refuseCell(table, row, widthOf(row.cells) - 1, 'heading');
}

export function readTable(text: string): Reading[] {
  const rows = parseRows(text, separatorOf(text));
  const { place, dateColumn } = findHeadings(rows);
  const top = rows[place] as Row;
  const holdsDay = (row: Row): boolean => {
    const date = cellAt(row, dateColumn);
    const repeatsHeadings = date !== '' && date === cellAt(top, dateColumn);
    return !repeatsHeadings && !SUMMARY_ROW.test(date || cellAt(row, 0));
  };
  const table = { headings: top.cells, rows: rows.slice(place + 1).filter(holdsDay) };
  if (table.rows.length === 0) refuse({ kind: 'noHabits' });

  const read = isLong(table) ? readLong : isLoopSummary(table) ? readLoopSummary : readWide;
  if (read !== readLoopSummary) refuseOverflow(table);
  return createDateReader()(table, dateColumn).map(({ days, example }) => ({
    tracker: read(table, dateColumn, days),
    example,
  }));
}
