import { useState } from 'react';

import { DAYS, rangeOf, type PeriodScale } from '@/domain/periods';

import type { Paging } from '../common/Pager';

export interface PagedWindow extends Paging {
  first: number;
  last: number;
  moveBy(steps: number): void;
}

/**
 * A window of `size` numbered periods that starts at the latest and pages back to the earliest.
 * With a `scale`, those two are days. Once paged back it holds on to its late end, so that neither
 * a resize, midnight nor another scale moves it.
 */
export function usePaging(
  earliest: number,
  latest: number,
  size: number,
  scale: PeriodScale = DAYS,
): PagedWindow {
  const [held, setHeld] = useState<number>();
  const [lowest, highest] = [scale.indexOf(earliest), scale.indexOf(latest)];
  const last = Math.min(highest, Math.max(lowest, scale.indexOf(held ?? latest)));
  const first = last - size + 1;

  function moveBy(steps: number): void {
    const wanted = Math.max(last + steps, lowest + size - 1);
    const range = rangeOf(scale, wanted);
    // A week's middle day stays in that week when the week start changes.
    setHeld(wanted >= highest ? undefined : Math.floor((range.first + range.last) / 2));
  }

  return {
    first,
    last,
    moveBy,
    onEarlier: first > lowest ? () => moveBy(-size) : undefined,
    onLater: last < highest ? () => moveBy(size) : undefined,
  };
}
