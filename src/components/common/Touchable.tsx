import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';

import { PressArea, type PressAreaProps } from './PressArea';
import { pressWithSpace } from '../platform/focus';

export interface TouchableProps extends Omit<PressAreaProps, 'style' | 'children' | 'role'> {
  label: string;
  role?: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'menuitem';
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
    <PressArea
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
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
