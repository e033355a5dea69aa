import { readFileSync } from 'node:fs';

import {
  backToList,
  button,
  choice,
  chooseFromMenu,
  dialog,
  erase,
  expect,
  exported,
  field,
  heading,
  importFile,
  listRow,
  openTab,
  reopenAt,
  row,
  save,
  start,
  test,
  withTimeHeld,
} from './app';
import { aDream, aHabit, aLog, anElement, aTask, aValue, dailyLogs } from '../support/records';

const backupV1 = JSON.parse(readFileSync('tests/fixtures/backup-v1.json', 'utf8'));

async function expectEveryTabEmpty(page) {
  for (const [tab, things, thing] of [
    ['Today', 'habits', 'habit'],
    ['Dreams', 'dreams', 'dream'],
    ['Habits', 'habits', 'habit'],
    ['Mood', 'moods', 'mood'],
    ['Values', 'values', 'value'],
  ]) {
    await openTab(page, tab);
    await expect(heading(page, `No ${things} yet`)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Add/ })).toHaveAccessibleName(`Add ${thing}`);
  }
}

test('check 1: a fresh install shows an empty state and one Add button on each tab', async ({
  page,
}) => {
  await start(page, { path: '/' });
  await expectEveryTabEmpty(page);
});

test('check 2: a dream is created, listed with its emotion, edited and deleted', async ({
  page,
}) => {
  await start(page, { path: '/dreams' });
  await button(page, 'Add dream').click();
  await save(page);
  await expect(page.getByRole('alert')).toHaveText('A dream needs a title or some text.');
  await field(page, 'Title').fill('The flood');
  await field(page, 'Symbols').fill('Water');
  await field(page, 'Symbols').press('Enter');
  await field(page, 'People').fill('mother');
  await page.getByRole('checkbox', { name: 'Fear' }).click();
  await choice(page.getByRole('radiogroup', { name: 'Fear intensity' }), '4').click();
  await save(page);
  await expect(page.getByTestId('detail-pane')).toContainText(/Fear 4\/5.*mother.*water/);

  await backToList(page);
  await expect(listRow(page, 'The flood')).toHaveAccessibleName('The flood, Wed 10 Jun, Fear');
  await expect(listRow(page, 'The flood').getByTestId('icon-thunderstorm')).toBeVisible();
  await listRow(page, 'The flood').click();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('The ebb');
  await save(page);
  await expect(heading(page, 'The ebb')).toBeVisible();
  await chooseFromMenu(page, 'Delete');
  await button(dialog(page), 'Delete').click();
  await expect(heading(page, 'No dreams yet')).toBeVisible();
});

test('check 3: "water" in three dreams has a count of 3', async ({ page }) => {
  const dreams = [aDream({ date: '2026-05-12' }), aDream(), aDream({ date: '2026-05-11' })];
  await start(page, {
    journal: { dreams, dreamElements: dreams.map((dream) => anElement(dream, 'water')) },
    path: '/dreams/insights',
  });
  await expect(page.getByText('Record at least 3 dreams to see patterns')).toBeVisible();
  await choice(page, '90 days').click();
  await expect(page.getByTestId('element-row-water')).toHaveText('water 3');
});

test('check 4: three days in a row make a streak of 3, celebrated on the third', async ({
  page,
}) => {
  await start(page);
  await button(page, 'Add habit').click();
  await field(page, 'Name').fill('Meditate');
  await save(page);
  await expect(page.getByTestId('streak-current')).toHaveText(/^0 days/);

  for (const streak of [1, 2, 3]) {
    await reopenAt(page, `2026-06-${9 + streak}T09:00:00Z`);
    const chip = page.getByRole('button', { name: /^Meditate/ });
    await withTimeHeld(page, async () => {
      await chip.click();
      await expect(chip).toHaveAccessibleName(
        new RegExp(`^Meditate, 1/1 today, ${streak} days? current streak, done$`),
      );
      await expect(page.getByTestId('celebration')).toHaveText(
        streak === 3 ? [/3-day streak!/] : [],
      );
    });
  }
  await page.goto('/habits');
  await listRow(page, 'Meditate').click();
  await expect(page.getByTestId('streak-current')).toHaveText(/^3 days/);
  await expect(page.getByTestId('celebration')).toHaveCount(0);
});

