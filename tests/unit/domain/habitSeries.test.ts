import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { sequence, toDay } from '@/domain/calendar';
import { sum } from '@/domain/collections';
import { totalCompletions } from '@/domain/habits/figures';
import { groupedBar, periodBar } from '@/domain/habits/series';
import { metRangesIn, shadeOn, shadesOver } from '@/domain/habits/shades';
import { placeInWeek, rangeOf, scaleOf } from '@/domain/periods';

import { anyHabitCase, historyFor } from '../../support/habitCases';
import { aHabit } from '../../support/records';

const june = (first, last) => ({
  first: toDay('2026-05-31') + first,
  last: toDay('2026-05-31') + last,
});

/** A habit created on Monday 1 June, with a count for each day from then. */
const fromJune = (habit, counts, { rests, today = '2026-06-10' } = {}) =>
  historyFor({
    habit: aHabit({ createdAt: '2026-06-01T08:00', ...habit }),
    countsByDate: Object.fromEntries(
      counts.map((count, day) => [`2026-06-${String(day + 1).padStart(2, '0')}`, count]),
    ),
    rests,
    today,
  });

const barsOf = (history) =>
  sequence(history.firstPeriod - 1, history.currentPeriod).map((index) =>
    periodBar(history, index),
  );

test.each([
  ['mon', 0],
  ['sun', 1],
])('with weeks from %s, Monday is in row %i', (weekStart, row) => {
  expect(placeInWeek(toDay('2026-06-01'), weekStart)).toBe(row);
  expect(placeInWeek(toDay('1969-12-01'), weekStart)).toBe(row);
});

test('a day is shaded by its logs first, and is a miss only if it was due', () => {
  const history = fromJune(
    { target: 8, weekdays: ['mon', 'tue', 'wed', 'thu'] },
    [3, 4, 8, 0, 0, 0, 8],
    {
      rests: [{ from: '2026-06-03', until: '2026-06-05' }],
      today: '2026-06-08',
    },
  );
  expect(shadesOver(history, june(0, 9)).join(' ')).toBe(
    'outside little most full rest rest off full none outside',
  );
});

test('a met month is marked only as far as the days shown', () => {
  const history = fromJune({ period: 'monthly' }, [1], { today: '2026-07-10' });
  expect(metRangesIn(history, june(22, 42))).toEqual([june(22, 30)]);
});

test('bars step with the target, and tell every kind of day apart', () => {
  const history = fromJune(
    {
      target: 2,
      weekdays: ['tue', 'thu', 'fri'],
      pastTargets: [{ until: '2026-06-01', target: 1 }],
    },
    [1, 1, 0, 0, 1],
    { rests: [{ from: '2026-06-04', until: '2026-06-04' }], today: '2026-06-05' },
  );
  expect(barsOf(history).map(({ value, target, state }) => `${value}/${target} ${state}`)).toEqual([
    '0/1 unstarted',
    '1/1 met',
    '1/2 missed',
    '0/2 off',
    '0/2 rest',
    '1/2 open',
  ]);
});

test('a week with a rest is drawn as one only if it was excused', () => {
  const history = fromJune({ period: 'weekly', target: 3 }, [1], {
    rests: [{ from: '2026-06-05', until: '2026-06-10' }],
    today: '2026-06-15',
  });
  expect(barsOf(history).map(({ state }) => state)).toEqual([
    'unstarted',
    'rest',
    'missed',
    'open',
  ]);
});

test('a grouped bar is the share done, leaving out rests, today and days to come', () => {
  const doneIn = (...args) => groupedBar(fromJune({}, ...args), june(1, 30));
  expect(doneIn(Array(29).fill(1), { today: '2026-07-01' }).done).toEqual({
    met: 29,
    of: 30,
    percent: 97,
  });
  expect(doneIn([1, 1, 1, 0], { rests: [{ from: '2026-06-05', until: '2026-06-09' }] })).toEqual({
    done: { met: 3, of: 4, percent: 75 },
    hasRest: true,
  });
  expect(doneIn([], { rests: [{ from: '2026-06-01' }] })).toEqual({ done: null, hasRest: true });
});

test('every grouping of the bars adds up to the total', () => {
  fc.assert(
    fc.property(anyHabitCase, fc.constantFrom('weekly', 'monthly'), (habitCase, grouping) => {
      const history = historyFor(habitCase);
      const total = totalCompletions(history);
      expect(sum(barsOf(history).map(({ value }) => value))).toBe(total);
      if (history.period !== 'daily') return;
      const scale = scaleOf(grouping, history.weekStart);
      const shares = sequence(
        scale.indexOf(history.startDay),
        scale.indexOf(history.today),
      ).flatMap((index) => groupedBar(history, rangeOf(scale, index)).done ?? []);
      expect(sum(shares.map(({ met }) => met))).toBe(total);
      expect(shares.filter(({ percent }) => percent > 100)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('no day off is ever shaded as a miss', () => {
  fc.assert(
    fc.property(anyHabitCase, (habitCase) => {
      const history = historyFor(habitCase);
      const daysOff = sequence(history.startDay, history.today).filter(history.isOff);
      expect(daysOff.map((day) => shadeOn(history, day))).not.toContain('none');
    }),
  );
});
