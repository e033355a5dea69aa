import { NOT_HABITS } from './headings';
import { readTick } from './marks';
import { cellAt, headingKey, need, refuseCell, widthOf, type Table } from './table';
import type { Day } from '../../calendar';
import { MAX_HABITS, refuse } from '../faults';
import { createNamer, nameKey } from '../names';
import { enter, ONCE_A_DAY, type TrackedHabit, type Tracker } from '../tracker';

/** Words on several days and never a tick: a diary beside the habits, where one stray word is a slip. */
function holdsProse({ rows }: Table, column: number): boolean {
  const filled = rows.map((row) => cellAt(row, column)).filter(Boolean);
  return filled.length > 1 && !filled.some(readTick);
}

/** A date column, and one column for each habit. */
export function readWide(table: Table, dateColumn: number, dates: readonly Day[]): Tracker {
  const tracker: Tracker = { source: 'table', habits: [], leftOut: [] };
  const distinct = createNamer();
  const headings = table.headings
    .slice(0, widthOf(table.headings))
    .map((heading) => heading.trim());
  if (headings.length > MAX_HABITS + 1) refuse({ kind: 'tooManyHabits', limit: MAX_HABITS });

  headings.forEach((heading, column) => {
    if (column === dateColumn) return;
    if (!heading) {
      const stray = table.rows.find((row) => cellAt(row, column));
      if (stray) refuseCell(table, stray, column, 'heading');
    } else if (
      NOT_HABITS.includes(headingKey(heading)) ||
      (headings.length > 2 && holdsProse(table, column))
    ) {
      tracker.leftOut.push({ name: heading, why: 'column' });
    } else {
      const days: TrackedHabit['days'] = new Map();
      table.rows.forEach((row, place) =>
        enter(days, dates[place] as Day, need(table, row, column, 'mark', readTick)),
      );
      const name = distinct(heading);
      const hasAmounts = [...days.values()].some(({ note }) => note);
      tracker.habits.push({
        key: nameKey(name),
        name,
        goal: ONCE_A_DAY,
        days,
        remarks: hasAmounts ? [{ kind: 'amountsInNotes' }] : [],
      });
    }
  });
  return tracker;
}
