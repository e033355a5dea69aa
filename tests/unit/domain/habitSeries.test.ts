import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { toDay, toIsoDate, weekdayOf } from '@/domain/calendar';
import { sum } from '@/domain/collections';
import { totalCompletions } from '@/domain/habits/figures';
import { heatmapSeries, periodBars, shadeOn, weekdayTotals } from '@/domain/habits/series';
import { PERIODS, scaleOf } from '@/domain/periods';

import { anyHabitCase, historyFor } from '../../support/habitCases';
import { aHabit } from '../../support/records';

const lastWeeks = (history, count) => {
  const week = scaleOf('weekly', history.weekStart).indexOf(history.today);
  return heatmapSeries(history, week - count + 1, week);
};

test.each([
  ['mon', 0],
  ['sun', 1],
])('with weeks from %s, Monday is in row %i', (weekStart, row) => {
  const { first, shades } = lastWeeks(
    historyFor({
      habit: aHabit(),
      countsByDate: { '2026-06-01': 1 },
      today: '2026-06-10',
      weekStart,
    }),
    4,
  );
  expect(shades.indexOf(3) % 7).toBe(row);
  expect(weekdayOf(first + row)).toBe(1);
});

test('part of a daily target has its own shades', () => {
  const history = historyFor({
    habit: aHabit({ target: 8 }),
    countsByDate: { '2026-06-07': 3, '2026-06-08': 4, '2026-06-09': 8 },
    today: '2026-06-10',
  });
  expect([7, 8, 9, 10].map((day) => shadeOn(history, toDay('2026-06-01') + day - 1))).toEqual([
    1, 2, 3, 0,
  ]);
});

test('a met month is marked only as far as the weeks shown', () => {
  const { metRanges } = lastWeeks(
    historyFor({
      habit: aHabit({ period: 'monthly' }),
      countsByDate: { '2026-05-02': 1 },
      today: '2026-06-10',
    }),
    3,
  );
  expect(metRanges.map(({ first, last }) => [first, last].map(toIsoDate))).toEqual([
    ['2026-05-25', '2026-05-31'],
  ]);
});

test('bars step with the target, and tell met, unmet and open apart', () => {
  const habit = aHabit({
    target: 2,
    createdAt: '2026-06-08T08:00',
    pastTargets: [{ until: '2026-06-08', target: 1 }],
  });
  const history = historyFor({
    habit,
    countsByDate: { '2026-06-08': 1, '2026-06-09': 1, '2026-06-10': 1 },
    today: '2026-06-10',
  });
  expect(
    periodBars(history, 'daily', history.today - 3, history.today).map(
      ({ value, target, state }) => [value, target, state],
    ),
  ).toEqual([
    [0, undefined, 'unmet'],
    [1, 1, 'met'],
    [1, 2, 'unmet'],
    [1, 2, 'open'],
  ]);
  const week = scaleOf('weekly', 'mon').indexOf(history.today);
  expect(periodBars(history, 'weekly', week, week)).toMatchObject([
    { value: 3, target: 13, state: 'open' },
  ]);
});

test('every grouping of the bars, and the weekdays, add up to the total', () => {
  fc.assert(
    fc.property(anyHabitCase, (habitCase) => {
      const history = historyFor(habitCase);
      const total = totalCompletions(history);
      for (const grouping of history.period === 'daily' ? PERIODS : [history.period]) {
        const { indexOf } = scaleOf(grouping, history.weekStart);
        expect(
          sum(
            periodBars(history, grouping, indexOf(history.startDay), indexOf(history.today)).map(
              ({ value }) => value,
            ),
          ),
        ).toBe(total);
      }
      expect(sum(weekdayTotals(history).map((weekday) => weekday.total))).toBe(total);
    }),
    { numRuns: 300 },
  );
});
