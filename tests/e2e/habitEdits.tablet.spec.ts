import {
  button,
  choice,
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
import { aHabit, aLog, aNote } from '../support/records';

const climb = aHabit({
  name: 'Climb',
  period: 'monthly',
  target: 3,
  createdAt: '2026-06-02T08:00:00+00:00',
});
const journal = {
  habits: [climb, aHabit()],
  habitLogs: [aLog(climb, '2026-06-03', { count: 3 })],
  habitNotes: [aNote(climb, '2026-06-03', 'The slab at last')],
};

test('a target raised in the first month waits for the next, and a new period says what it costs', async ({
  page,
}) => {
  await start(page, { journal, path: `/habits/${climb.id}/edit` });
  await field(page, 'Target per month').fill('6');
  await field(page, 'Unit').fill('routes');
  await expect(page.getByText(/^The new target starts on Wednesday.* July/)).toBeVisible();
  await save(page);
  await expect(page.getByTestId('streak-current')).toHaveText(/^1 month/);
  await expect(row(page, climb)).toContainText('3/3 routes this month');

  await button(page, 'Edit').click();
  await choice(page, 'Daily').click();
  await field(page, 'Target per day').fill('1');
  await save(page);
  await expect(dialog(page)).toContainText('Earlier targets are dropped');
  await expect(dialog(page)).toContainText('Total completions 3 → 1');
});

test('archiving asks about an edit first, an archived habit takes no log, and a delete has Undo', async ({
  page,
}) => {
  await start(page, { journal, path: `/habits/${climb.id}/edit` });
  await field(page, 'Name').fill('Boulder');
  for (const answer of ['Keep editing', 'Discard']) {
    await expect(field(page, 'Name')).toHaveValue('Boulder');
    await row(page, climb).click({ delay: 700 });
    await page.getByRole('menuitem', { name: 'Archive' }).click();
    await button(page, answer).click();
  }
  await button(page, 'Archived (1)').click();
  await expect(button(page, 'Log Climb')).toBeDisabled();
  await row(page, climb).click();
  await page.getByRole('button', { name: /The slab at last$/ }).click();
  await expect(dialog(page)).toContainText('3 times at');
  await expect(dialog(page).getByRole('button', { name: /^(Add|Log|Undo)/ })).toHaveCount(0);
  await button(dialog(page), 'Close').click();

  await chooseFromMenu(page, 'Delete');
  await withTimeHeld(page, async () => {
    await button(dialog(page), 'Delete').click();
    await expect(row(page, climb)).toHaveCount(0);
    await button(page, 'Undo').click();
  });
  await expect(button(page, 'Archived (1)')).toBeVisible();
  expect(await exported(page)).toMatchObject({
    habitLogs: journal.habitLogs,
    habitNotes: journal.habitNotes,
  });
});
