import {
  button,
  chip,
  choice,
  dialog,
  expect,
  exported,
  pickFile,
  reopenAt,
  resize,
  start,
  test,
} from './app';
import { aBackup, aDream, aHabit, dailyLogs } from '../support/records';

const habit = aHabit();
const dream = aDream({ title: 'The heron', reflection: 'Patience' });
const journal = { habits: [habit], habitLogs: dailyLogs(habit, '2026-06-01', 9), dreams: [dream] };

test('the preview counts both sides and names each change; merging shows at once', async ({
  page,
}) => {
  await start(page, { journal });
  await button(page, 'Settings').click();
  const file = aBackup({
    habits: [{ ...habit, target: 2 }],
    dreams: [{ ...dream, reflection: 'Hunger' }, aDream({ title: 'The flood' })],
  });
  await pickFile(page, file);
  await expect(
    page.getByLabel('Habit logs: 9 on device, 0 in file', { exact: true }),
  ).toBeVisible();
  await expect(page.getByLabel('Dreams: 1 on device, 2 in file, 1 added, 1 updated')).toBeVisible();
  await expect(dialog(page)).toContainText('adds 1 record and updates 2.');
  await expect(dialog(page)).toContainText(/Meditate.*Current streak 9 → 0/);
  await expect(dialog(page)).toContainText(
    /The heron.*reflection.*Now: “Patience”.*After: “Hunger”/,
  );
  await expect(dialog(page)).toContainText(/deleted since the export come back.*The flood/);
  const download = page.waitForEvent('download');
  await button(page, 'Export first').click();
  expect((await download).suggestedFilename()).toBe('dream-journal-2026-06-10.json');
  await button(page, 'Merge').click();
  await expect(page.getByTestId('import-done')).toBeVisible();
  await pickFile(page, file);
  await expect(dialog(page)).toContainText('adds 0 records and updates 0.');
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(chip(page, habit)).toContainText('0/2');
});

test('a day ticked on both sides counts once, unless the user adds them up', async ({ page }) => {
  const monthly = aHabit({ name: 'Call home', period: 'monthly', target: 2 });
  const ticked = (id, date) => ({
    habits: [monthly],
    habitLogs: [{ ...dailyLogs(monthly, date, 1)[0], id }],
  });
  const here = [ticked('a', '2026-06-02'), ticked('b', '2026-06-03')];
  await start(page, {
    journal: { habits: [monthly], habitLogs: here.flatMap(({ habitLogs }) => habitLogs) },
    path: '/settings',
  });

  await pickFile(page, aBackup(ticked('c', '2026-06-02')));
  await expect(dialog(page)).toContainText(
    /Call home · 2 Jun.*1 here, 1 in the file: counted once/,
  );
  await expect(choice(page, 'Count once')).toBeChecked();
  await button(page, 'Merge').click();
  await expect(page.getByTestId('import-done')).toBeVisible();

  await pickFile(page, aBackup(ticked('d', '2026-06-03')));
  await choice(page, 'Add them up').click();
  await expect(page.getByLabel('Habit logs: 2 on device, 1 in file, 1 added')).toBeVisible();
  await button(page, 'Merge').click();
  await expect(page.getByTestId('import-done')).toBeVisible();
  expect((await exported(page)).habitLogs.map(({ id }) => id).sort()).toEqual(['a', 'b', 'd']);
});

test('Replace asks again before losing records, and its buttons and refusals fit small windows', async ({
  page,
}) => {
  await start(page, { journal, path: '/settings' });
  await resize(page, 375, 667);
  await pickFile(page, aBackup({ habits: [aHabit({ id: 'odd', target: 0 })] }));
  await expect(page.getByTestId('import-error')).toContainText(
    'Problem in habits, record 1, id “odd”, field “target”: Must be at least 1. Nothing was changed.',
  );
  await expect(page.getByTestId('import-error')).toBeInViewport({ ratio: 0.99 });

  await resize(page, 844, 390);
  await pickFile(page, aBackup());
  for (const name of ['Merge', 'Replace'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await button(page, 'Replace').dblclick();
  await expect(page.getByText('This device holds 11 records that the file lacks.')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Merge')).toBeVisible();
  expect(await exported(page)).toMatchObject(journal);

  await pickFile(page, aBackup());
  await button(page, 'Replace').click();
  await button(page, 'Replace everything').click();
  await expect(page.getByTestId('import-done')).toBeInViewport();
  expect((await exported(page)).habits).toEqual([]);
});

test('the intro restores a backup with one button, and does not come back', async ({ page }) => {
  const file = aBackup(journal);
  await page.goto('/');
  await pickFile(page, Buffer.from('{"version": 15}'), 'Restore a backup');
  await expect(page.getByTestId('import-error')).toBeVisible();
  await button(page, 'Close').click();

  await pickFile(
    page,
    { ...file, settings: { ...file.settings, onboarded: false } },
    'Restore a backup',
  );
  await expect(page.getByLabel('Habit logs: 9')).toBeVisible();
  await expect(button(page, 'Merge').or(button(page, 'Replace'))).toHaveCount(0);
  await button(page, 'Restore').click();
  await expect(chip(page, habit)).toBeVisible();
  await page.reload();
  await expect(chip(page, habit)).toBeVisible();
});

test("the intro's button also moves in from another tracker", async ({ page }) => {
  await page.goto('/');
  await pickFile(page, Buffer.from('Date,Stretch\n2026-06-01,1\n'), 'Restore a backup');
  await button(page, 'Merge').click();
  await expect(page.getByTestId(/^habit-chip-/)).toContainText('Stretch');
  await page.reload();
  await expect(page.getByTestId(/^habit-chip-/)).toContainText('Stretch');
});

test('Today offers an export 30 days after an unexported change, until it is put off or made', async ({
  page,
}) => {
  const card = page.getByTestId('export-card');
  async function expectCardOn(date, count) {
    await reopenAt(page, `${date}T09:00:00Z`);
    await expect(chip(page, habit)).toBeVisible();
    await expect(card).toHaveCount(count);
  }
  await start(page, { journal });
  await chip(page, habit).click();
  // Commands run in turn, so the day is marked once the Undo is through.
  await button(page, 'Undo').click();
  await expect(chip(page, habit)).toHaveAccessibleName(/9 days/);
  await expectCardOn('2026-07-09', 0);
  await expectCardOn('2026-07-10', 1);
  await expect(card).toContainText('since 10 June');
  await button(card, 'Not now').click();
  await expect(card).toHaveCount(0);
  await expectCardOn('2026-08-08', 0);
  await expectCardOn('2026-08-09', 1);
  await button(card, 'Export data').click();
  await expect(card).toHaveCount(0);
  await reopenAt(page, '2026-08-10T09:00:00Z', '/settings');
  await expect(page.getByText(/Last export: yesterday at 09:0/)).toBeVisible();
});
