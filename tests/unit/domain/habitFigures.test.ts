import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { sequence, toDay, toIsoDate } from '@/domain/calendar';
import { withChange } from '@/domain/habits/dayCounts';
import { dueOn, nextDayOn } from '@/domain/habits/due';
import { completionRate, statusOf, totalCompletions } from '@/domain/habits/figures';
import { bestStreak, currentStreak, longestRuns } from '@/domain/habits/streaks';

import daysOffExamples from '../../fixtures/days-off.json';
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

const datedRun = ({ length, first, last }) => [length, toIsoDate(first), toIsoDate(last)];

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

test.each(daysOffExamples)('$name', (example) => {
  const today = dueOn(historyFor(example), toDay(example.today)) ?? null;
  expect({ ...figuresFor(example), today }).toEqual(example.expect);
});

test('every figure agrees with a plain day-by-day walk', () => {
  fc.assert(
    fc.property(anyHabitCase, (habitCase) => {
      const history = historyFor(habitCase);
      expect({
        ...figuresFor(habitCase),
        verdicts: sequence(history.firstPeriod, history.currentPeriod).map(history.verdictOf),
        runs: longestRuns(history, Infinity).map(datedRun),
        total: totalCompletions(history),
        due: sequence(history.startDay, history.today).map((day) => dueOn(history, day)),
      }).toEqual(plainFigures(habitCase));
    }),
    { numRuns: 2000 },
  );
});

test('the next day on is the first that is not off, and there is none in a rest without end', () => {
  fc.assert(
    fc.property(anyHabitCase, (habitCase) => {
      const history = historyFor(habitCase);
      const coming = sequence(history.today, history.today + 200);
      expect(nextDayOn(history, history.today)).toBe(coming.find((day) => !history.isOff(day)));
    }),
    { numRuns: 300 },
  );
});

test('a walk back stops at the start of the habit, however old a rest is', () => {
  const rests = [{ from: '1900-01-01' }];
  const history = historyFor({
    habit: aHabit(),
    countsByDate: { '2026-01-02': 1 },
    rests,
    today: '2026-01-10',
  });
  const verdictOf = vi.fn(history.verdictOf);
  expect(bestStreak({ ...history, verdictOf })).toBe(1);
  expect(verdictOf).toHaveBeenCalledTimes(10);
});

test('weekdays hold before 1970 too, and a weekly habit has none', () => {
  const offDays = (habit) => {
    const { isOff } = historyFor({ habit, countsByDate: {}, today: '2026-06-10' });
    return ['1900-01-01', '1900-01-02', '1969-12-29', '1969-12-30'].map(toDay).map(isOff);
  };
  expect(offDays(aHabit({ weekdays: ['mon'] }))).toEqual([false, true, false, true]);
  expect(offDays(aHabit({ weekdays: ['mon'], period: 'weekly' }))).not.toContain(true);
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
  expect(runs.map(datedRun)).toEqual([
    [2, '2026-06-01', '2026-06-10'],
    [1, '2026-05-18', '2026-05-24'],
  ]);
});
