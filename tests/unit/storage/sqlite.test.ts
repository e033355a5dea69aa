import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { UTC } from '@/domain/datetime';
import { countLogsByHabit } from '@/domain/habits/dayCounts';
import { StorageError } from '@/services/repository/errors';
import { migrate, MIGRATIONS } from '@/services/repository/sqlite/migrations';

import backupV1 from '../../fixtures/backup-v1.json';
import backupV2 from '../../fixtures/backup-v2.json';
import { aDream, aHabit, aJournal, aLog, anElement, anEmotion } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';

const journalOf = ({ version, exportedAt, ...contents }) => aJournal(contents);
const journalV1 = journalOf(backupV1);

const contentsOf = (connection) => [
  connection.rows('PRAGMA user_version'),
  ...connection
    .rows("SELECT name, sql FROM sqlite_schema WHERE type = 'table'")
    .map(([name, sql]) => [sql, connection.rows(`SELECT * FROM "${name}"`)]),
];

/** Fails each statement of `write` in turn, until it runs through. */
async function expectAllOrNothing(prepare, write, connection = sqliteConnection()) {
  const target = await prepare(connection);
  const before = contentsOf(connection);
  let failures = 0;
  for (;;) {
    connection.failAt(failures + 1);
    const error = await write(target).then(
      () => undefined,
      (thrown) => thrown,
    );
    if (!error) break;
    expect(error.message).toBe('disk I/O error');
    expect(contentsOf(connection)).toEqual(before);
    failures++;
  }
  expect(failures).toBeGreaterThan(2);
  expect(contentsOf(connection)).not.toEqual(before);
}

describe('a failure at any statement leaves the data as it was', () => {
  const [habit, dream] = [aHabit(), aDream({ id: 'dream-1', updatedAt: '2028-01-01T08:00' })];
  const parts = {
    dreams: [dream],
    dreamElements: [anElement(dream, 'key')],
    dreamEmotions: [anEmotion(dream, 'joy')],
  };
  const other = aJournal({ habits: [habit], habitLogs: [aLog(habit, '2026-06-10')], ...parts });
  const ofDream = { dreamId: dream.id };

  async function filled(connection) {
    const repository = repositoryOn(connection);
    await repository.replaceAll({ ...journalV1, tasks: journalV1.tasks.slice(1) });
    await repository.save({ dreamDrafts: [{ id: dream.id, form: {} }] });
    return repository;
  }

  test.each([
    ['replace', (repository) => repository.replaceAll(other)],
    [
      'saving a dream',
      (repository) =>
        repository.save(parts, {
          dreamElements: ofDream,
          dreamEmotions: ofDream,
          dreamDrafts: { id: dream.id },
        }),
    ],
    [
      'moving a log',
      (repository) =>
        repository.save(
          { habitLogs: [aLog({ id: 'habit-1' }, '2026-12-31')] },
          { habitLogs: { id: 'log-5' } },
        ),
    ],
    ['deleting a habit', (repository) => repository.remove('habits', 'habit-1')],
    ['deleting a value', (repository) => repository.remove('values', 'value-1')],
  ])('%s', (_, write) => expectAllOrNothing(filled, write));

  const [twice] = journalV1.habitLogs;
  const overlapping = {
    ...other,
    habits: [habit, { ...journalV1.habits[0], valueId: undefined, name: 'Renamed' }],
    habitLogs: [...other.habitLogs, { ...twice, id: 'twin', count: 9 }],
    removedLogs: [{ id: 'log-5' }],
  };
  async function previewed(connection) {
    const staged = await (await filled(connection)).stage(UTC);
    await staged.add(overlapping);
    return staged;
  }

  test('merging lists', () =>
    expectAllOrNothing(filled, (repository) => repository.mergeById(overlapping, UTC)));

  test('replacing from a staged file, which can be tried again', () =>
    expectAllOrNothing(previewed, (staged) => staged.replace(other.settings)));

  test('the migration from version 1', () =>
    expectAllOrNothing(
      async (connection) => connection,
      migrate,
      sqliteConnection(readFileSync('tests/fixtures/journal-v1.sqlite')),
    ));

  test('creating the database', () =>
    expectAllOrNothing(async (connection) => connection, migrate));

  test('a later migration', () =>
    expectAllOrNothing(
      (connection) => filled(connection).then(() => connection),
      (connection) =>
        migrate(connection, [
          ...MIGRATIONS,
          'ALTER TABLE habits ADD note TEXT',
          "UPDATE habits SET note = 'migrated'",
        ]),
    ));
});

