import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, StyleSheet, TextInput } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { showToast } from '@/application/toasts';

import { field, launch, PHONE, press, resize, settle, TABLET, type } from './app';

// The library's own state follows a stand-in for its native module. Its views need a device.
jest.mock('react-native-keyboard-controller', () => {
  jest.requireActual('react-native').NativeModules.KeyboardController = {
    getConstants: () => ({ keyboardBorderRadius: 0 }),
    addListener() {},
    removeListeners() {},
  };
  return {
    ...jest.requireActual('react-native-keyboard-controller/jest'),
    useKeyboardState: jest.requireActual('react-native-keyboard-controller').useKeyboardState,
    KeyboardAvoidingView: 'KeyboardAvoidingView',
    KeyboardAwareScrollView: 'KeyboardAwareScrollView',
  };
});

const ON_ITS_SIDE = { width: 844, height: 390 };
const CONFIRMATION = 'Type DELETE to confirm';

async function moveKeyboard(event, height) {
  act(() => DeviceEventEmitter.emit(`KeyboardController::${event}`, { height }));
  await settle();
}
const showKeyboard = (height) => moveKeyboard('keyboardWillShow', height);
const hideKeyboard = () => moveKeyboard('keyboardDidHide', 0);
afterEach(hideKeyboard);

const layOut = (view, height) => fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });
const scroller = () => screen.getByTestId('sheet-scroller');
const scrollingParts = () => ({
  title: within(scroller()).queryByRole('heading') !== null,
  footer: within(scroller()).queryByRole('button', { name: 'Erase' }) !== null,
});

async function openEraseSheet(size) {
  await launch({ size });
  await press('Settings');
  await press('Erase all data');
}

test('a sheet makes room for the keyboard once, and scrolls only as far as its field needs', async () => {
  await openEraseSheet(PHONE);
  await showKeyboard(336);
  const sheet = within(screen.UNSAFE_getByType(KeyboardAvoidingView));
  expect(sheet.UNSAFE_queryByType(KeyboardAwareScrollView)).toBeNull();
  expect(scrollingParts()).toEqual({ title: false, footer: false });

  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_content, report) => report(0, 300, 350, 48) });
  const { scrollTo } = sheet.UNSAFE_getByType(ScrollView).instance;
  layOut(scroller(), 400);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
  layOut(scroller(), 200);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 172, animated: false });
});

test('on a phone on its side, title and footer scroll away to leave the field its room', async () => {
  await openEraseSheet(PHONE);
  await type(CONFIRMATION, 'DEL');
  const typedIn = field(CONFIRMATION);
  await resize(ON_ITS_SIDE);
  await showKeyboard(210);
  expect(scrollingParts()).toEqual({ title: true, footer: true });
  // A field that was mounted again would lose the focus, and the keyboard with it.
  expect(field(CONFIRMATION) === typedIn).toBe(true);
  await hideKeyboard();
  expect(scrollingParts()).toEqual({ title: false, footer: false });
});

test.each([PHONE, TABLET])('at width $width, a toast stands above the keyboard', async (size) => {
  await launch({ size });
  act(() => showToast({ message: "Couldn't save, try again", isError: true }));
  const stack = screen.getByTestId('toast-stack');
  layOut(stack, 60);
  const gapBelow = () => size.height - StyleSheet.flatten(stack.props.style).top - 60;
  expect(gapBelow()).toBeLessThan(100);
  await showKeyboard(336);
  expect(gapBelow()).toBe(336 + 16);
});
