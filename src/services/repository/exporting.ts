import { progressThrough, type OnProgress } from '@/domain/progress';
import {
  DEFAULT_SETTINGS,
  emptyLists,
  ENTRY_LISTS,
  type EntryList,
  type Journal,
} from '@/domain/records/journal';
import type { Settings } from '@/domain/records/types';

import { eachPage } from './pages';
import { salvage } from './salvage';
import type { Repository, Tables } from './types';

/** Without the marks that belong to this device. */
async function exportedSettings(tables: Tables): Promise<Settings> {
  const [row] = await tables.select('settings', {});
  const { weekStart, remindersEnabled, theme, onboarded } = row ?? DEFAULT_SETTINGS;
  return { weekStart, remindersEnabled, theme, onboarded };
}

async function progressThroughAll(
  tables: Tables,
  onProgress?: OnProgress,
): Promise<(more: number) => void> {
  let total = 0;
  for (const list of ENTRY_LISTS) total += await tables.count(list, {}).catch(() => 0);
  return progressThrough(total, onProgress);
}

export async function exportAll(tables: Tables, onProgress?: OnProgress): Promise<Journal> {
  const advance = await progressThroughAll(tables, onProgress);
  const lists: Partial<Record<EntryList, object[]>> = emptyLists();
  for (const list of ENTRY_LISTS) {
    await eachPage(tables, list, (rows) => {
      (lists[list] ??= []).push(...rows);
      advance(rows.length);
    });
  }
  return { settings: await exportedSettings(tables), ...lists } as Journal;
}

export async function exportInPages(
  tables: Tables,
  ...[onPage, onProgress]: Parameters<Repository['exportInPages']>
): ReturnType<Repository['exportInPages']> {
  const advance = await progressThroughAll(tables, onProgress);
  let isWhole = true;
  for (const list of ENTRY_LISTS) {
    const isRead = await salvage(tables, list, (rows) => {
      onPage(list, rows);
      advance(rows.length);
    });
    isWhole &&= isRead;
  }
  return { settings: await exportedSettings(tables).catch(() => undefined), isWhole };
}
