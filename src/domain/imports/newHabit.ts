import { EARLIEST_DAY, toDay, toIsoDate, type Day, type DayRange } from '../calendar';
import { sum } from '../collections';
import type { IsoDateTime } from '../datetime';
import { mendSurrogates } from '../text';
import { newHabitId } from './ids';
import { shortened } from './names';
import type { Remark, TrackedHabit } from './tracker';
import type { Habit } from '../records/types';
import { MAX_HABIT_NAME, MAX_UNIT } from '../records/vocabulary';

/** Other trackers keep no time of day. */
export const noonOn = (day: Day): IsoDateTime => `${toIsoDate(day)}T12:00:00`;

export interface LoggedDays extends DayRange {
  count: number;
}

/** `undefined` for a habit that was never done. */
export function loggedDaysOf({ days }: TrackedHabit, today: Day): LoggedDays | undefined {
  const logged = { first: Infinity, last: -Infinity, count: 0 };
  days.forEach(({ count }, day) => {
    if (count === 0 || day > today || day < EARLIEST_DAY) return;
    logged.first = Math.min(logged.first, day);
    logged.last = Math.max(logged.last, day);
    logged.count++;
  });
  return logged.count > 0 ? logged : undefined;
}

const channels = (color: string): number[] =>
  [1, 3, 5].map((place) => parseInt(color.slice(place, place + 2), 16));

/** One of our own colours, which have a dark form and enough contrast: the nearest, or else each in turn. */
function colorFor({ color = '' }: TrackedHabit, place: number, palette: readonly string[]): string {
  if (!/^#[\da-f]{6}$/i.test(color)) return palette[place % palette.length] as string;
  const wanted = channels(color);
  const distance = (ours: string): number =>
    sum(channels(ours).map((value, channel) => (value - (wanted[channel] ?? 0)) ** 2));
  return palette.reduce((best, next) => (distance(next) < distance(best) ? next : best));
}

const fitted = (text: string, limit: number): string =>
  shortened(mendSurrogates(text).trim(), limit).trim();

export function newHabit(
  tracked: TrackedHabit,
  place: number,
  palette: readonly string[],
  now: IsoDateTime,
): Habit {
  const { key, name, goal, archived = false } = tracked;
  const logged = loggedDaysOf(tracked, toDay(now));
  return {
    ...goal,
    id: newHabitId(key),
    name: fitted(name, MAX_HABIT_NAME),
    unit: goal.unit && fitted(goal.unit, MAX_UNIT),
    icon: 'star',
    color: colorFor(tracked, place, palette),
    archived,
    createdAt: logged ? noonOn(logged.first) : now,
  };
}

const ABOUT_THE_GOAL: readonly Remark['kind'][] = ['frequency', 'targetLowered', 'earlierGoals'];

/** All that the preview must say was changed. An existing habit keeps its own name and goal. */
export function remarksFor(tracked: TrackedHabit, isNew: boolean, today: Day): Remark[] {
  const remarks = tracked.remarks.filter(({ kind }) => isNew || !ABOUT_THE_GOAL.includes(kind));
  if (isNew && tracked.name.length > MAX_HABIT_NAME) remarks.push({ kind: 'nameShortened' });
  if (isNew && Number(tracked.goal.unit?.length) > MAX_UNIT)
    remarks.push({ kind: 'unitShortened' });
  let count = 0;
  tracked.days.forEach((entry, day) => {
    if (day > today && (!tracked.plansRests || entry.count > 0 || entry.note)) count++;
  });
  return count > 0 ? [...remarks, { kind: 'futureDays', count }] : remarks;
}
