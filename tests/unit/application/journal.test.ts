import { describe, expect, test } from 'vitest';

import { beginDraft, deleteDream, discardDraft, keepDraft, saveDream } from '@/application/dreams';
import { readRatings } from '@/application/queries/values';
import { useJournal } from '@/application/store';
import { setTaskStatus } from '@/application/tasks';
import { archiveValue, deleteValue, restoreValue, saveRating } from '@/application/values';

import { restore } from '../../support/backups';
import { lastToast, pressInToast } from '../../support/observe';
import { aBackup, aDream, aHabit, aJournal, aRating, aTask, aValue } from '../../support/records';
import { startOnStandIns } from '../../support/standIns';

describe('a draft', () => {
  const dream = aDream();

  test.each([
    ['Save', () => saveDream({ dream, elements: [], emotions: [] }, dream.id)],
    ['Discard', () => discardDraft(dream.id)],
    ['Delete', () => deleteDream(dream.id)],
    ['Replace', () => restore(aBackup({ dreams: [dream] }))],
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

  test('rating again leaves the other rating that a merge put on that day', async () => {
    const at = (hour) => ({ updatedAt: `2026-06-10T${hour}:00:00+00:00`, note: `At ${hour}` });
    const [counted, other] = ['23', '07'].map((hour) => aRating(health, '2026-06-10', 3, at(hour)));
    const { repository } = await start({ alignmentRatings: [counted, other] });
    await saveRating(aRating(health, '2026-06-10', 8));
    expect(await readRatings(repository, {})).toMatchObject([other, { id: counted.id, score: 8 }]);
  });

  test.each([
    ['reassigned', { reassignTo: work }, [{ valueId: work.id, status: 'open' }]],
    ['dropped', 'drop', []],
  ])('a value goes as its tasks are %s, and Undo takes back both', async (_, fate, tasksLeft) => {
    const { repository, database } = await start({ habits: [aHabit({ valueId: health.id })] });
    const link = () => useJournal.getState().habits[0].valueId;
    expect(await deleteValue(health)).toBe(false);
    database.isFull = true;
    expect(await deleteValue(health, fate)).toBe(false);
    expect(await repository.list('tasks')).toEqual([task]);

    database.isFull = false;
    expect(await deleteValue(health, fate)).toBe(true);
    expect([await repository.list('tasks'), link()]).toMatchObject([tasksLeft, undefined]);
    await pressInToast('Undo');
    expect([await repository.list('tasks'), link()]).toMatchObject([[task], health.id]);
  });

  test.each([
    ['archived', () => archiveValue(health), () => restoreValue(health.id)],
    ['Done', () => setTaskStatus(task.id, 'done'), () => setTaskStatus(task.id, 'open')],
  ])('a toast stops saying "%s" once that is reversed', async (word, change, reverse) => {
    await start();
    await change();
    expect(lastToast().message).toContain(word);
    await reverse();
    expect(lastToast()).toBeUndefined();
  });

  test('a done task notes when, and reopening clears it', async () => {
    const { repository } = await start();
    await setTaskStatus(task.id, 'done');
    expect(await repository.list('tasks')).toMatchObject([
      { status: 'done', completedAt: '2026-06-10T09:00:00+00:00' },
    ]);
    await pressInToast('Undo');
    expect(await repository.list('tasks')).toEqual([
      { ...task, updatedAt: '2026-06-10T09:00:01+00:00' },
    ]);
  });
});
