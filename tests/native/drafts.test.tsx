import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { launch, press, settle, type } from './app';

test('a draft that could not be stored is tried again when the app is left', async () => {
  const listening = jest.spyOn(AppState, 'addEventListener');
  const { database, repository } = await launch();
  await press("Log last night's dream");
  database.isFull = true;
  await type('Title', 'Stairs');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(await repository.list('dreamDrafts')).toEqual([]);

  database.isFull = false;
  act(() => listening.mock.calls.forEach(([, listener]) => listener('background')));
  await settle();
  expect(await repository.list('dreamDrafts')).toMatchObject([{ form: { title: 'Stairs' } }]);
});
