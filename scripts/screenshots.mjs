// Takes the README's pictures from the browser build, with a seeded journal imported.
import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.mjs';
import { installWith } from './drive.mjs';
import { serveBuild } from './serve.mjs';
import { seededJournal } from '../bench/seededJournal.mjs';

const TODAY = '2026-10-15';
const TABLET = { width: 1180, height: 820 };
const PICTURES = {
  tablet: { viewport: TABLET, colorScheme: 'light', path: '/today' },
  phone: { viewport: { width: 390, height: 820 }, colorScheme: 'light', path: '/habits/habit-1' },
  review: { viewport: TABLET, colorScheme: 'dark', path: '/habits/year' },
};

const server = await serveBuild();
const browser = await chromium.launch(launchOptions());
for (const [name, { path, ...device }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({
    ...device,
    baseURL: server.url,
    locale: 'en-GB',
    timezoneId: 'UTC',
    deviceScaleFactor: 1.5,
  });
  await page.clock.install({ time: new Date(`${TODAY}T09:00:00Z`) });
  await installWith(page, seededJournal({ days: 400, habits: 6, today: TODAY }));
  await page.goto('/today');
  for (const id of ['habit-0', 'habit-1']) await page.getByTestId(`habit-chip-${id}`).click();
  await page.getByText('Logged Drink water').waitFor();
  await page.goto(path);
  await page.getByText('1/8 glasses').last().waitFor();
  await page.waitForTimeout(500);
  await page.screenshot({ path: `docs/images/${name}.png` });
}
await browser.close();
server.close();
