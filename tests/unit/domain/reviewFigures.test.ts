import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { sequence, toDay, toIsoDate } from '@/domain/calendar';
import { sum } from '@/domain/collections';
import { completionRate } from '@/domain/habits/figures';
import { rateAfter, rateSteps, weekdayRates } from '@/domain/habits/series';
import { rangeOf } from '@/domain/periods';
import { longestRun, perfectDays, targetsMet } from '@/domain/review/figures';
import { SPANS, spanScale } from '@/domain/review/spans';

import { anyHabitCase, historyFor } from '../../support/habitCases';
import { plainPeriods } from '../../support/plainHabitRules';
import {
  plainDaysOn,
  plainLongestRun,
  plainPerfectDays,
  plainRate,
  plainTargetsMet,
} from '../../support/plainReview';
import { aHabit } from '../../support/records';

const between = (from, to) => ({ first: toDay(from), last: toDay(to) });

const anyJournal = fc
  .array(anyHabitCase, { minLength: 1, maxLength: 4 })
  .map((cases) =>
    cases.map((one) => ({ ...one, today: cases[0].today, weekStart: cases[0].weekStart })),
  );

test('a week belongs to the month of its last day, or of today while it lasts', () => {
  const metIn = (today) => {
    const habit = aHabit({ period: 'weekly', createdAt: '2026-06-29T08:00' });
    const history = historyFor({ habit, countsByDate: { '2026-06-29': 1 }, today });
    return [between('2026-06-01', '2026-06-30'), between('2026-07-01', '2026-07-31')].map(
      (month) => targetsMet([history], month)?.met,
    );
  };
  expect(metIn('2026-06-30')).toEqual([1, undefined]);
  expect(metIn('2026-07-01')).toEqual([undefined, 1]);
});

test('a day on which every habit rests is not perfect, unless one was done anyway', () => {
  const history = historyFor({
    habit: aHabit(),
    countsByDate: { '2026-06-09': 1 },
    rests: [{ from: '2026-06-08' }],
    today: '2026-06-10',
  });
  expect(perfectDays([history], between('2026-06-08', '2026-06-14'))).toBe(1);
});

test("a year's figures read no period outside it", () => {
  const history = historyFor({
    habit: aHabit({ createdAt: '2016-01-01T08:00' }),
    countsByDate: Object.fromEntries(sequence(16_801, 20_600).map((day) => [toIsoDate(day), 1])),
    today: '2026-06-10',
  });
  const read = new Set();
  const watched = { ...history, verdictOf: (day) => (read.add(day), history.verdictOf(day)) };
  for (const figure of [targetsMet, perfectDays, longestRun])
    figure([watched], between('2020-01-01', '2020-12-31'));
  expect(read.size).toBe(366);
});

test('any span of any journal has the figures that the plain version gives', () => {
  const anyStep = fc.integer({ min: -2, max: 1 });
  fc.assert(
    fc.property(anyJournal, fc.constantFrom(...SPANS), anyStep, (cases, span, step) => {
      const histories = cases.map(historyFor);
      const scale = spanScale(span, cases[0].weekStart);
      const range = rangeOf(scale, scale.indexOf(histories[0].today) + step);
      const dates = [range.first, range.last].map(toIsoDate);
      expect(targetsMet(histories, range)).toEqual(plainTargetsMet(cases, ...dates));
      expect(perfectDays(histories, range)).toBe(plainPerfectDays(cases, ...dates));
      const run = longestRun(histories, range);
      expect(
        run && {
          place: histories.indexOf(run.history),
          length: run.length,
          last: toIsoDate(run.last),
        },
      ).toEqual(plainLongestRun(cases, ...dates));
    }),
    { numRuns: 300 },
  );
});

test('weeks, months and years each count every period once', () => {
  fc.assert(
    fc.property(anyHabitCase, fc.constantFrom(...SPANS), (habitCase, span) => {
      const history = historyFor(habitCase);
      const scale = spanScale(span, history.weekStart);
      const counted = sequence(
        scale.indexOf(history.startDay),
        scale.indexOf(history.today) + 1,
      ).map((index) => targetsMet([history], rangeOf(scale, index))?.of ?? 0);
      expect(sum(counted)).toBe(plainTargetsMet([habitCase], '1900', '3000')?.of ?? 0);
    }),
  );
});

test("each weekday's share is what the plain version gives", () => {
  fc.assert(
    fc.property(anyHabitCase, (habitCase) => {
      const days = plainDaysOn(habitCase).filter(
        ({ date, isDone }) => isDone || date < habitCase.today,
      );
      const weekdays = sequence(0, 6).map(
        (place) => (place + Number(habitCase.weekStart === 'mon')) % 7,
      );
      expect(weekdayRates(historyFor(habitCase))).toEqual(
        weekdays.map((weekday) => ({
          weekday,
          rate: plainRate(
            days
              .filter(({ date }) => new Date(date).getUTCDay() === weekday)
              .map(({ isDone }) => isDone),
          ),
        })),
      );
    }),
  );
});

test('each point of the rate over time is what the plain version gives', () => {
  fc.assert(
    fc.property(anyHabitCase, fc.nat(3), (habitCase, stepsBack) => {
      const history = historyFor(habitCase);
      const { day, value } = rateAfter(
        history,
        rateSteps(history).indexOf(history.today) - stepsBack,
      );
      const ends = plainPeriods(habitCase)
        .map(({ days }) => days.at(-1))
        .filter((end) => end <= toIsoDate(day) && end < habitCase.today)
        .slice(-{ daily: 30, weekly: 8, monthly: 6 }[history.period]);
      expect(value).toBe(plainTargetsMet([habitCase], ends[0], ends.at(-1))?.percent ?? null);
      if (history.period === 'daily' && stepsBack === 0)
        expect(value).toBe(completionRate(history)?.percent ?? null);
    }),
    { numRuns: 200 },
  );
});
