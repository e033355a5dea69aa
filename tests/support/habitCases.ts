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

/** Around a leap day and New Year, with logs before creation and after today. */
export const anyHabitCase = fc
  .record({
    period: fc.constantFrom('daily', 'weekly', 'monthly'),
    target: between(1, 4),
    weekStart: fc.constantFrom('mon', 'sun'),
    createdOn: between(0, 130),
    todayOn: between(0, 130),
    counts: fc.array(fc.constantFrom(0, 0, 1, 1, 2, 4, 5), { maxLength: 135, size: 'max' }),
    changes: fc.uniqueArray(fc.tuple(between(0, 130), between(1, 4)), {
      maxLength: 3,
      selector: ([day]) => day,
    }),
  })
  .map(({ period, target, weekStart, createdOn, todayOn, counts, changes }) => {
    const dateOn = (day) => addDays('2027-11-20', day);
    const pastTargets = changes
      .sort(([a], [b]) => a - b)
      .map(([day, earlier]) => ({ until: dateOn(day), target: earlier }));
    return {
      habit: { period, target, pastTargets, createdAt: `${dateOn(createdOn)}T08:00:00+01:00` },
      countsByDate: Object.fromEntries(
        counts.map((count, day) => [dateOn(day), count]).filter(([, count]) => count > 0),
      ),
      today: dateOn(todayOn),
      weekStart,
    };
  });
