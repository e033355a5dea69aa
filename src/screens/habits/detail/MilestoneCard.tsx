import type { ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { MeterRow } from '@/components/charts/MeterRow';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { totalCompletions } from '@/domain/habits/figures';
import { nextMilestone } from '@/domain/habits/logging';
import { bestStreak, currentStreak } from '@/domain/habits/streaks';
import { t } from '@/i18n';
import { dayAndMonth } from '@/i18n/dates';

import { lengthText } from '../wording';
import type { CardProps } from './cardProps';

export function MilestoneCard({ history, color }: CardProps): ReactElement {
  const { period, startDay, today } = history;
  const streak = currentStreak(history);
  const milestone = nextMilestone(streak);
  // Past the last milestone, the mark to reach is one's own best.
  const goal = milestone ?? bestStreak(history);
  const left = lengthText(period, goal - streak);
  return (
    <ChartCard title={t(milestone ? 'detail.milestone' : 'detail.yourBest')} isPaired>
      <Column gap="snug">
        <MeterRow
          label={
            goal === streak
              ? t('detail.atBest')
              : t(milestone ? 'detail.toMilestone' : 'detail.toBest', { left })
          }
          figure={lengthText(period, goal)}
          share={streak / goal}
          color={color}
        />
        <Row accessible>
          <Titles
            title={t('detail.total')}
            subtitle={t('detail.since', { date: dayAndMonth(startDay, today) })}
          />
          <Text variant="title">
            {t('detail.totalFigure', { total: totalCompletions(history) })}
          </Text>
        </Row>
      </Column>
    </ChartCard>
  );
}
