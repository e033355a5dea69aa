import { t } from '@/i18n';
import { isLackOfRoom, StorageError } from '@/services/repository/errors';

import { useJournal } from './store';

export function markDamaged(): void {
  useJournal.setState({ isDamaged: true });
}

/** Whether the repository failed for damage, which is then remembered. */
export function noticeDamage(error: unknown): boolean {
  const isDamage = error instanceof StorageError && error.failure === 'damaged';
  if (isDamage) markDamaged();
  return isDamage;
}

/** Whether it opened, and no damage has shown since. */
export function isJournalSound(): boolean {
  const { isLoaded, isDamaged } = useJournal.getState();
  return isLoaded && !isDamaged;
}

/** Adds the cause to `message` where the user can do something about it. */
export function explainFailure(message: string, error: unknown): string {
  if (isLackOfRoom(error)) return t('trouble.full', { message });
  return noticeDamage(error) ? t('trouble.damaged') : message;
}
