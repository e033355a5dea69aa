import { toIsoDate, type Day, type DayRange } from '@/domain/calendar';
import { joinDreams, type DreamEntry } from '@/domain/dreams/entries';
import type { DreamDraft } from '@/domain/dreams/form';
import { searchable, type SearchableDream } from '@/domain/dreams/search';
import type { Repository, Selection } from '@/services/repository/types';

import { within } from './conditions';
import { useStored } from './useStored';

async function readEntries(
  repository: Repository,
  selection: Selection<'dreams'>,
): Promise<DreamEntry[]> {
  const dreams = await repository.list('dreams', { ...selection, newestBy: ['date', 'createdAt'] });
  const where = { dreamId: dreams.map(({ id }) => id) };
  const dreamElements = await repository.list('dreamElements', { where });
  const dreamEmotions = await repository.list('dreamEmotions', { where });
  return joinDreams({ dreams, dreamElements, dreamEmotions });
}

export function useLatestDreams(limit: number): DreamEntry[] | undefined {
  return useStored(
    ['dreams', 'latest', limit],
    (repository) => readEntries(repository, { limit }),
    { keepsPrevious: true },
  );
}

/** Every dream. It is read only once someone starts to search or filter. */
export function useSearchableDreams(enabled: boolean): SearchableDream[] | undefined {
  return useStored(
    ['dreams', 'searchable'],
    async (repository) => (await readEntries(repository, {})).map(searchable),
    { enabled },
  );
}

/** Without a range, all time. */
export function useDreamsIn(range: DayRange | undefined): DreamEntry[] | undefined {
  const where = range && { date: within(range) };
  return useStored(
    ['dreams', 'within', range],
    (repository) => readEntries(repository, { where }),
    { keepsPrevious: true },
  );
}

/** `null` when there is no such dream. */
export function useDream(id: string): DreamEntry | null | undefined {
  return useStored(
    ['dreams', 'one', id],
    async (repository) => (await readEntries(repository, { where: { id } }))[0] ?? null,
  );
}

export function useHasDreamOn(day: Day): boolean | undefined {
  return useStored(
    ['dreams', 'on', day],
    async (repository) => (await repository.count('dreams', { date: toIsoDate(day) })) > 0,
  );
}

export function useDrafts(): DreamDraft[] | undefined {
  return useStored(['drafts'], (repository) => repository.list('dreamDrafts'));
}
