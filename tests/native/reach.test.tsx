import { expect, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Button } from '@/components/common/Button';
import { LiveText } from '@/components/common/LiveText';

import { control, field, heading, launch, openTab, press, settle, TABLET, type } from './app';
import { aHabit, dailyLogs } from '../support/records';

const [meditate, read] = [aHabit(), aHabit({ name: 'Read', reminderTime: '20:00' })];
const journal = { habits: [meditate, read], habitLogs: dailyLogs(meditate, '2026-06-01', 9) };

test('a second touch is dropped, but never a press by keyboard or screen reader', () => {
  let presses = 0;
  render(<Button label="Save" onPress={() => presses++} />);
  const save = control('Save');
  const nativeEvent = { pageX: 90, pageY: 400, locationX: 9, locationY: 9 };
  fireEvent.press(save, { timeStamp: 1000, nativeEvent });
  fireEvent.press(save, { timeStamp: 1200, nativeEvent });
  expect(presses).toBe(1);

  // VoiceOver sends the first; TalkBack and Enter send a click without a place.
  fireEvent(save, 'accessibilityTap');
  fireEvent(save, 'accessibilityTap');
  fireEvent(save, 'click', { timeStamp: 1210, nativeEvent: {} });
  fireEvent(save, 'click', { timeStamp: 1220, nativeEvent: {} });
  expect(presses).toBe(5);

  screen.rerender(<Button disabled label="Save" onPress={() => presses++} />);
  expect(control('Save').props.onAccessibilityTap).toBeUndefined();
});

/** Android stops at whatever is `accessible` or `focusable`. Both systems stop at an editable field. */
function tabStops() {
  const isStop = ({ type: kind, props }) =>
    kind === 'TextInput'
      ? props.editable !== false
      : Platform.OS === 'android' &&
        kind === 'View' &&
        props.onClick !== undefined &&
        (props.accessible || (props.focusable && props.tabIndex !== -1));
  return screen.UNSAFE_root.findAll(isStop).map(
    ({ props }) => props.accessibilityLabel ?? props['aria-label'],
  );
}

async function editPeriod() {
  const standIns = await launch({ size: TABLET, journal });
  await openTab('Habits');
  await press(/^Meditate, 0\/1/);
  await press('Edit');
  await press('Weekly', 'radio');
  return standIns;
}

test('Tab and Enter reach nothing behind a sheet, or on a covered tab', async () => {
  await editPeriod();
  const before = tabStops();
  expect(before).toContain('Name');
  expect(before).not.toContain('Settings');

  await press(/^Read, 0\/1/);
  expect(tabStops()).toEqual(Platform.OS === 'android' ? ['Discard', 'Keep editing'] : []);
  await press('Keep editing');
  expect(tabStops()).toEqual(before);
});

test('Save still works after a reminder has pushed its question aside', async () => {
  const { reminders, repository } = await editPeriod();
  await press('Save');
  expect(heading('This changes your streaks')).toBeOnTheScreen();
  const [ofRead] = await reminders.scheduled();
  act(() => reminders.tap(ofRead.id));
  await settle();
  await press('Keep editing');
  expect(field('Name')).toHaveDisplayValue('Meditate');

  await press('Save');
  await press('Change');
  expect(await repository.list('habits', { where: { id: meditate.id } })).toMatchObject([
    { period: 'weekly' },
  ]);
});

test('a result is announced, since iOS has no live regions', async () => {
  await launch({ journal });
  await press('Settings');
  await press('Erase all data');
  await type('Type DELETE to confirm', 'DELETE');
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await press('Erase');
  expect(announce.mock.calls).toEqual([[expect.stringMatching(/erased/), { queue: true }]]);
});

test('a changed line is said once: by its live region on Android, and by the app on iOS', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  render(<LiveText>Today</LiveText>);
  screen.rerender(<LiveText>Yesterday</LiveText>);
  expect(screen.getByText('Yesterday')).toHaveProp('aria-live', 'polite');
  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios' ? ['Yesterday'] : [],
  );
});

test('the view that a swipe covers is never flattened, so the row keeps its parent', async () => {
  await launch({ journal });
  await openTab('Habits');
  let wrapper = screen.getByTestId(`habit-row-${meditate.id}`);
  while (wrapper.props['aria-hidden'] === undefined) wrapper = wrapper.parent;
  expect(wrapper.findAll(({ props }) => props.testID === `habit-row-${read.id}`)).toHaveLength(0);
  expect(wrapper.props.collapsable).toBe(false);
});
