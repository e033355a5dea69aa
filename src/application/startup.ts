import { groupBy } from '@/domain/collections';
import { inUserOrder } from '@/domain/habits/order';
import { services } from '@/services';
import { isDamage, StorageError } from '@/services/repository/errors';

import { markChanged } from './backupMarks';
import { freshSettings } from './locale';
import { keepRemindersInStep, syncReminders } from './reminders';
import { useJournal, type JournalState } from './store';
import { catchUp } from './time';

type Stored = Pick<JournalState, 'settings' | 'habits' | 'counts' | 'rests' | 'values'>;

export async function readStored(): Promise<Stored> {
  const { repository } = services;
  return {
    settings: await repository.settings(freshSettings()),
    habits: inUserOrder(await repository.list('habits')),
    counts: await repository.dayCounts(),
    rests: groupBy(await repository.list('habitRests'), ({ habitId }) => habitId),
    values: await repository.list('values'),
  };
}

let zoneName: string | undefined;

/** Follows the clock and the time zone. Called each minute and on return to the foreground. */
export function keepTime(): void {
  const previous = zoneName;
  zoneName = services.clock.refreshZone();
  catchUp();
  // Android does not move its alarms when the zone changes.
  if (previous !== undefined && previous !== zoneName) void syncReminders({ rearm: true });
}

/** Also the retry after a failure. A journal that cannot be opened is never reset or shown as empty. */
export async function openJournal(): Promise<void> {
  try {
    const stored = await readStored();
    zoneName = undefined;
    keepTime();
    useJournal.setState({
      ...stored,
      isLoaded: true,
      openError: undefined,
      showsIntro: !stored.settings.onboarded,
    });
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
    useJournal.setState({ isLoaded: false, openError: error, isDamaged: isDamage(error) });
    return;
  }
  services.repository.onRecordsChanged(markChanged);
  keepRemindersInStep();
  void syncReminders({ rearm: true });
  // Whatever cannot be deleted now is tried again at the next launch.
  services.files.clearCache().catch(() => undefined);
  void services.files
    .askToPersist()
    .then((isKept) => useJournal.setState({ mayBeCleared: !isKept }));
}

/** Goes on with a journal that was just erased or restored, also from the intro or a failure screen. */
export async function resumeJournal(): Promise<void> {
  useJournal.setState({ isDamaged: false, showsIntro: false });
  if (!useJournal.getState().isLoaded) await openJournal();
}
