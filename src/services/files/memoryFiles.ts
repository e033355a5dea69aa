import { SharingError, type Files } from './types';

export interface MemoryFiles extends Files {
  cache: Map<string, string>;
  canShare: boolean;
  /** What the user picks next. */
  toPick: string | undefined;
}

export function createMemoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    cache: new Map(),
    canShare: true,
    toPick: undefined,
    async share(name, text) {
      files.cache.set(name, text);
      if (!files.canShare) throw new SharingError();
    },
    async pick() {
      if (files.toPick === undefined) return undefined;
      const bytes = new TextEncoder().encode(files.toPick);
      return { size: bytes.length, bytes: async () => bytes };
    },
    clearCache: async () => files.cache.clear(),
  };
  return files;
}
