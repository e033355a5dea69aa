import type { ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { MeterRow } from '@/components/charts/MeterRow';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { longestRuns } from '@/domain/habits/streaks';
import { t } from '@/i18n';
import { daySpan } from '@/i18n/dates';

import { lengthText } from '../wording';
import type { CardProps } from './cardProps';

const RUNS_SHOWN = 5;

export function RunsCard({ history, color }: CardProps): ReactElement {
  const runs = longestRuns(history, RUNS_SHOWN);
  return (
    <ChartCard title={t('detail.runs')} isPaired>
      <Column gap="snug">
        {runs.length === 0 && <Text tone="secondary">{t('detail.noRuns')}</Text>}
        {runs.map((run) => (
          <MeterRow
            key={run.first}
            label={daySpan(run, history.today)}
            figure={lengthText(history.period, run.length)}
            share={run.length / (runs[0] ?? run).length}
            color={color}
          />
        ))}
      </Column>
    </ChartCard>
  );
}
