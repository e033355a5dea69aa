import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addLog } from '@/application/logs';
import { useHistory } from '@/application/selectors';
import { useCardStyles } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Titles } from '@/components/common/Titles';
import { Touchable } from '@/components/common/Touchable';
import { statusOf } from '@/domain/habits/figures';
import { logRefusal } from '@/domain/habits/logging';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { HabitRing } from '@/screens/habits/components/HabitRing';
import { ProgressLine } from '@/screens/habits/components/ProgressLine';
import { tapHabit } from '@/screens/habits/dayLog/tapHabit';
import { progressText, statusSpoken } from '@/screens/habits/wording';
import { space } from '@/theme/metrics';

export const HabitChip = memo(function HabitChip({ habit }: { habit: Habit }): ReactElement {
  const card = useCardStyles();
  const history = useHistory(habit);
  const status = statusOf(history);
  const takesMore = status.isLoggedToday && (habit.period !== 'daily' || status.target > 1);
  return (
    <View style={[card.surface, styles.chip]}>
      <Touchable
        testID={`habit-chip-${habit.id}`}
        label={statusSpoken(habit, status)}
        accessibilityHint={t(status.isLoggedToday ? 'habits.opensLogHint' : 'habits.logsHint')}
        style={styles.main}
        onPress={() => tapHabit(habit)}
      >
        <HabitRing habit={habit} standing={status} />
        <Titles title={habit.name}>
          <ProgressLine text={progressText(habit.period, status)} streak={status.streak} />
        </Titles>
      </Touchable>
      {takesMore && (
        <IconButton
          icon="add"
          label={t('habits.addOne', { name: habit.name })}
          disabled={logRefusal(history, history.today) !== undefined}
          style={styles.more}
          onPress={() => addLog(habit.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', borderRadius: 33 },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingVertical: 10,
    paddingHorizontal: space.snug,
  },
  more: { marginRight: 10 },
});
