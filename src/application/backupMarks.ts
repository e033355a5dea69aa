import { dateOf, type IsoDateTime } from '@/domain/datetime';
import type { Settings } from '@/domain/records/types';

import { command } from './command';
import { changeSettings, storeSettings } from './settings';
import { useJournal } from './store';
import { now } from './time';

// A mark follows something that worked, which "Couldn't save" would deny.
const markQuietly = (marks: Partial<Settings>): Promise<void> =>
  command(() => storeSettings(marks).catch(() => undefined));

export function markExported(lastExportAt: IsoDateTime): Promise<void> {
  return markQuietly({ lastExportAt, unexportedSince: undefined, exportPutOffOn: undefined });
}

export function markChanged(): void {
  if (!useJournal.getState().settings.unexportedSince)
    void markQuietly({ unexportedSince: dateOf(now()) });
}

export function putOffExport(): Promise<boolean> {
  return changeSettings({ exportPutOffOn: dateOf(now()) });
}
