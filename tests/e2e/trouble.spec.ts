import {
  button,
  chip,
  dialog,
  erase,
  expect,
  exported,
  heading,
  importFile,
  pickFile,
  start,
  test,
} from './app';
import { damagePageWith, storedText } from './storedFiles';
import { aBackup, aDream, aHabit, aRating, aValue, dailyLogs } from '../support/records';

const habit = aHabit();
const value = aValue();
const readable = { habits: [habit], habitLogs: dailyLogs(habit, '2026-06-01', 9), values: [value] };
const journal = {
  ...readable,
  alignmentRatings: [aRating(value, '2026-06-01', 5, { note: 'purple giraffe' })],
};

test('a damaged page is named, the rest exports, and a restore keeps the file aside until Erase', async ({
  page,
}) => {
  await start(page, { journal });
  await damagePageWith(page, 'purple giraffe');
  // React reports each error that a boundary catches.
  await page.addInitScript(() => location.pathname === '/values' && (console.error = () => {}));
  await page.goto('/values');
  await expect(heading(page, 'Your journal is damaged')).toBeVisible();

  const rescued = await exported(page);
  expect(rescued).toMatchObject({ ...readable, alignmentRatings: [] });
  await expect(page.getByTestId('export-error')).toContainText('Your journal is damaged.');

  // A new launch has not met the damage yet.
  await page.reload();
  await pickFile(page, rescued);
  await button(page, 'Merge').click();
  await expect(dialog(page)).toContainText('The journal on this device is damaged.');
  await button(page, 'Restore').click();
  await expect(page.getByTestId('import-done')).toContainText('The damaged file is kept aside.');
  await expect(page.getByTestId('journal-damaged')).toHaveCount(0);
  expect(await storedText(page)).toContain('purple giraffe');
  expect(await exported(page)).toMatchObject(readable);
  await expect(page.getByTestId('export-error')).toHaveCount(0);

  await erase(page);
  expect(await storedText(page)).not.toMatch(/purple giraffe|Meditate/);
});

test('with a bad header, a bad backup changes nothing and a good one restores', async ({
  page,
}) => {
  await start(page, { journal });
  await damagePageWith(page, 'SQLite format 3');
  await page.goto('/today');
  await button(page, 'Export data').click();
  await expect(page.getByTestId('export-error')).toContainText('too damaged to read');

  await pickFile(
    page,
    aBackup({ ...readable, habitLogs: [readable.habitLogs[0], readable.habitLogs[0]] }),
    'Restore a backup',
  );
  await button(page, 'Restore').click();
  await expect(page.getByTestId('import-error')).toContainText('Nothing was changed.');
  await page.reload();
  await expect(heading(page, 'Your journal is damaged')).toBeVisible();

  await pickFile(page, aBackup(readable), 'Restore a backup');
  await button(page, 'Restore').click();
  await expect(chip(page, habit)).toHaveAccessibleName(/9 days/);
  await page.reload();
  await expect(chip(page, habit)).toHaveAccessibleName(/9 days/);
});

test('full storage is named, loses nothing, and still lets Erase work', async ({
  page,
  context,
  baseURL,
}) => {
  const devtools = await context.newCDPSession(page);
  const setQuota = (quotaSize) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
  const fill = async (room = 0) =>
    setQuota((await devtools.send('Storage.getUsageAndQuota', { origin: baseURL })).usage + room);
  await start(page, { journal });
  await fill();
  await chip(page, habit).click();
  await expect(page.getByText("Couldn't save, try again. Storage is full")).toBeVisible();

  // Enough room to begin a large import, but not to finish it.
  await fill(1_200_000);
  await page.goto('/settings');
  await pickFile(
    page,
    aBackup({ dreams: Array.from({ length: 400 }, () => aDream({ text: 'z'.repeat(9000) })) }),
  );
  await button(page, 'Merge').click();
  await expect(page.getByText('Storage is full')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await setQuota(undefined);
  await chip(page, habit).click();
  await expect(chip(page, habit)).toHaveAccessibleName(/10 days/);
  const { habitLogs, dreams } = await exported(page);
  expect([habitLogs.length, dreams.length]).toEqual([10, 0]);

  await page.reload();
  await fill();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByText('Storage is full')).toBeVisible();
  await erase(page);
  expect(await storedText(page)).not.toContain('Meditate');
  await setQuota(undefined);
  await page.goto('/settings');
  await importFile(page, aBackup(readable));
});
