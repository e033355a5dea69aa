import { HEADINGS } from './headings';
import { readAmount, readTick } from './marks';
import { asWritten, UNTIL_RESUMED } from './ownCsv';
import { cellAt, columnNamed, headingKey, need, type Row, type Table } from './table';
import type { Day } from '../../calendar';
import { groupBy } from '../../collections';
import { PERIODS, type Period } from '../../periods';
import { scoreDays, scoringOf, withEarlierGoals } from '../measures';
import { nameKey } from '../names';
import {
  addUp,
  enter,
  joinNotes,
  ONCE_A_DAY,
  type ScoredHistory,
  type TrackedDay,
  type TrackedHabit,
  type Tracker,
} from '../tracker';

type Columns = Record<keyof typeof HEADINGS, number>;

interface Entry {
  row: Row;
  name: string;
  day: Day;
  mark: TrackedDay;
  note: string;
}

const PERIOD_WORDS: Record<Period, RegExp> = {
  daily: /^(|day|daily)$/i,
  weekly: /^week(ly)?$/i,
  monthly: /^month(ly)?$/i,
};

/** A wide table may have a habit called "Activity" too, but that column holds ticks. */
export function isLong(table: Table): boolean {
  const column = columnNamed(table, HEADINGS.habit);
  const heading = table.headings[column];
  if (heading === undefined) return false;
  return (
    headingKey(heading).startsWith('habit') ||
    table.rows.every((row) => !cellAt(row, column) || !readTick(cellAt(row, column)))
  );
}

function tickedHistory(columns: Columns, entries: Entry[]): ScoredHistory {
  const days: TrackedHabit['days'] = new Map();
  for (const { row, day, mark, note } of entries) {
    const amount = mark.note && `${mark.note} ${cellAt(row, columns.unit)}`.trim();
    enter(days, day, { ...mark, note: joinNotes(amount, note) });
  }
  const hasAmounts = entries.some(({ mark }) => mark.note);
  return { goal: ONCE_A_DAY, days, remarks: hasAmounts ? [{ kind: 'amountsInNotes' }] : [] };
}

/** The goal is that of the latest day which states one. */
function countedHistory(
  table: Table,
  columns: Columns,
  entries: Entry[],
): Omit<TrackedHabit, 'key' | 'name'> {
  const goals = entries
    .filter(({ row }) => cellAt(row, columns.target))
    .sort((a, b) => b.day - a.day)
    .map(({ row }) => ({
      target: need(table, row, columns.target, 'number', (text) => readAmount(text)?.count),
      period: need(table, row, columns.period, 'period', (text) =>
        PERIODS.find((period) => PERIOD_WORDS[period].test(text)),
      ),
      unit: asWritten(cellAt(row, columns.unit)) || undefined,
    }));
  const goal = goals[0] ?? ONCE_A_DAY;

  const amounts: TrackedHabit['days'] = new Map();
  for (const { day, mark, note } of entries) enter(amounts, day, { ...mark, note }, addUp);
  return {
    ...withEarlierGoals(scoreDays(scoringOf(goal), amounts), goal, goals),
    plansRests: true,
    restsFrom: entries.find(({ row }) => cellAt(row, columns.rest) === UNTIL_RESUMED)?.day,
  };
}

/** A row for each habit and day. */
export function readLong(table: Table, date: number, days: readonly Day[]): Tracker {
  const found = Object.entries(HEADINGS).map(([role, keys]) => [role, columnNamed(table, keys)]);
  const columns: Columns = { ...Object.fromEntries(found), date };
  const hasCounts = columns.target >= 0;

  const entries = table.rows.map((row, place): Entry => {
    const isRest = need(table, row, columns.rest, 'mark', (text) => {
      const cell = text === UNTIL_RESUMED ? { count: 1 } : readTick(text);
      return cell && (cell.count > 0 || Boolean(cell.isRest));
    });
    // Without a value column, a row is there because the habit was done.
    const mark =
      columns.value < 0
        ? { count: Number(!isRest) }
        : need(table, row, columns.value, 'mark', hasCounts ? readAmount : readTick);
    const name = need(table, row, columns.habit, 'name', (text) => text || undefined);
    const note = cellAt(row, columns.note);
    return {
      row,
      name: asWritten(name),
      day: days[place] as Day,
      mark: isRest ? { ...mark, isRest } : mark,
      note: note && asWritten(hasCounts ? (row.cells[columns.note] as string) : note),
    };
  });

  const used = Object.values(columns);
  return {
    source: 'table',
    habits: [...groupBy(entries, ({ name }) => nameKey(name))].map(([key, own]) => ({
      key,
      name: (own[0] as Entry).name,
      ...(hasCounts ? countedHistory(table, columns, own) : tickedHistory(columns, own)),
    })),
    leftOut: table.headings
      .filter(
        (heading, column) =>
          heading.trim() && !used.includes(column) && table.rows.some((row) => cellAt(row, column)),
      )
      .map((heading) => ({ name: heading.trim(), why: 'column' })),
  };
}
