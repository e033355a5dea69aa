import type { Day } from '../../calendar';
import { refuse } from '../faults';
import { createNamer, nameKey } from '../names';
import { loopHistory, loopValue } from './entries';
import { cellAt, columnNamed, need, widthOf, type Table } from '../tables/table';
import type { Tracker } from '../tracker';

// NO and SKIP prove nothing, since people type them too.
const ONLY_LOOP_WRITES = /^\s*(-1|YES_MANUAL|YES_AUTO|UNKNOWN|Entry\(.*)\s*$/;
const SCORE = /^[01]\.\d{4}$/;

/** Whether a wide table is one of the files at the root of Loop's ZIP. */
export function isLoopSummary({ rows }: Table): boolean {
  const holdsScores = rows.length > 0 && rows.every((row) => SCORE.test(cellAt(row, 1)));
  return holdsScores || rows.some(({ cells }) => cells.some((cell) => ONLY_LOOP_WRITES.test(cell)));
}

export function readLoopSummary(table: Table, dateColumn: number, days: readonly Day[]): Tracker {
  const width = widthOf(table.headings);
  const isOfOneHabit = columnNamed(table, ['value']) >= 0;
  const isUnusable = table.rows.some(
    (row) =>
      widthOf(row.cells) !== width ||
      SCORE.test(cellAt(row, 1)) ||
      cellAt(row, 1).startsWith('Entry('),
  );
  if (isOfOneHabit || isUnusable) refuse({ kind: 'needsWholeZip' });

  const distinct = createNamer();
  const habits = table.headings.slice(0, width).flatMap((heading, column) => {
    if (column === dateColumn) return [];
    const name = distinct(heading.trim() || refuse({ kind: 'needsWholeZip' }));
    const entries = table.rows.map((row, place) => ({
      day: days[place] as Day,
      value: need(table, row, column, 'loopValue', (text) => loopValue(text || 'UNKNOWN')),
    }));
    return { key: nameKey(name), name, ...loopHistory({ times: 1, days: 1 }, entries) };
  });
  return { source: 'loop', habits, leftOut: [] };
}
