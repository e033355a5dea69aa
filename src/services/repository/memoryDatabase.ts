import { recordOf } from '@/domain/records/journal';

import { createQueue } from '../queue';
import { CHILDREN_FIRST } from './change';
import type { Contents } from './memory/reader';
import { memoryTables } from './memory/tables';
import type { Database } from './types';

export interface MemoryDatabase extends Database {
  /** While set, every write fails as on a full disk. */
  isFull: boolean;
}

const blank = (): Contents => recordOf(CHILDREN_FIRST, () => []);

export function createMemoryDatabase(): MemoryDatabase {
  const inTurn = createQueue();
  let [contents, staged] = [blank(), blank()];
  const clearStage = (): Promise<void> => inTurn(async () => void (staged = blank()));

  const database: MemoryDatabase = {
    isFull: false,
    read: (job) => inTurn(() => job(memoryTables(contents, staged))),
    write: (job) =>
      inTurn(async () => {
        const changed = { ...contents };
        const result = await job(memoryTables(changed, staged));
        if (database.isFull) throw new Error('database or disk is full');
        contents = changed;
        return result;
      }),
    openStage: clearStage,
    closeStage: clearStage,
    whileClosed: inTurn,
  };
  return database;
}
