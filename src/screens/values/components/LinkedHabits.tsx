import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useHistory } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { RowCard } from '@/components/common/RowCard';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { completionRate } from '@/domain/habits/figures';
import { currentStreak } from '@/domain/habits/streaks';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { inLine, spoken } from '@/i18n/phrases';
import { showRecord } from '@/navigation/actions';
import { HabitIcon } from '@/screens/habits/components/HabitIcon';
import { goalText, lengthText } from '@/screens/habits/wording';

function LinkedHabit({ habit }: { habit: Habit }): ReactElement {
  const history = useHistory(habit);
  const rate = completionRate(history);
  const goal = goalText(habit, history.weekStart);
  const figures = habit.archived
    ? [t('values.habitArchived')]
    : [
        t('values.habitStreak', { length: lengthText(habit.period, currentStreak(history)) }),
        rate && t('values.habitRate', { percent: rate.percent }),
      ];
  return (
    <RowCard
      label={spoken(habit.name, goal, ...figures)}
      onPress={() => showRecord('habits', habit.id)}
    >
      <HabitIcon habit={habit} />
      <Titles title={habit.name} subtitle={goal}>
        <Text variant="caption">{inLine(...figures)}</Text>
      </Titles>
    </RowCard>
  );
}

export function LinkedHabits({ valueId }: { valueId: string }): ReactElement {
  const habits = useJournal(
    useShallow((state) => state.habits.filter((habit) => habit.valueId === valueId)),
  );
  return (
    <Column gap="sm">
      <SectionLabel>{t('values.habits')}</SectionLabel>
      {habits.length === 0 && <Text tone="secondary">{t('values.noHabits')}</Text>}
      {habits.map((habit) => (
        <LinkedHabit key={habit.id} habit={habit} />
      ))}
    </Column>
  );
}
