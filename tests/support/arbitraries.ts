import * as fc from 'fast-check';

import { toDay, toIsoDate } from '@/domain/calendar';
import { ELEMENT_KINDS, EMOTIONS, LIFE_DOMAINS, WEEKDAYS } from '@/domain/records/vocabulary';

const between = (min, max) => fc.integer({ min, max });
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });

const AWKWARD = [
  "'",
  '"',
  '\\',
  '%',
  '_',
  '\0',
  '\n',
  '\r\n',
  '\u2028',
  '\ufeff',
  '🌊',
  'é',
  '橋',
  '<b>',
  '{{x}}',
  '$t(a)',
  '--',
  ';',
  '1e3',
  'null',
  '[',
  '{',
  ' ',
];
const text = (limit) =>
  fc
    .array(fc.constantFrom(...AWKWARD, 'a', 'b'), { maxLength: Math.floor(limit / 6) })
    .map((parts) => parts.join(''));
const name = (limit) => text(limit - 2).map((middle) => `x${middle}x`);

export const anyDate = between(toDay('2023-12-20'), toDay('2026-02-10')).map(toIsoDate);
const stamp = fc
  .tuple(
    anyDate,
    fc.constantFrom('T00:00:00', 'T23:59:59.250', 'T12:30'),
    fc.constantFrom('', 'Z', '+09:00', '-03:30'),
  )
  .map((parts) => parts.join(''));

/** Ids come from a small pool, so that two journals often share records. */
const listOf = (fields, maxLength = 4) =>
  fc.uniqueArray(
    fc.record({
      id: fc.constantFrom('1', '01', 'a', 'A', "o'clock", 'nul\0a', 'nul\0b', '__proto__', ' '),
      ...fields,
    }),
    { selector: ({ id }) => id, maxLength },
  );
const childrenOf = (parents, field, fields, maxLength) =>
  parents.length === 0
    ? fc.constant([])
    : listOf({ [field]: fc.constantFrom(...parents.map(({ id }) => id)), ...fields }, maxLength);

const values = listOf({
  name: name(40),
  domain: fc.constantFrom(...LIFE_DOMAINS),
  description: maybe(text(60)),
  importance: between(1, 10),
  archived: fc.boolean(),
  updatedAt: maybe(stamp),
});
const dreams = listOf({
  date: anyDate,
  title: text(80),
  text: name(200),
  vividness: between(1, 5),
  lucid: fc.boolean(),
  recurring: fc.boolean(),
  reflection: maybe(text(60)),
  createdAt: stamp,
  updatedAt: stamp,
});
const weekdays = maybe(fc.subarray([...WEEKDAYS], { minLength: 1 }));
const habitsFor = (linkable) =>
  listOf({
    name: name(50),
    icon: text(20),
    color: fc.constantFrom('#abc', '#3F7A3A', '#11223344'),
    period: fc.constantFrom('daily', 'weekly', 'monthly'),
    target: between(1, 31),
    valueId: fc.constantFrom(undefined, ...linkable.map(({ id }) => id)),
    reminderTime: maybe(fc.constant('07:30')),
    archived: fc.boolean(),
    createdAt: stamp,
    updatedAt: maybe(stamp),
    position: maybe(between(0, 9)),
    unit: maybe(name(12)),
    weekdays,
    quietWhenDone: maybe(fc.boolean()),
    pastTargets: maybe(
      fc.array(fc.record({ until: anyDate, target: between(1, 31), weekdays }), { maxLength: 1 }),
    ),
  });

export const anyJournal = fc
  .record({ values, dreams })
  .chain((parents) => habitsFor(parents.values).map((habits) => ({ ...parents, habits })))
  .chain((parents) =>
    fc
      .record({
        settings: fc.record({
          weekStart: fc.constantFrom('mon', 'sun'),
          remindersEnabled: fc.boolean(),
          theme: fc.constantFrom('system', 'light', 'dark'),
          onboarded: fc.boolean(),
        }),
        habitLogs: childrenOf(
          parents.habits,
          'habitId',
          { date: anyDate, count: between(1, 400), createdAt: stamp },
          8,
        ),
        habitRests: childrenOf(parents.habits, 'habitId', {
          from: anyDate,
          until: maybe(fc.constant('2026-03-01')),
          updatedAt: maybe(stamp),
        }),
        habitNotes: childrenOf(parents.habits, 'habitId', {
          date: anyDate,
          text: name(100),
          updatedAt: maybe(stamp),
        }),
        dreamElements: childrenOf(parents.dreams, 'dreamId', {
          kind: fc.constantFrom(...ELEMENT_KINDS),
          label: name(40),
        }),
        dreamEmotions: childrenOf(parents.dreams, 'dreamId', {
          emotion: fc.constantFrom(...EMOTIONS),
          intensity: between(1, 5),
        }),
        alignmentRatings: childrenOf(parents.values, 'valueId', {
          date: anyDate,
          score: between(1, 10),
          note: maybe(text(30)),
          updatedAt: maybe(stamp),
        }),
        tasks: childrenOf(parents.values, 'valueId', {
          title: name(100),
          dueDate: maybe(anyDate),
          actionNote: maybe(text(30)),
          obstacle: maybe(text(30)),
          willingness: maybe(text(30)),
          status: fc.constantFrom('open', 'done', 'dropped'),
          completedAt: maybe(stamp),
          updatedAt: maybe(stamp),
        }),
        moodEntries: listOf({
          timestamp: stamp,
          level: between(1, 5),
          emotions: fc.subarray([...EMOTIONS]),
          triggers: fc.uniqueArray(name(20), { maxLength: 3 }),
          note: maybe(text(60)),
          updatedAt: maybe(stamp),
        }),
      })
      .map((children) => JSON.parse(JSON.stringify({ ...parents, ...children }))),
  );
