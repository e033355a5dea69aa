import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface Props {
  /** From 0 to 1. */
  share: number;
  size: number;
  color: string;
  trackColor: string;
  children?: ReactNode;
}

const THICKNESS = 4;

export function ProgressRing({ share, size, color, trackColor, children }: Props): ReactElement {
  const middle = size / 2;
  const circle = {
    cx: middle,
    cy: middle,
    r: middle - THICKNESS / 2,
    fill: 'none',
    strokeWidth: THICKNESS,
  };
  const around = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing} aria-hidden>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[around * Math.min(share, 1), around]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
