import {
  button,
  chip,
  chooseFromMenu,
  dialog,
  expect,
  exported,
  field,
  row,
  save,
  start,
  test,
  withTimeHeld,
} from './app';
import { aHabit, aLog, aNote, dailyLogs } from '../support/records';

const meditate = aHabit({ createdAt: '2026-05-13T08:00:00+00:00' });
const read = aHabit({ name: 'Read', target: 20, unit: 'pages' });

const longPress = (control) => control.click({ delay: 700 });
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();
const toggle = (page, name) => page.getByRole('switch', { name }).click();
const close = (page) => button(dialog(page), 'Close').click();
const date = (page, name) => dialog(page).getByLabel(name, { exact: true });

test('twenty pages take two gestures, and any amount is one log within the cap', async ({
  page,
}) => {
  await start(page, { journal: { habits: [read] } });
  await longPress(chip(page, read));
  await button(page, 'Add 20 pages').click();
  await expect(dialog(page)).toContainText('20/20 pages');
  await expect(button(page, 'Add')).toBeDisabled();

  await button(page, 'Previous day').click();
  await field(page, 'Amount').fill('2.5');
  await expect(dialog(page).getByRole('alert')).toHaveText('Enter a whole number from 1 to 20.');
  await field(page, 'Amount').fill('11');
  await button(page, 'Increase').click();
  await button(page, 'Add 12 pages').dblclick();
  await expect(dialog(page)).toContainText('8 more meets the target.');
  await field(page, 'Amount').fill('50');
  await button(page, 'Add 8 pages').click();
  await expect(dialog(page)).toContainText('20/20 pages that day');
  expect((await exported(page)).habitLogs.map(({ count }) => count).sort()).toEqual([12, 20, 8]);
});

test('a note outlasts stepping and closing, is never cut, and comes back by Undo', async ({
  page,
}) => {
  const habitNotes = ['From the phone', 'From the tablet'].map((text) =>
    aNote(read, '2026-06-09', text),
  );
  await start(page, { journal: { habits: [read], habitNotes }, path: `/habits/${read.id}` });
  const note = field(page, 'Note');
  await button(page, 'Add a note').click();
  await note.fill('Fell asleep');
  await button(page, 'Previous day').click();
  await expect(note).toHaveValue('From the phone');
  await expect(field(page, 'Note 2')).toHaveValue('From the tablet');

  await withTimeHeld(page, async () => {
    await note.fill('');
    await button(page, 'Next day').click();
    await expect(page.getByTestId('toast')).toContainText('Note removed');
    await button(page, 'Undo').click();
  });
  await expect(note).toHaveValue('Fell asleep');
  await note.fill('n'.repeat(1001));
  await expect(dialog(page).getByRole('alert')).toContainText('at most 1,000 characters');
  await close(page);
  await button(page, 'Keep editing').click();
  await note.fill('Fell asleep in');
  await note.pressSequentially(' chapter four');
  await page.keyboard.press('Escape');
  await expect(dialog(page)).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Today.*chapter four$/ })).toBeVisible();
  expect((await exported(page)).habitNotes.map(({ text }) => text).sort()).toEqual([
    'Fell asleep in chapter four',
    'From the phone',
    'From the tablet',
  ]);
});

test('a week of illness is rested afterwards, and the rest can be split, changed and removed', async ({
  page,
}) => {
  await start(page, {
    journal: { habits: [meditate, read], habitLogs: dailyLogs(meditate, '2026-05-13', 21) },
    path: `/habits/${meditate.id}`,
  });
  const streak = page.getByTestId('streak-current');
  await chooseFromMenu(page, 'Take a break');
  await date(page, 'To').fill('2026-06-09');
  await button(page, 'Rest 1 habit').click();
  await expect(dialog(page).getByRole('alert')).toBeVisible();
  await date(page, 'From').fill('2026-06-03');
  await button(page, 'Rest 1 habit for 7 days').click();
  await expect(streak).toHaveText(/^21 days/);
  await expect(page.getByTestId('completion-rate')).toHaveText(/^100%/);
  await expect(page.getByText('A tick today makes it 22 days')).toBeVisible();

  await button(page, "Open the day's log").click();
  await button(page, 'Previous day').click();
  await toggle(page, 'Rest day');
  await expect(streak).toHaveText(/^0 days/);
  await toggle(page, 'Rest day');
  await close(page);

  await page.getByRole('button', { name: /, 7 days$/ }).click();
  await toggle(page, 'Until I resume');
  await save(page);
  await button(page, 'Resume').click();
  await page.getByRole('button', { name: /, 7 days$/ }).click();
  await withTimeHeld(page, async () => {
    await button(page, 'Remove rest').click();
    await expect(streak).toHaveText(/^0 days/);
    await button(page, 'Undo').click();
  });
  await button(page, 'Log today').click();
  await expect(streak).toHaveText(/^22 days/);
});

test('five habits rest for nine days through one sheet, and resume together', async ({ page }) => {
  const away = ['Gym', 'Swim', 'Piano', 'Floss', 'Tidy'].map((name) => aHabit({ name }));
  await start(page, { journal: { habits: [meditate, ...away] }, path: '/habits' });
  const resting = page.getByTestId(/^habit-row/).filter({ hasText: /Resting to .*18/ });
  await button(page, 'Take a break').click();
  await expect(button(page, 'Choose a habit to rest')).toBeDisabled();
  await button(page, 'Select all').click();
  await tick(page, 'Meditate');
  await date(page, 'To').fill('2026-06-18');
  await button(page, 'Rest 5 habits for 9 days').click();
  await expect(resting).toHaveCount(5);
  await expect(row(page, meditate)).toContainText('0/1 today');

  await button(page, 'Take a break').click();
  await button(page, 'Resume 5 habits').click();
  await expect(resting).toHaveCount(0);
});

test('new weekdays, in week-start order, keep the past, and a day off can be logged and undone', async ({
  page,
}) => {
  const habitLogs = [aLog(meditate, '2026-06-09'), aLog(meditate, '2026-06-10')];
  await start(page, {
    journal: { habits: [meditate], habitLogs, settings: { weekStart: 'sun' } },
    path: `/habits/${meditate.id}/edit`,
  });
  const days = page.getByRole('checkbox');
  await expect(days).toHaveText(['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']);
  for (const day of await days.all()) await day.click();
  await save(page);
  await expect(page.getByRole('alert')).toContainText('at least one');
  await tick(page, 'Friday');
  await expect(page.getByText(/^The new days start on Thursday/)).toBeVisible();
  await save(page);
  await expect(page.getByText('Done for today · the new days start tomorrow')).toBeVisible();

  await page.clock.fastForward('24:00:00');
  await expect(page.getByTestId('detail-pane').getByText('Next on Friday')).toBeVisible();
  await button(page, 'Log today').click();
  await expect(page.getByTestId('streak-current')).toHaveText(/^3 days/);
  await button(page, "Open the day's log").click();
  await page.getByRole('button', { name: /^Undo: Logged at/ }).click();
  await expect(page.getByTestId('streak-current')).toHaveText(/^2 days/);
});
