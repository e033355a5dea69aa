import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useJournal } from '@/application/store';
import { RowCard } from '@/components/common/RowCard';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { showRecord } from '@/navigation/actions';
import { HabitIcon } from '@/screens/habits/components/HabitIcon';
import { goalText } from '@/screens/habits/wording';

export function LinkedHabits({ valueId }: { valueId: string }): ReactElement {
  const habits = useJournal(
    useShallow((state) => state.habits.filter((habit) => habit.valueId === valueId)),
  );
  return (
    <Column gap="sm">
      <SectionLabel>{t('values.habits')}</SectionLabel>
      {habits.length === 0 && <Text tone="secondary">{t('values.noHabits')}</Text>}
      {habits.map((habit) => (
        <RowCard
          key={habit.id}
          label={spoken(habit.name, goalText(habit))}
          onPress={() => showRecord('habits', habit.id)}
        >
          <HabitIcon habit={habit} />
          <Titles title={habit.name} subtitle={goalText(habit)} />
        </RowCard>
      ))}
    </Column>
  );
}
