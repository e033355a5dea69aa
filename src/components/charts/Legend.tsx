import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Shade } from '@/domain/habits/shades';
import { radius, space } from '@/theme/metrics';

import { Swatch } from './Swatch';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

const SWATCH = 12;

/** Hidden from screen readers, which hear the chart's summary. */
export function Legend({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row grow wrap gap="none" style={styles.legend} aria-hidden>
      {children}
    </Row>
  );
}

export function LegendKey({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="xs">
      {children}
      <Text variant="small" tone="secondary">
        {label}
      </Text>
    </Row>
  );
}

interface ShadeKeyProps {
  label: string;
  shades: readonly Shade[];
  color: string;
}

export function ShadeKey({ label, shades, color }: ShadeKeyProps): ReactElement {
  return (
    <LegendKey label={label}>
      {shades.map((shade) => (
        <Swatch key={shade} shade={shade} color={color} size={SWATCH} />
      ))}
    </LegendKey>
  );
}

/** The line under a week or month that was met. */
export function MetKey({ label, color }: Omit<ShadeKeyProps, 'shades'>): ReactElement {
  return (
    <LegendKey label={label}>
      <View style={[styles.underline, { backgroundColor: color }]} />
    </LegendKey>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.snug, rowGap: space.xs },
  underline: { width: SWATCH, height: 4, borderRadius: radius.round },
});
