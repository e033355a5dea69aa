import { expect, test } from 'vitest';

import { reloadJournal } from '@/application/reload';
import { useJournal } from '@/application/store';

import { aHabit, aLog } from '../../support/records';
import { startOnStandIns } from '../../support/standIns';
import { movedIn, planFor, sample, storedHabits } from '../../support/trackers';

const FIRST =
  'date,habit,value,note\n2026-06-01,Yoga,x,Stiff\n2026-06-02,Yoga,x,\n2026-06-03,Yoga,skip,\n';
const LATER = `${FIRST}2026-06-04,Yoga,skip,\n2026-06-05,Yoga,x,\n`;

test.each([
  ['a new habit', []],
  ['the habit of the same name', [aHabit({ name: 'yoga' })]],
])('a later export adds only what is new to %s, renamed since', async (_, habits) => {
  const { repository } = await startOnStandIns({ journal: { habits } });
  await movedIn(FIRST);
  await repository.save({ habits: [{ ...useJournal.getState().habits[0], name: 'Stretch' }] });
  await reloadJournal();
  expect(await movedIn(LATER)).toEqual({
    Stretch: expect.objectContaining({
      logs: { '2026-06-01': 1, '2026-06-02': 1, '2026-06-05': 1 },
      rests: [
        { from: '2026-06-03', until: '2026-06-03' },
        { from: '2026-06-04', until: '2026-06-04' },
      ],
      notes: { '2026-06-01': 'Stiff' },
    }),
  });
});

test('what was removed here stays removed, and the preview knows', async () => {
  const { repository } = await startOnStandIns();
  await movedIn(FIRST);
  await repository.save(
    {},
    {
      habitLogs: { date: '2026-06-02' },
      habitRests: { from: '2026-06-03' },
      habitNotes: { date: '2026-06-01' },
    },
  );
  await reloadJournal();
  expect((await planFor(LATER))[0].arrival.bestStreak).toBe(1);
  const { logs, rests, notes } = (await movedIn(LATER)).Yoga;
  expect([logs, rests, notes]).toEqual([
    { '2026-06-01': 1, '2026-06-05': 1 },
    [{ from: '2026-06-04', until: '2026-06-04' }],
    {},
  ]);
});

test('an existing habit keeps its goal and its logged days, whatever is sent to it', async () => {
  const sport = aHabit({ name: 'Sport', period: 'weekly', target: 3 });
  await startOnStandIns({
    journal: { habits: [sport], habitLogs: [aLog(sport, '2026-06-01', { count: 2 })] },
  });
  const choices = {
    run: { habitId: sport.id },
    swim: { habitId: sport.id },
    read: { isLeftOut: true },
  };
  expect(
    await movedIn('date,Run,Swim,Read\n2026-06-01,x,,x\n2026-06-02,x,x,x\n2026-06-03,,x,x', {
      choices,
    }),
  ).toEqual({
    Sport: expect.objectContaining({
      period: 'weekly',
      target: 3,
      logs: { '2026-06-01': 2, '2026-06-02': 1, '2026-06-03': 1 },
    }),
  });
});

test('two devices that import one file merge without doubling it', async () => {
  const other = await startOnStandIns();
  const alone = await movedIn(sample('loop-new.zip'));
  const exported = await other.repository.exportAll();
  const { repository, clock } = await startOnStandIns();
  await movedIn(sample('loop-new.zip'));
  await repository.mergeById(exported, clock.zone);
  expect(await storedHabits()).toEqual(alone);
});

test("new habits keep the file's order, and begin on their first logged day", async () => {
  await startOnStandIns();
  await movedIn('date,Late,Early\n2026-05-01,,x\n2026-06-01,x,');
  expect(
    useJournal.getState().habits.map(({ name, createdAt }) => [name, createdAt.slice(0, 10)]),
  ).toEqual([
    ['Late', '2026-06-01'],
    ['Early', '2026-05-01'],
  ]);
});
