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
  aNote,
  aRating,
  aRest,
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
  tasks: [
    aTask(value, { dueDate: '2026-06-10' }),
    ...[1, 2, 3, 4].map((day) =>
      aTask(value, { title: `Errand ${day}`, dueDate: `2026-06-0${day}` }),
    ),
  ],
  habits: [habit, aHabit({ name: 'Run', period: 'weekly', target: 3 })],
  habitLogs: dailyLogs(habit, '2026-06-08', 2),
  habitRests: [aRest(habit, '2026-06-02', '2026-06-04')],
  habitNotes: [aNote(habit, '2026-06-08', 'Ten quiet minutes')],
  dreams,
  dreamElements: dreams.map((dream) => anElement(dream, 'water')),
  dreamEmotions: dreams.map((dream) => anEmotion(dream, 'fear')),
  moodEntries: [aMood('2026-06-10T08:00:00+00:00', 4)],
};

/** For each tab: what to press in turn, the heading that it must bring up, and its role if not a button. */
const TOURS = {
  Today: [
    ['Log mood, Last: good, today 08:00', 'Log mood'],
    ['Cancel', 'Today'],
    [/^Meditate, 0/, 'Today'],
    [/^Meditate, 1/, 'Meditate'],
    ['Close', 'Today'],
    ['See all 5 tasks', 'Due and overdue'],
    [/^Errand 1/, 'Edit task'],
    ['Back', 'Due and overdue'],
    ['Back', 'Today'],
    [/^Sat 6 Jun/, 'Sat 6 Jun'],
    ['Back to today', 'Today'],
  ],
  Habits: [
    ['Review', 'This week'],
    ['Month', /^June/, 'radio'],
    ['Year', '2026', 'radio'],
    ['Habits', 'Habits', 'tab'],
    ['Reorder habits', 'Reorder habits'],
    ['Close', 'Habits'],
    ['Take a break', 'Take a break'],
    ['Close', 'Habits'],
    [/^Meditate, 0/, 'Longest runs'],
    [/, 3 days$/, 'Change rest'],
    ['Cancel', 'Notes'],
    ['Edit', 'Edit habit'],
    ['Back', 'Meditate'],
    ['More actions', 'Meditate'],
  ],
  Dreams: [
    ['Filter dreams', 'Filter dreams'],
    ['Show dreams', 'Dreams'],
    [/^The attic/, 'Symbols'],
    ['Edit', 'Edit dream'],
    ['Dreams', 'Dreams', 'tab'],
    ['Dream insights', 'Top elements'],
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

async function tour(steps) {
  for (const [name, title, role] of steps) {
    await press(name, role);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  }
}

describe.each([
  ['phone', PHONE, 'light'],
  ['tablet', TABLET, 'dark'],
])('on a %s', (_, size, theme) => {
  const launchFull = () => launch({ size, journal: { ...journal, settings: { theme } } });

  test.each(Object.entries(TOURS))('every screen of %s draws', async (tab, steps) => {
    await launchFull();
    await openTab(tab);
    await tour(steps);
  });

  test('every screen of Settings draws', async () => {
    const { files } = await launchFull();
    files.toPick = JSON.stringify(aBackup());
    await tour([
      ['Settings', 'Settings'],
      ['Erase all data', 'Erase all data?'],
      ['Cancel', 'Settings'],
      ['Import data', 'Import this file?'],
      ['Replace', 'Replace your journal?'],
      ['Cancel', 'Import this file?'],
      ['Close', 'Settings'],
    ]);
    files.toPick = 'Date,Read\n2026-06-01,1\n2026-06-02,1\n';
    await tour([['Import data', 'Import this table']]);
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
