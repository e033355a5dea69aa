import { expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  control,
  field,
  heading,
  launch,
  openTab,
  PHONE,
  press,
  settle,
  TABLET,
  type,
} from './app';
import { aHabit } from '../support/records';

async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

test.each([PHONE, TABLET])(
  'at width $width, Back unwinds one layer at a time and guards a form',
  async (size) => {
    await launch({ size, journal: { habits: [aHabit()] } });
    await openTab('Habits');
    await press(/^Meditate, 0/);
    await press('Edit');
    await type('Name', 'Changed');

    await pressBack();
    expect(heading('Discard your changes?')).toBeOnTheScreen();
    await pressBack();
    expect(field('Name')).toHaveDisplayValue('Changed');
    await pressBack();
    await press('Discard');
    expect(heading('Meditate')).toBeOnTheScreen();
    await pressBack();
    expect(heading('Meditate')).toBeNull();
    expect(heading('Habits')).toBeOnTheScreen();
    await pressBack();
    expect(control('Today', 'tab')).toBeSelected();
  },
);
