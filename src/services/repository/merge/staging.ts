import { chunksOf } from '@/domain/collections';
import type { Zone } from '@/domain/datetime';
import { ENTRY_LISTS, type EntryList } from '@/domain/records/journal';

import { failAs, StorageError } from '../errors';
import { ROWS_PER_STATEMENT } from '../pages';
import type { Database, RowOf, StagedFile, Tables } from '../types';
import { applyMerge, applyReplacement } from './apply';
import { planMerge } from './plan';
import type { MergePlan } from './types';

interface Journal extends Pick<Database, 'read' | 'write'> {
  /** Goes up with every write. */
  revision(): number;
  onMerged(): void;
}

/** A database has one stage. A file that has lost it to a later one can neither use nor close it. */
export function createStaging(
  database: Database,
  { read, write, revision, onMerged }: Journal,
): (zone: Zone) => Promise<StagedFile> {
  let current: StagedFile | undefined;

  return async (zone) => {
    let planned: { plan: MergePlan; revision: number } | undefined;
    const whileStaged =
      <Result>(job: (tables: Tables) => Promise<Result>) =>
      (tables: Tables): Promise<Result> =>
        current === staged ? job(tables) : Promise.reject(new StorageError('write'));

    const staged: StagedFile = {
      add: (batch) =>
        read(
          whileStaged(async ({ stage }) => {
            for (const list of ENTRY_LISTS) {
              for (const rows of chunksOf<RowOf[EntryList]>(
                batch[list] ?? [],
                2 * ROWS_PER_STATEMENT,
              ))
                await stage.add(list, rows);
            }
          }),
        ),

      firstRepeatedId: () =>
        read(
          whileStaged(async ({ stage }) => {
            for (const list of ENTRY_LISTS) {
              const repeat = await stage.firstRepeatedId(list);
              if (repeat) return { list, ...repeat };
            }
            return undefined;
          }),
        ),

      plan: (onProgress) =>
        read(
          whileStaged(async (tables) => {
            planned = { plan: await planMerge(tables, zone, onProgress), revision: revision() };
            return planned.plan;
          }),
        ),

      merge: (answer, onProgress) =>
        write(
          whileStaged(async (tables) => {
            const plan =
              planned?.revision === revision() ? planned.plan : await planMerge(tables, zone);
            await applyMerge(tables, plan, answer, onProgress);
          }),
        ).then(onMerged),

      replace: (settings, onProgress) =>
        write(whileStaged((tables) => applyReplacement(tables, settings, onProgress))),

      async close() {
        if (current !== staged) return;
        // What cannot be dropped now goes with the next file, or with the connection.
        await database.closeStage().catch(() => undefined);
        if (current === staged) current = undefined;
      },
    };

    current = staged;
    await database.openStage().catch(failAs('write'));
    return staged;
  };
}
