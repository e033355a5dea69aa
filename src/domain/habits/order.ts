import { instantOf, UTC } from '../datetime';
import type { Habit } from '../records/types';

const LAST = Number.MAX_SAFE_INTEGER;

const compare = (a: Habit, b: Habit): number =>
  (a.position ?? LAST) - (b.position ?? LAST) ||
  instantOf(a.createdAt, UTC) - instantOf(b.createdAt, UTC);

/** Habits that the user has placed come first, then the rest by creation. */
export const inUserOrder = (habits: readonly Habit[]): Habit[] => [...habits].sort(compare);

/** Those whose position must change for the habits to stand in this order. */
const numbered = (ordered: readonly Habit[]): Habit[] =>
  ordered.flatMap((habit, position) =>
    habit.position === position ? [] : [{ ...habit, position }],
  );

/** Swaps a habit with the next active one up or down, and returns those whose position changed. */
export function repositioned(ordered: readonly Habit[], id: string, step: -1 | 1): Habit[] {
  const active = ordered.filter((habit) => !habit.archived);
  const place = active.findIndex((habit) => habit.id === id);
  const [moved, neighbour] = [active[place], active[place + step]];
  if (!moved || !neighbour) return [];
  return numbered(
    ordered.map((habit) => (habit === moved ? neighbour : habit === neighbour ? moved : habit)),
  );
}

/** Imported habits can share a creation time. Positions then let one that is deleted come back to its place. */
export function pinnedFor(ordered: readonly Habit[], habit: Habit): Habit[] {
  const isTied = ordered.some((other) => other.id !== habit.id && compare(other, habit) === 0);
  return isTied ? numbered(ordered) : [];
}
