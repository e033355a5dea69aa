import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { launch, press, settle, type } from './app';

test('a draft that could not be stored is tried again when the app is left, until it is stored', async () => {
  const listening = jest.spyOn(AppState, 'addEventListener');
  async function leave() {
    act(() => listening.mock.calls.forEach(([, listener]) => listener('background')));
    await settle();
  }
  const { database, repository } = await launch();
  await press("Log last night's dream");
  database.isFull = true;
  await type('Title', 'Stairs');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(await repository.list('dreamDrafts')).toEqual([]);

  database.isFull = false;
  await leave();
  expect(await repository.list('dreamDrafts')).toMatchObject([{ form: { title: 'Stairs' } }]);

  const writes = jest.spyOn(database, 'write');
  await leave();
  expect(writes).not.toHaveBeenCalled();
});
