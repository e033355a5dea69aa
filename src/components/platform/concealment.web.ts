import type { ViewProps, ViewStyle } from 'react-native';

export function outOfReach(isOut: boolean): ViewProps {
  return { 'aria-hidden': isOut, inert: isOut } as ViewProps;
}

/** Unlike `display: none`, this keeps the view's size and scroll position. */
export const COVERED = { visibility: 'hidden' } as ViewStyle;
