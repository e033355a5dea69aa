import type { Day } from '@/domain/calendar';
import type { AlignmentRating, Task } from '@/domain/records/types';
import { alignmentHistory } from '@/domain/values/alignment';
import { services } from '@/services';

import { upTo } from './conditions';
import { useStored } from './useStored';

export function useAlignmentHistory(valueId: string): AlignmentRating[] | undefined {
  return useStored(['ratings', 'history', valueId], async (repository) =>
    alignmentHistory(
      await repository.list('alignmentRatings', { where: { valueId } }),
      services.clock.zone,
    ),
  );
}

/** `null` for a value that was never rated. */
export function useLatestRating(valueId: string): AlignmentRating | null | undefined {
  return useStored(['ratings', 'latest', valueId], async (repository) => {
    const [newest] = await repository.list('alignmentRatings', {
      where: { valueId },
      newestBy: ['date'],
      limit: 1,
    });
    if (!newest) return null;
    const sameDay = await repository.list('alignmentRatings', {
      where: { valueId, date: newest.date },
    });
    return alignmentHistory(sameDay, services.clock.zone)[0];
  });
}

export function useOpenTasks(): Task[] | undefined {
  return useStored(['tasks', 'open'], (repository) =>
    repository.list('tasks', { where: { status: 'open' } }),
  );
}

export interface DueTasks {
  /** Those due today, then the overdue ones, latest first. */
  tasks: Task[];
  /** How many there are, those past the limit included. */
  total: number;
}

export function useDueTasks(today: Day, limit: number): DueTasks | undefined {
  const where = { status: 'open', dueDate: upTo(today) };
  return useStored(
    ['tasks', 'due', today, limit],
    async (repository) => ({
      tasks: await repository.list('tasks', { where, newestBy: ['dueDate'], limit }),
      total: await repository.count('tasks', where),
    }),
    { keepsPrevious: true },
  );
}

export function useTasksOf(valueId: string): Task[] | undefined {
  return useStored(['tasks', 'of', valueId], (repository) =>
    repository.list('tasks', { where: { valueId } }),
  );
}

/** `null` when there is no such task. */
export function useTask(id: string): Task | null | undefined {
  return useStored(
    ['tasks', 'one', id],
    async (repository) => (await repository.list('tasks', { where: { id } }))[0] ?? null,
  );
}
