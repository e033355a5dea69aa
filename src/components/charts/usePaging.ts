import { useState } from 'react';

import type { Paging } from '../common/Pager';

export interface PagedWindow extends Paging {
  first: number;
  last: number;
  moveBy(steps: number): void;
}

/**
 * A window of `size` numbered periods that starts at the latest and pages back to the earliest.
 * It is anchored at its late end, so a resize keeps the user's place.
 */
export function usePaging(earliest: number, latest: number, size: number): PagedWindow {
  const [stepsBack, setStepsBack] = useState(0);
  const last = Math.max(Math.min(earliest, latest), latest - stepsBack);
  const first = last - size + 1;
  const furthestBack = Math.max(0, latest - earliest - size + 1);
  const moveBy = (steps: number): void =>
    setStepsBack(Math.min(furthestBack, Math.max(0, latest - last - steps)));
  return {
    first,
    last,
    moveBy,
    onEarlier: first > earliest ? () => moveBy(-size) : undefined,
    onLater: last < latest ? () => moveBy(size) : undefined,
  };
}
