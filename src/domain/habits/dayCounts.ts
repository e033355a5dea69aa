import { dayFromParts, toDay, type Day } from '../calendar';
import { groupBy } from '../collections';
import type { HabitLog } from '../records/types';

/**
 * A habit's logs, summed per day from its first logged day to its last.
 * It knows nothing of targets or week start, so no edit can make it stale.
 */
export interface DayCounts {
  readonly firstDay: Day;
  readonly counts: readonly number[];
}

export type CountsByHabit = ReadonlyMap<string, DayCounts>;

export const NO_COUNTS: DayCounts = { firstDay: 0, counts: [] };

const zeros = (length: number): number[] => new Array<number>(Math.max(0, length)).fill(0);

function trimmed(firstDay: Day, counts: readonly number[]): DayCounts {
  const start = counts.findIndex((count) => count > 0);
  if (start < 0) return NO_COUNTS;
  let end = counts.length;
  while (counts[end - 1] === 0) end--;
  return { firstDay: firstDay + start, counts: counts.slice(start, end) };
}

export function countOn({ firstDay, counts }: DayCounts, day: Day): number {
  return day < firstDay ? 0 : (counts[day - firstDay] ?? 0);
}

export function firstLoggedDay({ firstDay, counts }: DayCounts): Day | undefined {
  return counts.length > 0 ? firstDay : undefined;
}

export function withChange(before: DayCounts, day: Day, change: number): DayCounts {
  const oldFirst = firstLoggedDay(before) ?? day;
  const firstDay = Math.min(oldFirst, day);
  const counts = zeros(oldFirst - firstDay).concat(
    before.counts,
    zeros(day - oldFirst - before.counts.length + 1),
  );
  counts[day - firstDay] = countOn(before, day) + change;
  return trimmed(firstDay, counts);
}

function countLogs(logs: readonly HabitLog[]): DayCounts {
  const firstDay = logs.reduce((first, log) => Math.min(first, toDay(log.date)), Infinity);
  const counts: number[] = [];
  for (const log of logs) {
    const place = toDay(log.date) - firstDay;
    while (counts.length <= place) counts.push(0);
    counts[place] = (counts[place] ?? 0) + log.count;
  }
  return { firstDay, counts };
}

export function countLogsByHabit(logs: readonly HabitLog[]): CountsByHabit {
  const groups = groupBy(logs, (log) => log.habitId);
  return new Map([...groups].map(([habitId, group]) => [habitId, countLogs(group)]));
}

/** One count for each day of a year, from 1 January. */
export interface YearCounts {
  year: number;
  counts: readonly number[];
}

/** Joins a habit's years, given in order. Years without logs may be missing. */
export function joinYears(years: readonly YearCounts[]): DayCounts {
  const firstDay = dayFromParts(years[0]?.year ?? 0, 0, 1);
  let joined: number[] = [];
  for (const { year, counts } of years) {
    joined = joined.concat(zeros(dayFromParts(year, 0, 1) - firstDay - joined.length), counts);
  }
  return trimmed(firstDay, joined);
}
