import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { toDay, toIsoDate } from '@/domain/calendar';
import { stampAt, UTC } from '@/domain/datetime';
import { historyOf } from '@/domain/habits/history';
import { planReminders } from '@/domain/reminders/plan';
import { dayOfRing } from '@/domain/reminders/triggers';

import { countsFor } from '../../support/habitCases';
import { addDays } from '../../support/plainHabitRules';
import { aHabit } from '../../support/records';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const FIRST_DATE = '2026-03-16';
const DAYS = 45;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

// The clocks go forward in the second week.
const berlin = (instant) => (instant < Date.parse('2026-03-29T01:00Z') ? 60 : 120);
const instantAt = (date, time) =>
  Date.parse(`${date}T${time}${`${date}T${time}` < '2026-03-29T02' ? '+01:00' : '+02:00'}`);
const dateOn = (day) => addDays(FIRST_DATE, day);

function planAt(
  now,
  habits,
  { scheduled = [], zone = berlin, hasRung = () => false, rearm = false } = {},
) {
  const viewpoint = { today: toDay(stampAt(now, zone)), weekStart: 'mon' };
  const reminded = habits.map(({ habit, logs = {}, rests = [] }) => ({
    habit,
    rests,
    history: historyOf(habit, countsFor(logs), rests, viewpoint),
  }));
  return planReminders(reminded, { now, zone, scheduled, hasRung }, rearm);
}

/** The rule once more, on date text. */
function isWanted({ habit, logs, rests }, date) {
  const weekday = new Date(date).getUTCDay();
  if (habit.weekdays && !habit.weekdays.includes(WEEKDAYS[weekday])) return false;
  if (rests.some(({ from, until = '9999' }) => from <= date && date <= until)) return false;
  if (!habit.quietWhenDone) return true;
  if (habit.period === 'daily') return (logs[date] ?? 0) < habit.target;
  const first =
    habit.period === 'weekly' ? addDays(date, -((weekday + 6) % 7)) : `${date.slice(0, 8)}01`;
  const logged = Object.entries(logs).filter(([on]) => on >= first && on <= date);
  return !logs[date] && logged.reduce((total, [, count]) => total + count, 0) < habit.target;
}

const between = (min, max) => fc.integer({ min, max });
const anyRest = fc.tuple(between(-3, 12), fc.option(between(0, 9), { nil: undefined, freq: 10 }));
const restFrom = (date, [start, length]) => ({
  from: addDays(date, start),
  until: length === undefined ? undefined : addDays(date, start + length),
});

const anyHabit = fc.record({
  period: fc.constantFrom('daily', 'daily', 'weekly', 'monthly'),
  target: between(1, 2),
  reminderTime: fc.constantFrom('00:00', '07:30', '20:00', '23:40'),
  quietWhenDone: fc.boolean(),
  weekdays: fc.option(fc.subarray(WEEKDAYS, { minLength: 1 }), { nil: undefined, freq: 2 }),
  rests: fc.array(anyRest, { maxLength: 1 }),
});

/** Often within minutes of a ring, where a sync could lose it. */
const anyVisit = fc.record({
  day: between(0, DAYS - 1),
  time: fc.constantFrom(
    '00:00',
    '00:20',
    '07:29',
    '07:31',
    '12:00',
    '20:00',
    '20:25',
    '20:59',
    '23:50',
  ),
  habit: fc.nat(),
  act: fc.constantFrom('look', 'log', 'log', 'rest', 'resume', 'rename'),
  rest: anyRest,
  isColdStart: fc.boolean(),
});

