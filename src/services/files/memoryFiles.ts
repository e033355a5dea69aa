import { SharingError, type Files } from './types';

export interface MemoryFiles extends Files {
  cache: Map<string, string>;
  canShare: boolean;
  /** What the user picks next. */
  toPick: string | Uint8Array | undefined;
  nameToPick: string;
}

export function createMemoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    cache: new Map(),
    canShare: true,
    toPick: undefined,
    nameToPick: 'backup.json',
    offersFolder: false,
    async send({ name, write }, destination) {
      const parts: string[] = [];
      await write((text) => void parts.push(text));
      files.cache.set(name, parts.join(''));
      if (destination !== 'folder' && !files.canShare) throw new SharingError();
      return true;
    },
    async pickFile() {
      const { toPick, nameToPick: name } = files;
      if (toPick === undefined) return undefined;
      const bytes = typeof toPick === 'string' ? new TextEncoder().encode(toPick) : toPick;
      return {
        name,
        size: bytes.length,
        read: async (offset, length) => bytes.subarray(offset, offset + length),
      };
    },
    askToPersist: async () => true,
    clearCache: async () => files.cache.clear(),
  };
  return files;
}
