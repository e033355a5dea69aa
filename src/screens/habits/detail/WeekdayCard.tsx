import type { ReactElement } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { ChartCard, useChartWidth } from '@/components/charts/ChartCard';
import { weekdayTotals } from '@/domain/habits/series';
import { t } from '@/i18n';
import { weekdayName } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';

import type { CardProps } from './cardProps';

export function WeekdayCard({ history, color }: CardProps): ReactElement {
  const totals = weekdayTotals(history);
  const readings = totals.map(({ weekday, total }) =>
    t('common.named', { label: weekdayName(weekday, 'long'), value: total }),
  );
  return (
    <ChartCard title={t('charts.byWeekday')}>
      <BarChart
        bars={totals.map(({ weekday, total }) => ({
          value: total,
          state: 'met',
          label: weekdayName(weekday, 'short'),
        }))}
        width={useChartWidth()}
        height={96}
        color={color}
        summary={spoken(t('charts.byWeekday'), ...readings)}
      />
    </ChartCard>
  );
}
