import type { ReactElement } from 'react';

import { useDueTasks } from '@/application/queries/values';
import { useJournal } from '@/application/store';
import { Note } from '@/components/common/Note';
import { ListPage } from '@/components/layout/Page';
import { t } from '@/i18n';
import { useBack } from '@/screens/shared/useBack';
import { useGrowingLimit } from '@/screens/shared/useGrowingLimit';
import { TaskRow } from '@/screens/values/components/TaskRow';

/** Every open task that is due or overdue. Today shows only the first few. */
export function DueTasksPage(): ReactElement {
  const today = useJournal((state) => state.today);
  const [limit, readMore] = useGrowingLimit();
  const due = useDueTasks(today, limit);
  return (
    <ListPage
      header={{ title: t('today.tasksDueAndOverdue'), onBack: useBack() }}
      data={due?.tasks}
      renderItem={({ item }) => <TaskRow task={item} isOnToday />}
      ListEmptyComponent={due && <Note text={t('today.nothingDue')} />}
      onEndReached={() => readMore(due?.tasks.length ?? 0)}
    />
  );
}
