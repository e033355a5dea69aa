import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { eraseJournal } from '@/application/erase';
import { sendBackup } from '@/application/exporting';
import { changeSettings } from '@/application/settings';
import { useJournal } from '@/application/store';
import { useToasts } from '@/application/toasts';
import { toDay } from '@/domain/calendar';
import { aroundDifference } from '@/domain/difference';
import { exportOverdueSince } from '@/domain/exportReminder';

import { aHabit, aJournal, aLog } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';
import { startOnStandIns } from '../../support/standIns';

const share = () => sendBackup({ x: 0, y: 0 }, () => undefined);
const settings = () => useJournal.getState().settings;

describe('the marks of an export', () => {
  test('the first change to a record is remembered until a whole file is handed over', async () => {
    const { repository, files } = await startOnStandIns();
    await changeSettings({ theme: 'dark' });
    expect(settings().unexportedSince).toBeUndefined();
    await repository.save({ habits: [aHabit()] });

    files.canShare = false;
    expect(await share()).toBe('sharingFailed');
    expect([...files.cache.keys()]).toEqual(['dream-journal-2026-06-10.json']);
    expect([settings().unexportedSince, settings().lastExportAt]).toEqual([
      '2026-06-10',
      undefined,
    ]);

    files.canShare = true;
    expect(await share()).toBe('sent');
    const { unexportedSince, lastExportAt } = await repository.settings();
    expect([unexportedSince, lastExportAt]).toEqual([undefined, '2026-06-10T09:00:00+00:00']);
  });

  test('a mark that cannot be written does not say that saving failed', async () => {
    const { repository } = await startOnStandIns();
    vi.spyOn(repository, 'save').mockRejectedValue(new Error('database or disk is full'));
    expect(await share()).toBe('sent');
    expect(useToasts.getState().toasts).toEqual([]);
  });

  test.each([
    [undefined, undefined, false],
    ['2026-05-12', undefined, false],
    ['2026-05-11', undefined, true],
    ['2026-01-01', '2026-05-12', false],
    ['2026-01-01', '2026-05-11', true],
    ['2026-01-01', '2036-01-01', true],
  ])(
    'changed on %s and put off on %s: offered on 10 June is %s',
    (unexportedSince, exportPutOffOn, isOffered) => {
      expect(exportOverdueSince({ unexportedSince, exportPutOffOn }, toDay('2026-06-10'))).toBe(
        isOffered ? toDay(unexportedSince) : undefined,
      );
    },
  );
});

describe('the cause of a failure', () => {
  test.each([
    ['write failed: ENOSPC (No space left on device)', 'full'],
    ['You can’t save the file “a.json” because the volume “User” is out of space.', 'full'],
    ['The file couldn’t be saved because there isn’t enough space.', 'full'],
    ['Permission denied', 'writingFailed'],
  ])('an export that meets "%s" is %s', async (message, result) => {
    const { files } = await startOnStandIns();
    vi.spyOn(files, 'send').mockRejectedValue(new Error(message));
    expect(await share()).toBe(result);
  });

  test('SQLite running out of room is full storage', async () => {
    const connection = sqliteConnection();
    const repository = repositoryOn(connection);
    await repository.replaceAll(aJournal());
    await connection.execAsync('PRAGMA max_page_count = 1');
    const habits = Array.from({ length: 500 }, () => aHabit());
    await expect(repository.save({ habits })).rejects.toMatchObject({ failure: 'full' });
  });

  test('broken JSON in a row is damage', async () => {
    const connection = sqliteConnection();
    const repository = repositoryOn(connection);
    const habit = aHabit();
    await repository.replaceAll(
      aJournal({ habits: [habit], habitLogs: [aLog(habit, '2026-06-01')] }),
    );
    await connection.execAsync("UPDATE dayCounts SET counts = replace(counts, ',', '(')");
    await expect(repository.dayCounts()).rejects.toMatchObject({ failure: 'damaged' });
  });

  test('a bad header is damage, and Erase then starts an empty journal without the intro', async () => {
    const connection = sqliteConnection(new Uint8Array(4096).fill(7));
    const { journalFile, files } = await startOnStandIns({
      repository: repositoryOn(connection),
      journal: null,
    });
    expect(useJournal.getState()).toMatchObject({
      isDamaged: true,
      openError: { failure: 'damaged' },
    });
    expect(await share()).toBe('tooDamaged');

    files.cache.set('earlier.json', '{}');
    journalFile.deleteAll = async () => Object.assign(connection, sqliteConnection());
    expect(await eraseJournal()).toBe('erased');
    expect(useJournal.getState()).toMatchObject({
      isLoaded: true,
      isDamaged: false,
      showsIntro: false,
    });
    expect(files.cache.size).toBe(0);
  });
});

test('shortened versions of an overwritten text still differ, and cut no character in half', () => {
  const text = (maxLength) => fc.string({ unit: 'grapheme', maxLength, size: 'max' });
  fc.assert(
    fc.property(text(400), text(200), text(200), (shared, one, other) => {
      const excerpts = aroundDifference(shared + one, shared + other);
      expect(excerpts[0] === excerpts[1]).toBe(one === other);
      for (const excerpt of excerpts)
        expect([excerpt.isWellFormed(), [...excerpt].length <= 122]).toEqual([true, true]);
    }),
  );
});
