import type { IsoDateTime } from '../datetime';
import type { Task } from '../records/types';
import type { TaskStatus } from '../records/vocabulary';
import { compareText } from '../text';

export const isOpen = (task: Task): boolean => task.status === 'open';

/** Soonest first, with undated tasks last. */
export function byDueDate(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(
    (a, b) =>
      Number(!a.dueDate) - Number(!b.dueDate) || compareText(a.dueDate ?? '', b.dueDate ?? ''),
  );
}

export function withStatus(task: Task, status: TaskStatus, now: IsoDateTime): Task {
  return { ...task, status, completedAt: status === 'done' ? now : undefined };
}
