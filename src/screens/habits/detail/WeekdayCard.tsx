import type { ReactElement } from 'react';

import { ChartCard, useChartWidth } from '@/components/charts/ChartCard';
import { ShareBars } from '@/components/charts/ShareBars';
import { Text } from '@/components/common/Text';
import { weekdayRates } from '@/domain/habits/series';
import { t } from '@/i18n';
import { weekdayName } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';

import { percentText } from '../chartWording';
import type { CardProps } from './cardProps';

export function WeekdayCard({ history, color }: CardProps): ReactElement {
  const width = useChartWidth();
  const rates = weekdayRates(history);
  const caption = t(history.period === 'daily' ? 'charts.dueDaysMet' : 'charts.daysLogged');
  const readings = rates.map(({ weekday, rate }) =>
    t('common.named', {
      label: weekdayName(weekday, 'long'),
      value: rate ? percentText(rate.percent) : t('charts.nothingDue'),
    }),
  );
  return (
    <ChartCard title={t('charts.byWeekday')} caption={caption} isPaired>
      {rates.some(({ rate }) => rate) ? (
        <ShareBars
          bars={rates.map(({ weekday, rate }) => ({
            percent: rate?.percent,
            label: weekdayName(weekday, 'short'),
          }))}
          width={width}
          height={116}
          color={color}
          summary={spoken(t('charts.byWeekday'), caption, ...readings)}
        />
      ) : (
        <Text tone="secondary">{t('charts.noWeekdays')}</Text>
      )}
    </ChartCard>
  );
}
