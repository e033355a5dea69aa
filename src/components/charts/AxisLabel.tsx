import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../common/Text';

export const AXIS_LABEL_HEIGHT = 18;
const LABEL_WIDTH = 80;

interface Props {
  text: string;
  x: number;
  /** The middle of the line of text. */
  y: number;
  align?: 'left' | 'center' | 'right';
}

export function AxisLabel({ text, x, y, align = 'left' }: Props): ReactElement {
  const left = x - { left: 0, center: LABEL_WIDTH / 2, right: LABEL_WIDTH }[align];
  return (
    <Text
      variant="small"
      tone="secondary"
      maxScale={1.15}
      numberOfLines={1}
      style={[styles.label, { left, top: y - 7, textAlign: align }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', width: LABEL_WIDTH } });
