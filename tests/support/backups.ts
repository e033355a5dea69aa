import { backupFile } from '@/application/backup';
import { mergeJournal, previewBackup, replaceJournal } from '@/application/restore';

/** A picked file. `content` is bytes, text, or anything else to be written as JSON. */
export function fileOf(content, bytesPerRead = Infinity) {
  const isRaw = typeof content === 'string' || content instanceof Uint8Array;
  const bytes = Buffer.from(isRaw ? content : JSON.stringify(content));
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + Math.min(length, bytesPerRead)),
  };
}

export async function exportedWithFlaws() {
  const [pieces, flaws] = [[], []];
  await backupFile(
    () => undefined,
    (flaw) => flaws.push(flaw),
  ).write((text) => pieces.push(text));
  return { backup: JSON.parse(pieces.join('')), pieces, flaws };
}

/** The running journal's export, parsed. */
export async function exported() {
  const { backup, flaws } = await exportedWithFlaws();
  if (flaws.length > 0) throw new Error(`The export is flawed: ${flaws}`);
  return backup;
}

export const restore = async (content, bytesPerRead) =>
  replaceJournal(await previewBackup(fileOf(content, bytesPerRead)));

/** Merges a file into the running journal, and gives the preview with the outcome that it promised. */
export async function merge(content, answer = 'usual') {
  const preview = await previewBackup(fileOf(content));
  const outcome = preview.outcome(answer);
  if (!(await mergeJournal(preview, answer))) throw new Error('The merge failed');
  await preview.close();
  return { ...preview, ...outcome };
}

/** A journal or backup with each list sorted, since the order of rows means nothing. */
export const inIdOrder = (journal) =>
  Object.fromEntries(
    Object.entries(journal).map(([key, value]) => [
      key,
      Array.isArray(value) ? value.toSorted((a, b) => (a.id < b.id ? -1 : 1)) : value,
    ]),
  );
