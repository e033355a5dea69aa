import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { deleteWithUndo } from '@/application/deletion';
import { eraseJournal } from '@/application/erase';
import { archiveHabit, saveHabit } from '@/application/habits';
import { addLog } from '@/application/logs';
import { onReminderTap, syncReminders } from '@/application/reminders';
import { silenceOf } from '@/application/reminderSilence';
import { restHabits } from '@/application/rests';
import { rewriteJournal } from '@/application/rewrite';
import { switchReminders } from '@/application/settings';
import { keepTime, openJournal } from '@/application/startup';
import { useJournal } from '@/application/store';
import { toDay, toIsoDate } from '@/domain/calendar';
import { habitToForm } from '@/domain/habits/form';

import { habitNow, lastToast, pressInToast } from '../../support/observe';
import { aHabit, aJournal, aLog, aRest } from '../../support/records';
import { startOnStandIns } from '../../support/standIns';

const run = aHabit({ name: 'Run', reminderTime: '07:30' });
const read = aHabit({ name: 'Read', reminderTime: '20:00' });
const edit = (id, change) => saveHabit({ ...habitToForm(habitNow(id)), ...change }, id);

async function start(options) {
  const app = await startOnStandIns({ journal: { habits: [run, read] }, ...options });
  /** Waits for the work that the store's changes have started, without starting any. */
  const settled = () => new Promise((resolve) => setTimeout(resolve));
  await settled();
  return {
    ...app,
    settled,
    async scheduled() {
      await settled();
      return (await app.reminders.scheduled())
        .map(({ title, time, day }) =>
          [title, day && toIsoDate(day), time].filter(Boolean).join(' '),
        )
        .sort();
    },
  };
}

test("reminders are exactly the active habits' after every kind of change", async () => {
  const { scheduled, repository } = await start();
  await archiveHabit(run);
  expect(await scheduled()).toEqual(['Read 20:00']);
  await pressInToast('Undo');
  await edit(read.id, { name: 'Write', reminderTime: '22:00' });
  expect(await scheduled()).toEqual(['Run 07:30', 'Write 22:00']);
  await deleteWithUndo('habits', read.id, 'Deleted');
  expect(await scheduled()).toEqual(['Run 07:30']);
  const other = aJournal({ habits: [{ ...run, archived: true }, read] });
  await rewriteJournal(() => repository.replaceAll(other), { startsAfresh: true });
  expect(await scheduled()).toEqual(['Read 20:00']);
  await eraseJournal();
  expect(await scheduled()).toEqual([]);
});

test('the switch cancels them without clearing their times', async () => {
  const { scheduled } = await start();
  await switchReminders(false);
  expect(await scheduled()).toEqual([]);
  await switchReminders(true);
  expect(await scheduled()).toEqual(['Read 20:00', 'Run 07:30']);
});

test('without permission a new time is not saved, and a stored one waits for it', async () => {
  const { scheduled, reminders } = await start({ permission: 'denied' });
  expect(await edit(run.id, { name: 'Jog', reminderTime: '06:00' })).toBe('savedWithoutReminder');
  expect(await edit(read.id, { target: '2' })).toBe('saved');
  expect(await scheduled()).toEqual([]);
  reminders.answer = 'granted';
  await syncReminders();
  expect(await scheduled()).toEqual(['Jog 07:30', 'Read 20:00']);
});

