import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Point } from './shapes';
import { PressArea } from '../common/PressArea';
import { pressPoint } from '../platform/pressPoint';

interface Props {
  width: number;
  height: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  hint?: string;
  /** The point is absent when a keyboard or screen reader pressed. */
  onPress?: (point: Point | undefined) => void;
  labels?: ReactNode;
  children: ReactNode;
}

/** A drawing with its labels. Touch is handled above it, since presses on SVG shapes are unreliable. */
export function Plot({
  width,
  height,
  summary,
  hint,
  onPress,
  labels,
  children,
}: Props): ReactElement {
  return (
    <View style={{ height }}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={width} height={height}>
          {children}
        </Svg>
        {labels}
      </View>
      {onPress ? (
        <PressArea
          role="button"
          aria-label={summary}
          accessibilityHint={hint}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => onPress(undefined)}
          style={StyleSheet.absoluteFill}
          onPress={(event) => onPress(event && pressPoint(event))}
        />
      ) : (
        <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
