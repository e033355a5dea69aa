import { pickDocument } from './pickDocument';
import type { Files } from './types';

let lastExportUrl = '';

export const deviceFiles: Files = {
  offersFolder: false,

  async send({ name, mimeType, write }) {
    URL.revokeObjectURL(lastExportUrl);
    // The browser keeps a blob's bytes outside the JS heap.
    const parts: Blob[] = [];
    await write((text) => void parts.push(new Blob([text])));
    lastExportUrl = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href: lastExportUrl, download: name }).click();
    return true;
  },

  async pickFile() {
    const file = (await pickDocument())?.file;
    if (!file) return undefined;
    return {
      name: file.name,
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },

  askToPersist: () => navigator.storage.persist(),

  clearCache: async () => URL.revokeObjectURL(lastExportUrl),
};
