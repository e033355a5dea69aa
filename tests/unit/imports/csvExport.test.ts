import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { expect, test } from 'vitest';

import { csvFile } from '@/application/csvExport';

import { addDays } from '../../support/plainHabitRules';
import { aHabit, aLog, aNote, aRest } from '../../support/records';
import { startOnStandIns } from '../../support/standIns';
import { movedIn, storedHabits } from '../../support/trackers';

async function csvOf(journal) {
  await startOnStandIns({ journal });
  let text = '';
  await csvFile().write((piece) => (text += piece));
  return text;
}

test('a row for each habit and day that has anything', async () => {
  const read = aHabit({ name: '=SUM(A1)', target: 20, unit: 'pages' });
  const text = await csvOf({
    habits: [read],
    habitLogs: [aLog(read, '2026-06-01', { count: 12 }), aLog(read, '2026-06-01', { count: 8 })],
    habitNotes: [aNote(read, '2026-06-03', 'Tired;=1+1')],
    habitRests: [aRest(read, '2026-06-09')],
  });
  expect(text.split('\r\n')).toEqual([
    '\ufeffdate,habit,count,rest,note,period,target,unit',
    `2026-06-01,"'=SUM(A1)",20,,,daily,20,pages`,
    `2026-06-03,"'=SUM(A1)",0,,"Tired;=1+1",daily,20,pages`,
    `2026-06-09,"'=SUM(A1)",0,yes,,daily,20,pages`,
    `2026-06-10,"'=SUM(A1)",0,until resumed,,daily,20,pages`,
    '',
  ]);
});

test('two habits of one name stay two', async () => {
  const habits = [aHabit({ name: 'Read' }), aHabit({ name: 'read' })];
  const text = await csvOf({ habits, habitLogs: habits.map((habit) => aLog(habit, '2026-06-01')) });
  expect(Object.keys(await movedIn(text))).toEqual(['Read', 'read']);
  await startOnStandIns();
  expect(Object.keys(await movedIn(text)).sort()).toEqual(['Read', 'read (2)']);
});

const awkward = (maxLength) =>
  fc
    .string({ unit: fc.constantFrom(...`=+-@'",;|\t\n x1é🌳`), minLength: 1, maxLength })
    .filter((text) => text.trim());
const anyWord = (maxLength) => awkward(maxLength).map((text) => text.trim());
const anyDate = fc.nat(40).map((back) => addDays('2026-06-10', -back));
const anyHistory = fc.record({
  habit: fc.record({
    name: anyWord(8),
    unit: fc.option(anyWord(5), { nil: undefined }),
    period: fc.constantFrom('daily', 'weekly', 'monthly'),
    target: fc.integer({ min: 1, max: 31 }),
  }),
  logs: fc.array(fc.tuple(anyDate, fc.integer({ min: 1, max: 5000 })), { minLength: 1 }),
  notes: fc.uniqueArray(fc.tuple(anyDate, awkward(12)), { selector: ([date]) => date }),
  rests: fc.subarray([['2026-05-02', '2026-05-20'], ['2026-06-08', '2026-06-14'], ['2026-06-20']]),
});

test('no cell runs as a formula, and an empty journal gets the same habits back', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(anyHistory, {
        minLength: 1,
        maxLength: 3,
        selector: ({ habit }) => habit.name.replace(/\s+/g, ' '),
      }),
      async (histories) => {
        const habits = histories.map(({ habit }) => aHabit(habit));
        const each = (part, make) =>
          histories.flatMap((history, place) =>
            history[part].map((fields) => make(habits[place], ...fields)),
          );
        const text = await csvOf({
          habits,
          habitLogs: each('logs', (habit, date, count) => aLog(habit, date, { count })),
          habitNotes: each('notes', aNote),
          habitRests: each('rests', aRest),
        });
        expect(
          parse(text, { delimiter: ',' })
            .data.flat()
            .filter((cell) => /^(\t|\s*[=+\-@])/.test(cell)),
        ).toEqual([]);

        const before = await storedHabits();
        expect(await movedIn(text)).toEqual(before);
        await startOnStandIns();
        expect(await movedIn(text)).toEqual(before);
      },
    ),
    { numRuns: 40 },
  ));
