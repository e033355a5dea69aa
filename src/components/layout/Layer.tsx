import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Coverable } from '../common/Coverable';
import { COVERED } from '../platform/concealment';

/** Fills its parent. While another layer shows in its place, it stays mounted but out of reach. */
export function Layer({
  isCovered,
  style,
  ...rest
}: ViewProps & { isCovered: boolean }): ReactElement {
  return (
    <Coverable
      isCovered={isCovered}
      style={[StyleSheet.absoluteFill, style, isCovered && COVERED]}
      {...rest}
    />
  );
}
