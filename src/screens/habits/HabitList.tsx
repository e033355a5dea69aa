import type { ReactElement } from 'react';

import { useJournal } from '@/application/store';
import { IconButton } from '@/components/common/IconButton';
import { t } from '@/i18n';
import { ArchivableList } from '@/screens/shared/ArchivableList';
import { OverviewButton } from '@/screens/shared/OverviewButton';

import { HabitRow } from './components/HabitRow';
import { showReorder } from './components/ReorderSheet';
import { showBreak } from './rests/BreakSheet';

export function HabitList(): ReactElement {
  const habits = useJournal((state) => state.habits);
  const activeCount = habits.filter((habit) => !habit.archived).length;
  const actions = (
    <>
      {activeCount > 0 && (
        <OverviewButton tab="habits" icon="stats-chart" label={t('overview.open')} />
      )}
      {activeCount > 0 && (
        <IconButton icon="pause" label={t('rests.takeBreak')} onPress={() => showBreak()} />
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
