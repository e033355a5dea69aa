import { parse } from 'papaparse';

import { refuse, type Expectation } from '../faults';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  /** Its name inside a ZIP. */
  file?: string;
  headings: string[];
  rows: Row[];
}

/** The number of cells up to the last one that holds anything. */
export function widthOf(cells: readonly string[]): number {
  let width = cells.length;
  while (width > 0 && !cells[width - 1]?.trim()) width--;
  return width;
}

/** The rows that hold anything. */
export function parseRows(text: string, delimiter: string, file?: string): Row[] {
  const {
    data,
    errors: [error],
  } = parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' });
  if (error) refuse({ kind: 'openQuote', row: (error.row ?? 0) + 1, file });
  return data
    .map((cells, place) => ({ number: place + 1, cells }))
    .filter(({ cells }) => widthOf(cells) > 0);
}

export const cellAt = (row: Row, column: number): string => row.cells[column]?.trim() ?? '';

/** "Calendar Date", "calendar_date" and "CalendarDate" are one heading. */
export const headingKey = (heading: string): string =>
  heading.toLowerCase().replace(/[\s_?:.-]/g, '');

/** The column with the earliest of these heading keys, or -1. */
export function columnNamed(
  { headings }: Pick<Table, 'headings'>,
  keys: readonly string[],
): number {
  const present = headings.map(headingKey);
  return keys.map((key) => present.indexOf(key)).find((column) => column >= 0) ?? -1;
}

export function refuseCell(
  { file, headings }: Table,
  row: Row,
  column: number,
  expected: Expectation,
): never {
  const heading = headings[column]?.trim() || String(column + 1);
  return refuse({
    kind: 'cell',
    file,
    row: row.number,
    column: heading,
    text: cellAt(row, column),
    expected,
  });
}

/** Reads a cell, and refuses the file by that cell's name if `read` makes nothing of it. */
export function need<Value>(
  table: Table,
  row: Row,
  column: number,
  expected: Expectation,
  read: (text: string) => Value | undefined,
): Value {
  return read(cellAt(row, column)) ?? refuseCell(table, row, column, expected);
}