test('check 5: two of three logs show "2/3 this week", and the streak stands', async ({ page }) => {
  const habit = aHabit({ name: 'Run', period: 'weekly', target: 3 });
  await start(page, {
    journal: {
      habits: [habit],
      habitLogs: [...dailyLogs(habit, '2026-06-01', 3), aLog(habit, '2026-06-08')],
    },
    path: '/habits',
  });
  await expect(row(page, habit)).toContainText(/1\/3 this week.*1 week/);
  await button(page, 'Log Run').click();
  await expect(row(page, habit)).toContainText(/2\/3 this week.*1 week/);
});

test("check 6: at midday the streak still counts yesterday's run", async ({ page }) => {
  const habit = aHabit({ createdAt: '2026-06-05T08:00:00Z' });
  await start(page, {
    at: '2026-06-10T12:00:00Z',
    journal: { habits: [habit], habitLogs: dailyLogs(habit, '2026-06-06', 4) },
    path: `/habits/${habit.id}`,
  });
  await expect(page.getByTestId('streak-current')).toHaveText(/^4 days/);
  await expect(page.getByTestId('streak-best')).toHaveText(/^4 days/);
  const caption = { phone: '30 days · 4/5', tablet: 'Last 30 days · 4 of 5 days' }[
    test.info().project.name
  ];
  await expect(page.getByTestId('completion-rate')).toHaveText(`80%${caption}`);
  await expect(page.getByText('A tick today makes it 5 days')).toBeVisible();
});

test('check 7: "work" at level 2 shows a negative effect', async ({ page }) => {
  await start(page);
  for (const [place, level] of ['Low', 'Low', 'Low', 'Good', 'Good'].entries()) {
    await page.getByRole('button', { name: /^Log mood/ }).click();
    await page.getByRole('radio', { name: level }).click();
    if (place === 0) await field(page, 'Triggers').fill(' Work ');
    else if (level === 'Low') await button(page, 'Use work').click();
    await save(page);
    await expect(dialog(page)).toHaveCount(0);
  }
  await openTab(page, 'Mood');
  await button(page, 'Mood history').click();
  await expect(page.getByTestId('trigger-row-work')).toHaveText(/^work.*−0\.8$/);
});

test('check 8: importance 9 with alignment 4 is highlighted', async ({ page }) => {
  await start(page, { path: '/values' });
  await button(page, 'Add value').click();
  await field(page, 'Name').fill('Health');
  await page.getByRole('slider', { name: 'Importance' }).fill('9');
  await save(page);
  await button(page, 'Rate alignment').click();
  await page.getByRole('slider', { name: 'Alignment' }).fill('4');
  await save(page);
  await backToList(page);
  await expect(listRow(page, 'Health')).toContainText(/Importance 9 · Alignment 4.*Gap of 5/);
});

test('check 9: a value with an open task asks to reassign or drop it', async ({ page }) => {
  const [health, work] = [aValue(), aValue({ name: 'Craft', domain: 'work' })];
  await start(page, {
    journal: { values: [health, work], tasks: [aTask(health)] },
    path: `/values/${health.id}`,
  });
  await chooseFromMenu(page, 'Delete');
  await expect(dialog(page)).toContainText('Health has 1 open task');
  await expect(button(page, 'Drop the task')).toBeVisible();
  await expect(button(page, 'Delete')).toHaveCount(0);
  await button(page, 'Reassign to Craft').click();
  await expect(button(page, 'Archive instead')).toBeVisible();
  await button(dialog(page), 'Delete').click();
  await expect(listRow(page, 'Health')).toHaveCount(0);
  await listRow(page, 'Craft').click();
  await expect(button(page, 'Book the dentist')).toBeVisible();
});

test('check 10: typing DELETE empties every section', async ({ page }) => {
  await start(page, { at: '2027-01-06T09:00:00Z', journal: backupV1 });
  for (const tab of ['Dreams', 'Habits', 'Mood', 'Values', 'Today']) await openTab(page, tab);
  await button(page, 'Settings').click();
  await erase(page);
  await button(page, 'Back').click();
  await expectEveryTabEmpty(page);
  await page.reload();
  await expect(heading(page, 'No values yet')).toBeVisible();
});

test('check 11: export, erase and import restores every record', async ({ page }) => {
  await start(page, { at: '2027-01-06T09:00:00Z', journal: backupV1 });
  const file = await exported(page);
  await erase(page);
  await importFile(page, file);
  await button(page, 'Back').click();
  await expect(page.getByTestId('habit-chip-habit-1')).toContainText('1/3 this week');
  await expect(button(page, 'Mark done: Book the dentist')).toBeVisible();
  expect(await exported(page)).toEqual({
    ...backupV1,
    version: 2,
    habitRests: [],
    habitNotes: [],
    exportedAt: expect.stringMatching(/^2027-01-06T09:0/),
  });
});
