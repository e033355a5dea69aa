import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SHADE_OPACITY } from '@/components/charts/Heatmap';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

function Key({ label, swatches }: { label: string; swatches: ViewStyle[] }): ReactElement {
  return (
    <Row gap="xs">
      {swatches.map((swatch, place) => (
        <View key={place} style={[styles.swatch, swatch]} />
      ))}
      <Text variant="small" tone="secondary">
        {label}
      </Text>
    </Row>
  );
}

export function CalendarLegend({ habit, color }: { habit: Habit; color: string }): ReactElement {
  const { period, target, pastTargets = [] } = habit;
  const full = { backgroundColor: color };
  const hasParts =
    period === 'daily' && [{ target }, ...pastTargets].some((entry) => entry.target > 1);
  return (
    <Row grow wrap gap="none" style={styles.legend} aria-hidden>
      <Key label={t('charts.legend.none')} swatches={[{ backgroundColor: usePalette().track }]} />
      {hasParts && (
        <Key
          label={t('charts.legend.part')}
          swatches={[
            { ...full, opacity: SHADE_OPACITY[1] },
            { ...full, opacity: SHADE_OPACITY[2] },
          ]}
        />
      )}
      {period !== 'daily' && <Key label={t('charts.legend.logged')} swatches={[full]} />}
      <Key
        label={t(`charts.legend.${period}`)}
        swatches={[period === 'daily' ? full : { ...full, height: 4 }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.snug, rowGap: space.xs },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
