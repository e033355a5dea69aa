import type { ReactElement } from 'react';

import { ChartCard, useChartWidth } from '@/components/charts/ChartCard';
import { LineChart } from '@/components/charts/LineChart';
import { usePaging } from '@/components/charts/usePaging';
import { Text } from '@/components/common/Text';
import { sequence } from '@/domain/calendar';
import { PERIODS_PER_RATE, rateAfter, rateSteps } from '@/domain/habits/series';
import { t } from '@/i18n';
import { daySpan } from '@/i18n/dates';

import { percentText } from '../chartWording';
import { lengthText } from '../wording';
import type { CardProps } from './cardProps';

const TICKS = [0, 50, 100];
const WIDTH_PER_POINT = 13;

export function RateCard({ history, color }: CardProps): ReactElement {
  const { period, startDay, today } = history;
  const width = useChartWidth();
  const steps = rateSteps(history);
  const paging = usePaging(startDay, today, Math.floor(width / WIDTH_PER_POINT), steps);
  const points = sequence(Math.max(paging.first, steps.indexOf(startDay)), paging.last).map(
    (step) => rateAfter(history, step),
  );
  const range = { first: points[0]?.day ?? today, last: points.at(-1)?.day ?? today };
  const rates = points.flatMap(({ value }) => value ?? []);
  return (
    <ChartCard title={t('charts.rate')} paging={paging}>
      {rates.length === 0 ? (
        <Text tone="secondary">{t(`charts.noRate.${period}`)}</Text>
      ) : (
        <>
          <LineChart
            points={points}
            range={range}
            today={today}
            ticks={TICKS}
            tickText={percentText}
            width={width}
            color={color}
            summary={t('charts.rateSummary', {
              span: daySpan(range, today),
              from: percentText(rates[0]),
              to: percentText(rates.at(-1)),
              lowest: Math.min(...rates),
              highest: Math.max(...rates),
            })}
          />
          <Text variant="caption" tone="secondary">
            {t('charts.ratePoints', { length: lengthText(period, PERIODS_PER_RATE[period]) })}
          </Text>
        </>
      )}
    </ChartCard>
  );
}
