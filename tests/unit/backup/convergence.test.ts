import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { stampAt, UTC } from '@/domain/datetime';
import { createRepository } from '@/services/repository/createRepository';
import { createMemoryDatabase } from '@/services/repository/memoryDatabase';

import { inIdOrder } from '../../support/backups';
import { mergeAsPreviewed } from '../../support/merging';
import {
  aDream,
  aHabit,
  aJournal,
  aLog,
  anElement,
  aNote,
  aRest,
  aTask,
  aValue,
} from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';

const [habit, dream, value] = [aHabit(), aDream(), aValue()];
const start = aJournal({
  habits: [habit],
  dreams: [dream],
  values: [value],
  tasks: [aTask(value)],
  habitNotes: [aNote(habit, '2026-06-01', 'Rain')],
  habitRests: [aRest(habit, '2026-06-08', '2026-06-08')],
});
const TEXTS = [
  ['habits', 'name'],
  ['habits', 'unit'],
  ['dreams', 'text'],
  ['dreams', 'reflection'],
  ['dreamElements', 'label'],
  ['tasks', 'title'],
  ['tasks', 'obstacle'],
  ['habitNotes', 'text'],
];

const anyStep = (devices) =>
  fc.record({
    kind: fc.constantFrom(
      'edit',
      'edit',
      'tick',
      'tick',
      'tick',
      'merge',
      'merge',
      'merge',
      'remove',
    ),
    device: fc.nat(devices - 1),
    choice: fc.nat(839),
    date: fc.constantFrom('2026-06-08', '2026-06-09'),
    answer: fc.constantFrom('usual', 'once', 'add'),
  });

async function play(devices, steps) {
  for (const device of devices) await device.replaceAll(start);
  const files = [start];
  const [lastTexts, ticked, undoneDates, removedIds] = [new Map(), new Set(), new Set(), []];

  for (const [turn, { kind, device: which, choice, date, answer }] of steps.entries()) {
    const device = devices[which];
    const oneOf = (items) => items[choice % items.length];
    // Each device writes its stamps in a zone of its own.
    const updatedAt = stampAt(Date.UTC(2026, 5, 10, 12, turn), () => 300 - which * 330);
    if (kind === 'edit') {
      const [[list, field], text] = [oneOf(TEXTS), `text ${turn}`];
      lastTexts.set(oneOf(TEXTS), text);
      const isPart = list === 'dreamElements';
      const [record] = await device.list(isPart ? 'dreams' : list);
      if (isPart)
        await device.save(
          { dreams: [{ ...record, updatedAt }], [list]: [anElement(dream, text)] },
          { [list]: {} },
        );
      else await device.save({ [list]: [{ ...record, [field]: text, updatedAt }] });
    } else if (kind === 'tick') {
      ticked.add(date);
      await device.save({
        habitLogs: [aLog(habit, date, { count: oneOf([1, 1, 2]), createdAt: updatedAt })],
      });
    } else if (kind === 'remove') {
      const list = choice % 5 === 0 ? 'habitRests' : 'habitLogs';
      const record = oneOf(await device.list(list));
      if (!record) continue;
      await device.remove(list, record.id);
      removedIds.push(record.id);
      undoneDates.add(record.date);
    } else {
      await mergeAsPreviewed(device, oneOf(files.slice(-6)), answer);
    }
    files.push(await device.exportAll());
  }

  const [hub, ...others] = devices;
  for (const other of others) await mergeAsPreviewed(hub, await other.exportAll());
  const result = await hub.exportAll();
  for (const other of others) {
    expect((await mergeAsPreviewed(other, result)).doubleDays).toEqual([]);
    expect(inIdOrder(await other.exportAll())).toEqual(inIdOrder(result));
  }
  for (const [[list, field], text] of lastTexts)
    expect(result[list]).toMatchObject([{ [field]: text }]);
  for (const date of ticked) {
    if (!undoneDates.has(date)) expect(result.habitLogs.map((log) => log.date)).toContain(date);
  }
  for (const { id } of [...result.habitLogs, ...result.habitRests])
    expect(removedIds).not.toContain(id);
  await hub.mergeById(files[Math.floor(files.length / 2)], UTC);
  expect(await hub.exportAll()).toEqual(result);
}

const inMemory = () => createRepository(createMemoryDatabase());
const onSqlite = () => repositoryOn(sqliteConnection());

test.each([
  [2, 'in memory', inMemory, 25],
  [3, 'in memory', inMemory, 40],
  [3, 'on SQLite', onSqlite, 3],
])(
  '%i devices %s converge and lose no edit or day, in any order of merges',
  (count, _, create, numRuns) => {
    const devices = Array.from({ length: count }, create);
    const anySteps = fc.array(anyStep(count), { minLength: 8, maxLength: 30, size: 'max' });
    return fc.assert(
      fc.asyncProperty(anySteps, (steps) => play(devices, steps)),
      { numRuns },
    );
  },
);
