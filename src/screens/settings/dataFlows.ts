import type { GestureResponderEvent } from 'react-native';

import { exportJournal, mergeJournal, previewImport, replaceJournal } from '@/application/backup';
import { eraseJournal } from '@/application/erase';
import { t } from '@/i18n';

import { confirmErase } from './components/EraseSheet';
import { showImportPreview } from './components/ImportPreviewSheet';
import { faultText } from './faultText';
import { runJob } from './runJob';

export interface Outcome {
  kind: 'done' | 'error';
  text: string;
}

/** Success has no message: the share sheet does not tell whether the file was saved. */
export async function exportData(press?: GestureResponderEvent): Promise<Outcome | undefined> {
  const anchor = { x: press?.nativeEvent?.pageX ?? 0, y: press?.nativeEvent?.pageY ?? 0 };
  const result = await runJob(t('exporting.working'), (onProgress) =>
    exportJournal(anchor, onProgress),
  );
  return result && result !== 'handedOver'
    ? { kind: 'error', text: t(`exporting.${result}`) }
    : undefined;
}

/** Reports by callback, because the preview stays open after a failed write, for another try. */
export async function importData(report: (outcome: Outcome) => void): Promise<void> {
  const { preview, fault } = (await runJob(t('importing.checking'), previewImport)) ?? {};
  if (fault) report({ kind: 'error', text: faultText(fault) });
  if (!preview) return;

  showImportPreview(preview, {
    onExport: exportData,
    async onImport(mode) {
      const write = mode === 'replace' ? replaceJournal : mergeJournal;
      const isStored = await runJob(t('importing.working'), (onProgress) => {
        onProgress(0);
        return write(preview.backup, onProgress);
      });
      if (isStored) report({ kind: 'done', text: t(`importing.done.${mode}`) });
      return Boolean(isStored);
    },
  });
}

export async function eraseData(): Promise<Outcome | undefined> {
  if (!(await confirmErase())) return undefined;
  const result = await runJob(t('erasing.working'), (onProgress) => {
    onProgress(0);
    return eraseJournal();
  });
  return result && { kind: result === 'erased' ? 'done' : 'error', text: t(`erasing.${result}`) };
}
