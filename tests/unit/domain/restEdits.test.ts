import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { sequence, toDay } from '@/domain/calendar';
import { spanFromDates } from '@/domain/habits/breakForm';
import { puttingIn, resumingOn, takingOut } from '@/domain/habits/restEdits';

import { anyHabitCase, historyFor } from '../../support/habitCases';

/** The days around today that are a rest before the edit and not after it, or the other way round. */
function daysChangedBy(habitCase, { removed, added }) {
  const rests = [...habitCase.rests.filter((rest) => !removed.includes(rest)), ...added];
  expect(rests.filter(({ from, until }) => until < from)).toEqual([]);
  const [before, after] = [historyFor(habitCase), historyFor({ ...habitCase, rests })];
  return sequence(before.today - 140, before.today + 170).filter(
    (day) => before.isResting(day) !== after.isResting(day),
  );
}

test('switching a rest day on or off changes that day and no other', () => {
  fc.assert(
    fc.property(anyHabitCase, (habitCase) => {
      const { today, isResting } = historyFor(habitCase);
      const edits = [takingOut(habitCase.rests, today), puttingIn(habitCase.rests, 'habit', today)];
      expect(edits.map((edit) => daysChangedBy(habitCase, edit))).toEqual(
        isResting(today) ? [[today], []] : [[], [today]],
      );
    }),
    { numRuns: 400 },
  );
});

test('resuming frees today, and leaves the past and planned rests alone', () => {
  fc.assert(
    fc.property(anyHabitCase, (habitCase) => {
      const { today, isResting } = historyFor(habitCase);
      const edit = resumingOn(habitCase.rests, today);
      expect(daysChangedBy(habitCase, edit)[0]).toBe(isResting(today) ? today : undefined);
      expect(edit.removed.filter(({ from }) => toDay(from) > today)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test.each([
  [{ from: '2026-06-10', until: '2026-06-09' }, { until: { kind: 'endsBeforeStart' } }],
  [{ from: '', until: '2026-06-09' }, { from: { kind: 'date' } }],
  [{ from: '2026-06-10', until: '' }, { until: { kind: 'date' } }],
  [{ from: '2026-06-10', until: '', isEndless: true }, undefined],
])('a break of %j has the problems %j', (dates, problems) => {
  expect(spanFromDates(dates).problems).toEqual(problems);
});
