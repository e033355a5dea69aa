// The browser's own copy of the database, reached from a page that does not open it.

async function withStoredFiles(page, job, argument) {
  await page.goto('/metadata.json');
  const files = await page.evaluateHandle(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    return Array.fromAsync(folder.values(), async (handle) => ({
      handle,
      text: new TextDecoder('latin1').decode(await (await handle.getFile()).arrayBuffer()),
    }));
  });
  return files.evaluate(job, argument);
}

export const storedText = (page) =>
  withStoredFiles(page, (files) => files.map(({ text }) => text).join(''));

/** Changes the first byte of the database page that holds `phrase`. */
export const damagePageWith = (page, phrase) =>
  withStoredFiles(
    page,
    async (files, sought) => {
      const { handle, text } = files.find((file) => file.text.includes(sought));
      const at = text.indexOf(sought);
      const file = await handle.createWritable({ keepExistingData: true });
      await file.write({ type: 'write', position: at - (at % 4096), data: new Uint8Array([0xff]) });
      await file.close();
    },
    phrase,
  );
