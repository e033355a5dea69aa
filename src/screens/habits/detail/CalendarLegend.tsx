import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Legend, LegendKey, MetKey, ShadeKey } from '@/components/charts/Legend';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

interface Props {
  habit: Habit;
  color: string;
  hasRests: boolean;
  hasNotes: boolean;
}

export function CalendarLegend({ habit, color, hasRests, hasNotes }: Props): ReactElement {
  const { period, target, pastTargets = [] } = habit;
  const { text } = usePalette();
  const isDaily = period === 'daily';
  const hasParts = isDaily && [{ target }, ...pastTargets].some((entry) => entry.target > 1);
  return (
    <Legend>
      <ShadeKey label={t('charts.legend.none')} shades={['none']} color={color} />
      {hasParts && (
        <ShadeKey label={t('charts.legend.part')} shades={['little', 'most']} color={color} />
      )}
      <ShadeKey
        label={t(isDaily ? 'charts.legend.daily' : 'charts.legend.logged')}
        shades={['full']}
        color={color}
      />
      {!isDaily && <MetKey label={t(`charts.legend.${period}`)} color={color} />}
      {hasRests && <ShadeKey label={t('charts.legend.rest')} shades={['rest']} color={color} />}
      {hasNotes && (
        <LegendKey label={t('charts.legend.note')}>
          <View style={[styles.dot, { backgroundColor: text }]} />
        </LegendKey>
      )}
    </Legend>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radius.round },
});
