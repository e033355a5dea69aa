import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, View } from 'react-native';

import { Slider } from '@/components/forms/Slider';

import { heading, launch, openTab, press, type } from './app';
import { aDream } from '../support/records';

test('a screen reader hears the slider as a score, and moves it within its range', () => {
  const onChange = jest.fn();
  render(<Slider label="Importance" min={1} max={10} value={10} onChange={onChange} />);
  const slider = screen.getByRole('adjustable', { name: 'Importance' });
  expect(slider).toHaveAccessibilityValue({ text: '10 of 10' });
  for (const { name } of slider.props.accessibilityActions)
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: name } });
  expect(onChange.mock.calls).toEqual([[10], [9]]);
});

test('opening a dream from a search puts the keyboard away', async () => {
  await launch({ journal: { dreams: [aDream()] } });
  await openTab('Dreams');
  await type('Search dreams', 'boats');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press(/^The harbour/);
  expect(heading('The harbour')).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalled();
});

test('each refused Save scrolls to the field that is missing', async () => {
  const scrollView = {};
  jest.spyOn(ScrollView.prototype, 'getNativeScrollRef').mockReturnValue(scrollView);
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((within, report) => within === scrollView && report(0, 300));
  await launch();
  await press(/^Log mood/);
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  await press('Save');
  await press('Save');
  expect(scrollTo.mock.calls).toEqual([[{ y: 284 }], [{ y: 284 }]]);
});
