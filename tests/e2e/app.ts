import { readFile } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

import { button, installWith } from '../../scripts/drive.mjs';
import { SLIP } from '../../src/components/common/slipGuard';
import { aBackup } from '../support/records';

export { button, importFile, openTab, pickFile } from '../../scripts/drive.mjs';
export { expect };

/** Every test also fails on a request to another origin, or an error on the page. */
export const test = base.extend({
  context: async ({ context, baseURL }, run) => {
    const faults = [];
    context.on(
      'request',
      (request) =>
        new URL(request.url()).origin !== baseURL &&
        !request.url().startsWith('data:') &&
        faults.push(request.url()),
    );
    context.on('weberror', (failure) => faults.push(failure.error().message));
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    await run(context);
    expect(faults).toEqual([]);
  },
});

/** Opens a fresh install at `path`, with `journal` imported if one is given. */
export async function start(page, { at = '2026-06-10T09:00:00Z', journal, path = '/today' } = {}) {
  await page.clock.install({ time: new Date(at) });
  if (journal) {
    await installWith(page, aBackup(journal));
    await page.goto(path);
  } else {
    await page.goto(path);
    await page.getByTestId('intro-skip').click();
  }
  await page.getByRole('heading', { level: 1 }).first().waitFor();
}

export async function reopenAt(page, time, path = '/today') {
  await page.clock.setSystemTime(new Date(time));
  await page.goto(path);
}

/** Stops the app's timers during `steps`, so that a toast stays however slow the machine is. */
export async function withTimeHeld(page, steps) {
  // The clock only pauses at a time to come, and no test lasts long enough to pass this one.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + test.info().timeout);
  // A click waits for the shield over the last one to lift, which takes time too.
  const shield = page.getByTestId('slip-shield');
  await page.addLocatorHandler(shield, () => page.clock.runFor(SLIP.ms), { noWaitAfter: true });
  await steps();
  await page.removeLocatorHandler(shield);
  await page.clock.resume();
}

/** Returns once the app has heard of the new size: observers report after a frame's resize events. */
export async function resize(page, width, height) {
  await page.setViewportSize({ width, height });
  await page.evaluate(
    () => new Promise((resolve) => new ResizeObserver(() => resolve()).observe(document.body)),
  );
}

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const choice = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });
export const dialog = (page) => page.getByRole('dialog');
export const chip = (page, habit) => page.getByTestId(`habit-chip-${habit.id}`);
export const row = (page, habit) => page.getByTestId(`habit-row-${habit.id}`);
export const listRow = (page, text) =>
  page.getByTestId('list-pane').getByRole('button').filter({ hasText: text });
export const save = (page) => button(page, 'Save').click();

export async function chooseFromMenu(page, name) {
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name }).click();
}

/** Shows the list on a phone; on a tablet it is there already. */
export async function backToList(page) {
  await page.getByRole('tab', { selected: true }).click();
  await expect(page.getByTestId('list-pane')).toBeVisible();
}

export async function exported(page) {
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await button(page, 'Export data').click();
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

export async function erase(page) {
  await button(page, 'Erase all data').click();
  await expect(button(page, 'Erase')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Erase').click();
  await expect(page.getByTestId('erase-done')).toBeVisible();
}
