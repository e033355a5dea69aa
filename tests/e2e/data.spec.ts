import { createHash } from 'node:crypto';

import {
  button,
  chip,
  erase,
  expect,
  exported,
  heading,
  importFile,
  pickFile,
  start,
  test,
} from './app';
import { storedText } from './storedFiles';
import { seededJournal } from '../../bench/seededJournal.mjs';
import { aDream, aHabit, dailyLogs } from '../support/records';

const habit = aHabit();
const journal = { habits: [habit], habitLogs: dailyLogs(habit, '2026-06-01', 9) };

test("awkward text comes back whole from the browser's SQLite", async ({ page }) => {
  const dreams = [
    aDream({
      id: 'a\0b',
      title: '\ufeff"\'; DROP TABLE dreams; --',
      text: '\0 \\u0000 🌊 \r\n 1e3',
    }),
  ];
  await start(page, { journal: { dreams } });
  expect((await exported(page)).dreams).toEqual(dreams);
});

test('after Erase, a known phrase is nowhere in the stored files', async ({ page }) => {
  await start(page, { journal: { dreams: [aDream({ text: 'purple giraffe '.repeat(600) })] } });
  expect(await storedText(page)).toContain('purple giraffe');
  await page.goto('/settings');
  await erase(page);
  expect(await storedText(page)).not.toContain('purple giraffe');
});

test('a second tab says why it cannot open the journal, and can once the first closes', async ({
  page,
  context,
}) => {
  await start(page, { journal });
  const second = await context.newPage();
  await second.goto('/today');
  await expect(second.getByText('It is open in another tab.')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(chip(second, habit)).toBeVisible();
});

test('a large import is all or nothing when the page closes, and starts with no empty state', async ({
  page,
  context,
}) => {
  const large = seededJournal({ days: 1100, today: '2026-06-10' });
  const digest = ({ habits, habitLogs }) =>
    createHash('sha1')
      .update(JSON.stringify([habits.map(({ id }) => id), habitLogs.map(({ id }) => id)]))
      .digest('hex');
  await start(page, { journal, path: '/settings' });
  await pickFile(page, large);
  await button(page, 'Replace').click();
  await button(page, 'Replace everything').click();
  await page.waitForFunction(
    () => document.querySelector('[role=progressbar][aria-label=Importing]')?.ariaValueNow >= 30,
  );
  await page.close();

  const reopened = await context.newPage();
  expect([digest(journal), digest(large)]).toContain(digest(await exported(reopened)));

  await importFile(reopened, large);
  await reopened.addInitScript(() => {
    new MutationObserver(
      () => (window.sawEmptyState ||= /No \w+ yet/.test(document.body?.textContent)),
    ).observe(document, { childList: true, subtree: true });
  });
  for (const tab of ['Today', 'Dreams', 'Mood']) {
    await reopened.goto(`/${tab.toLowerCase()}`);
    await expect(heading(reopened, tab)).toBeVisible();
    await expect(reopened.getByRole('button', { name: /^Add / })).toBeVisible();
    expect(await reopened.evaluate(() => window.sawEmptyState)).toBe(false);
  }
});

test('a slow start is not taken for a second tab', async ({ page }) => {
  await page.addInitScript(() => {
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = (...args) => {
      const answer = request(...args);
      for (const until = Date.now() + 2500; Date.now() < until;);
      return answer;
    };
  });
  await page.goto('/');
  await expect(page.getByTestId('intro-skip')).toBeVisible();
});
