import { pickDocument } from './pickDocument';
import type { Files } from './types';

let lastExportUrl = '';

export const deviceFiles: Files = {
  async share(name, text) {
    URL.revokeObjectURL(lastExportUrl);
    lastExportUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: lastExportUrl, download: name }).click();
  },

  async pick() {
    const file = (await pickDocument())?.file;
    return file && { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  clearCache: async () => URL.revokeObjectURL(lastExportUrl),
};
