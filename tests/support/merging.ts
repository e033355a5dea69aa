import { expect } from 'vitest';

import { COUNTED_LISTS } from '@/domain/backup/facts';
import { toDay } from '@/domain/calendar';
import { UTC } from '@/domain/datetime';
import { countLogsByHabit, NO_COUNTS } from '@/domain/habits/dayCounts';
import { historyOf } from '@/domain/habits/history';
import { streakChanges } from '@/domain/habits/streaks';
import { outcomeOf } from '@/domain/merge/outcome';

const viewpoint = { today: toDay('2026-06-10'), weekStart: 'mon' };

const historyIn = ({ habits, habitLogs, habitRests }, id) =>
  historyOf(
    habits.find((habit) => habit.id === id),
    countLogsByHabit(habitLogs).get(id) ?? NO_COUNTS,
    habitRests.filter(({ habitId }) => habitId === id),
    viewpoint,
  );
const lacking = (rows, others) =>
  rows.filter(({ id }) => others.every((other) => other.id !== id)).length;

/** Merges a file, expecting that its preview comes true and that a repeat changes nothing. */
export async function mergeAsPreviewed(repository, file, answer = 'usual') {
  const before = await repository.exportAll();
  const staged = await repository.stage(UTC);
  await staged.add(file);
  const plan = await staged.plan();
  const promised = outcomeOf(plan, answer, viewpoint);
  await staged.merge(answer);
  const after = await repository.exportAll();

  let lostByReplace = 0;
  for (const list of COUNTED_LISTS) {
    const { onDevice, inFile, added, removed } = promised.counts[list];
    expect([list, onDevice, inFile, added, removed]).toEqual([
      list,
      before[list].length,
      file[list].length,
      lacking(after[list], before[list]),
      lacking(before[list], after[list]),
    ]);
    lostByReplace += lacking(before[list], file[list]);
  }
  expect(plan.lostByReplace).toBe(lostByReplace);
  expect(promised.streakChanges).toEqual(
    before.habits.flatMap(({ id, name }) =>
      streakChanges(name, historyIn(before, id), historyIn(after, id)),
    ),
  );

  const repeat = await staged.plan();
  expect(outcomeOf(repeat, answer, viewpoint)).toMatchObject({ added: 0, updated: 0, removed: 0 });
  expect([repeat.doubleDays, repeat.overwritten]).toEqual([[], []]);
  await staged.merge(answer);
  expect(await repository.exportAll()).toEqual(after);
  await staged.close();
  return plan;
}
