import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pickDocument } from './pickDocument';
import { SharingError, type Anchor, type Files, type OutgoingFile } from './types';

const EXPORTS_FOLDER = 'exports';
// Where expo-document-picker puts its copies.
const PICKED_FOLDER = 'DocumentPicker';

const APPLE_TYPES: Record<OutgoingFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

function deleteFromCache(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

async function fill(file: File, { write }: OutgoingFile): Promise<void> {
  try {
    await write((text) => file.write(text, { append: true }));
  } catch (error) {
    // Half a file could be taken for a backup.
    file.delete();
    throw error;
  }
}

async function share(outgoing: OutgoingFile, anchor: Anchor): Promise<boolean> {
  const { name, mimeType } = outgoing;
  const file = new File(Paths.cache, EXPORTS_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  await fill(file, outgoing);
  if (!(await isAvailableAsync())) throw new SharingError();
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType], anchor }).catch(
    (cause: unknown) => {
      throw new SharingError(undefined, { cause });
    },
  );
  return true;
}

async function saveToFolder(outgoing: OutgoingFile): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  // Android numbers a name that is taken, so no earlier export is overwritten.
  if (folder) await fill(folder.createFile(outgoing.name, outgoing.mimeType), outgoing);
  return Boolean(folder);
}

/** Moves the iOS picker's copy from `tmp` into the cache, and deletes any earlier ones beside it. */
async function moveIntoCache(copy: File): Promise<File> {
  const inbox = copy.parentDirectory;
  const moved = new File(Paths.cache, PICKED_FOLDER, 'picked');
  moved.parentDirectory.create({ idempotent: true });
  await copy.move(moved);
  if (inbox.name.endsWith('-Inbox')) for (const earlier of inbox.list()) earlier.delete();
  return moved;
}

async function readPart(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const deviceFiles: Files = {
  offersFolder: Platform.OS === 'android',

  send: (file, destination) =>
    destination === 'folder' ? saveToFolder(file) : share(file, destination),

  async pickFile() {
    deleteFromCache(PICKED_FOLDER);
    const picked = await pickDocument();
    if (!picked) return undefined;
    const copy = new File(picked.uri);
    const file = Platform.OS === 'ios' ? await moveIntoCache(copy) : copy;
    return {
      name: picked.name,
      size: file.size,
      read: (offset, length) => readPart(file, offset, length),
    };
  },

  askToPersist: async () => true,

  clearCache: async () => [EXPORTS_FOLDER, PICKED_FOLDER].forEach(deleteFromCache),
};
