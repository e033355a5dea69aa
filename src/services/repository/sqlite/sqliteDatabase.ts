import { createQueue } from '../../queue';
import { failAs } from '../errors';
import type { Database } from '../types';
import { inTransaction, type Connection } from './connection';
import { migrate } from './migrations';
import { closeStage, openStage } from './stage';
import { sqliteTables } from './tables';

// The cache size is a ceiling (64 MB). Only a large import nears it, and would crawl without it.
const CONNECTION_SETTINGS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -65536;`;

async function openMigrated(connect: () => Promise<Connection>): Promise<Connection> {
  const connection = await connect();
  try {
    await connection.execAsync(CONNECTION_SETTINGS);
    await migrate(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync().catch(() => undefined);
    throw error;
  }
}

/** Opens on first use. After a failure to open, the next call tries again. */
export function createSqliteDatabase(connect: () => Promise<Connection>): Database {
  const inTurn = createQueue();
  let opened: Connection | undefined;

  const withConnection = <Result>(
    job: (connection: Connection) => Promise<Result>,
  ): Promise<Result> =>
    inTurn(async () => job((opened ??= await openMigrated(connect).catch(failAs('open')))));

  return {
    read: (job) => withConnection((connection) => job(sqliteTables(connection))),
    write: (job) =>
      withConnection((connection) =>
        inTransaction(connection, () => job(sqliteTables(connection))),
      ),
    openStage: () => withConnection(openStage),
    closeStage: () => withConnection(closeStage),
    whileClosed: (job) =>
      inTurn(async () => {
        await opened?.closeAsync().catch(() => undefined);
        opened = undefined;
        await job();
      }),
  };
}
