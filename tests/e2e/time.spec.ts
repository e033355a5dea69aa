import {
  button,
  chip,
  dialog,
  expect,
  exported,
  field,
  heading,
  importFile,
  listRow,
  openTab,
  reopenAt,
  save,
  start,
  test,
} from './app';
import { aHabit, aLog, aMood, dailyLogs } from '../support/records';

const habit = aHabit();
const calendar = (page) => page.getByRole('button', { name: /^Calendar, / });

function inZone(timezoneId, title, body) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`${timezoneId}: ${title}`, body);
  });
}

async function logDream(page) {
  await button(page, "Log last night's dream").click();
  await field(page, 'Title').fill('Stairs');
  await save(page);
  await expect(heading(page, 'Stairs')).toBeVisible();
  await openTab(page, 'Today');
}

inZone('America/Chicago', 'an evening west of Greenwich stays on its date', async ({ page }) => {
  await start(page, { at: '2026-01-01T20:25:00-06:00', journal: { habits: [habit] } });
  await chip(page, habit).click();
  await logDream(page);
  await button(page, 'Log mood').click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await save(page);
  await expect(button(page, 'Log mood, Last: good, today 20:25')).toBeVisible();
  expect(await exported(page)).toMatchObject({
    habitLogs: [{ date: '2026-01-01' }],
    dreams: [{ date: '2026-01-01' }],
    moodEntries: [{ timestamp: expect.stringMatching(/^2026-01-01T20:25:..-06:00$/) }],
  });
});

inZone('America/New_York', 'the day the clocks go back is one day', async ({ page }) => {
  await start(page, {
    at: '2026-11-01T00:30:00-04:00',
    journal: { habits: [habit], habitLogs: [aLog(habit, '2026-10-31')] },
  });
  await chip(page, habit).click();
  await expect(chip(page, habit)).toContainText('1/1');
  await reopenAt(page, '2026-11-01T23:30:00-05:00');
  await expect(page.getByText('Sunday 1 November')).toBeVisible();
  await expect(chip(page, habit)).toHaveAccessibleName(
    'Meditate, 1/1 today, 2 days current streak, done',
  );
});

inZone('Europe/Berlin', 'the day the clocks go forward shows once', async ({ page }) => {
  await start(page, {
    at: '2026-03-30T00:30:00+02:00',
    journal: { habits: [habit], habitLogs: [aLog(habit, '2026-03-29')] },
    path: `/habits/${habit.id}`,
  });
  await expect(page.getByTestId('streak-current')).toHaveText(/^1 day/);
  await expect(calendar(page)).toHaveAccessibleName(/30 Mar: logged on 1 of/);
  await page.getByRole('radio', { name: /^Day/ }).click();
  await expect(
    page.getByRole('button', { name: '24 Mar – 30 Mar: target met in 1 of 7' }),
  ).toBeVisible();
});

test('left open overnight, Today rolls over', async ({ page }) => {
  await start(page, { at: '2026-06-10T23:57:00Z', journal: { habits: [habit] } });
  await chip(page, habit).click();
  await logDream(page);
  await expect(button(page, "Log last night's dream")).toHaveCount(0);
  await page.clock.fastForward('04:00');
  await expect(chip(page, habit)).toContainText('0/1 today');
  await expect(button(page, "Log last night's dream")).toBeVisible();
  await chip(page, habit).click();
  await expect(button(page, 'Move to yesterday')).toHaveCount(0);
  await expect(chip(page, habit)).toContainText('1/1 today');
  expect((await exported(page)).habitLogs).toMatchObject([
    { date: '2026-06-10' },
    { date: '2026-06-11' },
  ]);
});

inZone('America/Los_Angeles', 'flying west moves no date', async ({ page }) => {
  const journal = {
    habits: [habit],
    habitLogs: dailyLogs(habit, '2026-04-10', 3),
    moodEntries: [aMood('2026-04-10T07:00:00+09:00', 4)],
  };
  await start(page, { at: '2026-04-11T20:00:00-07:00', journal });
  await expect(chip(page, habit)).toHaveAccessibleName(/2 days current streak/);
  const file = await exported(page);
  expect(file).toMatchObject(journal);
  await importFile(page, file);
  await reopenAt(page, '2026-04-12T08:00:00-07:00');
  await expect(chip(page, habit)).toHaveAccessibleName(/3 days current streak/);
  await page.goto('/mood');
  await expect(page.getByTestId('list-pane')).toContainText(/Friday 10 April.*Good · 07:00/);
  await button(page, 'Mood history').click();
  await expect(page.getByTestId('time-row-morning')).toHaveText('Morning 4.0');
});

for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  for (const weekStart of ['mon', 'sun']) {
    inZone(
      zone,
      `with weeks from ${weekStart}, a Monday's cell is in the Mon row and opens that day`,
      async ({ page }) => {
        await start(page, {
          journal: {
            settings: { weekStart },
            habits: [habit],
            habitLogs: [aLog(habit, '2026-06-01')],
          },
          path: `/habits/${habit.id}`,
        });
        const cell = await page.getByTestId('cells-full').first().boundingBox();
        const label = await page.getByText('Mon', { exact: true }).first().boundingBox();
        expect(Math.abs(cell.y + cell.height / 2 - (label.y + label.height / 2))).toBeLessThan(3);
        await page.mouse.click(cell.x + cell.width / 2, cell.y + cell.height / 2);
        await expect(dialog(page)).toContainText(/Monday 1 June.*Logged at 08:00/);
      },
    );
  }
}

test('1 March 2020 can be reached in the heatmap and the timeline', async ({ page }) => {
  const recent = dailyLogs(habit, '2026-01-01', 150).map(({ createdAt }) => aMood(createdAt, 3));
  await start(page, {
    journal: {
      habits: [habit],
      habitLogs: [aLog(habit, '2020-03-01')],
      moodEntries: [aMood('2020-03-01T10:00:00Z', 5), ...recent],
    },
    path: `/habits/${habit.id}`,
  });
  while (await button(page, 'A year earlier').isEnabled())
    await button(page, 'A year earlier').click();
  await expect(calendar(page)).toHaveAccessibleName(/^Calendar, 24 Feb – .* 2020: logged on 1 of/);

  await page.goto('/mood');
  await listRow(page, 'Okay').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(heading(page, 'Sunday 1 March 2020')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await button(page, 'Go to date').click();
  await page.getByLabel('Show entries up to').fill('2020-03-01');
  await expect(listRow(page, /·/)).toHaveText([/Great · 10:00/]);
});
