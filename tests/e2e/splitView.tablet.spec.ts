import {
  button,
  chip,
  chooseFromMenu,
  dialog,
  expect,
  exported,
  field,
  heading,
  importFile,
  listRow,
  openTab,
  resize,
  row,
  save,
  start,
  test,
  withTimeHeld,
} from './app';
import { SIZES } from './sizes';
import { aBackup, aDream, aHabit, aValue, dailyLogs } from '../support/records';

const habits = Array.from({ length: 30 }, (_, place) => aHabit({ name: `Habit ${place}` }));
const [first, second] = habits;
const journal = {
  habits,
  habitLogs: dailyLogs(first, '2026-01-01', 100),
  dreams: [aDream()],
  values: [aValue()],
};

const scrollOf = (page, pane) =>
  page
    .getByTestId(pane)
    .evaluate((root) =>
      Math.max(...[...root.querySelectorAll('div')].map((element) => element.scrollTop)),
    );

test('the list sits beside its record, and a log in one pane shows in the other', async ({
  page,
}) => {
  await start(page, { journal, path: '/habits' });
  await button(page, 'Habit 0, Tuesday 9 June, not logged').click();
  await expect(row(page, first)).toContainText('1 day');
  await button(page, 'Habit 0, Tuesday 9 June, logged once').click();
  await expect(dialog(page)).toContainText('Yesterday, 9 June');
  await page.keyboard.press('Escape');
  await button(page, 'Week: Earlier').click();
  await expect(button(page, 'Habit 0, Monday 1 June, not logged')).toBeVisible();

  await row(page, first).click();
  await expect(listRow(page, 'Habit 0')).toHaveAttribute('aria-current', 'true');
  await button(page, 'Log Habit 0').click();
  await expect(page.getByTestId('streak-current')).toHaveText(/^2 days/);
  const [list, detail] = await Promise.all(
    ['list-pane', 'detail-pane'].map((pane) => page.getByTestId(pane).boundingBox()),
  );
  expect([list.x, list.width, detail.x]).toEqual([88, 350, 438]);

  await button(page, 'Review').click();
  await expect(heading(page, 'Last week')).toBeVisible();
  await row(page, second).click();
  await chooseFromMenu(page, 'Archive');
  await expect(heading(page, 'Last week')).toBeVisible();
});

test('resizing keeps the tab, selection, scroll positions and an open sheet', async ({ page }) => {
  await start(page, { journal, path: `/habits/${first.id}` });
  for (const [pane, distance] of [
    ['list-pane', 400],
    ['detail-pane', 120],
  ]) {
    await page.getByTestId(pane).hover();
    await page.mouse.wheel(0, distance);
    await expect.poll(() => scrollOf(page, pane)).toBe(distance);
  }
  await page.getByRole('button', { name: /^Calendar, / }).press('Enter');
  await button(page, 'Previous day').click();

  for (const [width, height] of [...SIZES, [375, 1024], [1180, 820]]) {
    await resize(page, width, height);
    await expect(dialog(page)).toContainText('Yesterday, 9 June');
    await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('list-pane')).toBeVisible({
      visible: width >= 720 && height >= 500,
    });
  }
  await button(page, 'Close').click();
  await expect(page).toHaveURL(`/habits/${first.id}`);
  expect(await scrollOf(page, 'list-pane')).toBe(400);
  expect(await scrollOf(page, 'detail-pane')).toBe(120);

  await resize(page, 390, 844);
  await button(page, 'Back').click();
  await expect(page.getByTestId('list-pane')).toBeVisible();
  expect(await scrollOf(page, 'list-pane')).toBe(400);
});

test('typed text survives rotation and a change of tab, and saves one record', async ({ page }) => {
  await resize(page, 1280, 800);
  await start(page, { journal, path: '/dreams' });
  await listRow(page, 'The harbour').click();
  await openTab(page, 'Habits');
  await button(page, 'Add habit').click();
  await field(page, 'Name').fill('Stretch');
  for (const [width, height] of [[800, 1280], [400, 800], ...SIZES, [1280, 800]]) {
    await resize(page, width, height);
    await expect(field(page, 'Name')).toHaveValue('Stretch');
    await expect(field(page, 'Name')).toBeFocused();
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  }
  await openTab(page, 'Dreams');
  await expect(heading(page, 'The harbour')).toBeVisible();
  await openTab(page, 'Habits');
  await field(page, 'Name').press('Enter');
  await expect(heading(page, 'Stretch')).toBeVisible();
  expect((await exported(page)).habits.filter(({ name }) => name === 'Stretch')).toHaveLength(1);
});

