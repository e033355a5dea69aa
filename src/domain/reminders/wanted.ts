import { sequence, toDay, type Day } from '../calendar';
import type { ClockTime } from '../datetime';
import { countOn } from '../habits/dayCounts';
import { nextDayOn } from '../habits/due';
import type { History, Rests } from '../habits/history';
import type { Habit, Settings } from '../records/types';

/** iOS keeps no more triggers than this. */
export const MOST_TRIGGERS = 64;

type RemindedHabit = Habit & { reminderTime: ClockTime };

/** All that decides on which days a habit rings. */
export interface Reminded {
  habit: RemindedHabit;
  history: History;
  rests: Rests;
}

export function remindedHabits(habits: readonly Habit[], settings: Settings): RemindedHabit[] {
  if (!settings.remindersEnabled) return [];
  return habits.filter(
    (habit): habit is RemindedHabit => habit.reminderTime !== undefined && !habit.archived,
  );
}

export function isWantedOn({ habit, history }: Reminded, day: Day): boolean {
  if (history.isOff(day)) return false;
  if (!habit.quietWhenDone) return true;
  if (history.verdictOf(history.scale.indexOf(day)) === 'met') return false;
  return habit.period === 'daily' || countOn(history.counts, day) === 0;
}

export function isAlwaysWanted(reminded: Reminded, from: Day): boolean {
  if (reminded.rests.some(({ until }) => !until || toDay(until) >= from)) return false;
  // New weekdays start by tomorrow, so eight days show every other reason to be quiet.
  return sequence(from, from + 7).every((day) => isWantedOn(reminded, day));
}

/** Fewer than `count` when a rest without an end comes first. */
export function nextWantedDays(reminded: Reminded, from: Day, count: number): Day[] {
  const days: Day[] = [];
  let day = nextDayOn(reminded.history, from);
  while (day !== undefined && days.length < count) {
    if (isWantedOn(reminded, day)) days.push(day);
    day = nextDayOn(reminded.history, day + 1);
  }
  return days;
}
