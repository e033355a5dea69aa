import { beforeAll, expect, test } from 'vitest';

import { previewBackup } from '@/application/restore';
import { UTC } from '@/domain/datetime';
import { services } from '@/services';
import { StorageError } from '@/services/repository/errors';

import { seededRandom } from '../../../bench/seededJournal.mjs';
import { exportedWithFlaws, fileOf } from '../../support/backups';
import {
  aDream,
  aHabit,
  aJournal,
  aMood,
  anElement,
  aTask,
  aValue,
  dailyLogs,
} from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';
import { startOnStandIns } from '../../support/standIns';

const PAGE_BYTES = 4096;
const [value, dream] = [aValue(), aDream()];
const habit = aHabit({ valueId: value.id, reminderTime: '07:31' });
const journal = aJournal({
  values: [value],
  tasks: [aTask(value)],
  habits: [habit],
  habitLogs: dailyLogs(habit, '2025-01-01', 400).map((log, place) => ({
    ...log,
    id: `tick-${1000 + place}`,
  })),
  dreams: [dream],
  dreamElements: [anElement(dream, 'key')],
  moodEntries: [aMood('2026-06-10T08:00', 3, { triggers: ['rain'] })],
});

let soundFile;
beforeAll(async () => {
  const connection = sqliteConnection();
  await repositoryOn(connection).replaceAll(journal);
  soundFile = connection.bytes();
});

/** Exports a damaged copy of the journal, and checks that a sound device accepts the file. */
async function exportAfter(damage) {
  const bytes = Buffer.from(soundFile);
  damage(bytes);
  const { repository } = await startOnStandIns();
  services.repository = repositoryOn(sqliteConnection(bytes));
  const { backup, flaws } = await exportedWithFlaws();
  services.repository = repository;
  await previewBackup(fileOf(backup));
  return { ...backup, flaws };
}

const wipePageWith = (text) => (bytes) => {
  const start = bytes.lastIndexOf(text) - (bytes.lastIndexOf(text) % PAGE_BYTES);
  bytes.fill(0, start, start + PAGE_BYTES);
};
const rewrite = (text, other) => (bytes) => bytes.write(other, bytes.lastIndexOf(text));

test('a sound journal is exported whole', async () => {
  expect(await exportAfter(() => undefined)).toMatchObject({ ...journal, flaws: [] });
});

test('a lost page of logs costs only the logs on it', async () => {
  const { habitLogs, dreams, flaws } = await exportAfter(wipePageWith('2025-06-01T08'));
  expect(flaws).toEqual(['damaged']);
  expect(habitLogs.length).toBeGreaterThan(320);
  expect(habitLogs.length).toBeLessThan(400);
  expect([habitLogs[0], habitLogs.at(-1)]).toEqual([
    journal.habitLogs[0],
    journal.habitLogs.at(-1),
  ]);
  expect(dreams).toEqual([dream]);
});

test.each([
  [
    'a lost habit keeps its logs',
    wipePageWith('Meditate'),
    { habits: [{ id: habit.id, name: 'Recovered habit 1' }], habitLogs: journal.habitLogs },
  ],
  [
    'a lost value keeps its tasks',
    wipePageWith('Health'),
    { values: [{ name: 'Recovered value 1' }], tasks: journal.tasks },
  ],
  ['a lost dream takes its elements', wipePageWith('Boats'), { dreams: [], dreamElements: [] }],
  [
    'a bad optional field costs only itself',
    rewrite('07:31', '97:31'),
    { habits: [{ name: 'Meditate' }] },
  ],
  [
    'an id that now repeats is written once',
    rewrite(`tick-1001${habit.id}`, 'tick-1002'),
    { habitLogs: { length: 399 } },
  ],
])('%s', async (_, damage, expected) => {
  expect(await exportAfter(damage)).toMatchObject({ ...expected, flaws: ['damaged'] });
});

test('with any one byte changed, the export imports and says if records are missing', async () => {
  const random = seededRandom(14);
  const used = [...soundFile.keys()].filter((place) => soundFile[place] !== 0);
  let reported = 0;
  for (let round = 0; round < 40; round++) {
    const place = used[Math.floor(random() * used.length)];
    const result = await exportAfter((bytes) => (bytes[place] = random() * 256)).catch(
      (error) => error,
    );
    if (result instanceof Error) expect(result).toBeInstanceOf(StorageError);
    else if (result.flaws.length > 0) reported++;
    else
      for (const [list, rows] of Object.entries(journal))
        expect(result[list].length).toBe(rows.length);
  }
  expect(reported).toBeGreaterThan(15);
});

test('a journal with damage that the preview does not reach takes no import', async () => {
  const bytes = Buffer.from(soundFile);
  wipePageWith('Book the dentist')(bytes);
  const staged = await repositoryOn(sqliteConnection(bytes)).stage(UTC);
  await staged.add({ values: [aValue()] });
  await staged.plan();
  await expect(staged.merge('usual')).rejects.toMatchObject({ failure: 'damaged' });
  await expect(staged.replace(journal.settings)).rejects.toMatchObject({ failure: 'damaged' });
});

test('long texts from the first release leave in small pieces, and import', async () => {
  const dreams = Array.from({ length: 12 }, () => aDream({ reflection: 'r'.repeat(400_000) }));
  await startOnStandIns({ journal: { dreams }, repository: repositoryOn(sqliteConnection()) });
  const { backup, pieces } = await exportedWithFlaws();
  expect(Math.max(...pieces.map(({ length }) => length))).toBeLessThan(1_500_000);
  expect(backup.dreams).toEqual(dreams);
  expect((await previewBackup(fileOf(backup))).counts.dreams).toMatchObject({
    inFile: 12,
    updated: 0,
  });
});
