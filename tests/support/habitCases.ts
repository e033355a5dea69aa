import * as fc from 'fast-check';

import { toDay } from '@/domain/calendar';
import { countLogsByHabit, NO_COUNTS } from '@/domain/habits/dayCounts';
import { historyOf } from '@/domain/habits/history';

import { addDays } from './plainHabitRules';

export function countsFor(countsByDate) {
  const logs = Object.entries(countsByDate).map(([date, count]) => ({
    habitId: 'habit',
    date,
    count,
  }));
  return countLogsByHabit(logs).get('habit') ?? NO_COUNTS;
}

export const historyFor = ({ habit, countsByDate, rests = [], today, weekStart = 'mon' }) =>
  historyOf(habit, countsFor(countsByDate), rests, { today: toDay(today), weekStart });

const between = (min, max) => fc.integer({ min, max });

const orAbsent = (arbitrary, freq) => fc.option(arbitrary, { nil: undefined, freq });

export const anyWeekdays = orAbsent(
  fc.subarray(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'], { minLength: 1 }),
  2,
);

const DATES = Array.from({ length: 170 }, (_, day) => addDays('2027-11-20', day));
const countsLike = (...counts) =>
  fc.array(fc.constantFrom(...counts), { maxLength: 135, size: 'max' });

/** Around a leap day and New Year, with logs before creation and after today, and rests that overlap. */
export const anyHabitCase = fc
  .record({
    period: fc.constantFrom('daily', 'weekly', 'monthly'),
    target: between(1, 4),
    weekdays: anyWeekdays,
    weekStart: fc.constantFrom('mon', 'sun'),
    createdOn: between(0, 130),
    todayOn: between(0, 130),
    // The sparse ones leave weeks and months short of their targets.
    counts: fc.oneof(countsLike(0, 0, 1, 1, 2, 4, 5), countsLike(0, 0, 0, 0, 0, 0, 1)),
    changes: fc.uniqueArray(fc.tuple(between(0, 130), between(1, 4), anyWeekdays), {
      maxLength: 3,
      selector: ([day]) => day,
    }),
    breaks: fc.array(fc.tuple(between(0, 140), orAbsent(between(0, 12), 10)), { maxLength: 6 }),
  })
  .map(({ period, target, weekdays, weekStart, createdOn, todayOn, counts, changes, breaks }) => {
    const ifDaily = (days) => (period === 'daily' ? days : undefined);
    const pastTargets = changes
      .sort(([a], [b]) => a - b)
      .map(([day, earlier, days]) => ({
        until: DATES[day],
        target: earlier,
        weekdays: ifDaily(days),
      }));
    const createdAt = `${DATES[createdOn]}T08:00:00+01:00`;
    return {
      habit: { period, target, weekdays: ifDaily(weekdays), pastTargets, createdAt },
      countsByDate: Object.fromEntries(
        counts.map((count, day) => [DATES[day], count]).filter(([, count]) => count > 0),
      ),
      rests: breaks.map(([day, more], place) => ({
        id: `rest-${place}`,
        habitId: 'habit',
        from: DATES[day],
        until: more === undefined ? undefined : DATES[day + more],
      })),
      today: DATES[todayOn],
      weekStart,
    };
  });
