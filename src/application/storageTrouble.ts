import { t } from '@/i18n';
import { isDamage, isLackOfRoom } from '@/services/repository/errors';

import { useJournal } from './store';

export function markDamaged(): void {
  useJournal.setState({ isDamaged: true });
}

/** Whether it opened, and no damage has shown since. */
export function isJournalSound(): boolean {
  const { isLoaded, isDamaged } = useJournal.getState();
  return isLoaded && !isDamaged;
}

/** Adds the cause to `message` where the user can do something about it, and remembers damage. */
export function explainFailure(message: string, error: unknown): string {
  if (isLackOfRoom(error)) return t('trouble.full', { message });
  if (!isDamage(error)) return message;
  markDamaged();
  return t('trouble.damaged');
}
