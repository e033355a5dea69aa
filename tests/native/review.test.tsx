import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import * as shades from '@/domain/habits/shades';

import { control, heading, launch, openTab, PHONE, press, settle, TABLET } from './app';
import { aHabit, aRest, dailyLogs } from '../support/records';

const read = aHabit({ name: 'Read' });
const swim = aHabit({ name: 'Swim', period: 'weekly' });
const journal = {
  habits: [read, swim],
  habitLogs: dailyLogs(read, '2026-05-01', 21),
  habitRests: [aRest(read, '2026-05-22', '2026-06-08')],
};

test('on a phone, a month and a year speak their rows, and Back returns to the same one', async () => {
  await launch({ journal, size: PHONE });
  await openTab('Habits');
  await press('Review');
  await press('Year', 'radio');
  expect(screen.getByLabelText(/^Targets met by month, January: 0%/)).toBeOnTheScreen();

  await press('Month', 'radio');
  await press('Month: Earlier');
  await press('Read, 21 of 21 days, 100%, logged on 21 of 21 days, 10 rest days');
  expect(screen.getByTestId('mood-link')).toHaveTextContent(/log your mood on 7 days/);
  await press('Back');
  expect(heading('May 2026')).toBeOnTheScreen();
});

test("a tick redraws its own row, and a screen reader opens a cell's log", async () => {
  await launch({ journal, size: TABLET });
  await openTab('Habits');
  const shadeOn = jest.spyOn(shades, 'shadeOn');
  await press('Swim, Tuesday 9 June, not logged');
  expect(new Set(shadeOn.mock.calls.map(([{ period }]) => period))).toEqual(new Set(['weekly']));
  expect(screen.getByTestId('review-share')).toHaveTextContent(/^50%/);

  fireEvent(control('Read, Monday 8 June, rest day'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await settle();
  expect(control(/^Rest day/, 'switch')).toBeChecked();
});
