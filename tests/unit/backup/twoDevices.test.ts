import { describe, expect, test } from 'vitest';

import { deleteWithUndo } from '@/application/deletion';
import { saveDream } from '@/application/dreams';
import { archiveHabit, moveHabit } from '@/application/habits';
import { addLog, undoLog } from '@/application/logs';
import { mergeJournal, previewBackup } from '@/application/restore';
import { useJournal } from '@/application/store';
import { saveTask, setTaskStatus } from '@/application/tasks';
import { edited } from '@/application/time';
import { saveRating } from '@/application/values';
import { services } from '@/services';

import { exported, fileOf, inIdOrder, merge } from '../../support/backups';
import { habitNow, pressInToast, statusNow } from '../../support/observe';
import {
  aDream,
  aHabit,
  aLog,
  anElement,
  anEmotion,
  aNote,
  aRating,
  aRest,
  aTask,
  aValue,
  dailyLogs,
} from '../../support/records';
import { startOnStandIns } from '../../support/standIns';

const stored = (list) => services.repository.list(list);
const edit = async (list, fields) =>
  services.repository.save({ [list]: [edited({ ...(await stored(list))[0], ...fields })] });

/** Devices that start from one export. Using one runs the app on it, a minute later, and gives its export. */
function devicesFrom(journal, count = 2) {
  let minute = 10;
  return Array.from({ length: count }, () => {
    let repository;
    return async (act = () => undefined) => {
      const at = `2026-06-10T09:${minute++}:00+00:00`;
      ({ repository } = await startOnStandIns({
        at,
        repository,
        journal: repository ? null : journal,
      }));
      await act();
      return exported();
    };
  });
}

/** Each device merges the other's file, and must then pass `check`. */
async function exchange(journal, onA, laterOnB, check, answer) {
  const [a, b] = devicesFrom(journal);
  const [fromA, fromB] = [await a(onA), await b(laterOnB)];
  const afterA = await a(async () => check(await merge(fromB, answer)));
  const afterB = await b(async () => check(await merge(fromA, answer)));
  expect(inIdOrder({ ...afterA, exportedAt: '' })).toEqual(
    inIdOrder({ ...afterB, exportedAt: '' }),
  );
}

async function mergeOwnExport(journal, act) {
  const [device] = devicesFrom(journal);
  const file = await device();
  await device(act);
  return merge(file);
}

const [value, dream, habit] = [aValue(), aDream(), aHabit()];

describe('edits to different fields both survive', () => {
  const saved = (fields, parts) => () =>
    saveDream({ dream: { ...dream, ...fields }, elements: [], emotions: [], ...parts }, dream.id);

  test("a dream's reflection and its Recurring switch", () =>
    exchange(
      { dreams: [dream] },
      saved({ reflection: 'Home' }),
      saved({ recurring: true }),
      async () =>
        expect(await stored('dreams')).toMatchObject([{ reflection: 'Home', recurring: true }]),
    ));

  test("a dream's elements and its emotions, though each save renews their ids", () => {
    const parts = (label, emotion) => ({
      elements: [anElement(dream, label)],
      emotions: [anEmotion(dream, emotion)],
    });
    const { elements: dreamElements, emotions: dreamEmotions } = parts('key', 'fear');
    return exchange(
      { dreams: [dream], dreamElements, dreamEmotions },
      saved({}, parts('moon', 'fear')),
      saved({}, parts('key', 'joy')),
      async ({ added, updated }) => {
        expect(await stored('dreamElements')).toMatchObject([{ label: 'moon' }]);
        expect(await stored('dreamEmotions')).toMatchObject([{ emotion: 'joy' }]);
        expect([added, updated]).toEqual([0, 1]);
      },
    );
  });

  test('finishing a task and editing its note', () => {
    const task = aTask(value);
    return exchange(
      { values: [value], tasks: [task] },
      () => setTaskStatus(task.id, 'done'),
      () => saveTask({ ...task, actionNote: 'Ring first' }),
      async () =>
        expect(await stored('tasks')).toMatchObject([
          { status: 'done', completedAt: '2026-06-10T09:10:00+00:00', actionNote: 'Ring first' },
        ]),
    );
  });

  test('renaming a habit, and archiving it with an Undo', () =>
    exchange(
      { habits: [habit] },
      () => edit('habits', { name: 'Sit' }),
      () => archiveHabit(habit).then(() => pressInToast('Undo')),
      () => expect(habitNow(habit.id)).toMatchObject({ name: 'Sit', archived: false }),
    ));

  test('two ratings of one value on one day', () => {
    const rate = (note) => () => saveRating(aRating(value, '2026-06-10', 5, { note }));
    return exchange({ values: [value] }, rate('Slept well'), rate('Walked'), async () =>
      expect((await stored('alignmentRatings')).map(({ note }) => note).sort()).toEqual([
        'Slept well',
        'Walked',
      ]),
    );
  });
});

