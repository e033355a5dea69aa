import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Day } from '@/domain/calendar';
import type { AlignmentRating, Task } from '@/domain/records/types';
import { inRatingOrder } from '@/domain/values/alignment';
import { services } from '@/services';
import type { Repository, Where } from '@/services/repository/types';

import { upTo } from './conditions';
import { storedQuery, useStored } from './useStored';

/** Oldest first. */
export async function readRatings(
  repository: Repository,
  where: Where<'alignmentRatings'>,
): Promise<AlignmentRating[]> {
  return inRatingOrder(await repository.list('alignmentRatings', { where }), services.clock.zone);
}

export function useRatings(valueId: string): AlignmentRating[] | undefined {
  return useStored(['ratings', 'of', valueId], (repository) =>
    readRatings(repository, { valueId }),
  );
}

/** `null` for a value with no rating up to today, and `undefined` while it loads. */
export type LatestRating = AlignmentRating | null | undefined;

function latestRating(valueId: string, today: Day): UseQueryOptions<AlignmentRating | null> {
  return storedQuery(['ratings', 'latest', valueId, today], async (repository) => {
    const where = { valueId, date: upTo(today) };
    const [newest] = await repository.list('alignmentRatings', {
      where,
      newestBy: ['date'],
      limit: 1,
    });
    if (!newest) return null;
    return (await readRatings(repository, { valueId, date: newest.date })).at(-1) ?? null;
  });
}

export const useLatestRating = (valueId: string, today: Day): LatestRating =>
  useQuery(latestRating(valueId, today)).data;

export function useLatestRatings(valueIds: readonly string[], today: Day): LatestRating[] {
  const queries = valueIds.map((valueId) => latestRating(valueId, today));
  return useQueries({ queries }).map(({ data }) => data);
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
    { keepsPrevious: true, isList: true },
  );
}

export function useTasksOf(valueId: string): Task[] | undefined {
  return useStored(
    ['tasks', 'of', valueId],
    (repository) => repository.list('tasks', { where: { valueId } }),
    { isList: true },
  );
}

/** `null` when there is no such task. */
export function useTask(id: string): Task | null | undefined {
  return useStored(
    ['tasks', 'one', id],
    async (repository) => (await repository.list('tasks', { where: { id } }))[0] ?? null,
  );
}
