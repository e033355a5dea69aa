import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { checkBackup, previewBackup } from '@/application/restore';
import { BackupError, MAX_BACKUP_BYTES } from '@/domain/backup/format';
import { faultText } from '@/screens/settings/faultText';

import { seededRandom } from '../../../bench/seededJournal.mjs';
import backupV2 from '../../fixtures/backup-v2.json';
import { anyJournal } from '../../support/arbitraries';
import { exported, fileOf, inIdOrder, merge, restore } from '../../support/backups';
import { aBackup, aHabit, dailyLogs } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';
import { startOnStandIns } from '../../support/standIns';

const text = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const original = JSON.parse(text);

beforeAll(() =>
  startOnStandIns({ at: original.exportedAt, repository: repositoryOn(sqliteConnection()) }),
);

const roundTrip = (content, bytesPerRead) => restore(content, bytesPerRead).then(exported);
const refusalOf = (content) =>
  previewBackup(fileOf(content)).then(
    () => 'accepted',
    (error) => faultText(error.fault),
  );

function changed(change) {
  const file = structuredClone(original);
  change(file);
  return JSON.stringify(file);
}

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['as it is', text],
  ['with a byte-order mark and CRLF', `\ufeff${text.replaceAll('\n', '\r\n')}\r\n`],
  ['with a space between date and time', text.replace(/(?<=\d)T(?=\d)/g, ' ')],
  ['with tabs and keys in another order', JSON.stringify(original, reversedKeys, '\t')],
  [
    'with everything beyond ASCII escaped',
    text.replace(/[^\0-~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
  ],
  [
    'with unknown keys',
    changed((file) =>
      Object.assign(file, { app: { name: 'x' } }).habits.forEach((habit) => (habit.extra = [1])),
    ),
  ],
  [
    'with null for optional fields',
    changed((file) =>
      Object.assign(file.habits[1], {
        valueId: null,
        position: null,
        pastTargets: null,
        updatedAt: null,
      }),
    ),
  ],
])('version 1 keeps every value through SQLite, %s', async (_, content) => {
  expect(await roundTrip(content)).toEqual(aBackup({ ...original, version: 2 }));
});

test('version 2 keeps every value, and merging the version 1 file that it grew from changes none', async () => {
  const expected = { ...backupV2, exportedAt: original.exportedAt };
  expect(inIdOrder(await roundTrip(backupV2))).toEqual(inIdOrder(expected));
  await merge(text);
  expect(inIdOrder(await exported())).toEqual(inIdOrder(expected));
});

test('any journal survives a round trip, however the file is cut into pieces', () =>
  fc.assert(
    fc.asyncProperty(anyJournal, fc.constantFrom(7, 300, 1e6), async (journal, bytesPerRead) => {
      const settings = { ...journal.settings, onboarded: true };
      const backup = aBackup({ ...journal, exportedAt: original.exportedAt });
      expect(inIdOrder(await roundTrip(backup, bytesPerRead))).toEqual(
        inIdOrder({ ...backup, settings }),
      );
    }),
    { numRuns: 40 },
  ));

test('accepts a datetime without offset, any hex colour, an unknown icon and odd ids', async () => {
  const fields = { id: ' ', createdAt: '2026-12-21T08:00', color: '#fa0', icon: 'unicorn' };
  const journal = await roundTrip(changed((file) => Object.assign(file.habits[1], fields)));
  expect(journal.habits[1]).toMatchObject(fields);
});

test('half an emoji becomes one stand-in character, so the length stays within its limit', async () => {
  const journal = await roundTrip(
    changed((file) => (file.habits[0].name = `${'a'.repeat(49)}\ud83c`)),
  );
  expect(journal.habits[0].name).toBe(`${'a'.repeat(49)}\ufffd`);
});

