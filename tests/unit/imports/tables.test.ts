import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { toDay, toIsoDate } from '@/domain/calendar';
import { plannedLines } from '@/screens/settings/moving/wording';

import { startOnStandIns } from '../../support/standIns';
import { movedIn, planFor, readingsOf, refusalOf } from '../../support/trackers';

beforeEach(() => startOnStandIns());

const LONG =
  'Habit,Date,Value,Note\nYoga,2026-05-12,1,"Slow, calm"\nYoga,2026-05-13,0,\nYoga,2026-05-14,x,\n';

test.each([
  [
    'a byte-order mark and mixed line ends',
    `\ufeff${LONG.replace('\n', '\r\n').replace('0,\n', '0,\r')}`,
  ],
  ['title rows, one of them with a date', `Habits, all of them\nDate,2026-06-01\n\n${LONG}`],
  ["Excel's separator line", `sep=;\n${LONG.replace(/,(?! )/g, ';')}`],
  ['tabs', LONG.replace(/,(?! )/g, '\t')],
  ['a space after each separator', LONG.replace(/,(?! )/g, ', ')],
  ['a space after most separators', LONG.replace(/,(?![ "])/g, ', ')],
  ['a separator ending each row', LONG.replaceAll('\n', ',\n')],
  [
    'headings in other words',
    LONG.replace('Habit,Date,Value,Note', 'habit_name,CALENDAR DATE ,Done?,Comments'),
  ],
  ['a row of totals', `${LONG}Total,,2,\n`],
  ['two exports pasted together', LONG + LONG],
  ['a name in another case', LONG.replace('Yoga,2026-05-14', ' yoga ,2026-05-14')],
])('a long table reads the same with %s', async (_, text) => {
  expect(await movedIn(text)).toEqual({
    Yoga: {
      period: 'daily',
      target: 1,
      archived: false,
      logs: { '2026-05-12': 1, '2026-05-14': 1 },
      rests: [],
      notes: { '2026-05-12': 'Slow, calm' },
    },
  });
});

test.each([
  '2026/5/13',
  '20260513',
  '13.5.26',
  '5-13-2026',
  '13-May-26',
  'Wed, 13th May 2026',
  'May 13, 2026 at 11:30 PM',
  '2026-05-13T23:30:00-07:00',
  '13/05/2026 00:00:00',
])('%s is 13 May', async (date) => {
  expect((await movedIn(`Datum;Yoga\n${date};x`)).Yoga.logs).toEqual({ '2026-05-13': 1 });
});

test('a column of dates is read as it was meant, or else both ways', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.integer({ min: 15_000, max: 20_000 }), { minLength: 1, maxLength: 3 }),
      fc.boolean(),
      async (days, isMonthFirst) => {
        const cells = days.map((day) =>
          toIsoDate(day).replace(/(\d+)-(\d+)-(\d+)/, isMonthFirst ? '$2/$3/$1,x' : '$3/$2/$1,x'),
        );
        const readings = await readingsOf(['date,Yoga', ...cells].join('\n'));
        const meant = readings[readings.length > 1 ? Number(isMonthFirst) : 0];
        expect([...meant.tracker.habits[0].days.keys()]).toEqual(days);
      },
    ),
  ));

test.each([
  ['6,5', '6.5'],
  ['1,250.5', '1250.5'],
  ['1.250,5', '1250.5'],
  ['12\u00a0500', '12500'],
  ['1,250', '1,250'],
  ['1.0', undefined],
])('the amount %s is one tick, with the note %s', async (amount, note) => {
  const { Run } = await movedIn(`Date;Run\n2026-05-13;${amount}`);
  expect([Run.logs, Run.notes['2026-05-13']]).toEqual([{ '2026-05-13': 1 }, note]);
});

test('columns that are not habits are named, and a habit may be called Activity', async () => {
  const [{ tracker }] = await readingsOf(
    'Day,Date,Activity,Weather,Total\nTue,2026-05-12,x,rain,1\nWed,2026-05-13,,sun,0',
  );
  expect([tracker.habits, tracker.leftOut].map((list) => list.map(({ name }) => name))).toEqual([
    ['Activity'],
    ['Day', 'Weather', 'Total'],
  ]);
});

test('the preview says what is shortened or left out, and a long note is kept whole', async () => {
  const note = 'a'.repeat(999) + '🌳'.repeat(300);
  const text = `date,habit,note\n2026-06-09,${'n'.repeat(49)}🌳,${note}\n2026-06-11,${'n'.repeat(49)}🌳,`;
  expect(plannedLines((await planFor(text))[0], toDay('2026-06-10'))).toEqual([
    'Every day · 1 day · 9 Jun',
    'Best streak 1 day · 2 notes',
    'Its name is shortened to 50 characters.',
    '1 day after today is left out.',
  ]);
  const { logs, notes } = (await movedIn(text))['n'.repeat(49)];
  expect([logs, notes['2026-06-09'].replace('\n', '')]).toEqual([{ '2026-06-09': 1 }, note]);
});

test.each([
  [
    'Date,Yoga\n13/05/2026,x\n05/14/2026,x',
    'row 3, column Date: “05/14/2026” has its day and month the other way',
  ],
  ['Date,Yoga\n\n2026-02-30,x', 'row 3, column Date: “2026-02-30” is not a date'],
  ['Date,Yoga\n,x', 'row 2, column Date: an empty cell'],
  ['Date,Run\n2026-05-12,5,5', 'row 2, column 3: “5” has no heading'],
  ['Date,Habit\n2026-05-12,', "row 2, column Habit: an empty cell is not a habit's name"],
  ['Date,Habit,Note\n2026-05-12,Yoga,"open\n2026-05-13,Yoga,', 'row 2: a quotation mark'],
  ['date,habit,count,target\n2026-05-12,Read,"1,250",20', 'column count: “1,250” is not clear'],
  ['Date,Yoga\n', 'no habits with days'],
  ['Dear diary, today', 'neither a backup nor a table'],
  [Buffer.from('Date,Vélo\n2026-05-12,x', 'latin1'), 'save it as CSV UTF-8'],
  [Buffer.from('\ufeffDate,Yoga', 'utf16le'), 'save it as CSV UTF-8'],
  [Buffer.from('\xd0\xcf\x11\xe0', 'latin1'), 'This is a workbook'],
  [Buffer.from('\xff\xd8\xff\xe0', 'latin1'), 'This is a picture'],
  ['SQLite format 3\0', 'Export as CSV in Loop'],
])('refuses %j', async (content, words) => {
  expect(await refusalOf(content)).toContain(words);
});
