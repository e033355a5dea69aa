import { alongside, type OnProgress } from '../progress';
import type { Entry } from './entries';
import { BackupError, MAX_BACKUP_BYTES, type BackupHead } from './format';
import { inspectBackup } from './inspection';
import { createJsonStream } from './jsonStream';
import type { Entries, EntryList } from '../records/journal';

const BYTES_PER_BATCH = 1024 * 1024;

export interface BackupSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

function createDecoder(): (bytes: Uint8Array) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (bytes) => {
    try {
      return decoder.decode(bytes, { stream: true });
    } catch {
      throw new BackupError({ kind: 'notUtf8' });
    }
  };
}

function refuseAsUnreadable({ message }: Error): never {
  throw new BackupError({ kind: 'unreadable', detail: message });
}

/**
 * Hands a file's checked entries to `keep` in batches, and throws a `BackupError` if anything is wrong
 * with it. Repeated ids are left to `keep`, since the ids of a large file do not fit in memory.
 */
export async function readBackup(
  source: BackupSource,
  keep: (batch: Entries) => Promise<void>,
  onProgress?: OnProgress,
): Promise<BackupHead> {
  if (source.size > MAX_BACKUP_BYTES) throw new BackupError({ kind: 'tooLarge' });
  let batch: Partial<Record<EntryList, Entry[]>> = {};
  const inspection = inspectBackup((list, entries) => {
    const gathered = (batch[list] ??= []);
    for (const entry of entries) gathered.push(entry);
  });
  const json = createJsonStream(inspection);
  const decode = createDecoder();
  let [offset, isRead] = [0, false];

  async function readBatch(): Promise<void> {
    const bytes = await source.read(offset, BYTES_PER_BATCH).catch(refuseAsUnreadable);
    json.write(decode(bytes));
    offset += bytes.length;
    isRead = bytes.length === 0 || offset >= source.size;
    onProgress?.(isRead ? 1 : offset / source.size);
  }

  function keepBatch(): Promise<void> {
    const full = batch as Entries;
    batch = {};
    return keep(full);
  }

  await readBatch();
  while (!isRead) await alongside(keepBatch(), readBatch);
  json.end();
  const head = inspection.conclude();
  await keepBatch();
  return head;
}
