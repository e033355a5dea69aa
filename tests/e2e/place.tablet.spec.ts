import {
  button,
  choice,
  expect,
  field,
  heading,
  listRow,
  openTab,
  resize,
  row,
  save,
  start,
  test,
} from './app';
import { aDream, aHabit, aMood, aTask, aValue, dailyLogs } from '../support/records';

const habitsUpTo = (length) =>
  Array.from({ length }, (_, position) => aHabit({ name: `Habit ${position}`, position }));
const detail = (page) => page.getByTestId('detail-pane');

/** How far the pane's visible page is scrolled. */
const scrollOf = (pane) =>
  pane.evaluate((root) =>
    Math.max(
      ...[...root.querySelectorAll('div')]
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .map((element) => element.scrollTop),
    ),
  );

async function scrollUntilShown(page, pane, target) {
  await pane.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
  // Waits until it stands still.
  await target.hover();
}

const topOf = async (target) => (await target.boundingBox())?.y;

test('a list and the review hold their rows through resizes and an open habit', async ({
  page,
}) => {
  const habits = habitsUpTo(30);
  const journal = { habits, habitLogs: dailyLogs(habits[0], '2026-01-01', 100) };
  await start(page, { journal, path: '/habits' });
  await button(page, 'Week: Earlier').click();
  await button(page, 'Week: Earlier').click();
  const cell = (place) => button(page, `Habit ${place}, Monday 25 May, not logged`);
  const lastRow = row(page, habits[29]);
  await scrollUntilShown(page, detail(page), cell(20));
  await scrollUntilShown(page, page.getByTestId('list-pane'), lastRow);
  const places = () => Promise.all([topOf(cell(20)), topOf(lastRow)]);
  const before = await places();

  for (const size of [
    [375, 820],
    [820, 1180],
    [844, 390],
  ]) {
    await resize(page, ...size);
    await resize(page, 1180, 820);
    await expect.poll(places, `after ${size}`).toEqual(before);
  }
  await lastRow.click();
  await button(page, 'Edit').click();
  await openTab(page, 'Habits');
  await expect.poll(places).toEqual(before);

  // Upright, the review's rows are taller, so the same offset would show others.
  const rowHeight = before[0] - (await topOf(cell(19)));
  const nearTop = 20 - Math.floor((before[0] - 160) / rowHeight);
  await resize(page, 744, 600);
  await expect(cell(nearTop)).toBeInViewport();
});

test('mood history and dream insights stay as they were left, in either layout', async ({
  page,
}) => {
  const journal = { dreams: [aDream()], moodEntries: [aMood('2026-06-10T08:00:00+00:00', 4)] };
  await start(page, { journal });
  for (const [tab, overview, option] of [
    ['Dreams', 'Dream insights', 'All time'],
    ['Mood', 'Mood history', 'Month'],
  ]) {
    await resize(page, 1180, 820);
    await openTab(page, tab);
    await choice(page, option).click();
    await resize(page, 375, 520);
    await button(page, overview).click();
    await expect(choice(page, option)).toBeChecked();
    await button(page, 'Back').click();
    await expect(choice(page, option)).toHaveCount(0);
    await resize(page, 1180, 520);
    await expect(choice(page, option)).toBeChecked();
  }
  await detail(page).hover();
  await page.mouse.wheel(0, 150);
  await expect.poll(() => scrollOf(detail(page))).toBe(150);
  await resize(page, 820, 1400);
  await resize(page, 1180, 520);
  await expect.poll(() => scrollOf(detail(page))).toBe(150);
});

test('the selected row comes into view after a link or a save, out of Archived too', async ({
  page,
}) => {
  const habits = [...habitsUpTo(80), aHabit({ name: 'Given up', archived: true })];
  const dreams = Array.from({ length: 125 }, (_, place) =>
    aDream({
      title: `Dream ${place} ${'and so on '.repeat(place % 5)}`,
      date: new Date(Date.UTC(2026, 0, -place)).toISOString().slice(0, 10),
    }),
  );
  await start(page, { journal: { habits, dreams }, path: `/habits/${habits[80].id}` });
  await expect(row(page, habits[80])).toBeInViewport({ ratio: 1 });

  await button(page, 'Edit').click();
  await page.getByTestId('list-pane').hover();
  await page.mouse.wheel(0, -10_000);
  await expect(row(page, habits[0])).toBeInViewport();
  await save(page);
  await expect(row(page, habits[80])).toBeInViewport({ ratio: 1 });

  await resize(page, 390, 844);
  await page.goto('/habits/new');
  await field(page, 'Name').fill('Stretch');
  await save(page);
  await expect(heading(page, 'Stretch')).toBeVisible();
  await button(page, 'Back').click();
  await expect(listRow(page, 'Stretch')).toBeInViewport({ ratio: 1 });

  await resize(page, 1180, 820);
  await page.goto(`/dreams/${dreams[120].id}`);
  await expect(listRow(page, 'Dream 120')).toBeInViewport({ ratio: 1 });
});

test('every way back from a task opened on Today leads to Today', async ({ page }) => {
  const value = aValue();
  const journal = { values: [value], tasks: [aTask(value, { dueDate: '2026-06-10' })] };
  await start(page, { journal, path: '/values/new' });
  await field(page, 'Name').fill('Half a value');
  await openTab(page, 'Today');
  for (const leave of [
    () => button(page, 'Back').click(),
    () => page.keyboard.press('Escape'),
    () => page.goBack(),
    () => save(page),
  ]) {
    await page.getByRole('button', { name: /^Book the dentist/ }).click();
    await expect(heading(page, 'Edit task')).toBeVisible();
    await leave();
    await expect(page).toHaveURL('/today');
  }
  await openTab(page, 'Values');
  await expect(field(page, 'Name')).toHaveValue('Half a value');
});

test('odd ids and the spans of the review reload to the same screen', async ({ page }) => {
  const habits = ['week', '../a b.c%'].map((id) => aHabit({ id, name: `Called ${id}` }));
  await start(page, { journal: { habits }, path: '/habits/month' });
  await expect(choice(page, 'Month')).toBeChecked();
  await choice(page, 'Year').click();
  await expect(page).toHaveURL('/habits/year');
  await page.reload();
  await expect(choice(page, 'Year')).toBeChecked();
  for (const habit of habits) {
    const before = page.url();
    await row(page, habit).click();
    await expect(page).not.toHaveURL(before);
    await page.reload();
    await expect(heading(page, habit.name)).toBeVisible();
  }
});

test('archiving the record being edited asks first, and "Keep editing" archives nothing', async ({
  page,
}) => {
  const habit = aHabit();
  await start(page, { journal: { habits: [habit] }, path: `/habits/${habit.id}/edit` });
  await field(page, 'Name').fill('Changed');
  for (const answer of ['Keep editing', 'Discard']) {
    await expect(page.getByRole('button', { name: /^Archived/ })).toHaveCount(0);
    await row(page, habit).click({ delay: 700 });
    await page.getByRole('menuitem', { name: 'Archive' }).click();
    await button(page, answer).click();
  }
  await expect(page.getByRole('button', { name: /^Archived/ })).toBeVisible();
  await expect(page).toHaveURL('/habits');
});
