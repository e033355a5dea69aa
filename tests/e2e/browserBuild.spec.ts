import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

// Not the app's `test`: these expect requests to fail.
import { expect, test } from '@playwright/test';

import { button, chip, heading, start } from './app';
import { installWith } from '../../scripts/drive.mjs';
import { aBackup, aHabit } from '../support/records';

const habit = aHabit();

test.describe(() => {
  let server;
  test.use({ serviceWorkers: 'allow' });
  test.afterEach(() => server.kill());

  test('the app takes a new build at the next launch, and opens with its server gone', async ({
    page,
    context,
  }) => {
    const cwd = test.info().outputPath();
    cpSync('dist', join(cwd, 'dist'), { recursive: true });
    server = spawn('node', [resolve('scripts/serve.mjs')], { cwd });
    const [url] = String(await once(server.stdout, 'data')).match(/http\S+/);
    const origins = new Set();
    context.on('request', (request) => origins.add(new URL(request.url()).origin));
    await installWith(page, aBackup({ habits: [habit] }), url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
    expect(errors).toEqual([]);
    for (const { src } of JSON.parse(data).icons)
      expect((await page.request.get(url + src)).headers()['content-type']).toBe('image/png');

    const html = join(cwd, 'dist/index.html');
    writeFileSync(html, readFileSync(html, 'utf8').replace('<body', '<body data-build="next"'));
    execFileSync('node', [resolve('scripts/finish-web.mjs')], { cwd });
    await page.addInitScript(() => {
      navigator.serviceWorker.oncontrollerchange = () => (window.hasNewBuild = true);
    });
    await page.reload();
    await page.waitForFunction(() => window.hasNewBuild);

    server.kill();
    await once(server, 'exit');
    await page.goto(`${url}/today`);
    await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
    await chip(page, habit).click();
    await expect(chip(page, habit)).toHaveAccessibleName(/1 day/);
    expect([...origins]).toEqual([url]);
  });
});

for (const [part, pattern] of [
  ['worker', '**/worker-*.js'],
  ['SQLite', '**/*.wasm'],
]) {
  test(`when the ${part} file fails to load, the screen says so and a retry works`, async ({
    page,
    context,
  }) => {
    await context.route(pattern, (route) => route.abort());
    await page.goto('/');
    await expect(heading(page, "Couldn't open your journal")).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(1);
    await context.unroute(pattern);
    await button(page, 'Try again').click();
    await expect(page.getByTestId('intro-skip')).toBeVisible();
  });
}

test('Settings says when persistent storage was refused, and only then', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () =>
      (window.wasAsked = true) && sessionStorage.grants === 'yes';
  });
  await start(page, { path: '/settings' });
  await expect(page.getByText('refused persistent storage')).toBeVisible();
  await page.evaluate(() => (sessionStorage.grants = 'yes'));
  await page.reload();
  await page.waitForFunction(() => window.wasAsked);
  await expect(button(page, 'Export data')).toBeVisible();
  await expect(page.getByText('refused persistent storage')).toHaveCount(0);
});
