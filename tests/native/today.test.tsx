import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { heading, launch, settle } from './app';
import { aHabit } from '../support/records';

test('leaving the app returns to today, where a reminder\'s "Done" ticks the chip', async () => {
  const habit = aHabit({ reminderTime: '20:00' });
  const { reminders } = await launch({ journal: { habits: [habit] } });
  fireEvent.press(screen.getByTestId('day-2026-06-06'));
  await settle();
  expect(heading('Sat 6 Jun')).toBeTruthy();

  act(() => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('background')));
  act(() => reminders.tap(habit.id, 'done'));
  await settle();
  expect(heading('Today')).toBeTruthy();
  expect(screen.getByTestId('day-progress')).toHaveTextContent('1 of 1 done');
});
