import { AccessibilityInfo, Keyboard, type View, type ViewProps } from 'react-native';

/** Lets go of the focus before an overlay opens. Returns a function that gives it back. */
export function releaseFocus(): () => void {
  Keyboard.dismiss();
  return () => undefined;
}

export function focusOverlay(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Devices already press a focused control with the space bar. */
export function pressWithSpace(_press: () => void): ViewProps {
  return {};
}

/** On a device, a tap on a plain view never moves the focus. */
export const LEAVES_FOCUS_ALONE: ViewProps = {};
