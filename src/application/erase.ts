import { DEFAULT_SETTINGS, emptyLists } from '@/domain/records/journal';
import { services } from '@/services';

import { rewriteJournal } from './rewrite';

/** `leftovers` means that the records are gone but a copy may remain, so erasing should be repeated. */
export async function eraseJournal(): Promise<'erased' | 'leftovers' | undefined> {
  const blank = { ...emptyLists(), settings: { ...DEFAULT_SETTINGS, onboarded: true } };
  if (!(await rewriteJournal(() => services.repository.replaceAll(blank), { startsAfresh: true })))
    return undefined;
  const sweeps = await Promise.allSettled([
    services.repository.compact(),
    services.files.clearCache(),
    services.reminders.dismissShown(),
  ]);
  return sweeps.every(({ status }) => status === 'fulfilled') ? 'erased' : 'leftovers';
}
