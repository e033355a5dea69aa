import {
  button,
  choice,
  dialog,
  expect,
  exported,
  field,
  heading,
  importFile,
  openTab,
  reopenAt,
  resize,
  save,
  start,
  test,
} from './app';
import { aBackup, aDream, aValue } from '../support/records';

const date = (page) => page.getByLabel('Date', { exact: true });
const time = (page) => page.getByLabel('Time', { exact: true });
const drafts = (page) => page.getByRole('button', { name: /^Continue draft/ });

async function logLastNight(page) {
  await openTab(page, 'Today');
  await page.getByRole('button', { name: /^Log last night's dream/ }).click();
}

/** Writes run in order, so once a later one shows, the draft of the last beat is stored. */
async function untilDraftIsStored(page) {
  await page.clock.runFor(1000);
  await openTab(page, 'Mood');
  await button(page, 'Add mood').click();
  await choice(dialog(page), 'Okay, 3 of 5').click();
  await save(dialog(page));
  await expect(dialog(page)).toBeHidden();
}

test('an untouched form follows the clock, and holds the time of its first change', async ({
  page,
}) => {
  await start(page, { at: '2026-06-09T22:30:00Z', path: '/dreams/new' });
  await expect(field(page, 'Narrative')).toBeFocused();
  await page.clock.fastForward('08:30:00');
  await expect(date(page)).toHaveValue('2026-06-10');
  await page.keyboard.type('Stairs');
  await field(page, 'Symbols').pressSequentially('water, mother');
  await expect(button(page, 'Remove water')).toBeVisible();
  await date(page).fill('2026-06-11');
  await expect(page.getByRole('alert')).toHaveText('This cannot be in the future.');
  await date(page).fill('2026-06-10');
  await page.clock.fastForward('24:00:00');
  await save(page);
  await expect(button(page, 'Edit')).toBeVisible();

  await openTab(page, 'Mood');
  await button(page, 'Add mood').click();
  // No timer fires here, as on a device that slept.
  await page.clock.setSystemTime(new Date('2026-06-11T19:05:00Z'));
  await choice(page, 'Good, 4 of 5').click();
  await page.clock.fastForward('01:00:00');
  await expect(time(page)).toHaveValue('19:05');
  await save(page);
  await expect(dialog(page)).toBeHidden();
  expect(await exported(page)).toMatchObject({
    dreams: [{ date: '2026-06-10', text: 'Stairs' }],
    dreamElements: [{ label: 'water' }, { label: 'mother' }],
    moodEntries: [{ timestamp: expect.stringContaining('2026-06-11T19:05') }],
  });
});

test("an old draft leaves last night's dream alone, and once cleared stays gone", async ({
  page,
}) => {
  await start(page, { at: '2026-06-08T07:00:00Z' });
  await logLastNight(page);
  await field(page, 'Title').fill('Monday');

  await page.clock.fastForward('24:00:00');
  await logLastNight(page);
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(date(page)).toHaveValue('2026-06-09');
  await field(page, 'Title').fill('Tuesday');
  await untilDraftIsStored(page);

  await reopenAt(page, '2026-06-09T08:00:00Z');
  await logLastNight(page);
  await expect(field(page, 'Title')).toHaveValue('Tuesday');

  await reopenAt(page, '2026-06-10T07:00:00Z');
  await logLastNight(page);
  await expect(date(page)).toHaveValue('2026-06-10');
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(drafts(page)).toHaveText([/Monday.*8 Jun/, /Tuesday.*9 Jun/]);

  await drafts(page).first().click();
  await expect(date(page)).toHaveValue('2026-06-08');
  await field(page, 'Title').fill('');
  await button(page, 'Back').click();
  await expect(heading(page, 'Dreams')).toBeVisible();
  await expect(drafts(page)).toHaveText([/Tuesday/]);
});

test('a draft of the title keeps the text that a merge brought', async ({ page }) => {
  const dream = aDream();
  await start(page, { journal: { dreams: [dream] }, path: `/dreams/${dream.id}/edit` });
  await field(page, 'Title').fill('The lighthouse');
  await untilDraftIsStored(page);
  await page.goto('/settings');
  const elsewhere = { ...dream, text: 'And then a whale.', updatedAt: '2026-06-10T08:00:00Z' };
  await importFile(page, aBackup({ dreams: [elsewhere] }), 'Merge');

  await page.goto('/dreams');
  await drafts(page).click();
  await save(page);
  await expect(heading(page, 'The lighthouse')).toBeVisible();
  await expect(page.getByText('And then a whale.')).toBeVisible();
});

test('a refused Save shows what is missing, and a reload asks about a changed form', async ({
  page,
}) => {
  await start(page, {
    journal: { values: [aValue(), aValue({ name: 'Work' })] },
    path: '/values/tasks/new',
  });
  await resize(page, 375, 480);
  await field(page, 'Title').fill('Walk');
  await field(page, 'What I am willing to feel').click();
  await expect(choice(page, 'Work')).not.toBeInViewport();
  await save(page);
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(choice(page, 'Work')).toBeInViewport({ ratio: 1 });

  const asked = page.waitForEvent('dialog');
  const reloading = page.evaluate(() => location.reload());
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await reloading;
  await expect(field(page, 'Title')).toHaveValue('Walk');

  await openTab(page, 'Mood');
  await button(page, 'Add mood').click();
  await time(page).scrollIntoViewIfNeeded();
  await expect(choice(page, 'Good, 4 of 5')).not.toBeInViewport();
  await save(dialog(page));
  await expect(choice(page, 'Good, 4 of 5')).toBeInViewport({ ratio: 1 });
});
