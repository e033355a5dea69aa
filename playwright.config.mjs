import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium.mjs';

const PORT = process.env.E2E_PORT ?? '4318';
const baseURL = `http://127.0.0.1:${PORT}`;

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: availableParallelism(),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: launchOptions(),
    timezoneId: 'UTC',
    // Each test would otherwise copy the whole build into its cache. The offline test allows it.
    serviceWorkers: 'block',
    locale: 'en-GB',
    actionTimeout: 30_000,
  },
  webServer: { command: `node scripts/serve.mjs ${PORT}`, url: baseURL },
  projects: [
    { name: 'phone', use: { viewport: PHONE }, testIgnore: /\.tablet\./ },
    { name: 'tablet', use: { viewport: TABLET }, testMatch: /acceptance|\.tablet\./ },
  ],
});
