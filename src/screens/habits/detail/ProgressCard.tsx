import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addLog } from '@/application/logs';
import { resumeHabits } from '@/application/rests';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useTextRoom } from '@/components/layout/pane';
import { standingOn } from '@/domain/habits/figures';
import type { History } from '@/domain/habits/history';
import { logRefusal } from '@/domain/habits/logging';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { inLine } from '@/i18n/phrases';
import { space } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';

import { HabitRing } from '../components/HabitRing';
import { showDayLog } from '../dayLog/DayLogSheet';
import { opensDayLog } from '../dayLog/tapHabit';
import { comingGoalText, outlookText } from '../outlook';
import { statusText } from '../wording';

const LONG_LABEL_FROM_ROOM = 440;

export function ProgressCard({ habit, history }: { habit: Habit; history: History }): ReactElement {
  const { today } = history;
  const isRoomy = useTextRoom() >= LONG_LABEL_FROM_ROOM;
  return (
    <Card style={styles.card}>
      <Touchable label={t('log.open')} onPress={() => showDayLog(habit)}>
        <HabitRing habit={habit} standing={standingOn(history, today)} size={56} />
      </Touchable>
      <View style={[styles.words, { flexBasis: 90 * useTextScale() }]}>
        <Text variant="heading">{statusText(habit, history)}</Text>
        <Text variant="caption" tone="secondary">
          {inLine(outlookText(history), comingGoalText(habit, history))}
        </Text>
      </View>
      {history.isResting(today) ? (
        <Button
          key="resume"
          kind="secondary"
          label={t('rests.resume')}
          onPress={() => resumeHabits([habit.id])}
        />
      ) : (
        // It stays in place at the daily cap, so that one tap too many does nothing.
        <Button
          repeats={habit.period === 'daily'}
          icon="add"
          label={t('outlook.logToday')}
          caption={isRoomy ? undefined : t('outlook.log')}
          disabled={logRefusal(history, today) !== undefined}
          onPress={() => addLog(habit.id)}
          {...opensDayLog(habit)}
        />
      )}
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
