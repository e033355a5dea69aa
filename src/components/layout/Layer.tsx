import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COVERED, outOfReach } from '../platform/concealment';

/** Fills its parent. While another layer shows in its place, it stays mounted but out of reach. */
export function Layer({
  isCovered,
  style,
  ...rest
}: ViewProps & { isCovered: boolean }): ReactElement {
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, style, isCovered && COVERED]}
      {...outOfReach(isCovered)}
      {...rest}
    />
  );
}
