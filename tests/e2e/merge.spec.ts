import { chip, expect, exported, importFile, start, test } from './app';
import { aHabit, aLog } from '../support/records';

test('an undone tick stays undone, and a day ticked twice counts once, however often merged', async ({
  page,
}) => {
  const [daily, monthly] = [aHabit(), aHabit({ name: 'Budget', period: 'monthly', target: 2 })];
  await start(page, {
    journal: { habits: [daily, monthly], habitLogs: [aLog(daily, '2026-06-10')] },
  });
  const file = await exported(page);
  file.habitLogs.push(aLog(monthly, '2026-06-10'));

  await page.goto('/today');
  await chip(page, monthly).click();
  await expect(chip(page, monthly)).toHaveAccessibleName(/1\/2/);
  await page.goto('/today');
  await chip(page, daily).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Undo/ }).click();
  await expect(chip(page, daily)).toHaveAttribute('aria-label', /0\/1/);

  for (let time = 0; time < 2; time++) {
    await page.goto('/settings');
    await importFile(page, file, 'Merge');
  }
  expect((await exported(page)).habitLogs).toEqual([file.habitLogs[1]]);
  await page.goto('/today');
  await expect(chip(page, daily)).toHaveAccessibleName(/0\/1/);
  await expect(chip(page, monthly)).toHaveAccessibleName(/1\/2/);
});
