import {
  COUNTED_LISTS,
  type CountedList,
  type DoubleAnswer,
  type ImportFacts,
} from '@/domain/backup/facts';
import { BackupError, type BackupHead } from '@/domain/backup/format';
import { readBackup, type BackupSource } from '@/domain/backup/read';
import type { IsoDateTime } from '@/domain/datetime';
import { countsAfter, outcomeOf } from '@/domain/merge/outcome';
import { letScreenDraw, stretch, type OnProgress } from '@/domain/progress';
import { recordOf } from '@/domain/records/journal';
import { services } from '@/services';
import type { StagedFile } from '@/services/repository/types';

import { rewriteJournal } from './rewrite';
import { viewpointOf } from './selectors';
import { useJournal } from './store';

export interface BackupPreview extends ImportFacts, BackupHead {
  staged: StagedFile;
  /** Frees the staged copy of the file. Never rejects. */
  close(): Promise<void>;
}

/**
 * Checks a file and works out what it would do, changing nothing. Rejects with a `BackupError` when
 * the file is at fault, and a `StorageError` when the device is.
 */
export async function previewBackup(
  file: BackupSource,
  onProgress?: OnProgress,
): Promise<BackupPreview> {
  const staged = await services.repository.stage(services.clock.zone);
  try {
    const head = await readBackup(file, staged.add, stretch(onProgress, 0, 0.8));
    const repeat = await staged.firstRepeatedId();
    if (repeat)
      throw new BackupError({
        kind: 'record',
        ...repeat,
        field: 'id',
        problem: { kind: 'repeatedId' },
      });
    const plan = await staged.plan(stretch(onProgress, 0.8, 1));
    return {
      ...head,
      ...plan,
      counts: countsAfter(plan, 'usual'),
      outcome: (answer) => outcomeOf(plan, answer, viewpointOf(useJournal.getState())),
      staged,
      close: staged.close,
    };
  } catch (error) {
    await staged.close();
    throw error;
  }
}

/** Checks a file without the database, which may be damaged. Only repeated ids go unnoticed. */
export async function checkBackup(
  file: BackupSource,
  onProgress?: OnProgress,
): Promise<{ exportedAt: IsoDateTime; inFile: Record<CountedList, number> }> {
  const inFile = recordOf(COUNTED_LISTS, () => 0);
  const { exportedAt } = await readBackup(
    file,
    (batch) => {
      for (const list of COUNTED_LISTS) inFile[list] += batch[list]?.length ?? 0;
      return letScreenDraw();
    },
    onProgress,
  );
  return { exportedAt, inFile };
}

export function replaceJournal(
  { staged, settings }: BackupPreview,
  onProgress?: OnProgress,
): Promise<boolean> {
  return rewriteJournal(() => staged.replace({ ...settings, onboarded: true }, onProgress), {
    startsAfresh: true,
  });
}

export function mergeJournal(
  { staged }: BackupPreview,
  answer: DoubleAnswer,
  onProgress?: OnProgress,
): Promise<boolean> {
  return rewriteJournal(() => staged.merge(answer, onProgress), { startsAfresh: false });
}
