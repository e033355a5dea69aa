import { openDatabaseAsync, type SQLiteExecuteAsyncResult } from 'expo-sqlite';

import type { Connection, SqlParameter } from './connection';

export const FILE_NAME = 'journal.db';

/** SQLite keeps a second file during a write. Left behind, it would be played into the wrong database. */
export const withRollbackFile = (name: string): string[] => [name, `${name}-journal`];

/** `rethrow` can put a platform's errors into plainer words. */
export async function openFile(
  name: string,
  rethrow?: (error: Error) => never,
): Promise<Connection> {
  // On Android, handles that share a connection can close each other.
  const database = await openDatabaseAsync(name, { useNewConnection: true });

  // Finalizing a statement that failed fails too. In a browser, expo-sqlite's shorthands report only
  // that second error, which does not say that the file is damaged.
  async function execute<Row, Result>(
    sql: string,
    parameters: SqlParameter[],
    take: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ): Promise<Result> {
    const statement = await database.prepareAsync(sql);
    try {
      return await take(await statement.executeAsync<Row>(parameters).catch(rethrow));
    } finally {
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    execAsync: (sql) => database.execAsync(sql).catch(rethrow),
    runAsync: (sql, parameters) => execute(sql, parameters, async () => undefined),
    getFirstAsync: <Row>(sql: string, parameters: SqlParameter[]) =>
      execute<Row, Row | null>(sql, parameters, (result) => result.getFirstAsync()),
    closeAsync: () => database.closeAsync(),
  };
}