/** Runs a device through the weeks. Throws at a wrong or lost ring, and otherwise counts them. */
function simulate(drawn, visits, lateBy) {
  const habits = drawn.map(({ rests, weekdays, ...fields }) => ({
    habit: aHabit({ ...fields, weekdays: fields.period === 'daily' ? weekdays : undefined }),
    rests: rests.map((rest) => restFrom(FIRST_DATE, rest)),
    logs: {},
    rung: new Set(),
  }));
  const alarms = new Map();

  function ringUntil(end) {
    for (const alarm of alarms.values()) {
      const owner = habits.find(({ habit }) => habit.id === alarm.trigger.habitId);
      while (alarms.has(alarm.trigger.id) && alarm.due + lateBy <= end) {
        const ring = { ...alarm.trigger, shownAt: alarm.due + lateBy };
        const date = toIsoDate(dayOfRing(ring, berlin));
        const delay = alarm.due - instantAt(date, ring.time);
        if (!isWanted(owner, date) || delay < 0 || delay > HOUR || ring.title !== owner.habit.name)
          throw new Error(`An unwanted ring on ${date}`);
        owner.rung.add(date);
        if (ring.isLast) owner.askedToOpenOn = date;
        if (ring.day === undefined) alarm.due = instantAt(addDays(date, 1), ring.time);
        else alarms.delete(ring.id);
      }
    }
  }

  /** Only a ring that said "open the app" excuses the silence after it. */
  function checkNoneLost(from, to) {
    for (const one of habits) {
      const fallenDue = Array.from({ length: DAYS }, (_, day) => dateOn(day)).filter((date) => {
        const due = instantAt(date, one.habit.reminderTime);
        return due > from && due <= to && !(one.askedToOpenOn < date);
      });
      one.owed = [...(one.owed ?? []), ...fallenDue].filter(
        (date) => isWanted(one, date) && !one.rung.has(date),
      );
      const lost = one.owed.find((date) => instantAt(date, one.habit.reminderTime) + lateBy <= to);
      if (lost) throw new Error(`A lost ring on ${lost}`);
      one.askedToOpenOn = undefined;
    }
  }

  const first = { day: -1, time: '12:00', habit: 0, act: 'look', isColdStart: true };
  const timed = [first, ...visits].map((visit) => ({
    ...visit,
    now: instantAt(dateOn(visit.day), visit.time),
  }));
  let last = timed[0].now;
  for (const { now, day, habit, act, rest, isColdStart } of timed.sort((a, b) => a.now - b.now)) {
    ringUntil(now);
    checkNoneLost(last, now);
    const [one, date] = [habits[habit % habits.length], dateOn(day)];
    if (act === 'log') one.logs[date] = (one.logs[date] ?? 0) + 1;
    // A log after midnight can meet the period of a ring that is still on its way.
    if (act === 'log' && one.habit.period !== 'daily' && one.habit.quietWhenDone) one.owed = [];
    if (act === 'rest') one.rests = [...one.rests, restFrom(date, rest)];
    if (act === 'resume') one.rests = [];
    if (act === 'rename') one.habit.name += '!';

    const scheduled = [...alarms.values()].map(({ trigger }) => trigger);
    const plan = planAt(now, habits, {
      scheduled,
      hasRung: () => lateBy === 0,
      rearm: isColdStart,
    });
    for (const id of plan.cancel) alarms.delete(id);
    // A trigger whose time has passed rings at once.
    for (const trigger of plan.schedule)
      alarms.set(trigger.id, { trigger, due: Math.max(trigger.at, now - lateBy) });
    expect(alarms.size).toBeLessThanOrEqual(64);
    last = now;
  }
  const end = instantAt(dateOn(DAYS), '12:00');
  ringUntil(end);
  checkNoneLost(last, end);
  return habits.reduce((total, { rung }) => total + rung.size, 0);
}

test.each([
  ['a few habits', { minLength: 1, maxLength: 4 }, 250],
  ['up to 64 habits', { minLength: 30, maxLength: 64 }, 10],
])('over six weeks, %s ring on their wanted days and no others', (_, howMany, numRuns) => {
  let rings = 0;
  fc.assert(
    fc.property(
      fc.array(anyHabit, { ...howMany, size: 'max' }),
      fc.oneof(
        { arbitrary: fc.constant([]), weight: 1 },
        { arbitrary: fc.array(anyVisit, { maxLength: 25, size: 'max' }), weight: 5 },
      ),
      fc.constantFrom(0, 5 * MINUTE, HOUR),
      (...world) => void (rings += simulate(...world)),
    ),
    { numRuns },
  );
  expect(rings).toBeGreaterThan(1000);
});

const NOON = Date.parse('2026-06-10T12:00Z');
const everyDay = () => ({ habit: aHabit({ reminderTime: '20:00' }) });
const onMondays = () => ({ habit: aHabit({ reminderTime: '20:00', weekdays: ['mon'] }) });
const several = (length, make) => Array.from({ length }, make);

test.each([
  [
    [everyDay(), onMondays()],
    [1, 30],
  ],
  [
    [everyDay(), ...several(4, onMondays)],
    [1, 16, 16, 16, 15],
  ],
  [
    [...several(63, everyDay), ...several(2, onMondays)],
    [...several(64, () => 1), 0],
  ],
])('the 64 triggers are shared fairly (%#)', (habits, shares) => {
  const { schedule } = planAt(NOON, habits);
  const byHabit = habits.map(({ habit }) => schedule.filter(({ habitId }) => habitId === habit.id));
  expect(byHabit.map((triggers) => triggers.length)).toEqual(shares);
  const lastDated = byHabit.map((triggers) => triggers.at(-1)).filter((last) => last?.day);
  expect(new Set(schedule.filter(({ isLast }) => isLast))).toEqual(new Set(lastDated));
  expect(planAt(NOON, habits, { scheduled: schedule })).toMatchObject({ cancel: [], schedule: [] });
});

test('the ring before a rest without an end does not ask for the app to be opened', () => {
  const { schedule } = planAt(NOON, [{ ...everyDay(), rests: [{ from: '2026-06-12' }] }]);
  expect(schedule.map(({ day, isLast }) => [toIsoDate(day), isLast])).toEqual([
    ['2026-06-10', false],
    ['2026-06-11', false],
  ]);
});

test('dated triggers move with the time zone', () => {
  const habits = [onMondays()];
  const scheduled = planAt(NOON, habits).schedule;
  const { cancel, schedule } = planAt(NOON, habits, { scheduled, zone: UTC });
  expect([cancel.length, schedule.length]).toEqual([0, 30]);
  expect(schedule.slice(0, 2).map(({ at }) => at - NOON)).toEqual([
    5 * DAY + 8 * HOUR,
    12 * DAY + 8 * HOUR,
  ]);
});
