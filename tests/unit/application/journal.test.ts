import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  eraseJournal,
  exportJournal,
  mergeJournal,
  previewImport,
  replaceJournal,
} from '@/application/backup';
import { beginDraft, deleteDream, discardDraft, keepDraft, saveDream } from '@/application/dreams';
import { useJournal } from '@/application/store';
import { dropOpenTasks, reassignOpenTasks, setTaskStatus } from '@/application/tasks';
import { deleteValue, saveRating, saveValue } from '@/application/values';

import { anyJournal } from '../../support/arbitraries';
import { lastToast, pressInToast, statusNow } from '../../support/observe';
import {
  aBackup,
  aDream,
  aHabit,
  aJournal,
  aRating,
  aTask,
  aValue,
  dailyLogs,
} from '../../support/records';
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
        expect(await repository.exportAll()).toEqual(journal);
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

describe('a draft', () => {
  const dream = aDream();

  test.each([
    ['Save', () => saveDream({ dream, elements: [], emotions: [] }, dream.id)],
    ['Discard', () => discardDraft(dream.id)],
    ['Delete', () => deleteDream(dream.id)],
    ['Replace', () => replaceJournal({ journal: aJournal({ dreams: [dream] }) })],
  ])('is cleared by %s, and a late autosave cannot bring it back', async (_, end) => {
    const { repository } = await startOnStandIns({ journal: { dreams: [dream] } });
    const session = beginDraft(dream.id);
    await keepDraft(session, { text: 'one' });
    await Promise.all([end(), keepDraft(session, { text: 'late' })]);
    expect(await repository.list('dreamDrafts')).toEqual([]);
  });

  test('is kept at any length and through a failed Save, and is never exported', async () => {
    const { repository, database } = await startOnStandIns({ journal: { dreams: [dream] } });
    const session = beginDraft(dream.id);
    database.isFull = true;
    expect(await saveDream({ dream, elements: [], emotions: [] }, dream.id)).toBe(false);
    database.isFull = false;
    await keepDraft(session, { text: 'z'.repeat(50_000) });
    expect((await repository.list('dreamDrafts'))[0].form.text).toHaveLength(50_000);
    expect(await repository.exportAll()).toEqual(aJournal({ dreams: [dream] }));
  });
});

describe('values and tasks', () => {
  const [health, work] = [aValue(), aValue({ name: 'Work' })];
  const task = aTask(health);
  const start = (lists) =>
    startOnStandIns({ journal: { values: [health, work], tasks: [task], ...lists } });

  test("rating again replaces that day's rating", async () => {
    const earlier = aRating(health, '2026-06-10', 3);
    const { repository } = await start({
      alignmentRatings: [aRating(health, '2026-06-09', 2), earlier],
    });
    await saveRating(aRating(health, '2026-06-10', 8));
    expect(await repository.list('alignmentRatings')).toMatchObject([
      { score: 2 },
      { id: earlier.id, score: 8 },
    ]);
  });

  test.each([
    [
      'reassigned',
      () => reassignOpenTasks(health.id, work.id),
      [{ valueId: work.id, status: 'open' }],
    ],
    ['dropped', () => dropOpenTasks(health.id), []],
  ])('a value can go once its tasks are %s', async (_, clearWay, tasksLeft) => {
    const { repository } = await start({ habits: [aHabit({ valueId: health.id })] });
    expect(await deleteValue(health.id)).toBe(false);
    await clearWay();
    expect(await deleteValue(health.id)).toBe(true);
    expect(await repository.list('tasks')).toMatchObject(tasksLeft);
    expect(useJournal.getState().habits[0].valueId).toBeUndefined();
  });

  test('a done task notes when, and reopening clears it', async () => {
    const { repository } = await start();
    await setTaskStatus(task, 'done');
    expect(await repository.list('tasks')).toMatchObject([
      { status: 'done', completedAt: '2026-06-10T09:00:00+00:00' },
    ]);
    await pressInToast('Undo');
    expect(await repository.list('tasks')).toEqual([
      { ...task, updatedAt: '2026-06-10T09:00:01+00:00' },
    ]);
  });
});
