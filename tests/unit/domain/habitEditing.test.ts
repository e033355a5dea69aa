import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sequence, toIsoDate } from '@/domain/calendar';
import { goalStartsOn, pastTargetsAfter } from '@/domain/habits/editing';
import { inUserOrder, repositioned } from '@/domain/habits/order';
import { currentStreak } from '@/domain/habits/streaks';

import { anyHabitCase, anyWeekdays, historyFor } from '../../support/habitCases';
import { aHabit } from '../../support/records';

function edit(habitCase, change) {
  const { habit } = habitCase;
  const historyWith = (goal) =>
    historyFor({ countsByDate: {}, today: '2026-06-10', ...habitCase, habit: goal });
  const goal = { ...habit, applyToPast: false, ...change };
  const edited = { ...goal, pastTargets: pastTargetsAfter(habit, goal, historyWith(habit)) };
  return {
    edited,
    pastTargets: edited.pastTargets,
    startsOn: toIsoDate(goalStartsOn(historyWith(edited))),
  };
}

describe('changing the target', () => {
  test.each([
    ['daily', {}, '2026-06-09', '2026-06-10'],
    ['daily', { '2026-06-10': 1 }, '2026-06-10', '2026-06-11'],
    ['weekly', {}, '2026-06-07', '2026-06-08'],
    ['weekly', { '2026-06-09': 1 }, '2026-06-14', '2026-06-15'],
    ['monthly', {}, '2026-05-31', '2026-06-01'],
    ['monthly', { '2026-06-09': 1 }, '2026-06-30', '2026-07-01'],
  ])('%s with %j keeps the old one until %s', (period, countsByDate, until, startsOn) => {
    expect(edit({ habit: aHabit({ period }), countsByDate }, { target: 2 })).toMatchObject({
      pastTargets: [{ until, target: 1 }],
      startsOn,
    });
  });

  test('adds no entry when one already ends that late, or the habit started in this period', () => {
    const pastTargets = [{ until: '2026-06-10', target: 1 }];
    expect(edit({ habit: aHabit({ target: 2, pastTargets }) }, { target: 5 })).toMatchObject({
      pastTargets,
      startsOn: '2026-06-11',
    });
    expect(
      edit({ habit: aHabit({ period: 'weekly', createdAt: '2026-06-08T08:00' }) }, { target: 5 })
        .pastTargets,
    ).toBeUndefined();
  });

  test.each([{ applyToPast: true }, { period: 'weekly' }])(
    '%j clears the past targets',
    (change) => {
      expect(
        edit({ habit: aHabit({ pastTargets: [{ until: '2026-03-01', target: 4 }] }) }, change)
          .pastTargets,
      ).toBeUndefined();
    },
  );

  test('in a first period that is already met, starts with the next one', () => {
    const habit = aHabit({ period: 'monthly', target: 3, createdAt: '2026-06-02T08:00' });
    const habitCase = { habit, countsByDate: { '2026-06-03': 3 }, today: '2026-06-10' };
    const { edited, startsOn } = edit(habitCase, { target: 6 });
    expect(startsOn).toBe('2026-07-01');
    expect(currentStreak(historyFor({ ...habitCase, habit: edited }))).toBe(1);
  });

  test('cuts back entries that a wrong clock dated years ahead', () => {
    const pastTargets = ['2026-03-01', '2030-01-01', '2030-02-01'].map((until, place) => ({
      until,
      target: place + 1,
    }));
    expect(edit({ habit: aHabit({ target: 4, pastTargets }) }, { target: 5 })).toMatchObject({
      pastTargets: [pastTargets[0], { until: '2026-06-10', target: 2 }],
      startsOn: '2026-06-11',
    });
  });

  test('or the weekdays keeps the old ones for the past, whatever order they are given in', () => {
    const habit = aHabit({ weekdays: ['fri', 'mon'] });
    expect(edit({ habit }, { weekdays: ['mon', 'fri'] }).pastTargets).toBeUndefined();
    expect(edit({ habit }, { weekdays: undefined }).pastTargets).toEqual([
      { until: '2026-06-09', target: 1, weekdays: ['fri', 'mon'] },
    ]);
  });

  test('or the weekdays never re-scores an ended period, nor lowers the streak', () => {
    const anyGoal = fc.record({ target: fc.integer({ min: 1, max: 31 }), weekdays: anyWeekdays });
    fc.assert(
      fc.property(anyHabitCase, anyGoal, (habitCase, goal) => {
        const before = historyFor(habitCase);
        const after = historyFor({ ...habitCase, habit: edit(habitCase, goal).edited });
        const ended = sequence(before.firstPeriod, before.currentPeriod - 1);
        expect(ended.map(after.verdictOf)).toEqual(ended.map(before.verdictOf));
        expect(currentStreak(after)).toBeGreaterThanOrEqual(currentStreak(before));
      }),
      { numRuns: 1000 },
    );
  });
});

test('habits go by position, then by creation, and a move steps over archived ones', () => {
  const habits = inUserOrder([
    aHabit({ id: 'late', createdAt: '2026-03-01T08:00:00Z' }),
    aHabit({ id: 'archived', archived: true, createdAt: '2026-02-01T08:00:00Z' }),
    aHabit({ id: 'placed', position: 0, createdAt: '2026-04-01T08:00:00Z' }),
  ]);
  expect(habits.map(({ id }) => id)).toEqual(['placed', 'archived', 'late']);
  expect(repositioned(habits, 'late', -1).map(({ id, position }) => [id, position])).toEqual([
    ['late', 0],
    ['archived', 1],
    ['placed', 2],
  ]);
  expect(repositioned(habits, 'late', 1)).toEqual([]);
});
