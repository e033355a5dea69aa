import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { toDay, toIsoDate } from '@/domain/calendar';
import { withChange } from '@/domain/habits/dayCounts';
import { completionRate, statusOf, totalCompletions } from '@/domain/habits/figures';
import { bestStreak, currentStreak, longestRuns } from '@/domain/habits/streaks';

import workedExamples from '../../fixtures/habit-figures.json';
import { anyHabitCase, countsFor, historyFor } from '../../support/habitCases';
import { addDays, plainFigures } from '../../support/plainHabitRules';
import { aHabit } from '../../support/records';

function figuresFor(habitCase) {
  const history = historyFor(habitCase);
  return {
    progress: statusOf(history).progress,
    currentStreak: currentStreak(history),
    bestStreak: bestStreak(history),
    rate: completionRate(history),
  };
}

afterEach(() => vi.unstubAllEnvs());

describe.each([
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Pacific/Auckland',
  'Asia/Kathmandu',
])('in %s', (zone) => {
  test.each(workedExamples)('$name', (example) => {
    vi.stubEnv('TZ', zone);
    expect(figuresFor(example)).toEqual(example.expect);
  });
});

test('every figure agrees with a plain day-by-day walk', () => {
  fc.assert(
    fc.property(anyHabitCase, (habitCase) => {
      expect({ ...figuresFor(habitCase), total: totalCompletions(historyFor(habitCase)) }).toEqual(
        plainFigures(habitCase),
      );
    }),
    { numRuns: 2000 },
  );
});

test('adding or undoing a log gives the same counts as counting afresh', () => {
  fc.assert(
    fc.property(
      anyHabitCase,
      fc.integer({ min: -400, max: 400 }),
      ({ countsByDate, today }, offset) => {
        const date = addDays(today, offset);
        const added = withChange(countsFor(countsByDate), toDay(date), 2);
        expect(added).toEqual(
          countsFor({ ...countsByDate, [date]: (countsByDate[date] ?? 0) + 2 }),
        );
        expect(withChange(added, toDay(date), -2)).toEqual(countsFor(countsByDate));
      },
    ),
  );
});

test('the longest runs carry their dates, and an open week ends today', () => {
  const countsByDate = { '2026-05-05': 1, '2026-05-19': 1, '2026-06-02': 1, '2026-06-09': 1 };
  const runs = longestRuns(
    historyFor({ habit: aHabit({ period: 'weekly' }), countsByDate, today: '2026-06-10' }),
    2,
  );
  expect(
    runs.map(({ length, first, last }) => [length, toIsoDate(first), toIsoDate(last)]),
  ).toEqual([
    [2, '2026-06-01', '2026-06-10'],
    [1, '2026-05-18', '2026-05-24'],
  ]);
});
