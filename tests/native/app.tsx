import { afterEach, beforeEach, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { closeAllOverlays } from '@/components/overlays/overlays';

import { App } from '../../App';
import { startOnStandIns } from '../support/standIns';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

/** Lets reads, writes and the redraws that follow them finish. */
export async function settle() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function resize(size) {
  const window = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window, screen: window }));
  await settle();
}

/** Draws the whole app over stand-ins, and returns them. */
export async function launch({ size = PHONE, ...state } = {}) {
  await resize(size);
  closeAllOverlays();
  const standIns = await startOnStandIns(state);
  render(<App />);
  await settle();
  return standIns;
}

// Queries skip what screen readers cannot reach, such as a covered pane.
export const control = (name, role = 'button') => screen.getByRole(role, { name });
export const heading = (name) => screen.queryByRole('heading', { name });
export const field = (name) => screen.getByLabelText(name);

export async function press(name, role) {
  fireEvent.press(control(name, role));
  await settle();
}

export async function type(name, text) {
  fireEvent.changeText(field(name), text);
  await settle();
}

export const openTab = (name) => press(name, 'tab');