test('every way out of a changed form asks first', async ({ page }) => {
  await start(page, { journal, path: '/habits' });
  await row(page, first).click();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Changed');

  const waysOut = [
    () => button(page, 'Back').click(),
    () => row(page, second).click(),
    () => row(page, first).click(),
    () => page.keyboard.press('Escape'),
    () => openTab(page, 'Habits'),
    () => button(page, 'Add habit').click(),
    () => button(page, 'Review').click(),
    () => page.evaluate(() => history.back()),
  ];
  for (const leave of waysOut) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Name')).toHaveValue('Changed');
  }
  await row(page, second).click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Habit 1')).toBeVisible();
  await expect(row(page, first)).toContainText('Habit 0');
});

test('a changed sheet asks too', async ({ page }) => {
  await start(page);
  await button(page, 'Log mood').click();
  await field(page, 'Note').fill('Half a thought');
  await page.keyboard.press('Escape');
  await expect(heading(page, 'Discard your changes?')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(field(page, 'Note')).toHaveValue('Half a thought');
});

test('a toast never covers the "+", where its Undo would be hit by mistake', async ({ page }) => {
  await start(page, { journal });
  await withTimeHeld(page, async () => {
    await chip(page, first).click();
    await page.getByTestId('toast').waitFor();
    await page.clock.runFor(1000);
    await expect(page.getByTestId('toast')).toHaveCSS('opacity', '1');
    for (const [width, height] of SIZES) {
      await resize(page, width, height);
      const toast = await page.getByTestId('toast').boundingBox();
      const add = await button(page, 'Add something').boundingBox();
      const isApart = (start, size) =>
        toast[start] + toast[size] <= add[start] || add[start] + add[size] <= toast[start];
      expect(isApart('x', 'width') || isApart('y', 'height'), `${width}×${height}`).toBe(true);
    }
  });
});

test("a phone's header shows the longest name whole, and a wider window puts it back", async ({
  page,
}) => {
  const habit = aHabit({ name: 'Practise the Bach partita slowly, with a metronome' });
  await start(page, { journal: { habits: [habit] }, path: `/habits/${habit.id}` });
  const title = heading(page, habit.name);
  for (const [width, height, isUnder] of [
    [320, 568, true],
    [1180, 400, false],
  ]) {
    await resize(page, width, height);
    await expect.poll(async () => (await title.boundingBox())?.y > 44).toBe(isUnder);
    expect(await title.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
    await expect(page.getByRole('tab', { name: 'Values' })).toBeInViewport({ ratio: 1 });
  }
});

test('a tap outside a sheet closes it', async ({ page }) => {
  await start(page);
  await button(page, 'Log mood').click();
  await expect(dialog(page)).toBeVisible();
  await page.mouse.click(200, 400);
  await expect(dialog(page)).toHaveCount(0);
});

test('a link to a record that is gone shows the list', async ({ page }) => {
  await start(page, { journal });
  for (const [path, list] of [
    ['/habits/gone', '/habits'],
    ['/dreams/gone/edit', '/dreams'],
    ['/values/tasks/gone', '/values'],
  ]) {
    await page.goto(path);
    await expect(page).toHaveURL(list);
    await expect(page.getByTestId('list-pane')).toBeVisible();
  }
});

test('Replace closes an open dream form for good', async ({ page }) => {
  await start(page, { journal, path: '/dreams/new' });
  await field(page, 'Title').fill('From the old journal');
  await openTab(page, 'Today');
  await button(page, 'Settings').click();
  await importFile(page, aBackup());
  await button(page, 'Back').click();
  await openTab(page, 'Dreams');
  await expect(field(page, 'Title')).toHaveValue('');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a keyboard moves in order, shows its focus, and stays inside a sheet', async ({ page }) => {
  await start(page, { journal: { habits: [first, second] } });
  await page.getByTestId('day-2026-06-10').focus();
  await page.keyboard.press('Tab');
  await expect(chip(page, first)).toBeFocused();
  await expect(chip(page, first)).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Space');
  await expect(chip(page, first)).toContainText('1/1');
  await page.keyboard.press('Enter');
  await expect(dialog(page)).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Previous day')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(chip(page, first)).toBeFocused();

  await page.goto('/habits/new');
  await page.getByRole('radio', { name: 'Weekly' }).press('Space');
  await field(page, 'Name').fill('Swim');
  await save(page);
  await expect(page.getByText('Once a week')).toBeVisible();
});
