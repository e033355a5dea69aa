import type { ListName } from '@/domain/records/journal';
import { t } from '@/i18n';
import { services } from '@/services';
import type { Removed } from '@/services/repository/types';

import { simpleCommand } from './command';
import { reloadJournal } from './reload';
import { showToast } from './toasts';

function bringBack(removed: Removed): Promise<boolean> {
  return simpleCommand(async () => {
    await services.repository.restore(removed);
    await reloadJournal();
  });
}

/** Deletes a record, and says so in a toast whose Undo brings it back with all that went with it. */
export function deleteWithUndo(list: ListName, id: string, message: string): Promise<boolean> {
  return simpleCommand(async () => {
    const removed = await services.repository.remove(list, id);
    await reloadJournal();
    showToast({ message, actions: [{ label: t('common.undo'), run: () => bringBack(removed) }] });
  });
}
