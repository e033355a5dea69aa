import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { lastDays, toDay, toIsoDate } from '@/domain/calendar';
import { groupOn, unfinishedOn } from '@/domain/today/groups';
import { streakEndedYesterday } from '@/domain/today/misses';
import { recentWeeks } from '@/domain/today/recentWeeks';
import { tallyDays } from '@/domain/today/tally';

import { anyHabitCase, historyFor } from '../../support/habitCases';
import { addDays, plainFigures, plainPeriods, plainStart } from '../../support/plainHabitRules';

const historyOf = (habitCase) => ({ ...historyFor(habitCase), habit: habitCase.habit });
const withCount = (habitCase, date, count) => ({
  ...habitCase,
  countsByDate: { ...habitCase.countsByDate, [date]: count },
});

/** Several habits, seen from one day. */
const anyJournal = fc.array(anyHabitCase, { minLength: 1, maxLength: 4 }).map((cases) =>
  cases.map((one, id) => ({
    ...one,
    habit: { ...one.habit, id },
    today: cases[0].today,
    weekStart: cases[0].weekStart,
  })),
);

test("each day's tally, and what is left of it, match the plain rules", () => {
  fc.assert(
    fc.property(anyJournal, (cases) => {
      const [histories, today] = [cases.map(historyOf), toDay(cases[0].today)];
      const plain = cases.map((one) => ({
        ...one,
        start: plainStart(one),
        due: plainFigures(one).due,
      }));
      // The strip asks first, and the longer chart builds on what it found.
      const tallies = [7, 40].flatMap((length) => tallyDays(histories, lastDays(length, today)));
      for (const { day, ...tally } of tallies) {
        const date = toIsoDate(day);
        const marked = (mark) => plain.filter(({ due }) => due.at(day - today - 1) === mark);
        const resting = marked(undefined).filter(
          ({ start, rests }) =>
            start <= date && rests.some(({ from, until = date }) => from <= date && date <= until),
        );
        expect({ ...tally, unfinished: unfinishedOn(histories, day) }).toEqual({
          done: marked('done').length,
          of: marked('done').length + marked('due').length,
          resting: resting.length,
          unfinished: marked('due').flatMap(({ habit }) =>
            habit.period === 'daily' ? habit.id : [],
          ),
        });
      }
    }),
    { numRuns: 60 },
  );
});

test('recent weeks shade each day by the share done, and no day off looks missed', () => {
  const habit = {
    period: 'daily',
    target: 1,
    weekdays: ['mon', 'tue', 'wed', 'thu', 'fri'],
    createdAt: '2026-06-02T08:00:00Z',
  };
  const histories = [['02', '03', '04'], ['02', '03'], ['02']].map((dates) =>
    historyFor({
      habit,
      countsByDate: Object.fromEntries(dates.map((date) => [`2026-06-${date}`, 1])),
      rests: [{ from: '2026-06-05', until: '2026-06-05' }],
      today: '2026-06-08',
      weekStart: 'sun',
    }),
  );
  expect(recentWeeks(histories, histories[0], 2)).toEqual({
    shades: ['outside', 'outside', 'full', 'most', 'little', 'rest', 'off', 'off', 'none'],
    daysWithDue: 4,
    finished: 1,
    rested: 1,
  });
});

test('logging a day never moves its chip to another group', () => {
  fc.assert(
    fc.property(anyHabitCase, fc.nat(6), (habitCase, daysAgo) => {
      const date = addDays(habitCase.today, -daysAgo);
      const groupOf = (one) => groupOn(historyOf(one), toDay(date));
      expect(groupOf(withCount(habitCase, date, 9))).toBe(groupOf(habitCase));
    }),
    { numRuns: 400 },
  );
});

test('a streak is offered exactly when yesterday ended it, and either answer brings it back', () => {
  const offeredFor = new Set();
  const streakOf = (habitCase) => plainFigures(habitCase).currentStreak;
  function check(habitCase) {
    const { habit, today, rests = [], countsByDate } = habitCase;
    const yesterday = addDays(today, -1);
    const ended = plainPeriods(habitCase).find(({ days }) => days.at(-1) === yesterday);
    const offered = streakEndedYesterday(historyFor(habitCase));
    if (ended?.verdict !== 'missed') return expect(offered).toBeUndefined();

    const lost = streakOf({ ...habitCase, today: yesterday });
    const count = habit.period === 'daily' ? ended.target : (countsByDate[yesterday] ?? 1);
    const logSavesIt = streakOf(withCount(habitCase, yesterday, count)) > lost;
    expect(offered).toBe(lost >= 3 && logSavesIt ? lost : undefined);
    if (!offered) return;
    offeredFor.add(habit.period);
    const rested = { ...habitCase, rests: [...rests, { from: yesterday, until: yesterday }] };
    expect(streakOf(rested)).toBeGreaterThanOrEqual(lost);
  }
  const endingInMay = (period, dates) => [
    {
      habit: { period, target: 1, createdAt: '2026-01-01T08:00:00Z' },
      countsByDate: Object.fromEntries(dates.map((date) => [`2026-${date}`, 1])),
      today: '2026-06-01',
      weekStart: 'mon',
    },
  ];
  const examples = [
    endingInMay('weekly', ['05-05', '05-12', '05-19']),
    endingInMay('monthly', ['02-05', '03-05', '04-05']),
  ];
  fc.assert(
    fc.property(anyHabitCase, (one) => void check(one)),
    { numRuns: 600, examples },
  );
  expect(offeredFor.size).toBe(3);
});
