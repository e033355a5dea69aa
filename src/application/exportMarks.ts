import { dateOf, type IsoDateTime } from '@/domain/datetime';

import { changeSettings } from './settings';
import { useJournal } from './store';
import { now } from './time';

export function markExported(lastExportAt: IsoDateTime): Promise<unknown> {
  return changeSettings({ lastExportAt, unexportedSince: undefined, exportPutOffOn: undefined });
}

export function markChanged(): void {
  if (!useJournal.getState().settings.unexportedSince)
    void changeSettings({ unexportedSince: dateOf(now()) });
}

export function putOffExport(): Promise<boolean> {
  return changeSettings({ exportPutOffOn: dateOf(now()) });
}
