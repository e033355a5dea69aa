import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { withDecimals } from '@/domain/collections';
import { MIN_ENTRIES_PER_TRIGGER, triggerEffects } from '@/domain/mood/insights';
import type { MoodEntry } from '@/domain/records/types';
import { t } from '@/i18n';

function effectText(effect: number): string {
  const direction = effect > 0 ? 'up' : effect < 0 ? 'down' : 'level';
  return t(`mood.effect.${direction}`, { size: Math.abs(effect).toFixed(1) });
}

export function TriggersCard({ entries }: { entries: MoodEntry[] }): ReactElement {
  const effects = triggerEffects(entries);
  return (
    <Card title={t('mood.triggers')}>
      {effects.map(({ trigger, average, effect, entries: count }) => (
        <Row key={trigger} accessible testID={`trigger-row-${trigger}`}>
          <Titles
            title={trigger}
            subtitle={t('mood.triggerDetail', {
              average: withDecimals(average, 1),
              entries: count,
            })}
          />
          <Text variant="heading" tone={effect < 0 ? 'danger' : 'text'}>
            {effectText(effect)}
          </Text>
        </Row>
      ))}
      <Text variant="caption" tone="secondary">
        {effects.length > 0
          ? t('mood.effectNote')
          : t('mood.noTriggers', { minimum: MIN_ENTRIES_PER_TRIGGER })}
      </Text>
    </Card>
  );
}
