import { afterEach, expect, test, vi } from 'vitest';

import { isIsoDate } from '@/domain/calendar';
import { editStamp, instantOf, isIsoDateTime, stampAt, stampShowing, UTC } from '@/domain/datetime';
import { createDeviceClock } from '@/services/clock/deviceClock';

afterEach(() => vi.unstubAllEnvs());

function zoneNamed(name) {
  vi.stubEnv('TZ', name);
  return createDeviceClock().zone;
}

test.each([
  ['America/Chicago', '2026-01-02T02:25:00Z', '2026-01-01T20:25:00-06:00'],
  ['America/New_York', '2026-11-01T04:30:00Z', '2026-11-01T00:30:00-04:00'],
  ['America/New_York', '2026-11-02T04:30:59Z', '2026-11-01T23:30:59-05:00'],
  ['Asia/Kathmandu', '2026-06-09T18:15:00Z', '2026-06-10T00:00:00+05:45'],
  ['America/St_Johns', '2026-01-01T12:00:00Z', '2026-01-01T08:30:00-03:30'],
])('in %s, %s is written %s', (name, instant, stamp) => {
  expect(stampAt(Date.parse(instant), zoneNamed(name))).toBe(stamp);
  expect(instantOf(stamp, UTC)).toBe(Date.parse(instant));
});

test('the clock follows a change of zone once it is refreshed', () => {
  vi.stubEnv('TZ', 'Asia/Singapore');
  const clock = createDeviceClock();
  expect(clock.zone(Date.parse('2026-04-11'))).toBe(480);
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(clock.refreshZone()).toBe('America/Los_Angeles');
  expect(clock.zone(Date.parse('2026-04-11'))).toBe(-420);
});

test("a time without an offset takes the zone's offset on its own date", () => {
  const berlin = zoneNamed('Europe/Berlin');
  expect(stampShowing('2026-03-29', '01:30', berlin)).toBe('2026-03-29T01:30:00+01:00');
  expect(stampShowing('2026-03-29', '03:30', berlin)).toBe('2026-03-29T03:30:00+02:00');
  expect(instantOf('2026-07-01T12:00', berlin)).toBe(Date.parse('2026-07-01T10:00Z'));
});

test('an edit is stamped later than the last, even after the clock was set back', () => {
  expect(
    editStamp({ updatedAt: '2026-06-10T12:00:00.900Z' }, Date.parse('2026-06-10T09:00Z'), UTC),
  ).toBe('2026-06-10T12:00:01+00:00');
  expect(editStamp({}, Date.parse('2026-06-10T09:00Z'), UTC)).toBe('2026-06-10T09:00:00+00:00');
});

test('impossible dates and times are told from real ones', () => {
  expect(['2028-02-29', '1900-01-01', '2999-12-31'].filter(isIsoDate)).toHaveLength(3);
  expect(
    ['2027-02-29', '2026-04-31', '2026-13-01', '2026-1-1', '0026-01-01', '2026-01-01 ', ''].filter(
      isIsoDate,
    ),
  ).toEqual([]);
  expect(
    ['2026-01-01T24:00', '2026-02-30T10:00', '2026-01-01T10:60', '2026-01-01'].filter(
      isIsoDateTime,
    ),
  ).toEqual([]);
});
