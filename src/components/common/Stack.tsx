import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'none', grow, style, ...rest }: Props): ReactElement {
  return (
    <View style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} {...rest} />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
