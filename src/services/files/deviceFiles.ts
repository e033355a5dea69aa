import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { pickDocument } from './pickDocument';
import { SharingError, type Files } from './types';

const EXPORTS_FOLDER = 'exports';
// Where expo-document-picker puts its copies on both platforms.
const PICKED_FOLDER = 'DocumentPicker';

export const deviceFiles: Files = {
  async share(name, text, anchor) {
    const file = new File(Paths.cache, EXPORTS_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    if (!(await isAvailableAsync())) throw new SharingError();
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', anchor }).catch(
      (cause: unknown) => {
        throw new SharingError(undefined, { cause });
      },
    );
  },

  async pick() {
    const picked = await pickDocument();
    return picked && new File(picked.uri);
  },

  async clearCache() {
    for (const name of [EXPORTS_FOLDER, PICKED_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
