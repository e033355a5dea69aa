import type { Clock } from './clock/types';
import type { Files } from './files/types';
import type { Haptics } from './haptics/types';
import type { JournalFile } from './journalFile/types';
import type { Reminders } from './reminders/types';
import type { Repository } from './repository/types';

export interface Services {
  repository: Repository;
  journalFile: JournalFile;
  reminders: Reminders;
  files: Files;
  clock: Clock;
  haptics: Haptics;
  newId(): string;
}

/** Everything outside the app. The entry point installs the device's; tests install stand-ins. */
export const services = {} as Services;

export function installServices(chosen: Services): void {
  Object.assign(services, chosen);
}
