import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useJournal } from '@/application/store';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { SwipeRowCard } from '@/components/common/SwipeRowCard';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { toDay } from '@/domain/calendar';
import type { DreamSummary } from '@/domain/dreams/entries';
import { t } from '@/i18n';
import { fullDay } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';
import { showRecord } from '@/navigation/actions';
import { EMOTION_ICONS, emotionName } from '@/screens/shared/emotions';

import { dreamActions } from '../dreamActions';

interface Props {
  dream: DreamSummary;
  isSelected: boolean;
}

export const DreamRow = memo(function DreamRow({ dream, isSelected }: Props): ReactElement {
  const { id, date, lucid, headline, emotions } = dream;
  const today = useJournal((state) => state.today);
  const day = fullDay(toDay(date), today, 'short');
  function open(): void {
    // The search box stays mounted under the dream, and would go on taking the keys.
    Keyboard.dismiss();
    showRecord('dreams', id);
  }
  return (
    <SwipeRowCard
      title={headline}
      label={spoken(headline, day, lucid && t('dreams.lucid'), ...emotions.map(emotionName))}
      isCurrent={isSelected}
      actions={dreamActions(id)}
      onPress={open}
    >
      <Titles title={headline}>
        <Row wrap gap="xs">
          <Text variant="caption" tone="secondary">
            {day}
          </Text>
          {emotions.map((emotion) => (
            <Icon key={emotion} name={EMOTION_ICONS[emotion]} size={16} />
          ))}
          {lucid && <Badge text={t('dreams.lucid')} />}
        </Row>
      </Titles>
    </SwipeRowCard>
  );
});
