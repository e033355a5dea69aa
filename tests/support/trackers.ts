import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

import { moveHabitsIn, readDestination } from '@/application/moving';
import { TrackerError } from '@/domain/imports/faults';
import { planMove } from '@/domain/imports/plan';
import { readTracker } from '@/domain/imports/read';
import { trackerFaultText } from '@/screens/settings/moving/wording';
import { services } from '@/services';

export const sample = (name) => readFileSync(`tests/fixtures/imports/${name}`);

export const zipOf = (files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        typeof content === 'string' ? strToU8(content) : content,
      ]),
    ),
  );

export function readingsOf(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return readTracker({
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  });
}

export async function planFor(content, { reading = 0, choices = {} } = {}) {
  const { tracker } = (await readingsOf(content))[reading];
  return planMove(
    tracker,
    await readDestination(tracker, ['#3F7A3A', '#2F66A8']),
    new Map(Object.entries(choices)),
  );
}

/** The stored habits by name, in the form of `expected.json`. */
export async function storedHabits() {
  const { habits, habitLogs, habitRests, habitNotes } = await services.repository.exportAll();
  const byDate = (records, valueOf, join) => {
    const days = {};
    for (const record of records)
      days[record.date] =
        record.date in days ? join(days[record.date], valueOf(record)) : valueOf(record);
    return days;
  };
  return Object.fromEntries(
    habits.map(({ id, name, period, target, unit, archived }) => {
      const own = (records) => records.filter(({ habitId }) => habitId === id);
      const rests = own(habitRests)
        .map(({ from, until }) => ({ from, until }))
        .sort((a, b) => a.from.localeCompare(b.from));
      const logs = byDate(
        own(habitLogs),
        ({ count }) => count,
        (a, b) => a + b,
      );
      const notes = byDate(
        own(habitNotes),
        ({ text }) => text,
        (a, b) => `${a}\n${b}`,
      );
      return [name, { period, target, unit, archived, logs, rests, notes }];
    }),
  );
}

/** Imports into the running journal, and gives all that it then holds. */
export async function movedIn(content, options) {
  if (!(await moveHabitsIn(await planFor(content, options)))) throw new Error('It was not stored');
  return storedHabits();
}

/** The words that refuse a file, or "accepted". Any other failure is thrown. */
export function refusalOf(content) {
  return readingsOf(content).then(
    () => 'accepted',
    (error) => {
      if (!(error instanceof TrackerError)) throw error;
      return trackerFaultText(error.fault);
    },
  );
}
