import { toDay } from '@/domain/calendar';
import { editStamp, hourOf, stampAt, type IsoDateTime } from '@/domain/datetime';
import { services } from '@/services';

import { useJournal } from './store';

export function now(): IsoDateTime {
  return stampAt(services.clock.now(), services.clock.zone);
}

/** Reads the clock, and rolls the screens over if the day or hour has moved. */
export function catchUp(): IsoDateTime {
  const stamp = now();
  const [today, hour] = [toDay(stamp), hourOf(stamp)];
  useJournal.setState((state) =>
    state.today === today && state.hour === hour ? state : { today, hour },
  );
  return stamp;
}

/** `record`, marked as a later edit than `previous`. */
export function edited<Item extends { updatedAt?: IsoDateTime }>(
  record: Item,
  previous: Item | undefined = record,
): Item {
  return { ...record, updatedAt: editStamp(previous, services.clock.now(), services.clock.zone) };
}
