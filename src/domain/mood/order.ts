import { dateOf, instantOf, type Zone } from '../datetime';
import type { MoodEntry } from '../records/types';
import { compareText } from '../text';

/** By instant: after the clocks go back or a flight west, the later entry shows the earlier time. */
export function latestFirst(entries: readonly MoodEntry[], zone: Zone): MoodEntry[] {
  return entries
    .map((entry) => ({ entry, instant: instantOf(entry.timestamp, zone) }))
    .sort((a, b) => b.instant - a.instant)
    .map(({ entry }) => entry);
}

/** Days as they were written, newest first, each with its latest entry first. */
export function inTimelineOrder(entries: readonly MoodEntry[], zone: Zone): MoodEntry[] {
  return latestFirst(entries, zone).sort((a, b) =>
    compareText(dateOf(b.timestamp), dateOf(a.timestamp)),
  );
}
