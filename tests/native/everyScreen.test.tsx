import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { heading, launch, openTab, PHONE, press, TABLET } from './app';
import {
  aBackup,
  aDream,
  aHabit,
  aMood,
  anElement,
  anEmotion,
  aRating,
  aTask,
  aValue,
  dailyLogs,
} from '../support/records';

const value = aValue();
const habit = aHabit({ valueId: value.id, reminderTime: '07:30' });
const dreams = ['The harbour', 'The attic', 'The ferry'].map((title) => aDream({ title }));
const journal = {
  values: [value],
  alignmentRatings: [aRating(value, '2026-06-01', 4)],
  tasks: [aTask(value, { dueDate: '2026-06-10' })],
  habits: [habit, aHabit({ name: 'Run', period: 'weekly', target: 3 })],
  habitLogs: dailyLogs(habit, '2026-06-08', 2),
  dreams,
  dreamElements: dreams.map((dream) => anElement(dream, 'water')),
  dreamEmotions: dreams.map((dream) => anEmotion(dream, 'fear')),
  moodEntries: [aMood('2026-06-10T08:00:00+00:00', 4)],
};

/** For each tab: the buttons to press in turn, each with the heading that it must bring up. */
const TOURS = {
  Today: [
    ['Log mood, Last: good, today 08:00', 'Log mood'],
    ['Cancel', 'Today'],
    [/^Meditate, 0/, 'Today'],
    [/^Meditate, 1/, 'Meditate'],
    ['Close', 'Today'],
    ['Settings', 'Settings'],
    ['Import data', 'Import this file?'],
    ['Cancel', 'Settings'],
    ['Erase all data', 'Erase all data?'],
  ],
  Habits: [
    ['Reorder habits', 'Reorder habits'],
    ['Close', 'Habits'],
    [/^Meditate, 0/, 'Longest runs'],
    ['Edit', 'Edit habit'],
    ['Back', 'Meditate'],
    ['More actions', 'Meditate'],
  ],
  Dreams: [
    ['Filter dreams', 'Filter dreams'],
    ['Show dreams', 'Dreams'],
    [/^The attic/, 'Symbols'],
    ['Edit', 'Edit dream'],
  ],
  Mood: [
    ['Go to date', 'Today, 10 June'],
    [/^Good, 08:00/, 'Edit mood'],
    ['Cancel', 'Mood'],
    ['Mood history', 'Daily average'],
  ],
  Values: [
    [/^Health, Health/, 'Alignment history'],
    ['Rate alignment', 'Rate alignment'],
    ['Cancel', 'Health'],
    [/^Book the dentist/, 'Edit task'],
    ['Back', 'Health'],
    ['Edit', 'Edit value'],
  ],
};

const OVERVIEWS = [
  ['Habits', 'Review', 'This week'],
  ['Dreams', 'Dream insights', 'Top elements'],
];

describe.each([
  ['phone', PHONE, 'light'],
  ['tablet', TABLET, 'dark'],
])('on a %s', (_, size, theme) => {
  const launchFull = () => launch({ size, journal: { ...journal, settings: { theme } } });

  test.each(Object.entries(TOURS))('every screen of %s draws', async (tab, steps) => {
    const { files } = await launchFull();
    files.toPick = JSON.stringify(aBackup());
    await openTab(tab);
    for (const [button, title] of steps) {
      await press(button);
      expect(heading(title)).toBeOnTheScreen();
    }
  });

  test.each(OVERVIEWS)('the overview of %s draws', async (tab, button, title) => {
    await launchFull();
    await openTab(tab);
    await press(button);
    expect(heading(title)).toBeOnTheScreen();
  });

  test('the intro leads to empty tabs, each with one Add button that opens its editor', async () => {
    await launch({ size, journal: { settings: { onboarded: false } } });
    for (const button of ['Next', 'Next', 'Get started']) await press(button);
    for (const [tab, record, title] of [
      ['Dreams', 'dream', 'New dream'],
      ['Habits', 'habit', 'New habit'],
      ['Values', 'value', 'New value'],
      ['Mood', 'mood', 'Log mood'],
    ]) {
      await openTab(tab);
      expect(screen.getAllByRole('button', { name: /^Add/ })).toHaveLength(1);
      await press(`Add ${record}`);
      expect(heading(title)).toBeOnTheScreen();
    }
  });
});
