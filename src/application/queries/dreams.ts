import { toIsoDate, type Day, type DayRange } from '@/domain/calendar';
import { indexById } from '@/domain/collections';
import { headlineOf, summaryOf, type DreamEntry, type DreamSummary } from '@/domain/dreams/entries';
import type { DreamDraft } from '@/domain/dreams/form';
import type { Where } from '@/services/repository/types';

import { within } from './conditions';
import { DREAMS_PER_PAGE, readEntries, walkDreams } from './dreamPages';
import { useStored } from './useStored';

function useSummaries(where: Where<'dreams'>, limit?: number): DreamSummary[] | undefined {
  const most = limit ?? Infinity;
  return useStored(
    ['dreams', 'summaries', where, limit],
    (repository, signal) =>
      walkDreams({
        readPage: (offset) =>
          readEntries(repository, {
            where,
            offset,
            limit: Math.min(DREAMS_PER_PAGE, most - offset),
          }),
        keep: (page) => page.map(summaryOf),
        limit: most,
        signal,
      }),
    { keepsPrevious: true, isList: true },
  );
}

export const useLatestDreams = (limit: number): DreamSummary[] | undefined =>
  useSummaries({}, limit);

/** Without a range, all time. */
export const useDreamsIn = (range: DayRange | undefined): DreamSummary[] | undefined =>
  useSummaries(range ? { date: within(range) } : {});

/** `null` when there is no such dream. */
export function useDream(id: string): DreamEntry | null | undefined {
  return useStored(
    ['dreams', 'one', id],
    async (repository) => (await readEntries(repository, { where: { id } }))[0] ?? null,
  );
}

export function useDreamCount(): number | undefined {
  return useStored(['dreams', 'count'], (repository) => repository.count('dreams'));
}

export function useHasDreamOn(day: Day): boolean | undefined {
  return useStored(
    ['dreams', 'on', day],
    async (repository) => (await repository.count('dreams', { date: toIsoDate(day) })) > 0,
  );
}

export interface ListedDraft extends DreamDraft {
  /** It is of a dream that was never saved. */
  isNew: boolean;
  headline: string;
}

export function useDrafts(): ListedDraft[] | undefined {
  return useStored(['drafts'], async (repository) => {
    const drafts = await repository.list('dreamDrafts');
    const where = { id: drafts.map(({ id }) => id) };
    const dreams = indexById(await repository.list('dreams', { where }));
    return drafts.map((draft) => ({
      ...draft,
      isNew: !dreams.has(draft.id),
      headline: headlineOf({ title: '', text: '', ...dreams.get(draft.id), ...draft.form }),
    }));
  });
}
