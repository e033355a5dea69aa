import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { present } from '@/components/overlays/overlays';
import { createRepository } from '@/services/repository/createRepository';
import { StorageError } from '@/services/repository/errors';
import { createMemoryDatabase } from '@/services/repository/memoryDatabase';

import { control, heading, launch, openTab, press } from './app';
import { aHabit, aJournal } from '../support/records';

const journal = { habits: [aHabit()] };

test.each([
  [
    new StorageError('open', new Error('unable to open database file')),
    /unable to open database file/,
  ],
  [new StorageError('newerRelease'), /newer version of this app/],
])(
  'a journal that cannot be opened says why, and a retry finds it whole: %s',
  async (error, reason) => {
    const repository = createRepository(createMemoryDatabase());
    await repository.replaceAll(aJournal(journal));
    jest.spyOn(repository, 'settings').mockRejectedValueOnce(error);
    await launch({ repository, journal: null });

    expect(heading("Couldn't open your journal")).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
    await press('Try again');
    expect(control(/^Meditate/)).toBeOnTheScreen();
  },
);

test('a list that cannot be read is not shown as empty, and there is a way back in', async () => {
  const { repository } = await launch({ journal });
  const list = jest.spyOn(repository, 'list').mockRejectedValue(new Error('disk I/O error'));
  // React reports each error that a boundary catches.
  console.error.mockImplementation(() => undefined);
  await openTab('Dreams');
  expect(heading('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByText('disk I/O error')).toBeOnTheScreen();

  list.mockRestore();
  await press('Try again');
  expect(control(/^Meditate/)).toBeOnTheScreen();
});

test('a sheet that cannot be drawn does not take the failure screen down with it', async () => {
  await launch({ journal });
  console.error.mockImplementation(() => undefined);
  function Broken() {
    throw new Error('broken sheet');
  }
  act(() => void present(() => <Broken />));
  expect(heading('Something went wrong')).toBeOnTheScreen();
  await press('Try again');
  expect(control(/^Meditate/)).toBeOnTheScreen();
});

test('where the share sheet may not save, an export can go to a folder', async () => {
  const { files } = await launch({ journal });
  Object.assign(files, { offersFolder: true, canShare: false });
  await press('Settings');
  await press('Export data');
  await press('Save to folder');
  expect(screen.getByText('The file is saved in that folder.')).toBeOnTheScreen();
  expect(screen.getByText('Last export: today at 09:00')).toBeOnTheScreen();
});
