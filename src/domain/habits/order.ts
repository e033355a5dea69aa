import { instantOf, UTC } from '../datetime';
import type { Habit } from '../records/types';

const LAST = Number.MAX_SAFE_INTEGER;

/** Habits that the user has placed come first, then the rest by creation. */
export function inUserOrder(habits: readonly Habit[]): Habit[] {
  return [...habits].sort(
    (a, b) =>
      (a.position ?? LAST) - (b.position ?? LAST) ||
      instantOf(a.createdAt, UTC) - instantOf(b.createdAt, UTC),
  );
}

/** Swaps a habit with the next active one up or down, and returns those whose position changed. */
export function repositioned(ordered: readonly Habit[], id: string, step: -1 | 1): Habit[] {
  const active = ordered.filter((habit) => !habit.archived);
  const place = active.findIndex((habit) => habit.id === id);
  const [moved, neighbour] = [active[place], active[place + step]];
  if (!moved || !neighbour) return [];
  return ordered
    .map((habit) => (habit === moved ? neighbour : habit === neighbour ? moved : habit))
    .flatMap((habit, position) => (habit.position === position ? [] : [{ ...habit, position }]));
}