describe('where both edits cannot stand, the later decides', () => {
  test("a habit's goal", () =>
    exchange(
      { habits: [habit] },
      () => edit('habits', { weekdays: ['mon'] }),
      () => edit('habits', { period: 'weekly' }),
      () =>
        expect([habitNow(habit.id).period, habitNow(habit.id).weekdays]).toEqual([
          'weekly',
          undefined,
        ]),
    ));

  test('a dream that would have neither title nor text', () =>
    exchange(
      { dreams: [dream] },
      () => edit('dreams', { text: '' }),
      () => edit('dreams', { title: '' }),
      async () => expect(await stored('dreams')).toMatchObject([{ title: '', text: dream.text }]),
    ));

  test('a rest that would end before it starts', () =>
    exchange(
      { habits: [habit], habitRests: [aRest(habit, '2026-06-01', '2026-06-20')] },
      () => edit('habitRests', { from: '2026-06-15' }),
      () => edit('habitRests', { until: '2026-06-05' }),
      async () =>
        expect(await stored('habitRests')).toMatchObject([
          { from: '2026-06-01', until: '2026-06-05' },
        ]),
    ));
});

describe('merging an earlier export of this device', () => {
  const full = {
    habits: [habit],
    habitLogs: dailyLogs(habit, '2026-06-01', 9),
    habitRests: [aRest(habit, '2026-05-01', '2026-05-02')],
    habitNotes: [aNote(habit, '2026-06-01', 'Rain')],
  };

  test('keeps the new order', async () => {
    const second = aHabit({ name: 'Run', position: 1 });
    await mergeOwnExport({ habits: [{ ...habit, position: 0 }, second] }, () =>
      moveHabit(second.id, -1),
    );
    expect(useJournal.getState().habits).toMatchObject([{ name: 'Run' }, { name: 'Meditate' }]);
  });

  test('leaves an undone log undone', async () => {
    const preview = await mergeOwnExport(full, () => undoLog(full.habitLogs[8].id));
    expect(preview).toMatchObject({ added: 0, updated: 0, removed: 0, streakChanges: [] });
    expect(await stored('habitLogs')).toEqual(full.habitLogs.slice(0, 8));
  });

  test.each(['habitRests', 'habitNotes'])('leaves removed %s removed', async (list) => {
    await mergeOwnExport(full, () => deleteWithUndo(list, full[list][0].id, ''));
    expect(await stored(list)).toEqual([]);
    expect(JSON.stringify(await exported()).includes('Rain')).toBe(list !== 'habitNotes');
  });

  test('keeps a note whose removal was undone', async () => {
    await mergeOwnExport(full, () =>
      deleteWithUndo('habitNotes', full.habitNotes[0].id, '').then(() => pressInToast('Undo')),
    );
    expect(await stored('habitNotes')).toEqual(full.habitNotes);
  });

  test('brings a deleted habit back with its logs, rests and notes, and names it', async () => {
    const preview = await mergeOwnExport(full, () => deleteWithUndo('habits', habit.id, ''));
    expect(preview.comingBack).toEqual([{ list: 'habits', count: 1, names: ['Meditate'] }]);
    expect(await exported()).toMatchObject(full);
  });
});

test('a value deleted on one side comes back with its link to a habit', () =>
  exchange(
    { values: [value], habits: [{ ...habit, valueId: value.id }] },
    () => deleteWithUndo('values', value.id, ''),
    undefined,
    () => expect(habitNow(habit.id).valueId).toBe(value.id),
  ));

