import {
  button,
  chip,
  dialog,
  expect,
  exported,
  heading,
  openTab,
  resize,
  start,
  test,
  withTimeHeld,
} from './app';
import { layoutFaults } from './layoutFaults';
import { aHabit, aRest, aTask, aValue, dailyLogs } from '../support/records';

// Today is Wednesday 10 June 2026 unless a test says otherwise.
const meditate = aHabit();
const water = aHabit({ name: 'Water', target: 2 });
const day = (page, date) => page.getByTestId(`day-2026-06-${date}`);
const progress = (page) => page.getByTestId('day-progress');
const missCard = (page) => page.getByTestId('miss-card');
const metFrom = (habit, first, days) =>
  dailyLogs(habit, first, days).map((log) => ({ ...log, count: habit.target }));

test('a forgotten weekend is four taps, and leaving returns to today', async ({ page }) => {
  const habits = [meditate, water];
  const habitLogs = habits.flatMap((habit) => metFrom(habit, '2026-05-27', 10));
  await start(page, { at: '2026-06-08T09:00:00Z', journal: { habits, habitLogs } });
  const markAll = button(page, 'Mark all done');
  await expect(markAll).toHaveCount(0);

  await withTimeHeld(page, async () => {
    for (const date of ['06', '07']) {
      await day(page, date).click();
      await expect(progress(page)).toHaveText('0 of 2 done');
      await markAll.click();
      await expect(progress(page)).toHaveText('2 of 2 done');
    }
    for (const title of ['Sun 7 Jun', 'Due on Sunday'])
      await expect(heading(page, title)).toBeVisible();
    await expect(chip(page, water)).toContainText(/2\/2 that day.*12 days/);
    await button(page, 'Undo').click();
    await expect(progress(page)).toHaveText('0 of 2 done');
    await expect(day(page, '06')).toHaveAccessibleName('Sat 6 Jun, 2 of 2 done');
  });

  await chip(page, water).click();
  await button(page, 'Add one to Water').click();
  await expect(progress(page)).toHaveText('1 of 2 done');
  await openTab(page, 'Mood');
  await openTab(page, 'Today');
  await expect(chip(page, water)).toContainText('0/2 today');
  const added = (await exported(page)).habitLogs.filter(({ date }) => date > '2026-06-05');
  expect(added.map(({ date, count }) => `${date} ${count}`).sort()).toEqual([
    '2026-06-06 1',
    '2026-06-06 2',
    '2026-06-07 1',
    '2026-06-07 1',
  ]);
});

