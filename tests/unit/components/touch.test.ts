import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { command, lookUp } from '@/application/command';
import { dismissAllToasts, dismissToastsAbout, showToast, useToasts } from '@/application/toasts';
import { admitPress } from '@/components/common/slipGuard';
import { toastTop } from '@/components/overlays/toastPlace';
import { StorageError } from '@/services/repository/errors';

describe('the guard against second taps', () => {
  const tap = (at, fields) => ({ x: 100, y: 100, at, control: 'a', repeats: false, ...fields });
  const plus = { control: 'plus', repeats: true };
  beforeEach(() => void admitPress(undefined));

  test.each([
    ['a second tap', [tap(0), tap(399, { x: 116, y: 116, control: 'b' })], [true, false]],
    ['a third tap', [tap(0), tap(280), tap(560)], [true, false, false]],
    ['a tap after a pause', [tap(0), tap(400)], [true, true]],
    [
      'ticks across a grid',
      [tap(0), tap(60, { x: 124 }), tap(120, { x: 148 })],
      [true, true, true],
    ],
    ['one "+" again and again', [tap(0, plus), tap(60, plus), tap(120, plus)], [true, true, true]],
    ['a "+" that has just appeared', [tap(0), tap(60, plus)], [true, false]],
    ['what a "+" leaves behind', [tap(0, plus), tap(60)], [true, false]],
    ['keys between taps', [tap(0), undefined, undefined], [true, true, true]],
  ])('%s', (_, presses, admitted) => {
    expect(presses.map((press) => admitPress(press))).toEqual(admitted);
  });
});

describe('where toasts go', () => {
  const between = (min, max) => fc.integer({ min, max });
  const covers = (top, height, from, to = from) => top < to && from < top + height;

  test('never under the finger, and at the bottom while the finger is far from it', () => {
    fc.assert(
      fc.property(between(560, 1400), between(52, 160), between(0, 1400), (window, height, y) => {
        const room = { top: 64, bottom: window - 88 };
        const top = toastTop({ height, room, fingerY: y, sheet: undefined });
        expect(covers(top, height, y - 24, y + 24)).toBe(false);
        if (y < room.bottom - height - 100) expect(top).toBe(room.bottom - height);
      }),
    );
  });

  test("never over a sheet's title or footer, and never out of the window", () => {
    fc.assert(
      fc.property(
        between(320, 1400),
        between(180, 1400),
        fc.boolean(),
        between(52, 90),
        between(0, 1400),
        (window, wanted, isCentred, height, fingerY) => {
          const whole = Math.min(wanted, window - 16);
          const above = (window - whole) / (isCentred ? 2 : 1);
          const end = above + whole;
          const sheet = { above, whole, header: 64, footer: 56 };
          const room = { top: 8, bottom: window - 16 };
          const top = toastTop({ height, room, fingerY, sheet });
          expect(covers(top, height, above, above + 64)).toBe(false);
          const hasTwoPlacesInside = whole >= 168 + 2 * height;
          if (hasTwoPlacesInside) expect(covers(top, height, end - 56, end)).toBe(false);
          expect(top + height).toBeLessThanOrEqual(window);
        },
      ),
    );
  });
});

describe('a toast goes once it is untrue', () => {
  const messages = () => useToasts.getState().toasts.map(({ message }) => message);
  beforeEach(dismissAllToasts);

  test('a failure to save outlasts a read, but not a save that works', async () => {
    await command(() => Promise.reject(new StorageError('failed', new Error('disk'))));
    await lookUp(async () => 1);
    expect(messages()).toEqual(["Couldn't save, try again"]);
    await command(async () => true);
    expect(messages()).toEqual([]);
  });

  test('only a change to what it speaks of withdraws it', () => {
    showToast({ message: 'Logged 2 habits', about: ['habit-1', 'habit-12'] });
    dismissToastsAbout('habit-2');
    expect(messages()).toEqual(['Logged 2 habits']);
    dismissToastsAbout('habit-12');
    expect(messages()).toEqual([]);
  });
});
