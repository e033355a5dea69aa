import type { ReactElement } from 'react';

import { MeterRow } from '@/components/charts/MeterRow';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { totalCompletions } from '@/domain/habits/figures';
import { nextMilestone } from '@/domain/habits/logging';
import { currentStreak } from '@/domain/habits/streaks';
import { t } from '@/i18n';
import { dayAndMonth } from '@/i18n/dates';

import { lengthText } from '../wording';
import type { CardProps } from './cardProps';

export function MilestoneCard({ history, color }: CardProps): ReactElement {
  const { period, startDay, today } = history;
  const streak = currentStreak(history);
  const milestone = nextMilestone(streak);
  return (
    <Card title={t('detail.milestone')}>
      <MeterRow
        label={
          milestone
            ? t('detail.toMilestone', { left: lengthText(period, milestone - streak) })
            : t('detail.pastMilestones')
        }
        figure={lengthText(period, milestone ?? streak)}
        share={streak / (milestone ?? streak)}
        color={color}
      />
      <Row accessible>
        <Titles
          title={t('detail.total')}
          subtitle={t('detail.since', { date: dayAndMonth(startDay, today) })}
        />
        <Text variant="title">{t('detail.totalFigure', { total: totalCompletions(history) })}</Text>
      </Row>
    </Card>
  );
}
