import { button, choice, dialog, expect, heading, resize, start, test } from './app';
import { addDays } from '../support/plainHabitRules';
import { aHabit, aLog, aMood, aNote, aRest, dailyLogs } from '../support/records';

// Today is Wednesday 10 June 2026.
const since = (date) => `${date}T08:00:00+00:00`;
const read = aHabit({ name: 'Read', createdAt: since('2025-12-22') });
const gym = aHabit({
  name: 'Gym',
  weekdays: ['mon', 'wed', 'fri'],
  createdAt: since('2026-06-01'),
});
const run = aHabit({ name: 'Run', period: 'weekly', target: 2, createdAt: since('2026-06-01') });
const journal = {
  habits: [read, gym, run],
  habitLogs: [
    ...dailyLogs(read, '2025-12-22', 5),
    ...dailyLogs(read, '2026-01-01', 119),
    ...dailyLogs(read, '2026-05-11', 23),
    ...['2026-06-01', '2026-06-05'].map((date) => aLog(gym, date)),
    aLog(run, '2026-06-06', { count: 3 }),
  ],
  habitRests: [aRest(read, '2026-06-03', '2026-06-05')],
  habitNotes: [aNote(read, '2026-06-04', 'Flu')],
  // Good on the last 8 days of the long run, and poor on the 11 missed after it.
  moodEntries: Array.from({ length: 19 }, (_, day) =>
    aMood(since(addDays('2026-04-22', day)), day < 8 ? 4 + (day % 2) : 2),
  ),
};

const reviewRow = (page, habit) => page.getByTestId(`review-row-${habit.id}`);
const tiles = (page) => page.getByTestId(/^review-(share|perfect-days|longest-run)$/);
const named = (page, role, name) => page.getByRole(role, { name });

test('a year, a month and a week each have their figures, beside the span before', async ({
  page,
}) => {
  await start(page, { journal, path: '/habits/year' });
  await expect(heading(page, '2026')).toBeVisible();
  await expect(tiles(page)).toHaveText([
    /^90%Targets met145 of 162up from 50% in 2025$/,
    /^143Perfect days.*5 in 2025$/,
    /^119 daysLongest runRead, to 29 April5 days in 2025$/,
  ]);
  await expect(named(page, 'img', /^Targets met by month/)).toHaveAccessibleName(
    /March: 100%, April: 97%, May: 68%, June: 45%, December: 50% in 2025$/,
  );
  await expect(page.getByTestId('review-mood')).toContainText(
    '4.5 with Read, 2.0 withoutover 8 and 11 of the last 365 days',
  );
  await expect(reviewRow(page, read)).toHaveAccessibleName(
    'Read, 90%, 142 of 157 days, logged on 142 of 158 days, 3 rest days',
  );

  await choice(page, 'Month').click();
  await expect(page).toHaveURL('/habits/month');
  await expect(tiles(page).first()).toHaveText(/^45%.*down from 68% in May$/);
  await expect(reviewRow(page, gym)).toHaveAccessibleName(/^Gym, 2 of 4 days, 50%, .*5 days off$/);
  await expect(reviewRow(page, read).getByTestId('hatch')).toHaveCount(1);
  await expect(reviewRow(page, gym).getByTestId('hatch')).toHaveCount(0);

  await choice(page, 'Week').click();
  await button(page, 'Week: Earlier').click();
  await expect(page.getByTestId(/^review-row/)).toHaveText([
    /Read2 of 4 days$/,
    /Gym2 of 3 days$/,
    /Run3 times · target met$/,
  ]);
  await expect(button(page, 'Gym, Tuesday 2 June, day off')).toBeEnabled();
  await button(page, 'Read, Thursday 4 June, rest day').click({ delay: 700 });
  await expect(dialog(page)).toContainText('Thursday 4 June');
  await page.keyboard.press('Escape');

  const cells = await Promise.all(
    ['Friday 5', 'Saturday 6', 'Sunday 7'].map((day) =>
      named(page, 'button', `Read, ${day} June`).boundingBox(),
    ),
  );
  for (const { x, y, width, height } of cells)
    await page.mouse.click(x + width / 2, y + height / 2);
  await expect(reviewRow(page, read)).toContainText('5 of 5 days');
  await expect(tiles(page).first()).toHaveText(/^89%.*100% the week before$/);
  expect((await named(page, 'button', 'Read, Monday 1 June').boundingBox()).y).toBe(cells[0].y);
});

