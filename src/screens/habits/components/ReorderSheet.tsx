import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { moveHabit } from '@/application/habits';
import { activeHabits } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { useCardStyles } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { Titles } from '@/components/common/Titles';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import { t } from '@/i18n';
import { space } from '@/theme/metrics';

import { HabitIcon } from './HabitIcon';

function ReorderSheet({ onClose }: { onClose(): void }): ReactElement {
  const card = useCardStyles();
  const habits = useJournal(useShallow(activeHabits));
  return (
    <Sheet title={t('habits.reorder')} subtitle={t('habits.reorderBody')} onClose={onClose}>
      <Column gap="sm">
        {habits.map((habit, place) => (
          <Row key={habit.id} style={[card.surface, styles.row]}>
            <HabitIcon habit={habit} />
            <Titles title={habit.name} />
            <IconButton
              repeats
              icon="arrow-up"
              label={t('habits.moveUp', { name: habit.name })}
              disabled={place === 0}
              onPress={() => moveHabit(habit.id, -1)}
            />
            <IconButton
              repeats
              icon="arrow-down"
              label={t('habits.moveDown', { name: habit.name })}
              disabled={place === habits.length - 1}
              onPress={() => moveHabit(habit.id, 1)}
            />
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}

export function showReorder(): void {
  present((close) => <ReorderSheet onClose={close} />);
}

const styles = StyleSheet.create({ row: { padding: space.sm, paddingLeft: space.md } });
