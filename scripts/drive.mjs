// Steps through the real screens, shared by the browser tests, the benchmark and the screenshots.

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** `file` is a path, a buffer, or a journal to be written as JSON. */
export async function pickFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import data').click();
  const buffer = Buffer.isBuffer(file) ? file : Buffer.from(JSON.stringify(file));
  await (
    await chooser
  ).setFiles(
    typeof file === 'string' ? file : { name: 'backup.json', mimeType: 'application/json', buffer },
  );
}

export async function importFile(page, file, mode = 'Replace') {
  await pickFile(page, file);
  await button(page, mode).click({ timeout: 120_000 });
  await page.getByTestId('import-done').waitFor({ timeout: 120_000 });
}

/** Skips the intro of a fresh install and imports a journal, ending in Settings. */
export async function installWith(page, file, origin = '') {
  await page.goto(`${origin}/settings`);
  await page.getByTestId('intro-skip').click();
  await importFile(page, file);
}
