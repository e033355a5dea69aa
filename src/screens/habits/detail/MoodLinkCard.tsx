import type { ReactElement } from 'react';

import { useDailyMoods } from '@/application/queries/dailyMoods';
import { ChartCard } from '@/components/charts/ChartCard';
import { MeterRow } from '@/components/charts/MeterRow';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { withDecimals } from '@/domain/collections';
import { LEAST_DAYS_PER_SIDE, moodLinkOf, type MoodLink } from '@/domain/review/moodLink';
import { t } from '@/i18n';
import { inLine } from '@/i18n/phrases';

import { lengthText } from '../wording';
import type { CardProps } from './cardProps';

const BEST_MOOD = 5;

function Findings({ link, color }: { link: MoodLink; color: string }): ReactElement {
  if (link.kind === 'tooFew')
    return (
      <Text tone="secondary">{t('moodLink.tooFew', { ...link, least: LEAST_DAYS_PER_SIDE })}</Text>
    );
  return (
    <Column gap="snug">
      {(['with', 'without'] as const).map((side) => (
        <MeterRow
          key={side}
          label={inLine(t(`moodLink.${side}`), lengthText('daily', link[side].days))}
          figure={withDecimals(link[side].average, 1)}
          share={link[side].average / BEST_MOOD}
          color={color}
        />
      ))}
      {link.kind === 'clear' ? (
        <Column testID="mood-link-clear" accessible>
          <Text>
            {t(link.with.average > link.without.average ? 'moodLink.higher' : 'moodLink.lower')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('moodLink.noCause')}
          </Text>
        </Column>
      ) : (
        <Text>{t('moodLink.unclear')}</Text>
      )}
    </Column>
  );
}

export function MoodLinkCard({ history, color }: CardProps): ReactElement {
  const moods = useDailyMoods(history.today);
  return (
    <ChartCard
      title={t('moodLink.title')}
      caption={t('moodLink.window')}
      isPaired
      testID={moods && 'mood-link'}
    >
      {moods && <Findings link={moodLinkOf(history, moods)} color={color} />}
    </ChartCard>
  );
}