test('the review draws the rows near its view, and keeps its place', async ({ page }) => {
  const habits = Array.from({ length: 100 }, (_, position) =>
    aHabit({ name: `Habit ${position}`, position, createdAt: since('2017-03-01') }),
  );
  await start(page, { journal: { habits }, path: '/habits/year' });
  for (let year = 2026; year > 2017; year--) await button(page, 'Year: Earlier').click();
  await expect(button(page, 'Year: Earlier')).toBeDisabled();
  expect(await page.getByTestId(/^review-row/).count()).toBeLessThan(25);

  for (const [width, height] of [
    [1180, 820],
    [390, 844],
  ]) {
    await resize(page, width, height);
    const opened = reviewRow(page, habits[9]);
    await opened.scrollIntoViewIfNeeded();
    await opened.click();
    await expect(heading(page, 'Habit 9')).toBeVisible();
    await button(page, width > height ? 'Review' : 'Back').click();
    await expect(heading(page, '2017')).toBeVisible();
    await expect(opened).toBeInViewport();
  }
});

test('at midnight, what was paged back stays and what shows the present moves on', async ({
  page,
}) => {
  await start(page, { journal, at: '2026-06-14T23:00:00Z', path: '/habits/week' });
  await button(page, 'Week: Earlier').click();
  await reviewRow(page, read).click();
  await button(page, 'Completions per week: Earlier').click();
  const bars = named(page, 'button', /^Completions per week, /);
  const paged = await bars.getAttribute('aria-label');

  await page.clock.fastForward('01:01:00');
  await expect(named(page, 'button', /^Calendar, /)).toHaveAccessibleName(/– 15 Jun:/);
  await expect(bars).toHaveAccessibleName(paged);
  await button(page, 'Review').click();
  await expect(page.getByText('1 Jun – 7 Jun')).toBeVisible();
});

test("a habit's page shows shares, rests, notes and its link with mood", async ({ page }) => {
  await start(page, { journal, path: `/habits/${read.id}` });
  await expect(named(page, 'button', /^Calendar, /)).toHaveAccessibleName(
    /logged on 147 of 168 days, 3 rest days, 1 day with a note$/,
  );
  await expect(choice(page, 'Week')).toBeChecked();
  await choice(page, 'Month').click();
  const bars = named(page, 'button', /^Completions per \w+, /);
  for (const reading of [
    'June 2026: 2 of 6, 33% done, rest days left out',
    'May 2026: 21 of 31, 68% done',
    'April 2026: 29 of 30, 97% done',
  ]) {
    await bars.press('Enter');
    await expect(page.getByText(reading)).toBeVisible();
  }
  await choice(page, 'Day').click();
  await expect(bars).toHaveAccessibleName(/target met in 7 of 12, 3 excused$/);

  await bars.click({ position: { x: 45, y: 60 } });
  await expect(page.getByText('Wed 27 May: 1 of 1, met')).toBeVisible();

  await expect(page.getByTestId('completion-rate')).toHaveText(/^85%/);
  await expect(named(page, 'img', /^Rate over time/)).toHaveAccessibleName(/to 85%, lowest/);
  await expect(page.getByTestId('mood-link')).toContainText(/8 days 4\.5.*11 days 2\.0/);
  await expect(page.getByTestId('mood-link-clear')).toContainText('higher');

  await page.getByTestId(`habit-row-${gym.id}`).click();
  await expect(named(page, 'img', /^By weekday/)).toHaveAccessibleName(
    /Monday: 50%, Tuesday: nothing to count, Wednesday: 0%, .*Friday: 100%/,
  );
  await expect(page.getByTestId('mood-link')).toContainText('you have 0 with and 0 without');
  await expect(page.getByTestId('mood-link-clear')).toHaveCount(0);
});

test('past 100 the goal is the best run, and an archived habit neither logs nor rings', async ({
  page,
}) => {
  const steady = aHabit({ createdAt: since('2025-01-01'), archived: true, reminderTime: '07:30' });
  const habitLogs = [
    ...dailyLogs(steady, '2025-01-01', 130),
    ...dailyLogs(steady, '2026-02-20', 110),
  ];
  await start(page, { journal: { habits: [steady], habitLogs }, path: `/habits/${steady.id}` });
  await expect(page.getByText('20 days to match your best')).toBeVisible();
  await expect(page.getByText('no reminder while archived')).toBeVisible();
  await named(page, 'button', /^Calendar, /).press('Enter');
  await expect(dialog(page)).toContainText('10 June');
  await expect(named(dialog(page), 'button', /^(Add|Log)\b/)).toHaveCount(0);
});
