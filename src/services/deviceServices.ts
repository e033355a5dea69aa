import { randomUUID } from 'expo-crypto';

import type { Services } from '.';
import { createDeviceClock } from './clock/deviceClock';
import { deviceConventions } from './clock/deviceConventions';
import { deviceFiles } from './files/deviceFiles';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceJournalFile } from './journalFile/deviceJournalFile';
import { createDeviceReminders } from './reminders/deviceReminders';
import { createRepository } from './repository/createRepository';
import { connect } from './repository/sqlite/connect';
import { createSqliteDatabase } from './repository/sqlite/sqliteDatabase';

export function createDeviceServices(): Services {
  return {
    repository: createRepository(createSqliteDatabase(connect)),
    journalFile: deviceJournalFile,
    reminders: createDeviceReminders(),
    files: deviceFiles,
    clock: createDeviceClock(deviceConventions()),
    haptics: deviceHaptics,
    newId: randomUUID,
  };
}
