// Steps through the real screens, shared by the browser tests, the benchmark and the screenshots.

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** `file` is a path, a buffer, or a journal to be written as JSON. */
export async function pickFile(page, file, opener = 'Import data') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  const buffer = Buffer.isBuffer(file) ? file : Buffer.from(JSON.stringify(file));
  await (
    await chooser
  ).setFiles(
    typeof file === 'string' ? file : { name: 'backup.json', mimeType: 'application/json', buffer },
  );
}

const LONG = { timeout: 120_000 };

/** An empty device offers Restore whatever the mode, and Replace may ask a second time. */
export async function importFile(page, file, mode = 'Replace') {
  const sheet = page.getByRole('dialog');
  const [again, done] = [button(sheet, 'Replace everything'), page.getByTestId('import-done')];
  await pickFile(page, file);
  await button(sheet, mode).or(button(sheet, 'Restore')).click(LONG);
  await again.or(done).waitFor(LONG);
  if (await again.isVisible()) await again.click();
  await done.waitFor(LONG);
}

/** Skips the intro of a fresh install and imports a journal, ending in Settings. */
export async function installWith(page, file, origin = '') {
  await page.goto(`${origin}/settings`);
  await page.getByTestId('intro-skip').click();
  await importFile(page, file);
}
