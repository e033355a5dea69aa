import { groupBy } from '@/domain/collections';
import { joinYears, type CountsByHabit, type YearCounts } from '@/domain/habits/dayCounts';
import type { HabitLog } from '@/domain/records/types';

import { queryResult, type Connection } from './connection';

/** Rewrites one row for each (habitId, year) that `years` selects, straight from the logs. */
const recountSql = (years: string): string => `
  WITH RECURSIVE
    years (habitId, year) AS (${years}),
    days (place) AS (SELECT 0 UNION ALL SELECT place + 1 FROM days WHERE place < 365)
  INSERT INTO dayCounts (habitId, year, counts)
  SELECT habitId, year, (
    SELECT json_group_array((
      SELECT coalesce(sum(count), 0) FROM habitLogs
      WHERE habitId = years.habitId AND date = date(julianday(year || '-01-01') + place)
    ))
    FROM days WHERE place < CAST(strftime('%j', year || '-12-31') AS INTEGER)
  )
  FROM years WHERE habitId IN (SELECT id FROM habits)
  ON CONFLICT (habitId, year) DO UPDATE SET counts = excluded.counts`;

const RECOUNT_GIVEN_YEARS = recountSql(
  'SELECT DISTINCT value ->> 0, value ->> 1 FROM json_each(?)',
);
const RECOUNT_ALL_YEARS = recountSql(
  'SELECT DISTINCT habitId, CAST(substr(date, 1, 4) AS INTEGER) FROM habitLogs',
);

export async function recount(
  connection: Connection,
  around: readonly HabitLog[] | 'everything',
): Promise<void> {
  if (around === 'everything') {
    await connection.execAsync(`DELETE FROM dayCounts; ${RECOUNT_ALL_YEARS}`);
  } else if (around.length > 0) {
    const years = around.map(({ habitId, date }) => [habitId, +date.slice(0, 4)]);
    await connection.runAsync(RECOUNT_GIVEN_YEARS, [JSON.stringify(years)]);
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
