import { press } from './steps';
import { aBackup, aDream } from '../../support/records';
import { button, exported, pickFile } from '../app';

/** The device's own journal as another device would have changed it, which fills every part of the preview. */
async function previewChangedCopy(page) {
  const { habits, habitLogs, values } = await exported(page);
  const later = '2999-01-01T00:00:00+00:00';
  await pickFile(page, {
    ...aBackup({
      habits: habits.map((habit) => ({
        ...habit,
        name: 'Renamed elsewhere',
        target: 3,
        updatedAt: later,
      })),
      habitLogs: habitLogs.slice(-20).map((log) => ({ ...log, id: `other-${log.id}` })),
      values,
      dreams: [aDream()],
    }),
    version: 2,
  });
  await button(page, 'Replace').waitFor();
}

export const settings = {
  settings: ['/settings'],
  'import preview': ['/settings', previewChangedCopy],
  'replace question': ['/settings', (page) => pickFile(page, aBackup()), press('Replace')],
  erase: ['/settings', press('Erase all data')],
};
