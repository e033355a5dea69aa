export type SqlParameter = string | number;

/** The part of expo-sqlite's database that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameter[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, parameters: SqlParameter[]): Promise<Row | null>;
  closeAsync(): Promise<void>;
}

/** For a query that gives one row with a `result` column. */
export async function queryResult<Result>(
  connection: Connection,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Result> {
  const row = await connection.getFirstAsync<{ result: Result }>(sql, parameters);
  if (!row) throw new Error('The query gave no row');
  return row.result;
}

// expo-sqlite's own helpers are not used: one opens a second connection without foreign keys,
// and the other lets overlapping transactions undo each other.
export async function inTransaction<Result>(
  connection: Connection,
  job: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await job();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors; the first error is the one to report.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
