import {
  button,
  choice,
  chooseFromMenu,
  dialog,
  expect,
  exported,
  field,
  listRow,
  openTab,
  save,
  start,
  test,
  withTimeHeld,
} from './app';
import {
  aDream,
  aHabit,
  aMood,
  anElement,
  anEmotion,
  aRating,
  aTask,
  aValue,
  dailyLogs,
} from '../support/records';

const [health, work] = [aValue(), aValue({ name: 'Work', importance: 6 })];

test('every delete can be undone, and cancelling at any step changes nothing', async ({ page }) => {
  const dream = aDream();
  const journal = {
    values: [health, work],
    alignmentRatings: [aRating(health, '2026-06-09', 4, { note: 'Tired' })],
    tasks: [aTask(health)],
    habits: [aHabit({ valueId: health.id })],
    dreams: [dream],
    dreamElements: [anElement(dream, 'water')],
    dreamEmotions: [anEmotion(dream, 'joy')],
    moodEntries: [aMood('2026-06-10T08:00:00Z', 2)],
  };
  await start(page, { journal, path: `/values/${health.id}` });
  const task = button(page, 'Mark done: Book the dentist');

  await chooseFromMenu(page, 'Delete');
  await button(page, 'Drop the task').click();
  await expect(dialog(page)).toContainText('Its open task is dropped and deleted.');
  await button(page, 'Cancel').click();
  await expect(task).toBeVisible();

  async function confirmAndUndo(record) {
    await withTimeHeld(page, async () => {
      await button(dialog(page), 'Delete').click();
      await expect(button(page, 'Undo')).toBeVisible();
      // A list is redrawn by a timer.
      await expect.poll(() => page.clock.runFor(20).then(() => record.count())).toBe(0);
      await button(page, 'Undo').click();
    });
    await expect(record).toBeVisible();
  }

  const rating = button(page, 'Delete rating: 4/10 · 9 June');
  await rating.click();
  await confirmAndUndo(rating);

  await button(page, 'Book the dentist').click();
  await button(page, 'Delete').click();
  await confirmAndUndo(task.or(field(page, 'Title')));

  await chooseFromMenu(page, 'Delete');
  await button(page, 'Reassign to Work').click();
  await confirmAndUndo(listRow(page, 'Importance 9'));

  await openTab(page, 'Dreams');
  await listRow(page, dream.title).click();
  await chooseFromMenu(page, 'Delete');
  await confirmAndUndo(listRow(page, dream.title));

  await openTab(page, 'Mood');
  await listRow(page, 'Low').click();
  await button(page, 'Delete').click();
  await confirmAndUndo(listRow(page, 'Low'));
  expect(await exported(page)).toMatchObject(journal);
});

test('values show the ratings that count, list them all, and keep a task being typed', async ({
  page,
}) => {
  const habit = aHabit({ valueId: health.id });
  const rated = (score, note, hour) =>
    aRating(health, '2026-06-10', score, { note, updatedAt: `2026-06-10T0${hour}:00:00Z` });
  await start(page, {
    journal: {
      values: [health, work],
      alignmentRatings: [
        rated(4, 'On the phone', 8),
        rated(7, 'On the tablet', 7),
        aRating(health, '2026-06-11', 10),
      ],
      habits: [habit],
      habitLogs: dailyLogs(habit, '2026-05-26', 15),
    },
    path: '/values',
  });
  await expect(page.getByRole('img', { name: /^Importance and/ })).toHaveAccessibleName(
    'Importance and alignment, Health: Importance 9, Alignment 4, Gap of 5, Work: Importance 6, Not rated yet',
  );
  await listRow(page, 'Alignment 4').click();
  await expect(page.getByText(/^On the/)).toHaveText(['On the phone', 'On the tablet']);
  await expect(page.getByText('Counts once its day has come')).toBeVisible();
  await expect(page.getByText('5 points above your latest alignment')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Meditate/ })).toContainText(
    'Streak of 15 days · 50% in the last 30 days',
  );

  async function archiveFromList(text) {
    await listRow(page, text).hover();
    await page.mouse.down();
    await page.getByRole('menuitem', { name: 'Archive' }).waitFor();
    await page.mouse.up();
    await page.getByRole('menuitem', { name: 'Archive' }).click();
    await expect(listRow(page, text)).toBeHidden();
  }
  await archiveFromList('Importance 6');
  await page.goto('/values/tasks/new');
  await field(page, 'Title').fill('Walk');
  await archiveFromList('Importance 9');
  await expect(field(page, 'Title')).toHaveValue('Walk');
  await save(page);
  await expect(button(page, 'Mark done: Walk')).toBeVisible();
});

test('mood history stays on its week at midnight, and insights name a span that lacks dreams', async ({
  page,
}) => {
  await start(page, {
    at: '2026-06-10T23:30:00Z',
    journal: {
      moodEntries: [
        aMood('2026-05-01T08:00:00Z', 3),
        aMood('2026-06-10T02:40:00+02:00', 1),
        aMood('2026-06-10T02:10:00+01:00', 5),
      ],
      dreams: ['06-10', '01-02', '01-01'].map((day) => aDream({ date: `2026-${day}` })),
    },
    path: '/mood',
  });
  await expect(listRow(page, /·/)).toHaveText([/Great · 02:10/, /Awful · 02:40/, /Okay/]);
  await button(page, 'Daily average: Earlier').click();
  await expect(page.getByText(/^28 May.*3 Jun$/)).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await expect(page.getByText('Yesterday, 10 June')).toBeVisible();
  await button(page, 'Daily average: Earlier').click();
  await expect(page.getByText(/^21 May.*27 May$/)).toBeVisible();

  await openTab(page, 'Dreams');
  await expect(page.getByText(/^Record at least 3 dreams/)).toContainText(
    'The last 30 days hold 1 of your 3 dreams',
  );
  await choice(page, 'All time').click();
  await expect(page.getByText('Top elements')).toBeVisible();
});
