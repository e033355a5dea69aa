import type { Conventions } from '@/domain/conventions';
import { MS_PER_MINUTE } from '@/domain/datetime';

import type { Clock } from './types';

function newFormatter(): Intl.DateTimeFormat {
  const digits = 'numeric';
  return new Intl.DateTimeFormat('en-US', {
    year: digits,
    month: digits,
    day: digits,
    hour: digits,
    minute: digits,
    hour12: false,
  });
}

/** On Hermes, `Date` keeps the time zone that the app started in; a new formatter sees the real one. */
export function createDeviceClock(conventions: Conventions): Clock {
  let formatter: Intl.DateTimeFormat | undefined;

  return {
    conventions,
    now: () => Date.now(),
    zone(instant) {
      const shown = (formatter ??= newFormatter()).format(instant).match(/\d+/g) ?? [];
      const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = shown.map(Number);
      // Some engines write midnight as 24:00.
      const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
      return wallClock / MS_PER_MINUTE - Math.floor(instant / MS_PER_MINUTE);
    },
    refreshZone() {
      formatter = newFormatter();
      return formatter.resolvedOptions().timeZone;
    },
  };
}
