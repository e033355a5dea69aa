import { expect, test } from '@jest/globals';
import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Linking } from 'react-native';

import { linking } from '@/navigation/linking';

import { field, heading, launch, press, settle, TABLET, type } from './app';
import { aHabit } from '../support/records';
import '../support/seedProperties';

function screenAt(path) {
  // As a browser would hand it back.
  const { pathname, search } = new URL(path, 'http://localhost');
  const state = getStateFromPath(pathname + search, linking.config);
  const { name, params } = findFocusedRoute(state);
  return [state.routes[0].state.routes[0].name, name, params];
}

function pathOf(tab, name, params) {
  const tabs = { routes: [{ name: tab, state: { routes: [{ name, params }] } }] };
  return getPathFromState({ routes: [{ name: 'Tabs', state: tabs }] }, linking.config);
}

const id = '3f2a-habit_1';

test.each([
  ['/today', 'today', 'Home', undefined],
  ['/today/tasks', 'today', 'Overview', undefined],
  [`/today/tasks/${id}`, 'today', 'EditTask', { id }],
  ...['week', 'month', 'year'].map((span) => [`/habits/${span}`, 'habits', 'Overview', { span }]),
  ['/habits/weekly', 'habits', 'Detail', { id: 'weekly' }],
  ['/dreams/insights', 'dreams', 'Overview', undefined],
  ['/mood', 'mood', 'Home', undefined],
  ['/mood/history', 'mood', 'Overview', undefined],
  ['/values/tasks/new', 'values', 'NewTask', undefined],
  [`/values/tasks/${id}`, 'values', 'EditTask', { id }],
  ...['habits', 'dreams', 'values'].flatMap((tab) => [
    [`/${tab}`, tab, 'Home', undefined],
    [`/${tab}/new`, tab, 'New', undefined],
    [`/${tab}/${id}`, tab, 'Detail', { id }],
    [`/${tab}/${id}/edit`, tab, 'Edit', { id }],
  ]),
])('%s is the path of %s, %s', (path, tab, name, params) => {
  expect(screenAt(path)).toEqual([tab, name, params]);
  expect(pathOf(tab, name, params)).toBe(path);
});

test('a percent-encoded id opens too', () => {
  expect(screenAt('/habits/caf%C3%A9%20au%20lait')[2]).toEqual({ id: 'café au lait' });
});

test('any id comes back from its path, on the same screen', () => {
  const words = ['new', 'week', 'month', 'year', 'insights', 'tasks', 'edit', 'undefined'];
  const pieces = [...words, '~', '.', '/', '\\', '%', '?', '#', '002e', ' ', '\0', '\ud83d', '🌙'];
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength: 3 }),
      (odd) => {
        for (const screen of [
          ...['habits', 'dreams', 'values'].flatMap((tab) => [
            [tab, 'Detail', { id: odd }],
            [tab, 'Edit', { id: odd }],
          ]),
          ['today', 'EditTask', { id: odd }],
          ['values', 'EditTask', { id: odd }],
          ['values', 'NewTask', { valueId: odd }],
        ])
          expect(screenAt(pathOf(...screen))).toEqual(screen);
      },
    ),
    { examples: [...pieces, '..', '~new', '~002e'].map((odd) => [odd]) },
  );
});

test('a link to another editor asks about the open one, and never takes over what was typed', async () => {
  const [meditate, run] = [aHabit(), aHabit({ name: 'Run' })];
  await launch({ size: TABLET, journal: { habits: [meditate, run] } });
  async function follow(path) {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    act(() => listener({ url: `dreamjournal://${path}` }));
    await settle();
  }

  await follow(`habits/${meditate.id}/edit`);
  await type('Name', 'Sit still');
  await follow(`habits/${run.id}/edit`);
  await press('Discard');
  expect(field('Name')).toHaveDisplayValue('Run');
  await follow('settings');
  expect(heading('Settings')).toBeOnTheScreen();
});
