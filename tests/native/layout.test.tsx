import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  control,
  field,
  heading,
  launch,
  openTab,
  PHONE,
  press,
  resize,
  TABLET,
  type,
} from './app';
import { aHabit } from '../support/records';

const journal = { habits: [aHabit(), aHabit({ name: 'Run' })] };
const panesInReach = () => ['list-pane', 'detail-pane'].filter((id) => screen.queryByTestId(id));

test('a tablet shows both panes and marks the open row; narrowed, Back leads to the list', async () => {
  await launch({ size: TABLET, journal });
  await openTab('Habits');
  expect(heading('This week')).toBeOnTheScreen();
  await press(/^Run, 0/);
  expect(panesInReach()).toEqual(['list-pane', 'detail-pane']);
  expect(screen.getByTestId('list-pane')).toHaveStyle({ width: 350 });
  expect(control(/^Run, 0/)).toBeSelected();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  await resize(PHONE);
  expect(panesInReach()).toEqual(['detail-pane']);
  expect(heading('Run')).toBeOnTheScreen();
  await press('Back');
  expect(panesInReach()).toEqual(['list-pane']);
});

test('resizing keeps the very same field, with what was typed', async () => {
  await launch({ size: TABLET, journal });
  await openTab('Habits');
  await press('Add habit');
  await type('Name', 'Stretch');
  const typedIn = field('Name');
  for (const size of [{ width: 820, height: 1180 }, PHONE, { width: 844, height: 390 }, TABLET]) {
    await resize(size);
    expect(field('Name') === typedIn).toBe(true);
    expect(typedIn).toHaveDisplayValue('Stretch');
  }
});

test('the "+" still shows that its menu is open after moving to the rail', async () => {
  await launch({ journal });
  await press('Add something');
  await resize(TABLET);
  const [underMenu] = screen.getAllByLabelText('Add something', { includeHiddenElements: true });
  expect(underMenu).toBeExpanded();
  await press('Add habit', 'menuitem');
  await openTab('Today');
  expect(control('Add something')).toBeCollapsed();
});

test('text at 200% falls back to one pane', async () => {
  await launch({ size: { width: 820, height: 1180, fontScale: 2 }, journal });
  await openTab('Habits');
  expect(panesInReach()).toEqual(['list-pane']);
});
