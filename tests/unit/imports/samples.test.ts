import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { recordsOf } from '@/domain/imports/plan';
import * as schemas from '@/domain/records/schemas';

import { lastToast } from '../../support/observe';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';
import { startOnStandIns } from '../../support/standIns';
import { movedIn, planFor, readingsOf, refusalOf, sample } from '../../support/trackers';

const CASES = Object.entries(JSON.parse(sample('expected.json')));
const REFUSALS = {
  'asks for the whole ZIP': 'the whole ZIP',
  'names row 3, column Yoga': 'row 3, column Yoga: “maybe”',
};

let app;
beforeEach(async () => {
  app = await startOnStandIns({ repository: repositoryOn(sqliteConnection()) });
});

test.each(CASES.filter(([, { habits }]) => habits))(
  '%s is read rightly, and only once',
  async (name, expected) => {
    const stored = await movedIn(sample(name));
    expect(Object.keys(stored).sort()).toEqual(Object.keys(expected.habits).sort());
    for (const [habit, { notes = {}, ...rest }] of Object.entries(expected.habits)) {
      expect({ ...stored[habit], notes: undefined }).toEqual({
        archived: false,
        rests: [],
        ...rest,
      });
      for (const [date, words] of Object.entries(notes))
        expect(stored[habit].notes[date]).toContain(words);
    }
    const [{ tracker }] = await readingsOf(sample(name));
    expect(
      tracker.leftOut.filter(({ why }) => why !== 'column').map((habit) => habit.name),
    ).toEqual(expected.leftOut ?? []);
    expect([lastToast(), app.felt]).toEqual([undefined, []]);

    const journal = await app.repository.exportAll();
    await movedIn(sample(name));
    expect(await app.repository.exportAll()).toEqual(journal);
  },
);

test.each(CASES.filter(([, { refused }]) => refused))(
  '%s is refused',
  async (name, { refused }) => {
    expect(await refusalOf(sample(name))).toContain(REFUSALS[refused]);
  },
);

test.each([
  [0, '2026-04-03'],
  [1, '2026-03-04'],
])('sheet-either-order.csv has two readings, and number %i gives %s', async (reading, date) => {
  const file = sample('sheet-either-order.csv');
  expect((await readingsOf(file)).map(({ example }) => example.text)).toEqual([
    '03/04/2026',
    '03/04/2026',
  ]);
  expect((await movedIn(file, { reading })).Yoga.logs).toEqual({ [date]: 1, '2026-04-04': 1 });
});

const SCHEMAS = {
  habits: schemas.habitSchema,
  habitLogs: schemas.habitLogSchema,
  habitRests: schemas.habitRestSchema,
  habitNotes: schemas.habitNoteSchema,
};
const anyByte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\n-0919.e{}[]')));
const anyEdit = fc.tuple(fc.nat(), fc.nat(3), fc.array(anyByte, { maxLength: 3 }));

test.each(CASES)('%s, mutated, gives valid records or a clear refusal', (name) =>
  fc.assert(
    fc.asyncProperty(fc.array(anyEdit, { minLength: 1, maxLength: 3 }), async (edits) => {
      const bytes = [...sample(name)];
      for (const [place, removed, added] of edits)
        bytes.splice(place % bytes.length, removed, ...added);
      const refusal = await refusalOf(bytes);
      if (refusal !== 'accepted')
        return void expect(refusal).toMatch(/^(This|Problem in) [^]* Nothing was changed\.$/);
      // What no longer looks like HabitKit's goes to the backup reader.
      if (!(await readingsOf(bytes))) return;
      const records = recordsOf(await planFor(bytes));
      for (const [list, schema] of Object.entries(SCHEMAS))
        for (const record of records[list]) expect(schema.parse(record)).toEqual(record);
    }),
    { numRuns: 80 },
  ),
);