describe('refuses, naming the cause', () => {
  const rest = { id: 'r', habitId: 'habit-1', from: '2027-01-01' };
  const note = { id: 'n', habitId: 'habit-1', date: '2027-01-01', text: 'Rain' };

  test.each([
    [(file) => (file.version = 3), 'This file is version 3, from a newer release.'],
    [(file) => (file.version = '1'), '“version”: Must be a whole number.'],
    [(file) => delete file.version, '“version”: This is required.'],
    [(file) => delete file.tasks, '“tasks”: This is required.'],
    [(file) => (file.tasks = {}), '“tasks”: Must be a list.'],
    [
      (file) => (file.settings.theme = 'sepia'),
      '“settings.theme”: Must be one of: system, light, dark.',
    ],
    [
      (file) => (file.habits[1].target = 32),
      'habits, record 2, id “habit-2”, field “target”: Must be at most 31.',
    ],
    [(file) => (file.habits[0].name = '   '), 'field “name”: This is required.'],
    [
      (file) => (file.habits[0].pastTargets[0].until = '2026-02-30'),
      'field “pastTargets.0.until”: Must be a real date',
    ],
    [
      (file) => file.habits[0].pastTargets.push({ until: '2020-01-01', target: 1 }),
      'field “pastTargets”: Must be in date order.',
    ],
    [
      (file) => (file.habitLogs[2].count = 1.5),
      'id “log-3”, field “count”: Must be a whole number.',
    ],
    [
      (file) => (file.habitLogs[2].id = 'log-1'),
      'habitLogs, record 3, id “log-1”, field “id”: Another record',
    ],
    [
      (file) => (file.habitLogs[2].habitId = 'gone'),
      'field “habitId”: Refers to a record that is not in the file.',
    ],
    [(file) => (file.dreams[0].lucid = 'yes'), 'field “lucid”: Must be true or false.'],
    [(file) => (file.dreams[0].title = 't'.repeat(81)), 'Use at most 80 characters. This has 81.'],
    [(file) => (file.values[0] = 7), 'values, record 1: Must be a record.'],
    [(file) => (file.habits[0].weekdays = []), 'field “weekdays”: Choose at least one day.'],
    [(file) => (file.habits[0].weekdays = ['Monday']), 'field “weekdays.0”: Must be one of: sun,'],
    [
      (file) => (file.habits[0].pastTargets[0].weekdays = 'mon'),
      '“pastTargets.0.weekdays”: Must be a list.',
    ],
    [(file) => (file.habits[0].unit = 'u'.repeat(13)), 'field “unit”: Use at most 12 characters.'],
    [(file) => (file.habits[0].quietWhenDone = 1), 'field “quietWhenDone”: Must be true or false.'],
    [
      (file) => (file.habits[0].fieldStamps = { goal: 'then' }),
      '“fieldStamps.goal”: Must be a real date and time',
    ],
    [(file) => (file.habitRests = {}), '“habitRests”: Must be a list.'],
    [
      (file) => (file.habitRests = [{ ...rest, until: '2026-12-31' }]),
      'habitRests, record 1, id “r”, field “until”: This cannot be before the first day.',
    ],
    [
      (file) => (file.habitRests = [{ ...rest, habitId: 'gone' }]),
      'id “r”, field “habitId”: Refers to',
    ],
    [
      (file) => (file.habitNotes = [{ ...note, text: ' ' }]),
      'habitNotes, record 1, id “n”, field “text”: This is required.',
    ],
    [
      (file) => (file.habitNotes = [{ ...note, text: 'n'.repeat(1001) }]),
      'Use at most 1,000 characters.',
    ],
    [(file) => (file.removedLogs = ['log-1']), 'removedLogs, record 1: Must be a record.'],
    [
      (file) => (file.settledDays = [{ ...note, round: 1, kept: [], dropped: ['a'] }]),
      'settledDays, record 1, id “n”, field “kept”: This is required.',
    ],
  ])('%s', async (change, message) => {
    expect(await refusalOf(changed(change))).toContain(message);
  });

  test.each([
    ['an empty file', ' \n', 'This file is empty.'],
    ['a file cut short', text.slice(0, 900), 'is cut short'],
    [
      'a missing comma',
      text.replace('"habit-2",', '"habit-2"'),
      'not valid JSON. The fault is near “name”.',
    ],
    ['text after the end', `${text}x`, 'not valid JSON'],
    [
      "another app's JSON",
      { version: 15, habits: [{ title: 'Run' }], habitLogs: [], settings: {} },
      'not a backup from this app',
    ],
    ['a table', 'Date,Run\n2026-06-10,1', 'not a backup from this app'],
    [
      'a newer file, whose version comes after records of a new form',
      JSON.stringify({ ...original, habits: [{}], version: 9 }, reversedKeys),
      'version 9, from a newer release',
    ],
    ['one endless record', `{"habits":[{"x":[${'0,'.repeat(600_000)}`, 'a record too large'],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le'), 'save it again as UTF-8'],
    ['Latin-1', Buffer.from(text, 'latin1'), 'save it again as UTF-8'],
    ['deep nesting', `{"a":${'['.repeat(5_000_000)}`, 'nested too deeply'],
  ])('%s', async (_, content, message) => {
    expect(await refusalOf(content)).toContain(message);
  });

  test('an oversize file, before reading it', async () => {
    const read = vi.fn();
    const error = await previewBackup({ size: MAX_BACKUP_BYTES + 1, read }).catch(
      (thrown) => thrown,
    );
    expect(faultText(error.fault)).toContain('over 1 GB');
    expect(read).not.toHaveBeenCalled();
  });

  test('a huge list of nothing, after its first piece', async () => {
    const read = vi.fn(async () => Buffer.from(`[${'{},'.repeat(1000)}`));
    await expect(previewBackup({ size: 60e6, read })).rejects.toMatchObject({
      fault: { kind: 'notBackup' },
    });
    expect(read).toHaveBeenCalledOnce();
  });

  test('a file that cannot be read', () =>
    expect(
      previewBackup({ size: 9, read: () => Promise.reject(new Error('gone')) }),
    ).rejects.toMatchObject({
      fault: { kind: 'unreadable', detail: 'gone' },
    }));

  test.each([
    [{ count: 0 }, 'field “count”'],
    [{ id: 'first' }, 'Another record'],
    [{ habitId: 'gone' }, 'not in the file'],
  ])('%j, far into a file, by its place', async (fields, message) => {
    const habit = aHabit();
    const habitLogs = dailyLogs(habit, '1980-01-01', 12_000);
    habitLogs[0].id = 'first';
    Object.assign(habitLogs[11_899], fields);
    expect(await refusalOf(aBackup({ habits: [habit], habitLogs }))).toMatch(
      new RegExp(`habitLogs, record 11900, .*${message}`),
    );
  });
});

