import { toDay, toIsoDate, type Day } from '../calendar';
import { instantOf, MS_PER_MINUTE, stampAt, type ClockTime, type Zone } from '../datetime';

/** What the device is asked to ring. */
export interface Trigger {
  /** The device keeps one trigger for each id. */
  id: string;
  habitId: string;
  title: string;
  time: ClockTime;
  /** The instant of its first ring. A dated trigger whose instant has passed rings at once. */
  at: number;
  /** Its only day. Without one it repeats daily. */
  day?: Day;
  /** More rings are wanted after this one, and only opening the app can set them. */
  isLast?: boolean;
}

/** A trigger that has gone off. */
export interface Ring extends Trigger {
  shownAt: number;
}

const HALF_A_DAY = 12 * 60 * MS_PER_MINUTE;

export const ringInstant = (day: Day, time: ClockTime, zone: Zone): number =>
  instantOf(`${toIsoDate(day)}T${time}`, zone);

/** The day that a ring was for. A repeating one can come late, even after midnight, so the nearest counts. */
export function dayOfRing({ day, time, shownAt }: Ring, zone: Zone): Day {
  if (day !== undefined) return day;
  const shownOn = toDay(stampAt(shownAt, zone));
  return ringInstant(shownOn, time, zone) - shownAt > HALF_A_DAY ? shownOn - 1 : shownOn;
}

/** Whether the device would ring alike for both. */
export function isSameTrigger(a: Trigger, b: Trigger): boolean {
  return (
    a.id === b.id &&
    a.title === b.title &&
    a.time === b.time &&
    !a.isLast === !b.isLast &&
    (a.day === undefined || a.at === b.at)
  );
}
