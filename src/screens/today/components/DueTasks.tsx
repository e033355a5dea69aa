import type { ReactElement } from 'react';

import { useOpenTasks } from '@/application/queries/values';
import { useJournal } from '@/application/store';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column } from '@/components/common/Stack';
import { toIsoDate } from '@/domain/calendar';
import { tasksDue } from '@/domain/values/tasks';
import { t } from '@/i18n';
import { TaskRow } from '@/screens/values/components/TaskRow';

export function DueTasks(): ReactElement | null {
  const today = useJournal((state) => state.today);
  const tasks = tasksDue(useOpenTasks() ?? [], toIsoDate(today));
  if (tasks.length === 0) return null;
  return (
    <Column gap="snug">
      <SectionLabel>{t('today.tasksDue')}</SectionLabel>
      <Column gap="sm">
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} isOnToday />
        ))}
      </Column>
    </Column>
  );
}
