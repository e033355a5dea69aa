import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';

import { rememberPress } from './lastPress';
import { pressWithSpace } from '../platform/focus';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'role' | 'onPress'
> {
  label: string;
  role?: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'menuitem';
  /** There is no event when the space bar pressed it. */
  onPress(event?: GestureResponderEvent): unknown;
  /** Marks the row whose record is open. */
  isCurrent?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it demands a label, keeps a 44-point target and shows the press. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isCurrent,
  disabled,
  style,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        rememberPress(event?.nativeEvent?.pageY);
        onPress(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(isCurrent && { accessibilityState: { selected: true }, 'aria-current': true })}
      {...(role !== 'button' && !disabled && pressWithSpace(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
