import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addLog } from '@/application/logs';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useTextRoom } from '@/components/layout/pane';
import { weekdayOf } from '@/domain/calendar';
import { statusOf, type HabitStatus } from '@/domain/habits/figures';
import type { History } from '@/domain/habits/history';
import { logRefusal } from '@/domain/habits/logging';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { dayAndMonth, relativeDay, weekdayName } from '@/i18n/dates';
import { inLine } from '@/i18n/phrases';
import { space } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';

import { HabitRing } from '../components/HabitRing';
import { lengthText, progressText } from '../wording';

const LONG_LABEL_FROM_ROOM = 440;

/** "1 more by Sunday makes it 10 weeks" */
function whatIsLeft(history: History, { progress, target, isMet, streak }: HabitStatus): string {
  const { period, today, currentPeriod } = history;
  if (isMet) return t(`detail.met.${period}`);
  const { last } = history.rangeOf(currentPeriod);
  const day = period === 'weekly' ? weekdayName(weekdayOf(last), 'long') : dayAndMonth(last, today);
  const left = t(`detail.left.${last === today ? 'daily' : period}`, {
    left: target - progress,
    day,
  });
  return streak > 0
    ? t('detail.leftMakes', { left, length: lengthText(period, streak + 1) })
    : left;
}

export function ProgressCard({ habit, history }: { habit: Habit; history: History }): ReactElement {
  const { today, lastPastTargetPeriod, currentPeriod } = history;
  const status = statusOf(history);
  const isRoomy = useTextRoom() >= LONG_LABEL_FROM_ROOM;
  const comingTarget =
    lastPastTargetPeriod >= currentPeriod &&
    status.target !== habit.target &&
    t('detail.newTarget', {
      target: habit.target,
      day: relativeDay(history.rangeOf(lastPastTargetPeriod + 1).first, today),
    });

  return (
    <Card style={styles.card}>
      <HabitRing habit={habit} standing={status} size={56} />
      <View style={[styles.words, { flexBasis: 90 * useTextScale() }]}>
        <Text variant="heading">{progressText(habit.period, status)}</Text>
        <Text variant="caption" tone="secondary">
          {inLine(whatIsLeft(history, status), comingTarget)}
        </Text>
      </View>
      {/* It stays in place at the daily cap, so that one tap too many does nothing. */}
      <Button
        icon="add"
        label={t('detail.logToday')}
        caption={isRoomy ? undefined : t('detail.log')}
        disabled={logRefusal(history, today) !== undefined}
        onPress={() => addLog(habit.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.snug,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
