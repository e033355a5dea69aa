import type { Task } from '@/domain/records/types';
import type { TaskStatus } from '@/domain/records/vocabulary';
import { withStatus } from '@/domain/values/tasks';
import { t } from '@/i18n';
import { services } from '@/services';
import type { Where } from '@/services/repository/types';

import { simpleCommand } from './command';
import { refresh } from './queryClient';
import { edited, now } from './time';
import { showToast } from './toasts';

async function store(tasks: Task[]): Promise<void> {
  await services.repository.save({ tasks: tasks.map((task) => edited(task)) });
  await refresh('tasks');
}

function changeTasks(where: Where<'tasks'>, change: (task: Task) => Task): Promise<boolean> {
  return simpleCommand(async () =>
    store((await services.repository.list('tasks', { where })).map(change)),
  );
}

export const saveTask = (task: Task): Promise<boolean> => simpleCommand(() => store([task]));

export async function setTaskStatus({ id, title }: Task, status: TaskStatus): Promise<void> {
  const changeTo = (next: TaskStatus): Promise<boolean> =>
    changeTasks({ id }, (task) => withStatus(task, next, now()));
  if ((await changeTo(status)) && status !== 'open') {
    showToast({
      message: t(`tasks.toast.${status}`, { title }),
      actions: [{ label: t('common.undo'), run: () => changeTo('open') }],
    });
  }
}

export function reassignOpenTasks(fromValueId: string, valueId: string): Promise<boolean> {
  return changeTasks({ valueId: fromValueId, status: 'open' }, (task) => ({ ...task, valueId }));
}

export function dropOpenTasks(valueId: string): Promise<boolean> {
  return changeTasks({ valueId, status: 'open' }, (task) => withStatus(task, 'dropped', now()));
}
