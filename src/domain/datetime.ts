import { isIsoDate, LAST_YEAR, type IsoDate } from './calendar';

/** Wall-clock text with the offset it was written under, `2027-01-06T08:15:00+01:00`. */
export type IsoDateTime = string;
/** `HH:mm` */
export type ClockTime = string;
/** A time zone: minutes east of UTC at an instant, given in epoch milliseconds. */
export type Zone = (instant: number) => number;

export const UTC: Zone = () => 0;

export const MS_PER_MINUTE = 60_000;
const DATE_TIME =
  /^(\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d)(?::([0-5]\d(?:\.\d{1,9})?))?(Z|[+-](?:[01]\d|2[0-3]):?[0-5]\d)?$/;

export const dateOf = (stamp: IsoDateTime): IsoDate => stamp.slice(0, 10);
export const timeOf = (stamp: IsoDateTime): ClockTime => stamp.slice(11, 16);
export const hourOf = (stamp: IsoDateTime): number => +stamp.slice(11, 13);
export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const isClockTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
export const isIsoDateTime = (text: string): boolean =>
  DATE_TIME.test(text) && isIsoDate(dateOf(text));

function offsetMinutes(offset: string): number {
  if (offset === 'Z') return 0;
  const minutes = +offset.slice(1, 3) * 60 + +offset.slice(-2);
  return offset.startsWith('-') ? -minutes : minutes;
}

/** The zone that a stamp was written in, as far as its offset tells. */
export function zoneOf(stamp: IsoDateTime, withoutOffset: Zone): Zone {
  const offset = DATE_TIME.exec(stamp)?.[3];
  return offset ? () => offsetMinutes(offset) : withoutOffset;
}

/** The offset that a zone's clocks use when they show `wallClock`. */
function offsetShowing(wallClock: number, zone: Zone): number {
  return zone(wallClock - zone(wallClock) * MS_PER_MINUTE);
}

export function instantOf(stamp: IsoDateTime, withoutOffset: Zone): number {
  const [, toTheMinute, seconds = '0'] = DATE_TIME.exec(stamp) ?? [];
  const wallClock = Date.parse(`${toTheMinute}:00Z`) + Math.round(+seconds * 1000);
  return wallClock - offsetShowing(wallClock, zoneOf(stamp, withoutOffset)) * MS_PER_MINUTE;
}

function offsetText(minutes: number): string {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

const LAST_WALL_CLOCK = Date.UTC(LAST_YEAR + 1, 0, 1) - 1000;
const LOWEST_OFFSET = 1 - 24 * 60;

/** No stamp passes the last year that can be imported: a later instant is written for a zone further west. */
export function stampAt(instant: number, zone: Zone): IsoDateTime {
  const minutesLeft = Math.floor((LAST_WALL_CLOCK - instant) / MS_PER_MINUTE);
  const offset = Math.max(LOWEST_OFFSET, Math.min(zone(instant), minutesLeft));
  const wallClock = Math.min(instant + offset * MS_PER_MINUTE, LAST_WALL_CLOCK);
  return new Date(wallClock).toISOString().slice(0, 19) + offsetText(offset);
}

export function stampShowing(date: IsoDate, time: ClockTime, zone: Zone): IsoDateTime {
  const wallClock = `${date}T${time}:00`;
  return wallClock + offsetText(offsetShowing(Date.parse(`${wallClock}Z`), zone));
}

/** When a record last changed, for deciding between two copies. No stamp means oldest. */
export function lastChange(record: { updatedAt?: IsoDateTime }, zone: Zone): number {
  return record.updatedAt ? instantOf(record.updatedAt, zone) : -Infinity;
}

/** An edit must outrank the copy it replaces, even within a second or after the clock was set back. */
export function editStamp(
  previous: { updatedAt?: IsoDateTime } | undefined,
  instant: number,
  zone: Zone,
): IsoDateTime {
  return stampAt(Math.max(instant, lastChange(previous ?? {}, zone) + 1000), zone);
}
