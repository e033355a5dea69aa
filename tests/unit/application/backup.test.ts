import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { exportJournal, mergeJournal, previewImport, replaceJournal } from '@/application/backup';
import { beginDraft, keepDraft } from '@/application/dreams';
import { eraseJournal } from '@/application/erase';
import { useJournal } from '@/application/store';
import { saveValue } from '@/application/values';

import { anyJournal } from '../../support/arbitraries';
import { lastToast, statusNow } from '../../support/observe';
import { aBackup, aDream, aHabit, aJournal, aValue, dailyLogs } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';
import { startOnStandIns } from '../../support/standIns';

const ignore = () => undefined;

async function exportAndPick({ files }) {
  await exportJournal({ x: 0, y: 0 }, ignore);
  files.toPick = files.cache.get('dream-journal-2026-06-10.json');
}
const picked = async () => (await previewImport(ignore)).preview.backup;

describe('export, import and erase', () => {
  test('any journal survives export, erase and import unchanged', () => {
    const repository = repositoryOn(sqliteConnection());
    return fc.assert(
      fc.asyncProperty(anyJournal, async (journal) => {
        await exportAndPick(await startOnStandIns({ journal, repository }));
        await eraseJournal();
        expect(await repository.exportAll()).toEqual(aJournal());
        await replaceJournal(await picked());
        expect(await repository.exportAll()).toEqual({
          ...journal,
          settings: { ...journal.settings, onboarded: true },
        });
      }),
    );
  });

  test('an edit made in the same second as the export still wins the merge', async () => {
    const app = await startOnStandIns();
    await saveValue(aValue());
    await exportAndPick(app);
    await saveValue({ ...useJournal.getState().values[0], name: 'Newer' });
    await mergeJournal(await picked());
    expect(useJournal.getState().values).toMatchObject([{ name: 'Newer' }]);
  });

  test('imported logs count at once, with no celebration', async () => {
    const habit = aHabit();
    const { files, felt } = await startOnStandIns({ at: '2026-06-11T09:00:00+00:00' });
    files.toPick = JSON.stringify(
      aBackup({ habits: [habit], habitLogs: dailyLogs(habit, '2026-06-01', 10) }),
    );
    await mergeJournal(await picked());
    expect(statusNow(habit.id).streak).toBe(10);
    expect([lastToast(), felt]).toEqual([undefined, []]);
  });

  test('when sharing fails, the file stays in the cache', async () => {
    const { files } = await startOnStandIns();
    files.canShare = false;
    expect(await exportJournal({ x: 0, y: 0 }, ignore)).toBe('sharingFailed');
    expect([...files.cache.keys()]).toEqual(['dream-journal-2026-06-10.json']);
  });

  test.each([
    [false, true],
    [true, false],
  ])('erased: %s, so the phrase is in the file: %s', async (isErased, isInFile) => {
    const phrase = 'purple giraffe';
    const connection = sqliteConnection();
    const journal = {
      dreams: [aDream({ text: `${phrase} `.repeat(600) })],
      habits: [aHabit({ name: phrase })],
      settings: { theme: 'dark' },
    };
    const app = await startOnStandIns({ journal, repository: repositoryOn(connection) });
    await keepDraft(beginDraft(''), { text: phrase });
    await exportAndPick(app);
    if (isErased) expect(await eraseJournal()).toBe('erased');
    expect([connection.bytes().includes(phrase), app.files.cache.size > 0]).toEqual([
      isInFile,
      isInFile,
    ]);
    expect(useJournal.getState()).toMatchObject({
      showsIntro: false,
      settings: { onboarded: true, theme: isErased ? 'system' : 'dark' },
    });
  });
});
