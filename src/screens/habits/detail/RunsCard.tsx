import type { ReactElement } from 'react';

import { MeterRow } from '@/components/charts/MeterRow';
import { Card } from '@/components/common/Card';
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
    <Card title={t('detail.runs')}>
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
    </Card>
  );
}
