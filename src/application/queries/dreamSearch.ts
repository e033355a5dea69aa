import { useIsFetching } from '@tanstack/react-query';

import { sum, tally } from '@/domain/collections';
import type { DreamSummary } from '@/domain/dreams/entries';
import {
  filterDreams,
  searchable,
  type DreamFilter,
  type SearchableDream,
} from '@/domain/dreams/search';
import type { Repository } from '@/services/repository/types';

import { queryClient } from '../queryClient';
import { DREAMS_PER_PAGE, readEntries, walkDreams } from './dreamPages';
import { useStored } from './useStored';

/** Holds decades of ordinary dreams. Any past it are read again by each search that gets that far. */
const CHARACTERS_REMEMBERED = 8_000_000;

/** Reads the pages of one search in order, and remembers the first ones for the next. */
function pageReader(repository: Repository): (offset: number) => Promise<SearchableDream[]> {
  let characters = 0;
  return async (offset) => {
    const queryFn = async (): Promise<SearchableDream[]> =>
      (await readEntries(repository, { offset, limit: DREAMS_PER_PAGE })).map(searchable);
    if (characters >= CHARACTERS_REMEMBERED) return queryFn();
    const page = await queryClient.query({ queryKey: ['dreams', 'searchable', offset], queryFn });
    characters += sum(page.map(({ foldedWords }) => foldedWords.length));
    return page;
  };
}

/** The newest matches. It stops reading once it has `limit` of them. */
export function searchDreams(
  repository: Repository,
  filter: DreamFilter,
  limit: number,
  signal: AbortSignal,
): Promise<DreamSummary[]> {
  const keep = (page: SearchableDream[]): DreamSummary[] => filterDreams(page, filter);
  return walkDreams({ readPage: pageReader(repository), keep, limit, signal });
}

export function useMatchingDreams(
  filter: DreamFilter,
  limit: number,
  enabled: boolean,
): DreamSummary[] | undefined {
  return useStored(
    ['dreams', 'matching', filter, limit],
    (repository, signal) => searchDreams(repository, filter, limit, signal),
    { enabled, keepsPrevious: true, isList: true },
  );
}

export const useIsSearching = (): boolean =>
  useIsFetching({ queryKey: ['dreams', 'matching'] }) > 0;

/** Every element's label, the most used first. */
export function useKnownElements(): string[] | undefined {
  return useStored(
    ['dreams', 'elements'],
    async (repository) => {
      const elements = await repository.list('dreamElements');
      return tally(elements.map(({ label }) => [label])).map(({ label }) => label);
    },
    { isList: true },
  );
}
