import type { ListName } from '@/domain/records/journal';
import { t } from '@/i18n';
import { services } from '@/services';
import type { Removed } from '@/services/repository/types';

import { simpleCommand } from './command';
import { reloadJournal } from './reload';
import { dismissToastsAbout, showToast } from './toasts';

function bringBack(removed: Removed): Promise<boolean> {
  return simpleCommand(async () => {
    await services.repository.restore(removed);
    await reloadJournal();
  });
}

/** Ends a command that removed a record, with a toast whose Undo brings back all that went. */
export async function offerUndo(removed: Removed, message: string): Promise<void> {
  await reloadJournal();
  dismissToastsAbout(removed.id);
  showToast({
    message,
    about: removed.id,
    actions: [{ label: t('common.undo'), run: () => bringBack(removed) }],
  });
}

export function deleteWithUndo(list: ListName, id: string, message: string): Promise<boolean> {
  return simpleCommand(async () => offerUndo(await services.repository.remove(list, id), message));
}
