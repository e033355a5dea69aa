import { restoreBackup, restoreBesideDamage } from '@/application/recovery';
import { checkBackup, mergeJournal, previewBackup } from '@/application/restore';
import { explainFailure, isJournalSound, noticeDamage } from '@/application/storageTrouble';
import { COUNTED_LISTS } from '@/domain/backup/facts';
import { BackupError } from '@/domain/backup/format';
import type { OnProgress } from '@/domain/progress';
import { recordOf } from '@/domain/records/journal';
import { t } from '@/i18n';
import { services } from '@/services';
import type { PickedFile } from '@/services/files/types';
import { isLackOfRoom, StorageError } from '@/services/repository/errors';

import { showImportOutcome } from './components/showImportOutcome';
import type { Outcome } from './dataFlows';
import { faultText } from './faultText';
import { moveIn } from './moving/moveIn';
import { showImportPreview } from './preview/ImportPreviewSheet';
import { showRestoreOffer } from './preview/RestoreSheet';
import { runJob } from './runJob';

type Report = (outcome: Outcome) => void;
type Work<Result> = (onProgress: OnProgress) => Promise<Result>;

function failure(error: Error): Outcome {
  if (error instanceof BackupError) return { kind: 'error', text: faultText(error.fault) };
  const text =
    error instanceof StorageError || isLackOfRoom(error)
      ? explainFailure(t('importing.failed'), error)
      : faultText({ kind: 'unreadable', detail: error.message });
  return { kind: 'error', text };
}

function step<Result>(
  name: 'checking' | 'working',
  work: Work<Result>,
): Promise<Result | undefined> {
  return runJob(t(`importing.${name}`), (onProgress) => {
    onProgress(0);
    return work(onProgress);
  });
}

async function offerRestoreBesideDamage(file: PickedFile, report: Report): Promise<void> {
  const contents = await step('checking', (onProgress) => checkBackup(file, onProgress));
  if (!contents) return;
  async function onRestore(): Promise<boolean> {
    try {
      if (!(await step('working', (onProgress) => restoreBesideDamage(file, onProgress))))
        return false;
      report({ kind: 'done', text: t('importing.done.besideDamage') });
    } catch (error) {
      report(failure(error as Error));
    }
    return true;
  }
  showRestoreOffer({ ...contents, isBesideDamage: true, onRestore });
}

async function offerBackup(file: PickedFile, report: Report): Promise<void> {
  const preview = await step('checking', (onProgress) => previewBackup(file, onProgress));
  if (!preview) return;

  async function write(
    kind: 'restore' | 'replace' | 'merge',
    work: Work<boolean>,
  ): Promise<boolean> {
    if (await step('working', work)) report({ kind: 'done', text: t(`importing.done.${kind}`) });
    // A write reaches parts of the database that the preview did not.
    else if (!isJournalSound())
      await offerRestoreBesideDamage(file, report).catch((error) => report(failure(error)));
    else return false;
    return true;
  }
  const restore: Work<boolean> = (onProgress) => restoreBackup(preview, onProgress);

  if (preview.isDeviceEmpty) {
    const inFile = recordOf(COUNTED_LISTS, (list) => preview.counts[list].inFile);
    const onRestore = (): Promise<boolean> => write('restore', restore);
    showRestoreOffer({ exportedAt: preview.exportedAt, inFile, onRestore }, preview.close);
  } else {
    showImportPreview({
      preview,
      onReplace: () => write('replace', restore),
      onMerge: (answer) =>
        write('merge', (onProgress) => mergeJournal(preview, answer, onProgress)),
    });
  }
}

/**
 * Asks for a backup or another tracker's file, and previews it, from any screen.
 * Reports by callback, because a preview stays open after a failed write, for another try.
 */
export async function importData(report: Report = showImportOutcome): Promise<void> {
  try {
    const file = await runJob(t('importing.checking'), () => services.files.pickFile());
    if (!file) return;
    if (!isJournalSound()) return await offerRestoreBesideDamage(file, report);
    if (await moveIn(file, report)) return;
    await offerBackup(file, report).catch((error) => {
      if (!noticeDamage(error)) throw error;
      return offerRestoreBesideDamage(file, report);
    });
  } catch (error) {
    report(failure(error as Error));
  }
}
