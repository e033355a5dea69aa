import type { ViewProps, ViewStyle } from 'react-native';

/** Takes a view away from touch, keyboard and screen readers, but keeps it mounted. */
export function outOfReach(isOut: boolean): ViewProps {
  return { 'aria-hidden': isOut, pointerEvents: isOut ? 'none' : 'box-none' };
}

/** For a view that another one covers. It stays drawn, since swiping back uncovers it. */
export const COVERED: ViewStyle = {};
