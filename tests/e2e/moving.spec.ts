import { readFile } from 'node:fs/promises';

import { button, choice, dialog, erase, expect, exported, pickFile, start, test } from './app';
import { aHabit, aLog, aNote, aRest } from '../support/records';

const sample = (name) => `tests/fixtures/imports/${name}`;
const planned = (page, name) => dialog(page).getByRole('checkbox', { name });

async function merge(page, result) {
  await button(page, 'Merge').click();
  await expect(page.getByTestId('import-done')).toContainText(result);
}

test("Loop's ZIP is previewed, chosen from and imported, and the second time adds nothing", async ({
  page,
}) => {
  const teeth = aHabit({ name: 'Teeth' });
  await start(page, { journal: { habits: [teeth] }, path: '/settings' });
  await pickFile(page, sample('loop-new.zip'));
  await expect(planned(page, 'Floss')).toContainText(
    /Every day · 3 days · 2 Jun – 7 Jun\sBest streak 2 days/,
  );
  await expect(planned(page, 'Water plants')).toContainText(
    '1 in 14 days, and becomes “2 times a month”',
  );
  await planned(page, 'Coffee').click();
  await button(page, 'As a new habit: change where Floss goes').click();
  await page.getByRole('menuitem', { name: 'Add to Teeth' }).click();
  await merge(page, '4 new habits, 10 new days');
  await expect(page.getByTestId('celebration')).toHaveCount(0);

  await pickFile(page, sample('loop-new.zip'));
  await expect(button(page, 'Add to Teeth: change where Floss goes')).toBeVisible();
  await planned(page, 'Coffee').click();
  await merge(page, 'already had everything');
  await button(page, 'See the Year review').click();
  await expect(page).toHaveURL('/habits/year');

  const { habits, habitLogs } = await exported(page);
  expect([habits.length, habitLogs.filter(({ habitId }) => habitId === teeth.id).length]).toEqual([
    5, 3,
  ]);
});

test('HabitKit, HabitBull and spreadsheets come in by the same button', async ({ page }) => {
  await start(page, { path: '/settings' });
  await pickFile(page, sample('habitkit.json'));
  await expect(dialog(page).getByText('Left out: Smoking')).toBeVisible();
  await merge(page, '2 new habits, 3 new days');
  await pickFile(page, sample('habitbull.csv'));
  await merge(page, '2 new habits, 3 new days, 2 notes');
  await pickFile(page, sample('sheet-wide.csv'));
  await merge(page, '3 new habits, 4 new days, 1 rest');

  await pickFile(page, sample('sheet-bad-cell.csv'));
  await expect(page.getByTestId('import-error')).toContainText('row 3, column Yoga');

  await pickFile(page, sample('sheet-either-order.csv'));
  await button(page, 'Merge').click();
  await expect(dialog(page).getByRole('alert')).toContainText('Choose one');
  await choice(page, '4 March').click();
  await merge(page, 'finished: 2 new days');
  expect((await exported(page)).habitLogs.map(({ date }) => date)).toContain('2026-03-04');
});

test('the CSV export brings the habits back into an empty journal', async ({ page }) => {
  const habit = aHabit({ name: '=SUM(A1)', period: 'weekly', target: 3 });
  const journal = {
    habits: [habit],
    habitLogs: [aLog(habit, '2026-06-01', { count: 2 })],
    habitRests: [aRest(habit, '2026-06-03', '2026-06-05')],
    habitNotes: [aNote(habit, '2026-06-02', 'Rain, "again"')],
  };
  await start(page, { journal, path: '/settings' });
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const file = await readFile(await (await download).path());
  expect(String(file)).toContain(`2026-06-01,"'=SUM(A1)",2,,,weekly,3,`);

  await erase(page);
  await pickFile(page, file);
  await merge(page, '1 new habit, 1 new day, 1 rest, 1 note');
  expect((await exported(page)).habits).toMatchObject([
    { name: '=SUM(A1)', period: 'weekly', target: 3 },
  ]);
});
