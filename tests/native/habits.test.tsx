import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as wording from '@/screens/habits/wording';

import { control, field, heading, launch, openTab, press, settle, type } from './app';
import { aHabit, dailyLogs } from '../support/records';

const meditate = aHabit();
const run = aHabit({ name: 'Run', period: 'weekly', target: 3 });
const journal = { habits: [meditate, run], habitLogs: dailyLogs(meditate, '2026-06-08', 2) };

async function addHabitWithReminder() {
  await press('Add habit');
  await type('Name', 'Stretch');
  await press('Reminder', 'switch');
  await press('Save');
}

test('check 12: with notifications denied, the habit is saved and a note opens system settings', async () => {
  const { repository, reminders } = await launch({ permission: 'denied' });
  await addHabitWithReminder();

  expect(heading('Notifications are off')).toBeOnTheScreen();
  const [habit] = await repository.list('habits');
  expect([habit.name, habit.reminderTime]).toEqual(['Stretch', undefined]);
  expect(await reminders.scheduled()).toEqual([]);
  await press('Open system settings');
  expect(reminders.timesSettingsOpened).toBe(1);
  expect(heading('Stretch')).toBeOnTheScreen();
});

test('with notifications allowed, the reminder is scheduled and a tap on it opens the habit', async () => {
  const { reminders } = await launch();
  await addHabitWithReminder();
  const [reminder] = await reminders.scheduled();
  expect(reminder).toMatchObject({ title: 'Stretch', time: '09:00' });

  await openTab('Today');
  await press('Settings');
  act(() => reminders.tap(reminder.habitId));
  await settle();
  expect(heading('Stretch')).toBeOnTheScreen();
});

test('a chip speaks its state, and a milestone is felt, drawn and announced', async () => {
  const { felt } = await launch({ journal });
  await press('Meditate, 0/1 today, 2 days current streak, not logged today');
  expect(control('Meditate, 1/1 today, 3 days current streak, done')).toBeOnTheScreen();
  expect(screen.getByTestId('celebration')).toHaveTextContent(/3-day streak!/);
  expect(felt).toEqual(['success']);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    '3-day streak!, Meditate · next stop 7',
    { queue: true },
  );
});

test('a tap redraws its own chip and no other', async () => {
  await launch({ journal });
  // Each chip words its label once for each time that its inputs change.
  const habitSpoken = jest.spyOn(wording, 'habitSpoken');
  await press(/^Run/);
  expect(habitSpoken.mock.calls.map(([habit]) => habit.name)).toEqual(['Run']);
});

test('plurals are right without Intl.PluralRules', async () => {
  await launch({
    journal: { habits: [meditate], habitLogs: dailyLogs(meditate, '2026-06-09', 1) },
  });
  await openTab('Habits');
  await press(/^Meditate, 0\/1 today, 1 day current/);
  await press('Log today');
  expect(screen.getByTestId('streak-current')).toHaveTextContent(/^2 days/);
});

test('a screen reader reaches the swipe actions of a row', async () => {
  const { repository } = await launch({ journal });
  await openTab('Habits');
  const row = control(/^Run/);
  expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Take a break',
    'Archive',
    'Delete',
  ]);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Archive' } });
  await settle();
  expect(await repository.list('habits', { where: { id: run.id } })).toMatchObject([
    { archived: true },
  ]);
  expect(control('Archived (1)')).toBeOnTheScreen();
});

test('a failed write says so, keeps the form, and can be tried again', async () => {
  const { database, repository } = await launch({ journal });
  database.isFull = true;
  await press(/^Meditate/);
  expect(control(/^Meditate, 0\/1/)).toBeOnTheScreen();

  await openTab('Habits');
  await press('Add habit');
  await type('Name', 'Stretch');
  await press('Save');
  expect(screen.getByText(/^Couldn't save, try again/)).toBeOnTheScreen();
  expect(field('Name')).toHaveDisplayValue('Stretch');

  database.isFull = false;
  await press('Save');
  expect(await repository.count('habits')).toBe(3);
});

test('a new weekly reminder starts out quiet when done, until the user says otherwise', async () => {
  const { repository } = await launch();
  const quiet = () => control(/^Quiet when done/, 'switch');
  await press('Add habit');
  await type('Name', 'Swim');
  await press('Reminder', 'switch');
  expect(quiet()).not.toBeChecked();
  await press('Weekly', 'radio');
  expect(quiet()).toBeChecked();
  await press(/^Quiet when done/, 'switch');
  await press('Monthly', 'radio');
  expect(quiet()).not.toBeChecked();
  await press(/^Quiet when done/, 'switch');
  await press('Save');
  expect(await repository.list('habits')).toMatchObject([{ quietWhenDone: true }]);
});

test("a screen reader opens the day's log, where a note that cannot be stored is not dropped", async () => {
  const { database, repository } = await launch({ journal });
  await openTab('Habits');
  fireEvent(control('Log Run'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await settle();
  await type('Note', 'Windy');
  const [first] = await repository.list('habitNotes');
  await type('Note', '');

  database.isFull = true;
  await type('Note', 'Sore knee');
  await press('Previous day');
  await press('Keep editing');
  expect(field('Note')).toHaveDisplayValue('Sore knee');

  database.isFull = false;
  await press('Close');
  const notes = await repository.list('habitNotes');
  expect(notes).toMatchObject([{ habitId: run.id, date: '2026-06-10', text: 'Sore knee' }]);
  expect(notes[0].id).not.toBe(first.id);
});