test('the frozen version 1 database opens whole', async () => {
  const repository = repositoryOn(
    sqliteConnection(readFileSync('tests/fixtures/journal-v1.sqlite')),
  );
  expect(await repository.exportAll()).toEqual(journalV1);
  expect(await repository.dayCounts()).toEqual(countLogsByHabit(journalV1.habitLogs));
  expect(await repository.list('dreamDrafts')).toMatchObject([
    { id: '', form: { text: 'Half a dream', symbol: { tags: ['moon'], typing: 'ti' } } },
  ]);
});

test('the frozen version 2 database opens whole', async () => {
  const repository = repositoryOn(
    sqliteConnection(readFileSync('tests/fixtures/journal-v2.sqlite')),
  );
  expect(await repository.exportAll()).toEqual(journalOf(backupV2));
  expect(await repository.dayCounts()).toEqual(countLogsByHabit(backupV2.habitLogs));
  expect(await repository.settings()).toMatchObject({ lastExportAt: '2027-01-06T09:00:00+01:00' });
  expect(await repository.list('dreamDrafts')).toEqual([
    { id: 'dream-1', form: { title: 'The café' } },
  ]);
});

test('deleted and overwritten text does not stay in the file', async () => {
  const connection = sqliteConnection();
  const repository = repositoryOn(connection);
  const [deleted, rewritten, kept] = ['giraffe', 'walrus', 'heron'].map((word) =>
    aDream({ text: `${word} `.repeat(1000) }),
  );
  await repository.save({ dreams: [deleted, rewritten, kept] });
  await repository.save({ dreams: [{ ...rewritten, text: 'Short now.' }] });
  await repository.remove('dreams', deleted.id);
  const bytes = connection.bytes();
  expect(['giraffe', 'walrus', 'heron'].filter((word) => bytes.includes(word))).toEqual(['heron']);
});

test('a database from a newer release is left untouched', async () => {
  const newer = sqliteConnection(readFileSync('tests/fixtures/journal-v1.sqlite'));
  await newer.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = newer.bytes();
  await expect(repositoryOn(newer).replaceAll(aJournal())).rejects.toMatchObject({
    failure: 'newerRelease',
  });
  expect(newer.bytes().equals(before)).toBe(true);
});

test('a file that is not a database is reported, never reset', async () => {
  const connection = sqliteConnection(Buffer.from('not a database '.repeat(100)));
  await expect(repositoryOn(connection).settings()).rejects.toMatchObject({
    failure: 'damaged',
    message: 'file is not a database',
  });
  expect(connection.statements.join()).not.toMatch(/CREATE|DROP|DELETE FROM|VACUUM/);
});

test('opening is tried again after a failure', async () => {
  const connection = sqliteConnection();
  const repository = repositoryOn(connection);
  connection.failAt(1);
  await expect(repository.list('habits')).rejects.toBeInstanceOf(StorageError);
  expect(await repository.list('habits')).toEqual([]);
});

test.each([{ target: 32 }, { name: '' }, { period: 'yearly' }])(
  'the schema itself refuses %j',
  async (fields) => {
    await expect(
      repositoryOn(sqliteConnection()).save({ habits: [aHabit(fields)] }),
    ).rejects.toThrow('CHECK constraint failed');
  },
);

test.each([-1, 253, 65_282])('a version of %i is damage, not a newer release', async (version) => {
  const connection = sqliteConnection();
  await connection.execAsync(`PRAGMA user_version = ${version}`);
  await expect(repositoryOn(connection).settings()).rejects.toMatchObject({ failure: 'damaged' });
});
