import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { editStamp, instantOf, isIsoDateTime, lastChange, UTC } from '@/domain/datetime';

import { anyJournal } from '../../support/arbitraries';
import { mergeAsPreviewed } from '../../support/merging';
import { aJournal, aValue } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';

const repository = repositoryOn(sqliteConnection());

async function merged(device, file, zone = UTC) {
  await repository.replaceAll(device);
  await repository.mergeById(file, zone);
  return repository.exportAll();
}

test('any two journals merge as previewed, and a repeat changes nothing', () =>
  fc.assert(
    fc.asyncProperty(anyJournal, anyJournal, async (device, file) => {
      await repository.replaceAll(device);
      await mergeAsPreviewed(repository, file);
    }),
    { numRuns: 200 },
  ));

test('without field stamps, an older copy never overwrites a newer edit, and settings stay', () =>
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
          const [mineAt, theirsAt] = [mine, theirs ?? {}].map((copy) => lastChange(copy, UTC));
          const link = mineAt === theirsAt && { valueId: mine.valueId };
          expect(result[list]).toContainEqual(
            theirs && theirsAt >= mineAt ? { ...link, ...theirs } : mine,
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

test.each(['2999-12-31T23:59:59+01:00', '2999-12-31T23:59:59-12:00', '2999-12-31T23:59:59'])(
  'an edit after %s has a stamp that is later and still imports',
  (updatedAt) => {
    const stamp = editStamp({ updatedAt }, 0, () => 60);
    expect(isIsoDateTime(stamp)).toBe(true);
    expect(instantOf(stamp, UTC)).toBeGreaterThan(instantOf(updatedAt, () => 60));
  },
);

test('an edit after the last stamp of all keeps that stamp', () => {
  const updatedAt = '2999-12-31T23:59:59-23:59';
  expect(editStamp({ updatedAt }, 0, UTC)).toBe(updatedAt);
});

test('a file that has lost its stage to a later one can neither be merged nor close it', async () => {
  await repository.replaceAll(aJournal());
  const [earlier, later] = [await repository.stage(UTC), await repository.stage(UTC)];
  await later.add({ values: [aValue()] });
  await expect(earlier.replace(aJournal().settings)).rejects.toMatchObject({ failure: 'write' });
  await earlier.close();
  await later.merge('usual');
  expect(await repository.count('values')).toBe(1);
});
