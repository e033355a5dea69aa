import * as fc from 'fast-check';

import { expect, exported, resize, start, test, withTimeHeld } from './app';
import { letTimePass, tapTwiceAt } from './fingers';
import { aDream, aHabit, aMood, aTask, aValue, dailyLogs } from '../support/records';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const STEPS = 50;
const TODAY = '2026-06-10';
const SIZES = [
  [390, 844],
  [844, 390],
  [820, 1180],
  [1180, 820],
];

const habits = [aHabit(), aHabit({ name: 'Water', target: 8 }), aHabit({ name: 'Read' })];
const health = aValue();
const journal = {
  habits,
  habitLogs: habits.flatMap((habit) => dailyLogs(habit, '2026-06-03', 6)),
  dreams: [aDream()],
  moodEntries: [aMood(`${TODAY}T08:00:00+00:00`, 4)],
  values: [health],
  tasks: [...'ABCDEFGHIJKL'].map((title) => aTask(health, { title, dueDate: TODAY })),
};

/** What the user means by each control that it knows. It opens questions, but never says yes. */
const MOVES = [
  [/^tab Today$/],
  [/^tab Habits$/],
  [/^tab (Dreams|Mood|Values)$/],
  [/^button (Back|Cancel|Close|Keep editing|Dismiss message)$/],
  [/^button (Edit|Save|Review|Add something)$/],
  [/^button More actions$/],
  [/^menuitem Delete$/],
  [/^button Drop the tasks?$/],
  [/^button (The harbour|Health), /],
  [/^habit-row button \w+, \d/],
  [/^habit-chip button (\w+), /, (asked, name) => (asked.logs[`${name} ${TODAY}`] ??= 1)],
  [
    /^button (Meditate|Water|Read), \w+day\D+(\d+)/,
    (asked, name, day) => (asked.logs[`${name} 2026-06-${day.padStart(2, '0')}`] ??= 1),
  ],
  [/^button Mark done: (\w+)$/, (asked, title) => asked.done.add(title)],
];

/** Runs in the page. Lists the controls that a finger can reach, each with its middle. */
function controlsInReach() {
  return [...document.querySelectorAll('[role][aria-label]:not([aria-disabled])')].flatMap(
    (control) => {
      const box = control.getBoundingClientRect();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      const owner = control.closest('[data-testid^="habit-"]')?.dataset.testid.match(/^\w+-\w+/);
      const name = [owner, control.role, control.ariaLabel].filter(Boolean).join(' ');
      return control.contains(document.elementFromPoint(x, y)) ? [{ name, x, y }] : [];
    },
  );
}

function countsIn({ habitLogs }) {
  const counts = {};
  for (const { habitId, date, count } of habitLogs) {
    const key = `${habits.find(({ id }) => id === habitId).name} ${date}`;
    counts[key] = (counts[key] ?? 0) + count;
  }
  return counts;
}

test.use({ hasTouch: true });

test(`a random user who taps twice and resizes loses and logs nothing unasked (seed ${SEED})`, async ({
  page,
}) => {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: STEPS * 5 });
  const pick = (choices) => choices[dice.pop() % choices.length];
  const asked = { logs: countsIn(journal), done: new Set() };
  const trail = [];
  const timesMade = ([pattern]) => trail.filter((name) => pattern.test(name)).length;

  await start(page, { journal });
  await withTimeHeld(page, async () => {
    for (let step = 0; step < STEPS; step++) {
      if (step % 6 === 5) await resize(page, ...pick(SIZES));
      await letTimePass(page, 420);
      const controls = await page.evaluate(controlsInReach);
      const fitting = ([pattern]) => controls.filter(({ name }) => pattern.test(name));
      const possible = MOVES.filter((known) => fitting(known).length > 0);
      if (possible.length === 0) {
        await page.keyboard.press('Escape');
        continue;
      }
      // Leaning towards the moves made least, a short run still gets everywhere.
      const move = pick(possible.sort((a, b) => timesMade(a) - timesMade(b)).slice(0, 2));
      const [pattern, note] = move;
      const control = pick(fitting(move));
      trail.push(control.name);
      note?.(asked, ...pattern.exec(control.name).slice(1));
      await tapTwiceAt(page, control, pick([60, 140, 280]));
    }
  });

  const file = await exported(page);
  const story = trail.join('\n');
  expect(countsIn(file), story).toEqual(asked.logs);
  for (const list of ['habits', 'dreams', 'moodEntries', 'values', 'tasks'])
    expect(file[list], story).toHaveLength(journal[list].length);
  expect(
    [...file.habits, ...file.values].filter(({ archived }) => archived),
    story,
  ).toEqual([]);
  for (const { title, status } of file.tasks)
    expect(status, story).toBe(asked.done.has(title) ? 'done' : 'open');
});
