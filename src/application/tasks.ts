import type { Task } from '@/domain/records/types';
import type { TaskStatus } from '@/domain/records/vocabulary';
import { withStatus } from '@/domain/values/tasks';
import { t } from '@/i18n';
import { services } from '@/services';

import { simpleCommand } from './command';
import { deleteWithUndo } from './deletion';
import { refresh } from './queryClient';
import { edited, now } from './time';
import { dismissToastsAbout, showToast } from './toasts';

async function writeTask(task: Task): Promise<void> {
  await services.repository.save({ tasks: [edited(task)] });
  await refresh('tasks');
}

export const saveTask = (task: Task): Promise<boolean> => simpleCommand(() => writeTask(task));

export function setTaskStatus(id: string, status: TaskStatus): Promise<boolean> {
  return simpleCommand(async () => {
    const [task] = await services.repository.list('tasks', { where: { id } });
    if (!task) return;
    await writeTask(withStatus(task, status, now()));
    if (status === 'open') dismissToastsAbout(id);
    else
      showToast({
        about: id,
        message: t(`tasks.toast.${status}`, { title: task.title }),
        actions: [{ label: t('common.undo'), run: () => setTaskStatus(id, 'open') }],
      });
  });
}

export const deleteTask = ({ id, title }: Task): Promise<boolean> =>
  deleteWithUndo('tasks', id, t('tasks.toast.deleted', { title }));
