import { EARLIEST_DAY, toDay, toIsoDate, type Day, type DayRange } from '../calendar';
import { groupBy } from '../collections';
import { recordIds, type RecordIds } from './ids';
import { shortened } from './names';
import { joinNotes, type TrackedDay, type TrackedHabit } from './tracker';
import { countOn, withChange, type DayCounts } from '../habits/dayCounts';
import { historyOf, type Viewpoint } from '../habits/history';
import { bestStreak } from '../habits/streaks';
import type { Habit, HabitNote, HabitRest } from '../records/types';
import { MAX_DAY_NOTE, MAX_LOG_COUNT } from '../records/vocabulary';
import { isBlank, mendSurrogates } from '../text';

type DayEntry = [Day, TrackedDay];

/** A habit that takes in another tracker's days, with what it holds already. */
export interface Home {
  habit: Habit;
  isNew: boolean;
  counts: DayCounts;
  rests: readonly HabitRest[];
  notes: readonly HabitNote[];
}

/** What one tracked habit adds to its home. */
export interface Arrival {
  /** The home with these days in it. */
  home: Home;
  ids: RecordIds;
  logs: [Day, number][];
  rests: HabitRest[];
  notes: HabitNote[];
  bestStreak: number;
}

interface Move {
  tracked: TrackedHabit;
  home: Home;
  ids: RecordIds;
  /** What was undone or removed here stays so. */
  removedIds: ReadonlySet<string>;
  viewpoint: Viewpoint;
}

function newLogs({ home, ids, removedIds }: Move, days: DayEntry[]): Arrival['logs'] {
  const wasUndone = (day: Day): boolean => removedIds.size > 0 && removedIds.has(ids.log(day));
  return days
    .filter(([day, { count }]) => count > 0 && countOn(home.counts, day) === 0 && !wasUndone(day))
    .map(([day, { count }]) => [day, Math.min(count, MAX_LOG_COUNT)]);
}

function runsOf(days: readonly Day[]): DayRange[] {
  const runs: DayRange[] = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run?.last === day - 1) run.last = day;
    else runs.push({ first: day, last: day });
  }
  return runs;
}

function newRests(
  { tracked, home, ids, removedIds, viewpoint }: Move,
  days: DayEntry[],
): HabitRest[] {
  const { isResting } = historyOf(home.habit, home.counts, home.rests, viewpoint);
  // A rest that was shortened or removed since must not grow back.
  const broughtBefore = [...removedIds, ...home.rests.map(({ id }) => id)].flatMap(
    (id) => ids.rangeOfRest(id) ?? [],
  );
  const isNew = (day: Day): boolean =>
    !isResting(day) && !broughtBefore.some(({ first, last }) => first <= day && day <= last);
  const restDays = days.filter(
    ([day, { isRest }]) => isRest && countOn(home.counts, day) === 0 && isNew(day),
  );
  const { restsFrom = NaN } = tracked;
  return runsOf(restDays.map(([day]) => day)).map((run) => ({
    id: ids.rest(run),
    habitId: home.habit.id,
    from: toIsoDate(run.first),
    until: run.first <= restsFrom && restsFrom <= run.last ? undefined : toIsoDate(run.last),
  }));
}

/** A text too long for one note becomes several. */
function inParts(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const part = shortened(text.slice(start, start + MAX_DAY_NOTE), MAX_DAY_NOTE);
    if (!isBlank(part)) parts.push(part);
    start += part.length;
  }
  return parts;
}

function newNotes({ home, ids, removedIds }: Move, days: DayEntry[]): HabitNote[] {
  const written = groupBy(home.notes, ({ date }) => toDay(date));
  return days.flatMap(([day, { note }]) => {
    if (!note) return [];
    const [firstId, there] = [ids.note(day, 0), written.get(day) ?? []];
    const texts = there.map(({ text }) => text);
    const isKnown = removedIds.has(firstId) || there.some(({ id }) => id === firstId);
    if (isKnown || [...texts, joinNotes(...texts)].includes(note)) return [];
    return inParts(mendSurrogates(note)).map((text, part) => ({
      id: ids.note(day, part),
      habitId: home.habit.id,
      date: toIsoDate(day),
      text,
    }));
  });
}

/** `logs` are in date order, on days that `before` leaves empty. */
function withLogs(before: DayCounts, logs: Arrival['logs']): DayCounts {
  const ends = [...logs.slice(0, 1), ...logs.slice(-1)];
  const widened = ends.reduce((counts, [day]) => withChange(counts, day, 1), before);
  const counts = [...widened.counts];
  for (const [day, count] of logs) counts[day - widened.firstDay] = count;
  return { firstDay: widened.firstDay, counts };
}

export function arrivalAt(
  home: Home,
  tracked: TrackedHabit,
  removedIds: ReadonlySet<string>,
  viewpoint: Viewpoint,
): Arrival {
  const ids = recordIds(tracked.key, home.habit.id);
  const move = { tracked, home, ids, removedIds, viewpoint };
  const days = [...tracked.days].filter(([day]) => day >= EARLIEST_DAY).sort(([a], [b]) => a - b);
  const past = days.filter(([day]) => day <= viewpoint.today);

  const logs = newLogs(move, past);
  const rests = newRests(move, tracked.plansRests ? days : past);
  const notes = newNotes(move, past);
  const after = {
    ...home,
    counts: withLogs(home.counts, logs),
    rests: [...home.rests, ...rests],
    notes: [...home.notes, ...notes],
  };
  const history = historyOf(home.habit, after.counts, after.rests, viewpoint);
  return { home: after, ids, logs, rests, notes, bestStreak: bestStreak(history) };
}
