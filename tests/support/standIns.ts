import { queryClient } from '@/application/queryClient';
import { openJournal } from '@/application/startup';
import { useJournal } from '@/application/store';
import { dismissAllToasts } from '@/application/toasts';
import { installServices } from '@/services';
import { createFixedClock } from '@/services/clock/fixedClock';
import { createMemoryFiles } from '@/services/files/memoryFiles';
import { createMemoryReminders } from '@/services/reminders/memoryReminders';
import { createRepository } from '@/services/repository/createRepository';
import { createMemoryDatabase } from '@/services/repository/memoryDatabase';

import { aJournal } from './records';

let lastId = 0;

/** Starts the app's state afresh on stand-ins, with `journal` stored, and returns them. */
export async function startOnStandIns({
  at = '2026-06-10T09:00:00+00:00',
  journal = {},
  permission = 'granted',
  repository,
} = {}) {
  const database = createMemoryDatabase();
  const felt = [];
  const standIns = {
    repository: repository ?? createRepository(database),
    reminders: createMemoryReminders(permission),
    files: createMemoryFiles(),
    journalFile: { setAside: async () => {}, putBack: async () => {}, deleteAll: async () => {} },
    clock: createFixedClock(at),
    haptics: { tick: () => felt.push('tick'), success: () => felt.push('success') },
    newId: () => `new-${++lastId}`,
  };
  installServices(standIns);
  useJournal.setState(useJournal.getInitialState());
  queryClient.clear();
  dismissAllToasts();
  if (journal) await standIns.repository.replaceAll(aJournal(journal));
  await openJournal();
  return { ...standIns, database, felt };
}
