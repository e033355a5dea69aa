import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { launch, openTab, press, settle, TABLET, type } from './app';
import { aDream } from '../support/records';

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
  expect(screen.getByText(/^Couldn't save, try again/)).toBeOnTheScreen();
  expect(await repository.list('dreamDrafts')).toEqual([]);

  database.isFull = false;
  await leave();
  expect(await repository.list('dreamDrafts')).toMatchObject([{ form: { title: 'Stairs' } }]);

  const writes = jest.spyOn(database, 'write');
  await leave();
  expect(writes).not.toHaveBeenCalled();
});

test('the drafts that release 1.0.0 stored, as whole forms, still open and save', async () => {
  const dream = aDream();
  const noTags = { tags: [], typing: '' };
  const wholeForm = (fields) => ({
    date: dream.date,
    title: dream.title,
    text: dream.text,
    ...{ person: noTags, place: noTags, object: noTags, symbol: noTags },
    ...{ intensities: {}, vividness: 3, lucid: false, recurring: false, reflection: '' },
    ...fields,
  });
  const { repository } = await launch({ size: TABLET, journal: { dreams: [dream] } });
  await repository.save({
    dreamDrafts: [
      { id: '', form: wholeForm({ title: 'Stairs', date: '2026-06-01' }) },
      { id: dream.id, form: wholeForm({ reflection: 'Home' }) },
    ],
  });
  await openTab('Dreams');
  for (const title of ['Stairs', dream.title]) {
    await press(new RegExp(`^Continue draft.*${title}`));
    await press('Save');
  }
  expect(await repository.list('dreamDrafts')).toEqual([]);
  expect(await repository.list('dreams')).toMatchObject([
    { id: dream.id, reflection: 'Home' },
    { title: 'Stairs', date: '2026-06-01' },
  ]);
});
