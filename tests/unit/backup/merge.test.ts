import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { fallingStreaks, planMerge } from '@/domain/backup/merge';
import { toDay } from '@/domain/calendar';
import { lastChange, UTC } from '@/domain/datetime';

import { anyJournal } from '../../support/arbitraries';
import { aDream, aHabit, aJournal, anElement, aValue, dailyLogs } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';

const repository = repositoryOn(sqliteConnection());

async function merged(device, file, zone = UTC) {
  await repository.replaceAll(device);
  await repository.mergeById(file, zone);
  return repository.exportAll();
}

test('merging twice equals merging once', () =>
  fc.assert(
    fc.asyncProperty(anyJournal, anyJournal, async (device, file) => {
      const once = await merged(device, file);
      expect(planMerge(once, file, UTC)).toMatchObject({ added: 0, updated: 0 });
      await repository.mergeById(file, UTC);
      expect(await repository.exportAll()).toEqual(once);
    }),
    { numRuns: 200 },
  ));

test('an older copy never overwrites a newer edit, and settings stay', () =>
  fc.assert(
    fc.asyncProperty(anyJournal, anyJournal, async (device, file) => {
      const result = await merged(device, file);
      expect(result.settings).toEqual(device.settings);
      for (const list of [
        'values',
        'habits',
        'habitLogs',
        'dreams',
        'moodEntries',
        'tasks',
        'alignmentRatings',
      ]) {
        for (const mine of device[list]) {
          const theirs = file[list].find(({ id }) => id === mine.id);
          expect(result[list]).toContainEqual(
            theirs && lastChange(theirs, UTC) >= lastChange(mine, UTC) ? theirs : mine,
          );
        }
      }
      for (const dream of result.dreams) {
        const labelsIn = ({ dreamElements }) =>
          dreamElements
            .filter(({ dreamId }) => dreamId === dream.id)
            .map(({ label }) => label)
            .sort();
        const isFromFile = file.dreams.some(
          (other) => other.id === dream.id && lastChange(other, UTC) === lastChange(dream, UTC),
        );
        expect(labelsIn(result)).toEqual(labelsIn(isFromFile ? file : device));
      }
    }),
    { numRuns: 200 },
  ));

test.each([
  [
    'compares instants, not text',
    '2026-06-10T09:00:00+00:00',
    '2026-06-10T12:00:00+09:00',
    'device',
  ],
  [
    "reads no offset as the device's zone",
    '2026-06-10T09:00:00+00:00',
    '2026-06-10T10:00:00',
    'device',
  ],
  ['treats no stamp as oldest', '2020-01-01T00:00:00Z', undefined, 'device'],
  ['lets the file win a tie', '2026-06-10T09:00:00+00:00', '2026-06-10T11:00:00+02:00', 'file'],
])('%s', async (_, onDevice, inFile, winner) => {
  const copy = (name, updatedAt) => aJournal({ values: [aValue({ id: 'v', name, updatedAt })] });
  expect(
    (await merged(copy('device', onDevice), copy('file', inFile), () => 120)).values[0].name,
  ).toBe(winner);
});

test('the plan counts only real changes, and names a streak that would fall', () => {
  const [habit, dream] = [aHabit(), aDream()];
  const device = aJournal({
    habits: [habit],
    habitLogs: dailyLogs(habit, '2026-06-01', 9),
    dreams: [dream],
  });
  const plan = planMerge(
    device,
    { ...device, habits: [{ ...habit, target: 2 }], dreamElements: [anElement(dream, 'key')] },
    UTC,
  );
  expect(plan).toMatchObject({ added: 1, updated: 1 });
  expect(
    fallingStreaks(device, plan, { today: toDay('2026-06-10'), weekStart: 'mon' }),
  ).toMatchObject([
    { name: 'Meditate', figure: 'current', before: { length: 9 }, after: { length: 0 } },
    { figure: 'best' },
  ]);
});