describe('a day ticked on both sides', () => {
  const monthly = aHabit({ name: 'Budget', period: 'monthly', target: 2 });
  const water = aHabit({ name: 'Water', target: 8 });
  const ticks =
    ({ id }, times) =>
    async () => {
      for (let tick = 0; tick < times; tick++) await addLog(id);
    };
  const progress = async () => (await stored('habitLogs')).length;

  test.each([
    [monthly, 1, 'usual', 1, 0],
    [monthly, 1, 'add', 2, 1],
    [monthly, 2, 'usual', 2, 1],
    [water, 2, 'usual', 3, 0],
    [water, 2, 'once', 2, 0],
  ])('case %#', (ticked, timesOnB, answer, logs, streak) =>
    exchange(
      { habits: [ticked] },
      ticks(ticked, 1),
      ticks(ticked, timesOnB),
      async ({ doubleDays }) => {
        expect(doubleDays).toMatchObject([{ name: ticked.name, date: '2026-06-10' }]);
        expect([await progress(), statusNow(ticked.id).streak]).toEqual([logs, streak]);
      },
      answer,
    ),
  );

  test.each([
    ['once', 'add', 1],
    ['add', 'once', 2],
  ])('the answer %s holds in both directions', async (answer, contrary, logs) => {
    const [a, b] = devicesFrom({ habits: [monthly] });
    const [fromA, fromB] = [await a(ticks(monthly, 1)), await b(ticks(monthly, 1))];
    const answered = await a(() => merge(fromB, answer));
    for (const [device, file] of [
      [a, fromB],
      [b, answered],
      [b, fromB],
      [b, fromA],
    ]) {
      await device(async () => expect((await merge(file, contrary)).doubleDays).toEqual([]));
      expect(await progress()).toBe(logs);
    }
  });

  test('a second completion, logged before the answer arrived, still counts', async () => {
    const [a, b] = devicesFrom({ habits: [monthly] });
    await a(ticks(monthly, 1));
    const [first, second] = [await b(ticks(monthly, 1)), await b(ticks(monthly, 1))];
    await a(() => merge(first));
    expect((await merge(second)).doubleDays).toEqual([]);
    expect(await progress()).toBe(2);
  });

  test('undoing the log that was kept does not bring its twin back', async () => {
    const [a, b] = devicesFrom({ habits: [monthly] });
    await a(ticks(monthly, 1));
    const fromB = await b(ticks(monthly, 1));
    const { habitLogs } = await a(() => merge(fromB));
    await undoLog(habitLogs[0].id);
    await merge(fromB);
    expect(await progress()).toBe(0);
  });

  test('a log made while the preview is open is not missed', async () => {
    const [a, b] = devicesFrom({ habits: [monthly] });
    const fromB = await b(ticks(monthly, 1));
    await a();
    const preview = await previewBackup(fileOf(fromB));
    await addLog(monthly.id);
    await mergeJournal(preview, 'usual');
    expect(await progress()).toBe(1);
  });
});

test('the preview names each text overwritten, each streak that moves, and what Replace would lose', async () => {
  const run = aHabit({ name: 'Run' });
  const habitLogs = [...dailyLogs(habit, '2026-06-01', 9), ...dailyLogs(run, '2026-06-01', 7)];
  const [a, b] = devicesFrom({ habits: [habit, run], habitLogs, dreams: [dream] });
  const fromB = await b(async () => {
    await edit('dreams', { text: 'No boats.', reflection: 'New' });
    await undoLog(habitLogs[6].id);
    await services.repository.save({ habitRests: [aRest(run, '2026-06-08')] });
  });
  await a(() =>
    services.repository.save({ values: [value], habitLogs: [aLog(run, '2026-05-01')] }),
  );
  expect(await merge(fromB)).toMatchObject({
    isDeviceEmpty: false,
    lostByReplace: 3,
    added: 1,
    updated: 1,
    removed: 1,
    overwritten: [{ name: 'The harbour', field: 'text', before: dream.text, after: 'No boats.' }],
    streakChanges: [
      { name: 'Meditate', figure: 'current', before: { length: 9 }, after: { length: 2 } },
      { name: 'Meditate', figure: 'best', after: { length: 6 } },
      { name: 'Run', figure: 'current', before: { length: 0 }, after: { length: 7 } },
    ],
  });
});
