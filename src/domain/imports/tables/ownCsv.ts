import { unparse } from 'papaparse';

import { toDay, toIsoDate, type Day } from '../../calendar';
import type { DayCounts } from '../../habits/dayCounts';
import type { Habit, HabitNote, HabitRest } from '../../records/types';
import { enter, type TrackedHabit } from '../tracker';

const LINE_END = '\r\n';
// Without the byte-order mark, Excel reads UTF-8 as a legacy encoding.
export const CSV_HEADER = `\ufeffdate,habit,count,rest,note,period,target,unit${LINE_END}`;
export const UNTIL_RESUMED = 'until resumed';

// Text that already starts with an apostrophe gets another, so that taking one off is always right.
const RUNS_AS_FORMULA = /^('*[\t\r]|['\s]*[=+\-@])/;

/** Takes off the apostrophe that kept a cell from running as a formula. */
export function asWritten(cell: string): string {
  return cell.startsWith("'") && RUNS_AS_FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;
}

interface HabitRecords {
  counts: DayCounts;
  rests: readonly HabitRest[];
  notes: readonly HabitNote[];
}

/** A row for each of a habit's days that has anything. A rest with no end says so on its last row. */
export function csvRows(
  { name, period, target, unit }: Habit,
  { counts, rests, notes }: HabitRecords,
  today: Day,
): string {
  const days: TrackedHabit['days'] = new Map();
  counts.counts.forEach((count, place) => enter(days, counts.firstDay + place, { count }));
  for (const { date, text } of notes) enter(days, toDay(date), { count: 0, note: text });
  let openEnd = Infinity;
  for (const { from, until } of rests) {
    const last = until ? toDay(until) : Math.max(toDay(from), today);
    if (!until) openEnd = Math.min(openEnd, last);
    for (let day = toDay(from); day <= last; day++) enter(days, day, { count: 0, isRest: true });
  }

  const rows = [...days]
    .sort(([a], [b]) => a - b)
    .map(([day, { count, isRest, note }]) => {
      const rest = day === openEnd ? UNTIL_RESUMED : isRest ? 'yes' : '';
      return [toIsoDate(day), name, count, rest, note, period, target, unit];
    });
  const text = unparse(rows, {
    newline: LINE_END,
    escapeFormulae: RUNS_AS_FORMULA,
    // A spreadsheet may split at these too, which would start a new cell in the middle of a text.
    quotes: (cell: unknown) => typeof cell === 'string' && /[;\t|]/.test(cell),
  });
  return text && text + LINE_END;
}
