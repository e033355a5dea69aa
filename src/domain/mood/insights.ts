import { sequence, toDay, type Day, type DayRange } from '../calendar';
import { groupBy, sum } from '../collections';
import { hourOf } from '../datetime';
import type { MoodEntry } from '../records/types';
import { compareAlphabetically } from '../text';
import { timeOfDay, TIMES_OF_DAY, type TimeOfDay } from '../timeOfDay';

export const MIN_ENTRIES_PER_TRIGGER = 3;

const levelTotal = (entries: readonly MoodEntry[]): number =>
  sum(entries.map(({ level }) => level));

export function averageLevel(entries: readonly MoodEntry[] = []): number | null {
  return entries.length === 0 ? null : levelTotal(entries) / entries.length;
}

/** A day with no entry is `null`: a gap in the line, not a zero. */
export function dailyAverages(
  entries: readonly MoodEntry[],
  { first, last }: DayRange,
): { day: Day; average: number | null }[] {
  const byDay = groupBy(entries, ({ timestamp }) => toDay(timestamp));
  return sequence(first, last).map((day) => ({ day, average: averageLevel(byDay.get(day)) }));
}

export function averagesByTimeOfDay(
  entries: readonly MoodEntry[],
): { time: TimeOfDay; average: number | null }[] {
  const byTime = groupBy(entries, ({ timestamp }) => timeOfDay(hourOf(timestamp)));
  return TIMES_OF_DAY.map((time) => ({ time, average: averageLevel(byTime.get(time)) }));
}

export interface TriggerEffect {
  trigger: string;
  entries: number;
  average: number;
  /** Its average minus the overall average, to one decimal. */
  effect: number;
}

/** Best average first. */
export function triggerEffects(entries: readonly MoodEntry[]): TriggerEffect[] {
  const overallTotal = levelTotal(entries);
  const mentions = entries.flatMap((entry) =>
    entry.triggers.map((trigger) => ({ trigger, entry })),
  );
  return [...groupBy(mentions, ({ trigger }) => trigger)]
    .filter(([, group]) => group.length >= MIN_ENTRIES_PER_TRIGGER)
    .map(([trigger, group]) => {
      const total = levelTotal(group.map(({ entry }) => entry));
      // One division of whole numbers, so that an exact half rounds the same way on both sides of zero.
      const tenths =
        (10 * (total * entries.length - overallTotal * group.length)) /
        (group.length * entries.length);
      const effect = (Math.sign(tenths) * Math.round(Math.abs(tenths))) / 10 || 0;
      return { trigger, entries: group.length, average: total / group.length, effect };
    })
    .sort((a, b) => b.average - a.average || compareAlphabetically(a.trigger, b.trigger));
}
