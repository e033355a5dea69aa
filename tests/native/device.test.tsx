import { expect, jest, test } from '@jest/globals';
import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';

import { Picker } from '@/components/forms/Picker';
import { deviceHaptics } from '@/services/haptics/deviceHaptics';

import { stub } from './nativeModules';
import { startOnStandIns } from '../support/standIns';

test('haptics ask for a light tick and a success, and a missing motor is no error', () => {
  const impact = stub('ExpoHaptics', 'impactAsync').mockRejectedValue(new Error('no vibrator'));
  const notification = stub('ExpoHaptics', 'notificationAsync');
  deviceHaptics.tick();
  deviceHaptics.success();
  expect([impact.mock.calls, notification.mock.calls]).toEqual([[['light']], [['success']]]);
});

/** Answers the platform's picker with an instant, and returns what the picker was opened with. */
const pickInstant = {
  async ios(timestamp) {
    const picker = screen.getByLabelText('When');
    fireEvent(picker, 'change', { nativeEvent: { timestamp } });
    return { ...picker.props, value: picker.props.date };
  },
  async android(timestamp, mode) {
    const { open } = TurboModuleRegistry.getEnforcing('RNCDatePicker');
    open.mockResolvedValue({ action: `${mode}SetAction`, timestamp });
    await fireEventAsync.press(screen.getByRole('button'));
    return open.mock.lastCall[0];
  },
}[Platform.OS];

test.each([
  ['date', '2026-06-10', '2026-06-10T12:00Z', '2026-03-29T12:00Z', '2026-03-29'],
  ['time', '07:05', '2000-01-01T07:05Z', '2000-01-01T23:30Z', '23:30'],
])(
  'the %s picker carries wall-clock digits through UTC',
  async (mode, value, shown, picked, result) => {
    await startOnStandIns();
    const onChange = jest.fn();
    render(<Picker label="When" mode={mode} value={value} onChange={onChange} />);
    const opened = await pickInstant(Date.parse(picked), mode);
    expect(opened).toMatchObject({ value: Date.parse(shown), timeZoneName: 'UTC' });
    expect(onChange.mock.calls).toEqual([[result]]);
  },
);

test.each([
  ['time', '19:05', 'sun', { ios: { locale: undefined }, android: { is24Hour: false } }, '7:05 PM'],
  [
    'date',
    '2026-01-06',
    'sun',
    { ios: { locale: 'en_US@fw=sun' }, android: { firstDayOfWeek: 0 } },
    'Jan 6',
  ],
  [
    'date',
    '2026-01-06',
    'mon',
    { ios: { locale: 'en_US@fw=mon' }, android: { firstDayOfWeek: 1 } },
    'Jan 6',
  ],
])(
  'on a US device the %s picker at %s follows its conventions, with weeks from %s',
  async (mode, value, weekStart, options, shown) => {
    const { clock } = await startOnStandIns({ journal: { settings: { weekStart } } });
    clock.conventions = { uses24Hours: false, isMonthFirst: true, weekStart: 'sun' };
    render(<Picker label="When" mode={mode} value={value} onChange={jest.fn()} />);
    // iOS words the value itself.
    if (Platform.OS === 'android')
      expect(screen.getByText(shown, { exact: false })).toBeOnTheScreen();
    expect(await pickInstant(0, mode)).toMatchObject(options[Platform.OS]);
  },
);