test('one card offers to save the streaks that yesterday ended', async ({ page }) => {
  const short = aHabit({ name: 'Floss' });
  const habitLogs = [
    ...metFrom(meditate, '2026-06-01', 8),
    ...metFrom(water, '2026-06-06', 3),
    ...metFrom(short, '2026-06-07', 2),
  ];
  await start(page, { journal: { habits: [meditate, water, short], habitLogs } });
  await expect(missCard(page)).toContainText(/2 habits aren't logged.*Meditate, Water\./);
  await withTimeHeld(page, async () => {
    for (const [answer, streak] of [
      ['Rest day', '8 days'],
      ['Log all', '9 days'],
    ]) {
      await button(page, answer).click();
      await expect(chip(page, meditate)).toContainText(streak);
      await expect(missCard(page)).toHaveCount(0);
      await button(page, 'Undo').click();
    }
  });

  await button(page, 'Choose').click();
  await chip(page, meditate).click();
  await button(page, 'Back to today').click();
  await expect(missCard(page)).toContainText(/Water isn't logged.*your 3-day streak/);
  await button(missCard(page), 'Dismiss').click();
  await expect(missCard(page)).toHaveCount(0);
  await page.reload();
  await expect(chip(page, water)).toBeVisible();
  await expect(missCard(page)).toHaveCount(0);
});

test('chips are grouped by what is due, and stay put while the day is finished', async ({
  page,
}) => {
  const call = aHabit({ name: 'Call', period: 'weekly', target: 5 });
  const budget = aHabit({ name: 'Budget', period: 'monthly' });
  const gym = aHabit({ name: 'Gym', weekdays: ['fri'] });
  const swim = aHabit({ name: 'Swim', period: 'weekly' });
  const habits = [swim, call, gym, meditate, budget, water].map((habit, position) => ({
    ...habit,
    position,
  }));
  await start(page, { journal: { habits, habitRests: [aRest(swim, '2026-06-09', '2026-06-22')] } });
  await expect(page.getByTestId(/^chips-/)).toHaveText([
    /^Due today.*Meditate.*Water/,
    /^This week and month.*Call0\/5 this weekDue today.*Budget0\/1 this month$/,
    /^Not due.*SwimResting to 22 Jun.*GymNext on Friday$/,
  ]);
  await expect(progress(page)).toHaveText('0 of 3 done');

  const places = () =>
    page
      .getByTestId(/^habit-chip-/)
      .evaluateAll((chips) =>
        chips.map((one) => [one.dataset.testid, one.parentElement.getBoundingClientRect().top]),
      );
  // Tall enough that nothing scrolls.
  await resize(page, 390, 1100);
  const before = await places();
  await chip(page, water).click();
  await button(page, 'Add one to Water').click();
  await chip(page, meditate).click();
  await expect(progress(page)).toHaveText('2 of 3 done');
  await expect(button(page, 'Add one to Water')).toHaveCount(0);
  await expect(page.getByTestId('day-flourish')).toHaveCount(0);
  await chip(page, call).click();
  await expect(page.getByTestId('day-flourish')).toHaveCount(1);
  await chip(page, gym).click();
  await expect(progress(page)).toHaveText('4 of 4 done');
  expect(await places()).toEqual(before);

  await chip(page, budget).hover();
  await page.mouse.down();
  await expect(dialog(page)).toContainText('0/1 this month');
});

test('a crowded Today reaches every chip and task, and its "+" menu fits a small phone on its side', async ({
  page,
}) => {
  const value = aValue();
  const tasks = Array.from({ length: 100 }, (_, place) =>
    aTask(value, { title: `Errand ${place}`, dueDate: place < 4 ? '2026-06-10' : '2026-06-01' }),
  );
  const habitRests = [aRest(meditate, '2026-06-10')];
  const offToday = Array.from({ length: 70 }, () => aHabit({ weekdays: ['fri'] }));
  const habits = [meditate, ...offToday].map((habit, position) => ({ ...habit, position }));
  await start(page, { journal: { habits, habitRests, values: [value], tasks } });
  await expect(progress(page)).toHaveText('Nothing due');
  await chip(page, habits.at(-1)).click();
  await expect(progress(page)).toHaveText('1 of 1 done');
  const ticks = page.getByRole('button', { name: /^Mark done: / });
  await expect(ticks).toHaveCount(7);
  await button(page, 'See all 100 tasks').click();
  await expect(ticks.nth(12)).toBeAttached();
  await button(page, 'Back').click();

  await resize(page, 568, 320);
  expect((await button(page, 'Add something').boundingBox()).y).toBeLessThan(20);
  await button(page, 'Add something').click();
  await expect(page.getByRole('menuitem')).toHaveCount(4);
  for (const item of await page.getByRole('menuitem').all())
    await expect(item).toBeInViewport({ ratio: 0.99 });
  expect(await page.evaluate(layoutFaults)).toEqual([]);
});

test('a tablet has faces and recent weeks beside the habits, and a rotation keeps the day', async ({
  page,
}) => {
  const habitLogs = [...metFrom(meditate, '2026-05-01', 10), ...metFrom(meditate, '2026-06-01', 6)];
  const habit = { ...meditate, createdAt: '2026-05-01T08:00:00Z' };
  const habitRests = [aRest(habit, '2026-06-07', '2026-06-07')];
  await start(page, { journal: { habits: [habit], habitLogs, habitRests } });
  await day(page, '09').click();
  await resize(page, 1180, 820);
  const weeks = page.getByRole('img', { name: /^All habits, last 15 weeks/ });
  await expect(weeks).toHaveAccessibleName(/done on 16 of 40 days.*1 rest day$/);
  await expect(page.getByText('75% this month, up from 32% in May')).toBeVisible();
  await chip(page, habit).click();
  await expect(day(page, '09')).toHaveAccessibleName(/1 of 1 done/);
  await expect(weeks).toHaveAccessibleName(/done on 17 of 40 days/);

  await page.getByRole('button', { name: /^Good/ }).click();
  await expect(page.getByRole('radio', { name: /^Good/ })).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Last: good, today/)).toBeVisible();
  await button(page, 'Review').click();
  await expect(page).toHaveURL('/habits/month');
});
