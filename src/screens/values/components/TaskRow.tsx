import { memo, type ReactElement } from 'react';

import { findValue } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { setTaskStatus } from '@/application/tasks';
import { IconButton } from '@/components/common/IconButton';
import { RowCard } from '@/components/common/RowCard';
import { Titles } from '@/components/common/Titles';
import { toDay, type Day } from '@/domain/calendar';
import type { Task } from '@/domain/records/types';
import { isOpen } from '@/domain/values/tasks';
import { t } from '@/i18n';
import { relativeDay } from '@/i18n/dates';
import { inLine, spoken } from '@/i18n/phrases';
import { showTask } from '@/navigation/actions';

const STATUS_ICONS = {
  open: 'square-outline',
  done: 'checkbox',
  dropped: 'close-circle-outline',
} as const;

function whenText(task: Task, today: Day): string | undefined {
  if (!isOpen(task)) return t(`tasks.status.${task.status}`);
  if (!task.dueDate) return undefined;
  const due = toDay(task.dueDate);
  return t(due < today ? 'tasks.overdue' : 'tasks.due', { day: relativeDay(due, today) });
}

export const TaskRow = memo(function TaskRow({
  task,
  isOnToday,
}: {
  task: Task;
  isOnToday?: boolean;
}): ReactElement {
  const today = useJournal((state) => state.today);
  const valueName = useJournal((state) => findValue(state, task.valueId)?.name);
  const isOverdue = task.dueDate !== undefined && toDay(task.dueDate) < today;
  const subtitle = isOnToday
    ? inLine(valueName, isOverdue && whenText(task, today))
    : whenText(task, today);
  const next = isOpen(task) ? 'done' : 'open';
  const tick = (
    <IconButton
      bare
      icon={STATUS_ICONS[task.status]}
      label={t('common.named', { label: t(`tasks.change.${next}`), value: task.title })}
      onPress={() => setTaskStatus(task.id, next)}
    />
  );
  return (
    <RowCard label={spoken(task.title, subtitle)} leading={tick} onPress={() => showTask(task)}>
      <Titles title={task.title} subtitle={subtitle} />
    </RowCard>
  );
});
