import {
  button,
  chip,
  choice,
  dialog,
  expect,
  exported,
  field,
  heading,
  listRow,
  openTab,
  save,
  start,
  test,
} from './app';
import { aDream, aHabit, aMood, anElement, anEmotion, aTask, aValue } from '../support/records';

test('a half-written dream is back after the app is killed, until it is discarded', async ({
  page,
  context,
}) => {
  const narrative = 'The stairs went on and on. '.repeat(500);
  const habit = aHabit();
  await start(page, { journal: { habits: [habit] }, path: '/dreams/new' });
  await field(page, 'Narrative').fill(narrative);
  await expect(page.getByRole('alert')).toHaveText(
    'Use at most 10,000 characters. This has 13,500.',
  );
  await page.clock.runFor(1000);
  // Writes run in order, so once this tick shows, the draft of that second is stored.
  await openTab(page, 'Today');
  await chip(page, habit).click();
  await expect(chip(page, habit)).toContainText('1/1');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/dreams');
  await reopened.getByRole('button', { name: /^Continue draft/ }).click();
  await expect(field(reopened, 'Narrative')).toHaveValue(narrative);
  await button(reopened, 'Back').click();
  await button(reopened, 'Discard').click();
  await button(reopened, 'Add dream').click();
  await expect(field(reopened, 'Narrative')).toHaveValue('');
});

test('dreams are searched and filtered, beyond the first page too', async ({ page }) => {
  const [cafe, sea] = [
    aDream({ title: 'Le Café', date: '2020-01-01' }),
    aDream({ title: 'Sea', text: '100% blue' }),
  ];
  const dreams = [cafe, sea, ...Array.from({ length: 50 }, () => aDream({ date: '2026-05-01' }))];
  await start(page, {
    journal: {
      dreams,
      dreamElements: [anElement(sea, 'water'), anElement(cafe, 'water')],
      dreamEmotions: [anEmotion(cafe, 'joy')],
    },
    path: '/dreams',
  });
  const results = listRow(page, /\w/);
  await page.getByLabel('Search dreams').fill('CAFE');
  await expect(results).toHaveText([/Le Café/]);
  await page.getByLabel('Search dreams').fill('%');
  await expect(results).toHaveText([/Sea/]);
  await page.getByLabel('Search dreams').fill('');
  await button(page, 'Filter dreams').click();
  await choice(page, 'water').click();
  await choice(page, 'Joy').click();
  await button(page, 'Show dreams').click();
  await expect(results).toHaveText([/water/, /Joy/, /Le Café/]);
  await button(page, 'Clear filter: Joy').click();
  await expect(results).toHaveText([/water/, /Sea/, /Le Café/]);
});

test('blank days are gaps in the mood line; entries are edited and deleted', async ({ page }) => {
  const moodEntries = [
    aMood('2026-06-10T08:00:00Z', 2),
    aMood('2026-06-10T18:00:00Z', 4),
    aMood('2026-06-12T08:00:00Z', 5),
  ];
  await start(page, {
    at: '2026-06-12T09:00:00Z',
    journal: { moodEntries },
    path: '/mood/history',
  });
  await expect(page.getByRole('img', { name: /^Daily average/ })).toHaveAccessibleName(
    'Daily average, 10 June: 3.0, 12 June: 5.0',
  );
  await expect(page.getByText('Average 3.67')).toBeVisible();

  await button(page, 'Back').click();
  await listRow(page, 'Great').click();
  await page.getByLabel('Time', { exact: true }).fill('10:00');
  await expect(page.getByRole('alert')).toHaveText('This cannot be in the future.');
  await page.getByLabel('Time', { exact: true }).fill('07:15');
  await save(page);
  await listRow(page, 'Great · 07:15').click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(listRow(page, /·/)).toHaveText([/Good/, /Low/]);
});

test("a task from Today's menu is due, done, dropped and reopened", async ({ page }) => {
  const value = aValue();
  await start(page, {
    journal: {
      values: [value],
      habits: [aHabit({ valueId: value.id })],
      tasks: [aTask(value, { dueDate: '2026-06-01' })],
    },
  });
  await button(page, 'Add something').click();
  await expect(page.getByRole('menuitem')).toHaveText([
    /Add habit/,
    /Add mood/,
    /Add dream/,
    /Add task/,
  ]);
  await page.getByRole('menuitem', { name: 'Add task' }).click();
  const notes = {
    'Committed action': 'At noon',
    'Anticipated obstacle': 'Rain',
    'What I am willing to feel': 'Wet',
  };
  for (const [name, text] of Object.entries({ Title: 'Walk', ...notes }))
    await field(page, name).fill(text);
  await page.getByRole('switch', { name: 'Has a due date' }).click();
  await save(page);
  await expect(heading(page, 'Health')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Meditate, Every day/ })).toBeVisible();

  await openTab(page, 'Today');
  await expect(page.getByRole('button', { name: /, Health/ })).toHaveText([
    'WalkHealth',
    /Book the dentist.*Overdue since 1 Jun/,
  ]);
  await button(page, 'Mark done: Walk').click();
  await page.getByRole('button', { name: /^Book the dentist/ }).click();
  await button(page, 'Drop').click();
  await button(page, 'Back').click();
  await openTab(page, 'Values');
  await button(page, 'Done and dropped (2)').click();
  await button(page, 'Reopen: Walk').click();
  await expect(button(page, 'Mark done: Walk')).toBeVisible();
  expect((await exported(page)).tasks).toMatchObject([
    { status: 'dropped' },
    {
      title: 'Walk',
      status: 'open',
      dueDate: '2026-06-10',
      actionNote: 'At noon',
      obstacle: 'Rain',
      willingness: 'Wet',
    },
  ]);
});
