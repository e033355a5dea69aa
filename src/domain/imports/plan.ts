import { toIsoDate, type Day } from '../calendar';
import type { IsoDateTime } from '../datetime';
import { arrivalAt, type Arrival, type Home } from './arrival';
import { newHabitId } from './ids';
import { createNamer, nameKey } from './names';
import { newHabit, noonOn } from './newHabit';
import type { TrackedHabit, Tracker } from './tracker';
import { NO_COUNTS } from '../habits/dayCounts';
import type { Viewpoint } from '../habits/history';
import { emptyLists, type Lists } from '../records/journal';
import type { Habit, HabitLog } from '../records/types';

/** The journal that a tracker's habits move into. */
export interface Destination {
  /** In the user's order. */
  homes: readonly Home[];
  /** The habit here that each tracked habit, by its key, went into last time. */
  earlierHomes: ReadonlyMap<string, string>;
  removedIds: ReadonlySet<string>;
  viewpoint: Viewpoint;
  now: IsoDateTime;
  palette: readonly string[];
}

/** The user's word on one tracked habit. Without one, it is taken into its usual home. */
export interface Choice {
  isLeftOut?: boolean;
  habitId?: string;
}

export interface PlannedHabit {
  tracked: TrackedHabit;
  isLeftOut: boolean;
  arrival: Arrival;
}

/** The habits under the names that a CSV export gives them, no two alike. */
export function distinctlyNamed(habits: readonly Habit[]): Habit[] {
  const distinct = createNamer();
  return habits.map((habit) => ({ ...habit, name: distinct(habit.name) }));
}

/** After the last habit. Where some are unplaced, a position would put a new one ahead of them. */
function nextPosition(homes: readonly Home[]): number | undefined {
  const last = Math.max(-1, ...homes.map(({ habit }) => habit.position ?? Infinity));
  return Number.isFinite(last) ? last + 1 : undefined;
}

export function planMove(
  tracker: Tracker,
  to: Destination,
  choices: ReadonlyMap<string, Choice> = new Map(),
): PlannedHabit[] {
  const homes = new Map(to.homes.map((home) => [home.habit.id, home]));
  const byName = new Map(
    distinctlyNamed(to.homes.map(({ habit }) => habit)).map(({ id, name }) => [nameKey(name), id]),
  );
  const firstPosition = nextPosition(to.homes);

  return tracker.habits.map((tracked, place) => {
    const ownId = newHabitId(tracked.key);
    const usualId =
      to.earlierHomes.get(tracked.key) ??
      (homes.has(ownId) ? ownId : byName.get(nameKey(tracked.name)));
    const { isLeftOut = false, habitId = usualId ?? ownId } = choices.get(tracked.key) ?? {};
    const position = firstPosition === undefined ? undefined : firstPosition + place;
    const home = homes.get(habitId) ?? {
      habit: { ...newHabit(tracked, place, to.palette, to.now), position },
      isNew: true,
      counts: NO_COUNTS,
      rests: [],
      notes: [],
    };
    const arrival = arrivalAt(home, tracked, to.removedIds, to.viewpoint);
    // A second habit sent to the same home must see the days of the first.
    if (!isLeftOut) homes.set(habitId, arrival.home);
    return { tracked, isLeftOut, arrival };
  });
}

type LogDates = Pick<HabitLog, 'date' | 'createdAt'>;

export function recordsOf(plan: readonly PlannedHabit[]): Lists {
  // Writing a date is slow, and every habit has much the same days.
  const written = new Map<Day, LogDates>();
  function datesOn(day: Day): LogDates {
    let dates = written.get(day);
    if (!dates) written.set(day, (dates = { date: toIsoDate(day), createdAt: noonOn(day) }));
    return dates;
  }

  const arrivals = plan.filter(({ isLeftOut }) => !isLeftOut).map(({ arrival }) => arrival);
  return {
    ...emptyLists(),
    habits: arrivals.filter(({ home }) => home.isNew).map(({ home }) => home.habit),
    habitLogs: arrivals.flatMap(({ home, ids, logs }) =>
      logs.map(([day, count]) => {
        const { date, createdAt } = datesOn(day);
        return { id: ids.log(day), habitId: home.habit.id, date, count, createdAt };
      }),
    ),
    habitRests: arrivals.flatMap(({ rests }) => rests),
    habitNotes: arrivals.flatMap(({ notes }) => notes),
  };
}