test('a failed sync is reported until the next one works', async () => {
  const { scheduled, reminders } = await start();
  const schedule = vi.spyOn(reminders, 'schedule').mockRejectedValue(new Error('refused'));
  await edit(run.id, { name: 'Jog' });
  expect(await scheduled()).toContain('Run 07:30');
  expect(lastToast().message).toMatch(/^Couldn't update your reminders/);
  schedule.mockRestore();
  await syncReminders();
  expect(await scheduled()).toContain('Jog 07:30');
  expect(lastToast()).toBeUndefined();
});

test('they are re-armed on a change of zone, but not on every return to the app', async () => {
  const { reminders, clock } = await start();
  const schedule = vi.spyOn(reminders, 'schedule');
  keepTime();
  await syncReminders();
  expect(schedule).not.toHaveBeenCalled();
  clock.setTo('2026-06-10T09:00:00-07:00');
  keepTime();
  await syncReminders();
  expect(schedule.mock.calls.flat(2).map(({ id }) => id)).toEqual([run.id, read.id]);
});

test('resting today and tomorrow, the next ring is on the third day; a habit left out still rings', async () => {
  const { scheduled, clock } = await start();
  await restHabits([read.id], toDay('2026-06-10'), toDay('2026-06-11'));
  const triggers = await scheduled();
  expect([triggers.length, triggers[0], ...triggers.slice(-2)]).toEqual([
    31,
    'Read 2026-06-12 20:00',
    'Read 2026-07-11 20:00',
    'Run 07:30',
  ]);
  clock.setTo('2026-06-12T09:00:00+00:00');
  keepTime();
  expect(await scheduled()).toEqual(['Read 20:00', 'Run 07:30']);
});

test.each([
  [{ period: 'monthly', quietWhenDone: true }, 'Read 2026-07-01 20:00'],
  [{ period: 'weekly', target: 3, quietWhenDone: true }, 'Read 2026-06-03 20:00'],
  [{ target: 2, quietWhenDone: true }, 'Read 20:00'],
  [{ period: 'monthly' }, 'Read 20:00'],
])('%j logged on the 2nd next has "%s", until the log is undone', async (fields, next) => {
  const journal = { habits: [{ ...read, ...fields }] };
  const { scheduled } = await start({ at: '2026-06-02T09:00:00+00:00', journal });
  await addLog(read.id);
  expect((await scheduled())[0]).toBe(next);
  await pressInToast('Undo');
  expect(await scheduled()).toEqual(['Read 20:00']);
});

describe('a ring that is showing', () => {
  test.each([
    ['on time', {}, '2026-06-10T20:00Z', 1],
    ['after midnight', { reminderTime: '23:40' }, '2026-06-11T00:25Z', 1],
    ['by date', { weekdays: ['wed'], target: 20 }, '2026-06-10T20:00Z', 20],
    ['for a weekly habit', { period: 'weekly', target: 3 }, '2026-06-10T20:00Z', 1],
  ])(
    'and came %s is logged for its own day by "Done" next morning',
    async (_, fields, shownAt, count) => {
      const { reminders, clock, repository, settled } = await start({
        journal: { habits: [{ ...read, ...fields }] },
      });
      const open = vi.fn();
      onTestFinished(onReminderTap(open));
      const [{ id }] = await reminders.scheduled();
      reminders.ring(id, Date.parse(shownAt));
      clock.setTo('2026-06-11T07:00:00+00:00');
      reminders.tap(id, 'done');
      await settled();
      expect(await repository.list('habitLogs')).toMatchObject([{ date: '2026-06-10', count }]);
      expect(open).not.toHaveBeenCalled();
    },
  );

  test('is cleared by a log of its habit, and not by opening the app', async () => {
    const journal = {
      habits: [run, { ...read, target: 8 }],
      habitLogs: [aLog(read, '2026-06-10')],
    };
    const { reminders, clock, settled } = await start({ at: '2026-06-10T07:00:00+00:00', journal });
    for (const { id } of [run, read]) reminders.ring(id);
    clock.setTo('2026-06-10T21:30:00+00:00');
    await syncReminders();
    expect(await reminders.shown()).toHaveLength(2);
    await addLog(read.id);
    await settled();
    expect(await reminders.shown()).toMatchObject([{ title: 'Run' }]);
    await archiveHabit(run);
    await settled();
    expect(await reminders.shown()).toEqual([]);
  });
});

describe('ten minutes after its time, on a system that rings late', () => {
  async function startLate() {
    const app = await start({ journal: { habits: [read] } });
    app.reminders.ringsLate = true;
    app.clock.setTo('2026-06-10T20:10:00+00:00');
    return app;
  }
  const restTomorrow = () => restHabits([read.id], toDay('2026-06-11'), toDay('2026-06-11'));

  test('a cold start leaves the trigger alone, and re-arms it once the hour is over', async () => {
    const { reminders, clock, settled } = await startLate();
    const schedule = vi.spyOn(reminders, 'schedule');
    await openJournal();
    await settled();
    expect(schedule).not.toHaveBeenCalled();
    clock.setTo('2026-06-10T21:01:00+00:00');
    keepTime();
    await settled();
    expect(schedule).toHaveBeenCalledOnce();
  });

  test("a rest from tomorrow keeps tonight's ring", async () => {
    const { scheduled } = await startLate();
    await restTomorrow();
    expect((await scheduled()).slice(0, 2)).toEqual([
      'Read 2026-06-10 20:00',
      'Read 2026-06-12 20:00',
    ]);
  });

  test('a ring that has come is not repeated', async () => {
    const { scheduled, reminders } = await startLate();
    reminders.ring(read.id);
    await restTomorrow();
    expect((await scheduled())[0]).toBe('Read 2026-06-12 20:00');
  });
});

test.each([
  [undefined, {}],
  ['archived', { habits: [{ ...read, archived: true }] }],
  ['switchedOff', { settings: { remindersEnabled: false } }],
  ['resting', { habitRests: [aRest(read, '2026-06-10')] }],
  [
    'tooMany',
    {
      habits: [
        ...Array.from({ length: 64 }, (_, position) => aHabit({ reminderTime: '08:00', position })),
        read,
      ],
    },
  ],
  ['needsDevice', {}, 'unsupported'],
  ['blocked', {}, 'denied'],
])('the reason for silence can be %s', async (reason, journal, permission = 'granted') => {
  await start({ journal: { habits: [read], ...journal }, permission });
  expect(silenceOf(useJournal.getState(), read.id)).toBe(reason);
});
