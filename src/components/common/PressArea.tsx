import { useId, type ReactElement } from 'react';
// eslint-disable-next-line no-restricted-syntax -- the one that every other control is built on
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { admitPress } from './slipGuard';
import { useKeyboardReach } from '../platform/keyboardReach';
import { pressPoint } from '../platform/pressPoint';

export interface PressAreaProps extends Omit<PressableProps, 'onPress'> {
  /** There may be no event when a keyboard or screen reader pressed. */
  onPress(event?: GestureResponderEvent): unknown;
  /** For a control that is made to be tapped again at once: a "+", a stepper or a pager. */
  repeats?: boolean;
}

/** Every press in the app comes through here, so that a slipped second tap is dropped. It has no look. */
export function PressArea({ onPress, repeats = false, ...rest }: PressAreaProps): ReactElement {
  const control = useId();

  function press(event?: GestureResponderEvent): void {
    const tap = event &&
      pressPoint(event) && {
        x: event.nativeEvent.pageX,
        y: event.nativeEvent.pageY,
        at: event.timeStamp,
        control,
        repeats,
      };
    if (admitPress(tap)) onPress(event);
  }

  return (
    <Pressable
      onPress={press}
      // Without this, VoiceOver presses by faking a touch, which could pass for a slip.
      onAccessibilityTap={rest.disabled ? undefined : () => press()}
      {...rest}
      {...useKeyboardReach()}
    />
  );
}
