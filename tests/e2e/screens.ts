import { button, field, listRow, pickFile } from './app';
import { seededJournal } from '../../bench/seededJournal.mjs';
import { aBackup, aHabit, aLog } from '../support/records';

const seeded = seededJournal({ days: 400, habits: 3, today: '2026-06-10' });

/** The widest figures a row can hold: a 50-letter name, 31/31, and a streak of 100. */
const extreme = aHabit({
  id: 'extreme',
  name: 'W'.repeat(25) + 'm'.repeat(25),
  period: 'monthly',
  target: 31,
  position: -1,
  valueId: seeded.values[0].id,
  reminderTime: '07:30',
});
const monthlyLogs = Array.from({ length: 100 }, (_, back) =>
  aLog(extreme, new Date(Date.UTC(2026, 5 - back, 10)).toISOString().slice(0, 10), { count: 31 }),
);

export const fullJournal = {
  ...seeded,
  habits: [extreme, ...seeded.habits],
  habitLogs: [...monthlyLogs, ...seeded.habitLogs],
};

const press = (name) => (page) => button(page, name).click();
const valuePath = `/values/${seeded.values[0].id}`;

/** Every screen and sheet, as a path and the steps that lead on from it. */
export const SCREENS = {
  today: ['/today'],
  'add menu': ['/today', press('Add something')],
  'day log': ['/today', (page) => page.getByTestId('habit-chip-extreme').click()],
  habits: ['/habits'],
  week: ['/habits/week'],
  reorder: ['/habits', press('Reorder habits')],
  'monthly habit': ['/habits/extreme'],
  'daily habit': ['/habits/habit-1'],
  'habit menu': ['/habits/extreme', press('More actions')],
  'habit editor': ['/habits/habit-1/edit', (page) => field(page, 'Target per day').fill('9')],
  question: [
    '/habits/habit-1/edit',
    (page) => page.getByRole('radio', { name: 'Weekly' }).click(),
    press('Save'),
  ],
  dreams: ['/dreams'],
  'dream filter': ['/dreams', press('Filter dreams')],
  dream: [`/dreams/${seeded.dreams[3].id}`],
  'dream editor': [`/dreams/${seeded.dreams[3].id}/edit`],
  insights: ['/dreams/insights'],
  mood: ['/mood'],
  'mood history': ['/mood/history', (page) => page.getByRole('radio', { name: 'Month' }).click()],
  'mood log': ['/mood', (page) => listRow(page, /·/).first().click()],
  values: ['/values'],
  value: [valuePath],
  rating: [valuePath, press('Rate alignment')],
  'value editor': ['/values/new', press('Save')],
  'task editor': [`/values/tasks/${seeded.tasks.at(-1).id}`],
  settings: ['/settings'],
  'import preview': [
    '/settings',
    (page) => pickFile(page, aBackup()),
    (page) => button(page, 'Replace').waitFor(),
  ],
  erase: ['/settings', press('Erase all data')],
};

export async function show(page, [path, ...steps]) {
  await page.goto(path);
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  for (const step of steps) await step(page);
  // Lets the screen's own reads arrive.
  await page.waitForTimeout(200);
}
