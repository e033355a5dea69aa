import type { ReactElement } from 'react';

import { useJournal } from '@/application/store';
import { IconButton } from '@/components/common/IconButton';
import { t } from '@/i18n';
import { ArchivableList } from '@/screens/shared/ArchivableList';
import { OverviewButton } from '@/screens/shared/OverviewButton';

import { HabitRow } from './components/HabitRow';
import { showReorder } from './components/ReorderSheet';

export function HabitList(): ReactElement {
  const habits = useJournal((state) => state.habits);
  const activeCount = habits.filter((habit) => !habit.archived).length;
  const actions = (
    <>
      {activeCount > 0 && (
        <OverviewButton tab="habits" icon="calendar-outline" label={t('overview.open')} />
      )}
      {activeCount > 1 && (
        <IconButton icon="swap-vertical" label={t('habits.reorder')} onPress={showReorder} />
      )}
    </>
  );
  return (
    <ArchivableList
      tab="habits"
      records={habits}
      actions={actions}
      renderRow={(habit, isSelected) => <HabitRow habit={habit} isSelected={isSelected} />}
    />
  );
}
