import { readFileSync } from 'node:fs';

import { describe, expect, test, vi } from 'vitest';

import { BackupError, writeBackup } from '@/domain/backup/format';
import { readBackup } from '@/domain/backup/read';
import { faultText } from '@/screens/settings/faultText';

import { seededRandom } from '../../../bench/seededJournal.mjs';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';

const text = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const original = JSON.parse(text);

const read = (content) => {
  const bytes = Buffer.from(content);
  return readBackup({ size: bytes.length, bytes: async () => bytes });
};
const refusalOf = (content) =>
  read(content).then(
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
  const repository = repositoryOn(sqliteConnection());
  const { exportedAt, journal } = await read(content);
  await repository.replaceAll(journal);
  expect(JSON.parse(writeBackup({ exportedAt, journal: await repository.exportAll() }))).toEqual(
    original,
  );
});

test('accepts a datetime without offset, any hex colour, an unknown icon and odd ids', async () => {
  const fields = { id: ' ', createdAt: '2026-12-21T08:00', color: '#fa0', icon: 'unicorn' };
  const { journal } = await read(changed((file) => Object.assign(file.habits[1], fields)));
  expect(journal.habits[1]).toMatchObject(fields);
});

test('half an emoji becomes one stand-in character, so the length stays within its limit', async () => {
  const { journal } = await read(
    changed((file) => (file.habits[0].name = `${'a'.repeat(49)}\ud83c`)),
  );
  expect(journal.habits[0].name).toBe(`${'a'.repeat(49)}\ufffd`);
});

describe('refuses, naming the cause', () => {
  test.each([
    [(file) => (file.version = 2), 'This file is version 2, from a newer release.'],
    [(file) => (file.version = '1'), '“version”: Must be a whole number.'],
    [(file) => delete file.version, 'no version field'],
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
  ])('%s', async (change, message) => {
    expect(await refusalOf(changed(change))).toContain(message);
  });

  test.each([
    ['an empty file', ' \n', 'This file is empty.'],
    ['a file cut short', text.slice(0, 900), 'not valid JSON'],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le'), 'save it again as UTF-8'],
    ['Latin-1', Buffer.from(text, 'latin1'), 'save it again as UTF-8'],
    ['deep nesting', '['.repeat(5_000_000), 'nested too deeply'],
  ])('%s', async (_, content, message) => {
    expect(await refusalOf(content)).toContain(message);
  });

  test('an oversize file, before reading it', async () => {
    const bytes = vi.fn();
    await expect(readBackup({ size: 128 * 1024 * 1024 + 1, bytes })).rejects.toMatchObject({
      fault: { kind: 'tooLarge' },
    });
    expect(bytes).not.toHaveBeenCalled();
  });
});

test('brackets and quotes inside text do not count as nesting', async () => {
  const words = `\\"${'[{'.repeat(100)}\\`;
  expect(
    (await read(changed((file) => (file.dreams[0].text = words)))).journal.dreams[0].text,
  ).toBe(words);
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

  const repository = repositoryOn(sqliteConnection());
  let imported = 0;
  for (let round = 0; round < 10_000; round++) {
    const outcome = await read(round % 3 === 0 ? withOddBytes() : withOddValue()).catch(
      (error) => error,
    );
    if (outcome instanceof Error) {
      expect(outcome).toBeInstanceOf(BackupError);
      expect(faultText(outcome.fault)).toMatch(
        /^(This file|Problem in) (?!.*(undefined|\{\{|problems\.)).+ Nothing was changed\.$/s,
      );
    } else {
      await repository.replaceAll(outcome.journal);
      expect(
        (await read(writeBackup({ ...outcome, journal: await repository.exportAll() }))).journal,
      ).toEqual(outcome.journal);
      imported++;
    }
  }
  expect(imported).toBeGreaterThan(500);
  expect(imported).toBeLessThan(5000);
}, 240_000);
