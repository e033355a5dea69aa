import type { Day, DayRange } from '../calendar';

// Imported records get ids made from their source. A second import, here or on another device, then
// names the same records, whatever was renamed or undone in between. No id spells out a name.

function digest(text: string): string {
  const half = (seed: number, prime: number): string => {
    let hash = seed;
    for (let place = 0; place < text.length; place++)
      hash = Math.imul(hash ^ text.charCodeAt(place), prime);
    return (hash >>> 0).toString(36).padStart(7, '0');
  };
  return half(0x811c9dc5, 0x01000193) + half(0x9e3779b9, 0x85ebca6b);
}

export const newHabitId = (key: string): string => `in-${digest(key)}`;

/** Spans the ids of all that a tracker's habit has brought, to any habit here. */
export function idsFrom(key: string): { from: string; before: string } {
  return { from: `${digest(key)}.`, before: `${digest(key)}/` };
}

export interface RecordIds {
  log(day: Day): string;
  note(day: Day, part: number): string;
  rest(range: DayRange): string;
  /** The days that a rest was imported with, if `id` is one of these. */
  rangeOfRest(id: string): DayRange | undefined;
}

export function recordIds(key: string, habitId: string): RecordIds {
  const start = `${idsFrom(key).from}${digest(habitId).slice(0, 7)}.`;
  const restStart = `${start}rest_`;
  return {
    log: (day) => start + day,
    note: (day, part) => `${start}note_${day}_${part}`,
    rest: ({ first, last }) => `${restStart}${first}_${last}`,
    rangeOfRest(id) {
      if (!id.startsWith(restStart)) return undefined;
      const [first = 0, last = 0] = id.slice(restStart.length).split('_').map(Number);
      return { first, last };
    },
  };
}
