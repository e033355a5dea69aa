import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { toDay } from '@/domain/calendar';
import { dailyAverages } from '@/domain/mood/insights';
import { moodComparisons, moodLinkOf, moodLinkRange } from '@/domain/review/moodLink';

import { seededRandom } from '../../../bench/seededJournal.mjs';
import { anyHabitCase, historyFor } from '../../support/habitCases';
import { addDays } from '../../support/plainHabitRules';
import { plainMoodLink } from '../../support/plainReview';
import { aHabit, aMood } from '../../support/records';

const TODAY = '2027-01-01';
const YEAR = Array.from({ length: 365 }, (_, day) => addDays('2026-01-01', day));

const moodsOf = (entries, today = TODAY) => dailyAverages(entries, moodLinkRange(toDay(today)));
const entriesOn = (dates, levelOn) =>
  dates.map((date, place) => aMood(`${date}T12:00:00+00:00`, levelOn(date, place)));
const doneOn = (dates, habit = aHabit()) =>
  historyFor({
    habit,
    countsByDate: Object.fromEntries(dates.map((date) => [date, 1])),
    today: TODAY,
  });

/** The habit is done on the first days of the year, which have the first list's moods. */
const linkFor = (withIt, without) => {
  const levels = [...withIt, ...without];
  const entries = entriesOn(YEAR.slice(0, levels.length), (_, place) => levels[place]);
  return moodLinkOf(doneOn(YEAR.slice(0, withIt.length)), moodsOf(entries));
};
const times = (count, ...levels) => Array(count).fill(levels).flat();

test('each side needs seven days', () => {
  expect(linkFor(times(6, 5), times(30, 1))).toEqual({
    kind: 'tooFew',
    daysWith: 6,
    daysWithout: 30,
  });
  expect(linkFor(times(7, 5), times(7, 1)).kind).toBe('clear');
});

test('a clear difference is at least 0.3, however steady, and 3 standard errors, however wide', () => {
  const steady = times(200, 3);
  expect(linkFor([...times(60, 4), ...times(140, 3)], steady).kind).toBe('clear');
  expect(linkFor([...times(59, 4), ...times(141, 3)], steady).kind).toBe('unclear');
  expect(linkFor(times(4, 5, 3), times(4, 1, 5)).kind).toBe('unclear');
});

test('only the 365 days before today count', () => {
  const history = doneOn([], aHabit({ createdAt: '2020-01-01T08:00:00+00:00' }));
  const entries = entriesOn(['2025-12-31', '2026-01-01', '2026-12-31', TODAY], () => 3);
  expect(moodLinkOf(history, moodsOf(entries)).daysWithout).toBe(2);
});

test('the widest difference comes first, whichever way it goes', () => {
  const levelOn = (_, place) => [1, 3, 4][place % 3];
  const histories = [2, 0, 1].map((turn) => doneOn(YEAR.filter((_, place) => place % 3 === turn)));
  const comparisons = moodComparisons(
    [doneOn([]), ...histories],
    moodsOf(entriesOn(YEAR, levelOn)),
  );
  expect(comparisons.map((link) => link.with.average)).toEqual([1, 4, 3]);
});

test.each([21, 60, 365])('with %i days of random mood, at most 1 habit in 50 is clear', (days) => {
  const random = seededRandom(days);
  const comparisons = Array.from({ length: 40 }).flatMap(() => {
    const dates = YEAR.slice(-days);
    const moods = moodsOf(entriesOn(dates, () => 1 + Math.floor(random() * 5)));
    const histories = Array.from({ length: 15 }, (_, place) =>
      doneOn(dates.filter(() => random() < 0.15 + place * 0.05)),
    );
    return moodComparisons(histories, moods);
  });
  expect(comparisons.length).toBeGreaterThan(200);
  const clear = comparisons.filter(({ kind }) => kind === 'clear');
  expect(clear.length / comparisons.length).toBeLessThanOrEqual(0.02);
});

test('a planted difference of 0.8 over a year is found', () => {
  const random = seededRandom(8);
  for (let journal = 0; journal < 50; journal++) {
    const done = new Set(YEAR.filter(() => random() < 0.25 + journal / 100));
    const entries = entriesOn(
      YEAR,
      (date) => 1 + Math.floor(random() * 4) + Number(done.has(date) && random() < 0.8),
    );
    expect(moodLinkOf(doneOn([...done]), moodsOf(entries)).kind).toBe('clear');
  }
});

test('any habit and moods give what the plain version gives', () => {
  const anyEntries = fc.array(
    fc.tuple(fc.integer({ min: -1, max: 90 }), fc.integer({ min: 1, max: 3 })),
    {
      minLength: 40,
      maxLength: 160,
      size: 'max',
    },
  );
  const kinds = new Set();
  fc.assert(
    fc.property(anyHabitCase, anyEntries, fc.nat(2), (habitCase, drawn, lift) => {
      const entries = drawn.map(([daysAgo, level]) => {
        const date = addDays(habitCase.today, -daysAgo);
        return aMood(`${date}T23:30:00-08:00`, level + (habitCase.countsByDate[date] ? lift : 0));
      });
      const link = moodLinkOf(historyFor(habitCase), moodsOf(entries, habitCase.today));
      const plain = plainMoodLink(habitCase, entries);
      const near = (side) => side && { ...side, average: expect.closeTo(side.average, 9) };
      expect(link).toEqual({ ...plain, with: near(plain.with), without: near(plain.without) });
      kinds.add(link.kind);
    }),
    { numRuns: 200 },
  );
  expect(kinds.size).toBe(3);
});
