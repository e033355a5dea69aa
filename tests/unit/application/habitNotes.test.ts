import { expect, test, vi } from 'vitest';

import { keepNote } from '@/application/habitNotes';

import { aHabit, aNote } from '../../support/records';
import { startOnStandIns } from '../../support/standIns';

const habit = aHabit();
const note = aNote(habit, '2026-06-09', 'Tired');
const typing = (text) => keepNote({ ...note, text });

async function start() {
  const app = await startOnStandIns({ journal: { habits: [habit], habitNotes: [note] } });
  return { ...app, stored: () => app.repository.list('habitNotes') };
}

test('fast keys share one write, which holds the last of them and is stamped as an edit', async () => {
  const { repository, stored } = await start();
  const save = vi.spyOn(repository, 'save');
  await Promise.all(['Tired,', 'Tired, b', 'Tired, but glad '].map(typing));
  expect(save.mock.calls.filter(([rows]) => rows.habitNotes)).toHaveLength(1);
  expect(await stored()).toMatchObject([
    { id: note.id, text: 'Tired, but glad', updatedAt: expect.stringMatching(/^2026-06-10/) },
  ]);
});

test('a note over the limit is refused whole, and a blank one is removed', async () => {
  const { stored } = await start();
  expect(await typing('n'.repeat(1001))).toBe(false);
  expect(await stored()).toEqual([note]);
  expect(await typing(' \n')).toBe(true);
  expect(await stored()).toEqual([]);
});
