import { expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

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
import { nativeModule } from './nativeModules';
import { aHabit } from '../support/records';

const { key, send, lastTab } = {
  android: {
    key: 'Back',
    send: () => DeviceEventEmitter.emit('hardwareBackPress'),
    lastTab: 'Today',
  },
  ios: { key: 'Escape', send: () => nativeModule('EscapeKey').emit('onEscape'), lastTab: 'Habits' },
}[Platform.OS];

async function pressKey() {
  act(send);
  await settle();
}

test.each([PHONE, TABLET])(
  `at width $width, ${key} unwinds one layer at a time and guards a form`,
  async (size) => {
    await launch({ size, journal: { habits: [aHabit()] } });
    await openTab('Habits');
    await press(/^Meditate, 0\/1/);
    await press('Edit');
    await type('Name', 'Changed');

    await pressKey();
    expect(heading('Discard your changes?')).toBeOnTheScreen();
    await pressKey();
    expect(field('Name')).toHaveDisplayValue('Changed');
    await pressKey();
    await press('Discard');
    expect(heading('Meditate')).toBeOnTheScreen();
    await pressKey();
    expect(heading('Meditate')).toBeNull();
    expect(heading('Habits')).toBeOnTheScreen();
    await pressKey();
    expect(control(lastTab, 'tab')).toBeSelected();
  },
);
