import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Day } from '@/domain/calendar';
import type { History } from '@/domain/habits/history';
import { currentStreak } from '@/domain/habits/streaks';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';

import { lengthText, statusText } from '../wording';

interface Props {
  habit: Habit;
  history: History;
  day?: Day;
}

/** "2/3 this week · 🔥 9 weeks" */
export function StatusLine({ habit, history, day }: Props): ReactElement {
  const streak = currentStreak(history);
  return (
    <Row wrap gap="none">
      <Text variant="caption" tone="secondary">
        {statusText(habit, history, day)}
        {streak > 0 && t('common.lineSeparator')}
      </Text>
      {streak > 0 && (
        <Row gap="none" style={styles.fits}>
          <Icon name="flame" size={13} />
          <Text variant="caption" tone="secondary" style={styles.streak}>
            {lengthText(habit.period, streak)}
          </Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fits: { maxWidth: '100%' },
  streak: { flexShrink: 1, marginLeft: 2 },
});
