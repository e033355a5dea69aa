import type { ReactElement } from 'react';

import { useDueTasks } from '@/application/queries/values';
import { useJournal } from '@/application/store';
import { Button } from '@/components/common/Button';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column } from '@/components/common/Stack';
import { toIsoDate } from '@/domain/calendar';
import { t } from '@/i18n';
import { showDueTasks } from '@/navigation/actions';
import { TaskRow } from '@/screens/values/components/TaskRow';

const MOST_SHOWN = 20;
const MOST_OVERDUE = 3;

export function DueTasks(): ReactElement | null {
  const today = useJournal((state) => state.today);
  const due = useDueTasks(today, MOST_SHOWN);
  if (!due || due.total === 0) return null;
  const dueToday = due.tasks.filter(({ dueDate }) => dueDate === toIsoDate(today));
  const shown = due.tasks.slice(0, dueToday.length + MOST_OVERDUE);
  return (
    <Column gap="sm">
      <SectionLabel>{t('today.tasksDue')}</SectionLabel>
      {shown.map((task) => (
        <TaskRow key={task.id} task={task} isOnToday />
      ))}
      {due.total > shown.length && (
        <Button
          kind="plain"
          label={t('today.allTasks', { total: due.total })}
          onPress={showDueTasks}
        />
      )}
    </Column>
  );
}
