import { instantOf, UTC, zoneOf, type IsoDateTime } from '@/domain/datetime';

import type { Clock } from './types';

export interface FixedClock extends Clock {
  /** The stamp's offset becomes the time zone. */
  setTo(stamp: IsoDateTime): void;
}

export function createFixedClock(start: IsoDateTime): FixedClock {
  let stamp = start;
  return {
    conventions: { uses24Hours: true, isMonthFirst: false, weekStart: 'mon' },
    now: () => instantOf(stamp, UTC),
    zone: (instant) => zoneOf(stamp, UTC)(instant),
    refreshZone: () => stamp.slice(19),
    setTo(next) {
      stamp = next;
    },
  };
}
