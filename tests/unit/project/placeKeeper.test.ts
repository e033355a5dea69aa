import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPlaceKeeper } from '@/components/layout/placeKeeper';

/** A scroller whose rows are taller when it is narrow, and which clamps its offset as real ones do. */
function aList(count, size) {
  const rowHeight = () => (size.width < 500 ? 120 : 60);
  const contentHeight = () => Math.max(size.height, count * rowHeight());
  const keeper = createPlaceKeeper((to) => list.scroll(to));
  const list = {
    keeper,
    offset: 0,
    rowsAbove: () => list.offset / rowHeight(),
    rowsAboveAtEnd: () => (contentHeight() - size.height) / rowHeight(),
    shows: (index) =>
      index >= list.rowsAbove() && (index + 1) * rowHeight() <= list.offset + size.height,
    scroll(to) {
      const before = list.offset;
      list.offset = Math.min(to, contentHeight() - size.height);
      if (list.offset !== before) keeper.scrolled(list.offset, size, contentHeight());
    },
    resize(to) {
      size = to;
      list.scroll(list.offset);
      keeper.viewResized(size);
      keeper.contentResized(contentHeight());
    },
  };
  for (let index = 0; index < count; index++) {
    keeper.rowMeasured(`row ${index}`, index);
    keeper.addRow(`row ${index}`, index, {
      get offsetTop() {
        return index * rowHeight();
      },
      get offsetHeight() {
        return rowHeight();
      },
    });
  }
  list.resize(size);
  return list;
}

const aSize = fc.record({
  width: fc.constantFrom(320, 390, 744, 1180),
  height: fc.constantFrom(260, 500, 756, 1100),
});

test('any run of resizes keeps the top row as far as the end allows, and comes back exactly', () => {
  fc.assert(
    fc.property(aSize, fc.nat(3600), fc.array(aSize), (first, distance, others) => {
      const list = aList(30, first);
      list.scroll(distance);
      const [offset, rowsAbove] = [list.offset, list.rowsAbove()];
      for (const size of others) {
        list.resize(size);
        expect(list.rowsAbove()).toBeCloseTo(Math.min(rowsAbove, list.rowsAboveAtEnd()), 1);
      }
      list.resize(first);
      expect(list.offset).toBe(offset);
    }),
  );
});

test('a revealed row comes into view and stays there, and one already in view moves nothing', () => {
  fc.assert(
    fc.property(
      aSize,
      aSize,
      fc.nat(3600),
      fc.array(fc.nat(29)),
      (first, next, distance, picks) => {
        const list = aList(30, first);
        list.scroll(distance);
        for (const index of picks) {
          const [offset, wasShown] = [list.offset, list.shows(index)];
          list.keeper.reveal({ key: `row ${index}`, index });
          expect(list.shows(index)).toBe(true);
          expect(list.offset === offset).toBe(wasShown);
          list.resize(next);
          expect(list.shows(index)).toBe(true);
        }
      },
    ),
  );
});

test('scrolling away from a revealed row is final', () => {
  const list = aList(30, { width: 744, height: 500 });
  list.keeper.reveal({ key: 'row 29', index: 29 });
  list.scroll(120);
  list.resize({ width: 744, height: 260 });
  expect(list.offset).toBe(120);
});

test('a list heads for a row that is not drawn yet, unless it is too far to be worth the wait', () => {
  const list = aList(30, { width: 744, height: 500 });
  list.keeper.reveal({ key: 'row 3000', index: 3000 });
  expect(list.offset).toBe(0);
  list.keeper.reveal({ key: 'row 300', index: 300 });
  expect(list.rowsAbove()).toBe(list.rowsAboveAtEnd());
});

test('a scroll that comes before the first layout is kept', () => {
  const scrolls = [];
  const keeper = createPlaceKeeper((to) => scrolls.push(to));
  const size = { width: 350, height: 700 };
  keeper.goToTop();
  keeper.scrolled(400, size, 3000);
  keeper.viewResized(size);
  keeper.contentResized(3000);
  expect(scrolls).toEqual([]);
});
