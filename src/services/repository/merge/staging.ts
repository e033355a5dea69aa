import type { RecordPlace } from '@/domain/backup/format';
import { chunksOf, sum } from '@/domain/collections';
import type { Zone } from '@/domain/datetime';
import { progressThrough, type OnProgress } from '@/domain/progress';
import { ENTRY_LISTS, type Entries, type EntryList } from '@/domain/records/journal';

import { failAs, StorageError } from '../errors';
import type { Database, RowOf, Stage, StagedFile, Tables } from '../types';
import { applyMerge, applyReplacement } from './apply';
import { planMerge } from './plan';
import type { MergePlan } from './types';

// Enough for a piece of a file to go as one statement.
const ROWS_PER_BATCH = 12_000;

interface Journal extends Pick<Database, 'read' | 'write'> {
  /** Goes up with every write. */
  revision(): number;
  onMerged(): void;
}

async function addBatch(stage: Stage, batch: Entries, onProgress?: OnProgress): Promise<void> {
  const advance = progressThrough(
    sum(ENTRY_LISTS.map((list) => batch[list]?.length ?? 0)),
    onProgress,
  );
  for (const list of ENTRY_LISTS) {
    for (const rows of chunksOf<RowOf[EntryList]>(batch[list] ?? [], ROWS_PER_BATCH)) {
      await stage.add(list, rows);
      advance(rows.length);
    }
  }
}

async function firstRepeatedId(stage: Stage): Promise<RecordPlace | undefined> {
  for (const list of ENTRY_LISTS) {
    const repeat = await stage.firstRepeatedId(list);
    if (repeat) return { list, ...repeat };
  }
  return undefined;
}

/** A database has one stage. A file that has lost it to a later one can neither use nor close it. */
export function createStaging(
  database: Database,
  journal: Journal,
): (zone: Zone) => Promise<StagedFile> {
  let current: StagedFile | undefined;

  return async (zone) => {
    let planned: { plan: MergePlan; revision: number } | undefined;
    let isSound = false;
    const ifStaged =
      (run: Database['read']): Database['read'] =>
      (job) =>
        run((tables) =>
          current === staged ? job(tables) : Promise.reject(new StorageError('write')),
        );
    const read = ifStaged(journal.read);
    const write: Database['write'] = (job) =>
      ifStaged(journal.write)((tables) => refuseDamage(tables).then(() => job(tables)));

    /** An import leaves in place what agrees with the file, so it would not cure damage. */
    async function refuseDamage(tables: Tables): Promise<void> {
      isSound ||= await tables.isSound();
      if (!isSound) throw new StorageError('damaged');
    }

    async function freshPlan(tables: Tables, onProgress?: OnProgress): Promise<MergePlan> {
      const revision = journal.revision();
      if (planned?.revision !== revision)
        planned = { plan: await planMerge(tables, zone, onProgress), revision };
      return planned.plan;
    }

    const staged: StagedFile = {
      add: (batch, onProgress) => read(({ stage }) => addBatch(stage, batch, onProgress)),
      firstRepeatedId: () => read(({ stage }) => firstRepeatedId(stage)),
      async plan(onProgress) {
        const plan = await read((tables) => freshPlan(tables, onProgress));
        // The check runs while the user reads the preview. If it fails, the write repeats and reports it.
        read(refuseDamage).catch(() => undefined);
        return plan;
      },
      merge: (answer, onProgress) =>
        write(async (tables) =>
          applyMerge(tables, await freshPlan(tables), answer, onProgress),
        ).then(journal.onMerged),
      replace: (settings, onProgress) =>
        write(async (tables) =>
          applyReplacement(tables, await freshPlan(tables), settings, onProgress),
        ),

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
