import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { activeHabits } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column } from '@/components/common/Stack';
import { t } from '@/i18n';
import { TabEmptyState } from '@/screens/shared/TabEmptyState';
import { space } from '@/theme/metrics';

import { HabitChip } from './HabitChip';

export function HabitChips({ columns }: { columns: number }): ReactElement {
  const habits = useJournal(useShallow(activeHabits));
  const hasArchived = useJournal((state) => state.habits.some((habit) => habit.archived));
  if (habits.length === 0)
    return <TabEmptyState tab="habits" title={hasArchived ? t('habits.allArchived') : undefined} />;
  return (
    <Column gap="snug">
      <SectionLabel>{t('tabs.habits')}</SectionLabel>
      <View style={styles.grid}>
        {habits.map((habit) => (
          <View key={habit.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <HabitChip habit={habit} />
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
