import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { lastDays, toDay } from '@/domain/calendar';
import { withDecimals } from '@/domain/collections';
import { UTC } from '@/domain/datetime';
import { moodFromForm, moodToForm } from '@/domain/mood/form';
import {
  averageLevel,
  averagesByTimeOfDay,
  dailyAverages,
  triggerEffects,
} from '@/domain/mood/insights';
import { timeOfDay } from '@/domain/timeOfDay';
import { inRatingOrder, ratingsThatCount, wideGap } from '@/domain/values/alignment';

import { aMood, aRating, aValue } from '../../support/records';

const mood = (level, ...triggers) => aMood('2026-06-10T09:00:00+00:00', level, { triggers });

describe('mood', () => {
  test('blank days are gaps, and the overall average is over entries', () => {
    const entries = [mood(2), mood(4), aMood('2026-06-12T01:00:00+09:00', 5)];
    expect(
      dailyAverages(entries, lastDays(3, toDay('2026-06-12'))).map(({ average }) => average),
    ).toEqual([3, null, 5]);
    expect(averageLevel(entries).toFixed(2)).toBe('3.67');
  });

  test('times of day include their start, and go by the time as written', () => {
    expect([4, 5, 11, 12, 16, 17, 21, 22].map(timeOfDay).join(' ')).toBe(
      'night morning morning afternoon afternoon evening evening night',
    );
    expect(
      averagesByTimeOfDay([aMood('2026-06-10T07:00:00+09:00', 4)]).map(({ average }) => average),
    ).toEqual([4, null, null, null]);
  });

  test('a trigger needs three entries, and is compared with all entries', () => {
    const entries = [
      mood(2, 'work'),
      mood(2, 'work'),
      mood(2, 'work'),
      mood(4, 'sun'),
      mood(4, 'sun'),
    ];
    expect(triggerEffects(entries)).toEqual([
      { trigger: 'work', entries: 3, average: 2, effect: -0.8 },
    ]);
  });

  test('mirroring the scale mirrors every effect', () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.integer({ min: 1, max: 5 }), fc.boolean()), {
          maxLength: 40,
          size: 'max',
        }),
        (rows) => {
          const effectWith = (flip) =>
            triggerEffects(
              rows.map(([level, isWork]) => mood(flip(level), isWork ? 'work' : 'rest')),
            ).find(({ trigger }) => trigger === 'work')?.effect ?? 0;
          expect(effectWith((level) => level) + effectWith((level) => 6 - level)).toBe(0);
        },
      ),
      { numRuns: 500 },
    );
  });

  const inLosAngeles = (entry, change) =>
    moodFromForm(
      { ...moodToForm(entry, ''), ...change },
      {
        id: entry.id,
        stored: entry,
        now: '2026-06-10T12:00:00-07:00',
        zone: () => -420,
      },
    );

  test('editing after travel keeps the place it was written in', () => {
    const inTokyo = aMood('2026-06-10T07:00:30+09:00', 3);
    expect(inLosAngeles(inTokyo, { level: 4 }).valid.timestamp).toBe(inTokyo.timestamp);
    expect(inLosAngeles(inTokyo, { time: '07:30' }).valid.timestamp).toBe(
      '2026-06-10T07:30:00+09:00',
    );
  });

  test('a time in the future is refused, and triggers are tidied', () => {
    const entry = aMood('2026-06-10T11:00:00-07:00', 3);
    expect(inLosAngeles(entry, { time: '12:01' }).problems).toEqual({ time: { kind: 'future' } });
    expect(inLosAngeles(entry, { date: '2026-06-11' }).problems).toEqual({
      date: { kind: 'future' },
    });
    expect(
      inLosAngeles(entry, { triggers: { tags: [' Work', 'work'], typing: 'RAIN ' } }).valid
        .triggers,
    ).toEqual(['work', 'rain']);
  });
});

describe('values', () => {
  const value = aValue({ importance: 9 });

  test('a gap is wide from 4, and never for an unrated value', () => {
    expect([4, 5, 6, 10].map((score) => wideGap(value, { score }))).toEqual([
      5,
      4,
      undefined,
      undefined,
    ]);
    expect(wideGap(value, undefined)).toBeUndefined();
  });

  test('of two ratings on one day, the later edit counts, and one dated ahead waits for its day', () => {
    const ratings = [
      aRating(value, '2026-06-10', 7, { updatedAt: '2026-06-10T09:00:00+00:00' }),
      aRating(value, '2026-06-10', 2, { updatedAt: '2026-06-10T12:00:00+09:00' }),
      aRating(value, '2026-06-11', 9),
      aRating(value, '2026-06-01', 5),
    ];
    const ordered = inRatingOrder(ratings, UTC);
    const scores = (some) => some.map(({ score }) => score);
    expect(scores(ordered)).toEqual([5, 2, 7, 9]);
    expect(scores(ratingsThatCount(ordered, '2026-06-10'))).toEqual([5, 7]);
    expect(scores(ratingsThatCount(ordered, '2026-06-11'))).toEqual([5, 7, 9]);
  });
});

test('an average that ends in an exact half rounds up', () => {
  expect(withDecimals(63 / 20, 1)).toBe('3.2');
  for (let entries = 1; entries <= 200; entries++) {
    for (let total = entries; total <= 5 * entries; total++) {
      const hundredths = Math.floor((200 * total + entries) / (2 * entries));
      expect(withDecimals(total / entries, 2).replace('.', '')).toBe(String(hundredths));
    }
  }
});