test('brackets and quotes inside text do not count as nesting', async () => {
  const words = `\\"${'[{'.repeat(100)}\\`;
  expect((await roundTrip(changed((file) => (file.dreams[0].text = words)))).dreams[0].text).toBe(
    words,
  );
});

test('each of 10,000 mutations imports whole or is refused clearly', async () => {
  const random = seededRandom(6);
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const oddValues = [
    undefined,
    null,
    true,
    0,
    -1,
    1,
    7,
    1.5,
    1e21,
    '',
    ' ',
    '\0',
    '\ud800',
    'x'.repeat(101),
    'İ'.repeat(40),
    'habit-1',
    'value-1',
    '2027-02-29',
    '1900-01-01',
    '2027-01-06T08:00',
    [],
    [null],
    {},
  ];
  const placesIn = (holder) =>
    Object.keys(holder).flatMap((key) => [
      [holder, key],
      ...(holder[key] && typeof holder[key] === 'object' ? placesIn(holder[key]) : []),
    ]);
  const withOddValue = () =>
    changed((file) => {
      const [holder, key] = oneOf(placesIn(file));
      holder[key] = oneOf(oddValues);
    });
  const withOddBytes = () => {
    const bytes = Buffer.from(text);
    const place = Math.floor(random() * bytes.length);
    return Buffer.concat([
      bytes.subarray(0, place),
      Buffer.from([random() * 256]),
      bytes.subarray(place + oneOf([0, 1, 1, 40])),
    ]);
  };

  let imported = 0;
  for (let round = 0; round < 10_000; round++) {
    const content = round % 3 === 0 ? withOddBytes() : withOddValue();
    const outcome = await checkBackup(fileOf(content))
      .then(async ({ inFile }) => ({ inFile, stored: await roundTrip(content) }))
      .catch((error) => error);
    if (outcome instanceof Error) {
      expect(outcome).toBeInstanceOf(BackupError);
      expect(faultText(outcome.fault)).toMatch(
        /^(This file|Problem in) (?!.*(undefined|\{\{|problems\.)).+ Nothing was changed\.$/s,
      );
    } else {
      expect((await checkBackup(fileOf(outcome.stored))).inFile).toEqual(outcome.inFile);
      imported++;
    }
  }
  expect(imported).toBeGreaterThan(500);
  expect(imported).toBeLessThan(5000);
}, 240_000);
