import { letScreenDraw, type OnProgress } from '../progress';
import { decodeText } from './decode';
import { MAX_HABITS, MAX_MEGABYTES, MEGABYTE, refuse } from './faults';
import { readHabitKit } from './habitKit';
import { BYTES_THAT_TELL, kindOf } from './kind';
import { readLoopZip } from './loop/archive';
import { readTable, type Reading } from './tables/read';

interface Source {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

const READERS: Record<keyof typeof MAX_MEGABYTES, (bytes: Uint8Array) => Reading[]> = {
  zip: (bytes) => [{ tracker: readLoopZip(bytes) }],
  habitKit: (bytes) => [{ tracker: readHabitKit(decodeText(bytes)) }],
  table: (bytes) => readTable(decodeText(bytes)),
};

/**
 * Every way in which another tracker's file can be read: two if its dates go either way.
 * Gives `undefined` for JSON that may be a backup, and throws a `TrackerError` for anything else.
 */
export async function readTracker(
  file: Source,
  onProgress?: OnProgress,
): Promise<Reading[] | undefined> {
  const kind = kindOf(await file.read(0, BYTES_THAT_TELL));
  if (kind === 'json') return undefined;
  if (kind !== 'zip' && kind !== 'habitKit' && kind !== 'table') refuse({ kind });
  if (file.size > MAX_MEGABYTES[kind] * MEGABYTE)
    refuse({ kind: 'tooLarge', limit: MAX_MEGABYTES[kind] });

  onProgress?.(0);
  await letScreenDraw();
  const readings = READERS[kind](await file.read(0, file.size));
  for (const { tracker } of readings) {
    const explainsItself = tracker.leftOut.some(({ why }) => why === 'lapses');
    if (tracker.habits.length === 0 && !explainsItself) refuse({ kind: 'noHabits' });
    if (tracker.habits.length > MAX_HABITS) refuse({ kind: 'tooManyHabits', limit: MAX_HABITS });
  }
  return readings;
}
