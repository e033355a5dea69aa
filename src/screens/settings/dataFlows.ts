import type { GestureResponderEvent } from 'react-native';

import { csvFile } from '@/application/csvExport';
import { eraseJournal } from '@/application/erase';
import { sendBackup, sendFile, type ExportResult } from '@/application/exporting';
import type { ToastAction } from '@/application/toasts';
import { ask } from '@/components/overlays/ask';
import type { OnProgress } from '@/domain/progress';
import { t } from '@/i18n';
import { services } from '@/services';
import type { Destination } from '@/services/files/types';

import { confirmErase } from './components/EraseSheet';
import { runJob } from './runJob';

export interface Outcome {
  kind: 'done' | 'error';
  text: string;
  action?: ToastAction;
}

async function chooseDestination(press?: GestureResponderEvent): Promise<Destination | undefined> {
  const anchor = { x: press?.nativeEvent?.pageX ?? 0, y: press?.nativeEvent?.pageY ?? 0 };
  if (!services.files.offersFolder) return anchor;
  return ask<Destination>({ title: t('exporting.whereTitle'), body: t('exporting.whereBody') }, [
    { label: t('exporting.toFolder'), answer: 'folder' },
    { label: t('exporting.share'), answer: anchor, kind: 'secondary' },
  ]);
}

/** Only a folder gets a word of success: the share sheet does not tell whether the file was saved. */
const exportFlow =
  (send: (destination: Destination, onProgress: OnProgress) => Promise<ExportResult>) =>
  async (press?: GestureResponderEvent): Promise<Outcome | undefined> => {
    const destination = await chooseDestination(press);
    if (!destination) return undefined;
    const result = await runJob(t('exporting.working'), (onProgress) =>
      send(destination, onProgress),
    );
    if (!result || result === 'cancelled') return undefined;
    if (result !== 'sent') return { kind: 'error', text: t(`exporting.${result}`) };
    return destination === 'folder' ? { kind: 'done', text: t('exporting.saved') } : undefined;
  };

export const exportData = exportFlow(sendBackup);
export const exportCsv = exportFlow((destination, onProgress) =>
  sendFile(csvFile(onProgress), destination),
);

export async function eraseData(): Promise<Outcome | undefined> {
  if (!(await confirmErase())) return undefined;
  const result = await runJob(t('erasing.working'), (onProgress) => {
    onProgress(0);
    return eraseJournal();
  });
  return result && { kind: result === 'erased' ? 'done' : 'error', text: t(`erasing.${result}`) };
}
