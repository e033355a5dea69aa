import initSqlJs from 'sql.js';

import { createRepository } from '@/services/repository/createRepository';
import { createSqliteDatabase } from '@/services/repository/sqlite/sqliteDatabase';

const SQL = await initSqlJs();

/** Real SQLite behind expo-sqlite's interface. `failAt(n)` makes the nth statement from now fail. */
export function sqliteConnection(bytes) {
  const database = new SQL.Database(bytes);
  let untilFailure = Infinity;
  const statement = (run) => async (sql, parameters) => {
    connection.statements.push(sql);
    if (--untilFailure === 0) throw new Error('disk I/O error');
    return run(sql, parameters);
  };
  const connection = {
    statements: [],
    execAsync: statement((sql) => void database.exec(sql)),
    runAsync: statement((sql, parameters) => void database.run(sql, parameters)),
    getFirstAsync: statement((sql, parameters) => {
      const query = database.prepare(sql, parameters);
      const row = query.step() ? query.getAsObject() : null;
      query.free();
      return row;
    }),
    closeAsync: async () => undefined,
    failAt: (count) => void (untilFailure = count),
    rows: (sql) => database.exec(sql)[0]?.values ?? [],
    /** Reopens the file, which resets the connection's settings. */
    bytes: () => Buffer.from(database.export()),
  };
  return connection;
}

export const repositoryOn = (connection) =>
  createRepository(createSqliteDatabase(async () => connection));
