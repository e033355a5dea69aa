import { dayFromParts, toDay } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { joinYears, type CountsByHabit, type YearCounts } from '@/domain/habits/dayCounts';
import type { HabitLog } from '@/domain/records/types';

import { queryResult, type Connection } from './connection';

// One row for each habit and year: a JSON list with a count for every day from 1 January.

const dayTotal = (habitId: string, date: string): string =>
  `(SELECT coalesce(sum(count), 0) FROM habitLogs WHERE habitId = ${habitId} AND date = ${date})`;

const REBUILD = `
  DELETE FROM dayCounts;
  WITH RECURSIVE
    years (habitId, year) AS MATERIALIZED (SELECT DISTINCT habitId, substr(date, 1, 4) FROM habitLogs),
    days (place) AS (SELECT 0 UNION ALL SELECT place + 1 FROM days WHERE place < 365),
    calendars (year, dates) AS MATERIALIZED (
      SELECT year, (
        SELECT json_group_array(date(julianday(year || '-01-01') + place))
        FROM days WHERE place < CAST(strftime('%j', year || '-12-31') AS INTEGER)
      )
      FROM years GROUP BY year
    )
  INSERT INTO dayCounts (habitId, year, counts)
  SELECT habitId, year, (SELECT json_group_array(${dayTotal('years.habitId', 'value')}) FROM json_each(dates))
  FROM years JOIN calendars USING (year)`;

const withDayRecounted = (counts: string): string =>
  `json_set(${counts}, ?1 ->> 'path', ${dayTotal("(?1 ->> 'habitId')", "(?1 ->> 'date')")})`;

const RECOUNT_DAY = `
  INSERT INTO dayCounts (habitId, year, counts)
  SELECT id, ?1 ->> 'year', ${withDayRecounted("?1 -> 'blankYear'")} FROM habits WHERE id = ?1 ->> 'habitId'
  ON CONFLICT (habitId, year) DO UPDATE SET counts = ${withDayRecounted('counts')}`;

export async function recount(
  connection: Connection,
  around: readonly HabitLog[] | 'everything',
): Promise<void> {
  if (around === 'everything') return connection.execAsync(REBUILD);
  for (const { habitId, date } of around) {
    const year = +date.slice(0, 4);
    const newYear = dayFromParts(year, 0, 1);
    const blankYear = new Array<number>(dayFromParts(year + 1, 0, 1) - newYear).fill(0);
    const path = `$[${toDay(date) - newYear}]`;
    await connection.runAsync(RECOUNT_DAY, [
      JSON.stringify({ habitId, date, year, path, blankYear }),
    ]);
  }
}

export async function readDayCounts(connection: Connection): Promise<CountsByHabit> {
  // The counts are JSON already, so they are joined as text and not parsed twice.
  const json = await queryResult<string | null>(
    connection,
    `SELECT group_concat('{"habitId":' || json_quote(habitId) || ',"year":' || year || ',"counts":' || counts || '}') AS result
     FROM dayCounts`,
  );
  const years: (YearCounts & { habitId: string })[] = JSON.parse(`[${json ?? ''}]`);
  const byHabit = groupBy(
    years.sort((a, b) => a.year - b.year),
    ({ habitId }) => habitId,
  );
  return new Map([...byHabit].map(([habitId, ofHabit]) => [habitId, joinYears(ofHabit)]));
}
