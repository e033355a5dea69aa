import { beforeEach, describe, expect, test } from 'vitest';

import { toDay } from '@/domain/calendar';
import { readTracker } from '@/domain/imports/read';
import { plannedLines } from '@/screens/settings/moving/wording';

import { aBackup, aDream } from '../../support/records';
import { startOnStandIns } from '../../support/standIns';
import { movedIn, planFor, readingsOf, refusalOf, sample, zipOf } from '../../support/trackers';

beforeEach(() => startOnStandIns());

const remarksOn = async (file) =>
  plannedLines((await planFor(file))[0], toDay('2026-06-10'))
    .slice(2)
    .join(' ');

describe('Loop', () => {
  const HEADINGS =
    'Position,Name,Type,FrequencyNumerator,FrequencyDenominator,Unit,Target Type,Target Value';
  const loop = (goal, history = '2026-06-01,2', more = {}) =>
    zipOf({
      'Habits.csv': `${HEADINGS}\n001,Run,${goal}\n`,
      '001 Run/Checkmarks.csv': history,
      ...more,
    });

  test.each([
    [7, 7, 'daily', 1, false],
    [3, 7, 'weekly', 3, false],
    [1, 2, 'weekly', 3, true],
    [5, 31, 'monthly', 5, false],
    [3, 10, 'monthly', 9, true],
    [1, 365, 'monthly', 1, true],
  ])('%i times in %i days is %s with %i', async (times, days, period, target, isRemarked) => {
    const file = loop(`YES_NO,${times},${days}`);
    expect((await remarksOn(file)).includes(`${times} in ${days} days`)).toBe(isRemarked);
    expect((await movedIn(file)).Run).toMatchObject({ period, target });
  });

  test.each([
    ['1,7,km,AT_LEAST,20.0', { period: 'weekly', target: 20, unit: 'km' }, [6, 1], 'rounded down'],
    ['1,1,km,AT_LEAST,2.5', { period: 'daily', target: 1 }, [1, undefined], 'done from 2.5 km'],
    ['1,1,km,AT_MOST,2.0', { period: 'daily', target: 1 }, [undefined, 1], 'at most 2 km'],
    ['1,7,km,AT_LEAST,50.0', { period: 'daily', target: 1 }, [1, 1], '50 km cannot be kept'],
    ['1,3,km,AT_LEAST,5.0', { period: 'daily', target: 1 }, [1, 1], '5 km cannot be kept'],
  ])('a measured habit of %s', async (goal, expected, counts, remark) => {
    const file = loop(`NUMERICAL,${goal}`, '2026-06-01,6500\n2026-06-02,1000');
    expect(await remarksOn(file)).toContain(remark);
    const { Run } = await movedIn(file);
    expect(Run).toMatchObject(expected);
    expect([Run.logs['2026-06-01'], Run.logs['2026-06-02']]).toEqual(counts);
  });

  test('entries with odd or climbing names are passed over', async () => {
    const others = {
      '../001 Run/Checkmarks.csv': '2026-06-02,2',
      '__MACOSX/001 Run/._Checkmarks.csv': '\0',
      '/etc/x': '',
    };
    expect((await movedIn(loop('YES_NO,1,1', undefined, others))).Run.logs).toEqual({
      '2026-06-01': 1,
    });
  });

  /** Rewrites the size that the ZIP's index states for its first entry. */
  function stating(size) {
    const zip = Buffer.from(loop('YES_NO,1,1'));
    zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02', 0, 'latin1') + 24);
    zip.writeUInt16LE(0, zip.indexOf('PK\x01\x02', 0, 'latin1') + 10);
    return zip;
  }

  test.each([
    [
      'a bad value',
      () => loop('YES_NO,1,1', 'Date,Value,Notes\n2026-06-01,perhaps,'),
      '001 Run/Checkmarks.csv, row 2, column Value',
    ],
    [
      'too many files',
      () => zipOf(Object.fromEntries(Array.from({ length: 2001 }, (_, name) => [name, '']))),
      'over 2,000 files',
    ],
    [
      'too much to unpack, by its index alone',
      () => stating(129 * 1024 * 1024),
      'unpacks to over 128 MB',
    ],
    ['an entry larger than it states', () => stating(20), 'damaged'],
    ['half a ZIP', () => sample('loop-new.zip').subarray(0, 600), 'cut short'],
    ['a workbook', () => zipOf({ 'xl/workbook.xml': '' }), 'save it as CSV UTF-8'],
    ['another ZIP', () => zipOf({ 'a.txt': '' }), "not Loop's export"],
    ['its list of habits alone', () => `${HEADINGS}\n001,Run,YES_NO,1,1`, 'whole ZIP'],
    ["one habit's file alone", () => 'Date,Value,Notes\n2026-06-01,YES_MANUAL,a', 'whole ZIP'],
    ['its scores', () => 'Date,Run,\n2026-06-01,0.0519,', 'whole ZIP'],
    ['a root file with a comma in a name', () => 'Date,Swim, gently,\n2026-06-01,-1,', 'whole ZIP'],
  ])('refuses %s', async (_, file, words) => {
    expect(await refusalOf(file())).toContain(words);
  });

  test('a file past its limit is refused from its first bytes', async () => {
    const asked = [];
    const read = async (_, length) => (asked.push(length), sample('loop-new.zip'));
    await expect(readTracker({ size: 2e8, read })).rejects.toMatchObject({
      fault: { kind: 'tooLarge' },
    });
    expect(asked).toEqual([16_384]);
  });
});

describe('HabitKit', () => {
  const done = (date, amountOfCompletions) => ({
    habitId: 'a',
    date,
    timezoneOffsetInMinutes: 600,
    amountOfCompletions,
  });
  const habitKit = (interval, ...completions) =>
    JSON.stringify({
      habits: [{ id: 'a', name: 'Tea' }],
      completions,
      intervals: [{ habitId: 'a', ...interval }],
    });

  test('in a weekly goal, a day counts once its completions add up', async () => {
    const file = habitKit(
      { type: 'week', requiredNumberOfCompletions: 3, requiredNumberOfCompletionsPerDay: 2 },
      done('2026-05-31T14:00:00.000Z'),
      done('2026-06-01T13:59:00.000Z'),
      done('2026-06-01T14:00:00.000Z', 1),
    );
    const { Tea } = await movedIn(file);
    expect([Tea.period, Tea.target, Tea.logs, Tea.notes]).toEqual([
      'weekly',
      3,
      { '2026-06-01': 1 },
      { '2026-06-01': '2', '2026-06-02': '1' },
    ]);
  });

  test('a target above 31 is lowered, and the preview says so', async () => {
    expect(
      await remarksOn(habitKit({ type: 'day', requiredNumberOfCompletionsPerDay: 50 })),
    ).toMatch(/50 .* “31 times a day”/);
  });

  test.each([
    [habitKit({ type: 'day' }, done('yesterday', 1)), 'completions, entry 1: “date”'],
    ['{"version": 15, "completions": 3}', "another app's JSON"],
    [String(sample('habitkit.json')).slice(0, 900), 'not valid JSON'],
  ])('names what is wrong: %#', async (file, words) => {
    expect(await refusalOf(file)).toContain(words);
  });

  test('a backup that speaks of completions is still a backup', async () => {
    expect(
      await readingsOf(
        JSON.stringify(aBackup({ dreams: [aDream({ text: '"completions": []' })] })),
      ),
    ).toBeUndefined();
  });
});
