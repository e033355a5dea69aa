import {
  button,
  chip,
  choice,
  chooseFromMenu,
  dialog,
  expect,
  exported,
  field,
  heading,
  openTab,
  row,
  save,
  start,
  test,
  withTimeHeld,
} from './app';
import { aHabit, dailyLogs } from '../support/records';

const meditate = aHabit();
const water = aHabit({ name: 'Water', target: 8 });

test('the intro turns by swipe and by button, and shows once', async ({ page }) => {
  await page.goto('/');
  await heading(page, 'One tap a day').hover();
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 8 });
  await page.mouse.up();
  await expect(heading(page, 'Notice your patterns')).toBeInViewport();
  await button(page, 'Next').click();
  await button(page, 'Get started').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Today')).toBeVisible();
});

test("a second tap opens the day's log, which undoes and steps through dates", async ({ page }) => {
  await start(page, { journal: { habits: [meditate] } });
  await expect(chip(page, meditate)).toHaveAccessibleName(
    'Meditate, 0/1 today, 0 days current streak, not logged today',
  );
  await chip(page, meditate).click();
  await expect(chip(page, meditate)).toContainText('1/1 today');
  await chip(page, meditate).click();
  await expect(button(page, 'Done')).toBeDisabled();
  await expect(button(page, 'Next day')).toBeDisabled();
  await button(page, 'Undo: Logged at 09:00').click();
  await button(page, 'Previous day').click();
  await button(page, 'Log this day').click();
  await button(page, 'Close').click();
  await expect(chip(page, meditate)).toHaveAccessibleName(
    'Meditate, 0/1 today, 1 day current streak, not logged today',
  );
});

test('twelve fast taps in one place give 8/8, even where a toast would land', async ({ page }) => {
  const others = Array.from({ length: 6 }, () => aHabit());
  await start(page, { journal: { habits: [...others, water] } });
  await chip(page, water).click();
  const more = await button(page, 'Add one to Water').boundingBox();
  for (let tap = 0; tap < 12; tap++) await page.mouse.click(more.x + 4, more.y + 22, { delay: 20 });
  await expect(chip(page, water)).toContainText('8/8 today');
  await expect(button(page, 'Add one to Water')).toHaveCount(0);
  expect((await exported(page)).habitLogs).toHaveLength(8);
});

test('errors show under their fields, and a double Save writes one habit', async ({ page }) => {
  await start(page, { path: '/habits/new' });
  await field(page, 'Target per day').fill('32');
  await save(page);
  await expect(page.getByRole('alert')).toHaveText(['This is required.', 'Must be at most 31.']);
  await expect(field(page, 'Name')).toBeFocused();
  await expect(page.getByText('Reminders need the phone or tablet app.')).toBeVisible();
  await field(page, 'Name').fill('<b>{{count}}</b>');
  await field(page, 'Target per day').fill('2');
  await button(page, 'Save').evaluate((element) => [element.click(), element.click()]);
  await expect(heading(page, '<b>{{count}}</b>')).toBeVisible();
  expect((await exported(page)).habits).toMatchObject([{ name: '<b>{{count}}</b>', target: 2 }]);
});

test('a raised target keeps the streak, and re-scoring asks first', async ({ page }) => {
  await start(page, {
    journal: { habits: [meditate], habitLogs: dailyLogs(meditate, '2025-11-23', 200) },
    path: `/habits/${meditate.id}/edit`,
  });
  await button(page, 'Increase').click();
  await expect(page.getByText('The new target starts on Thursday 11 June.')).toBeVisible();
  await page.getByRole('switch', { name: 'Apply to past periods too' }).click();
  await save(page);
  await expect(dialog(page)).toContainText('Best streak 200 → 0');
  await button(page, 'Cancel').click();
  await page.getByRole('switch', { name: 'Apply to past periods too' }).click();
  await save(page);
  await expect(page.getByTestId('streak-current')).toHaveText(/^200 days/);
  await expect(page.getByText('Done for today · target 2 starts tomorrow')).toBeVisible();
});

test('a change of week start shows the streaks it moves', async ({ page }) => {
  const run = aHabit({ name: 'Run', period: 'weekly', target: 3 });
  await start(page, {
    journal: { habits: [run], habitLogs: dailyLogs(run, '2026-06-07', 3) },
    path: '/settings',
  });
  await choice(page, 'Sunday').click();
  await expect(dialog(page)).toContainText(/Run.*Current streak 0 → 1/);
  await button(page, 'Change').click();
  await button(page, 'Back').click();
  await expect(chip(page, run)).toContainText('3/3 this week');
});

test('archive by swipe with Undo, restore, reorder, and delete with a count', async ({ page }) => {
  await start(page, {
    journal: { habits: [meditate, water], habitLogs: dailyLogs(meditate, '2026-06-01', 5) },
    path: '/habits',
  });
  await row(page, meditate).hover({ position: { x: 300, y: 30 } });
  await page.mouse.down();
  await page.mouse.move(100, 100, { steps: 10 });
  await page.mouse.up();
  await withTimeHeld(page, async () => {
    await button(page, 'Archive').click();
    await expect(page.getByTestId('toast')).toContainText(
      'Periods missed meanwhile end its streak',
    );
    await expect(row(page, meditate)).toHaveCount(0);
    await button(page, 'Undo').click();
  });

  await row(page, meditate).click();
  await chooseFromMenu(page, 'Archive');
  await button(page, 'Archived (1)').click();
  await row(page, meditate).click();
  await button(page, 'Restore').click();
  await button(page, 'Back').click();

  await button(page, 'Reorder habits').click();
  await button(page, 'Move Water up').click();
  await button(page, 'Close').click();
  await openTab(page, 'Today');
  await expect(page.getByTestId(/^habit-chip/)).toHaveText([/Water/, /Meditate/]);

  await openTab(page, 'Habits');
  await row(page, meditate).click({ delay: 700 });
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await expect(dialog(page)).toContainText('Its 5 logs go with it');
  await button(dialog(page), 'Delete').click();
  await expect(row(page, meditate)).toHaveCount(0);
});
