import { choice, expect, start, test } from './app';
import { aMood } from '../support/records';

test.use({ locale: 'en-US' });

test('a US device reads its own clock and date order, and keeps a stored week start', async ({
  page,
}) => {
  const journal = {
    moodEntries: [aMood('2026-01-06T19:05:00+00:00', 4)],
    settings: { weekStart: 'mon' },
  };
  await start(page, { journal, path: '/mood' });
  await expect(page.getByTestId('list-pane')).toContainText(/Tuesday, January 6.*7:05 PM/);
  await page.goto('/settings');
  await expect(choice(page, 'Monday')).toBeChecked();
});

test('a fresh install there starts its weeks on Sunday', async ({ page }) => {
  await start(page, { path: '/settings' });
  await expect(choice(page, 'Sunday')).toBeChecked();
  await page.reload();
  await expect(choice(page, 'Sunday')).toBeChecked();
});
