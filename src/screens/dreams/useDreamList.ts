import { useState } from 'react';

import { useLatestDreams, useSearchableDreams } from '@/application/queries/dreams';
import type { DreamEntry } from '@/domain/dreams/entries';
import { filterDreams, type DreamFilter } from '@/domain/dreams/search';
import { isBlank } from '@/domain/text';
import { useGrowingLimit } from '@/screens/shared/useGrowingLimit';

const NO_FILTER: DreamFilter = { words: '', tag: undefined, emotion: undefined };

interface DreamListState {
  /** `undefined` while loading. */
  entries: DreamEntry[] | undefined;
  hasDreams: boolean;
  filter: DreamFilter;
  changeFilter(change: Partial<DreamFilter>): void;
  /** Starts to read every dream, ahead of the first keystroke. */
  prepareSearch(): void;
  readMore(): void;
}

export function useDreamList(): DreamListState {
  const [limit, growLimit] = useGrowingLimit();
  const [filter, setFilter] = useState(NO_FILTER);
  const [isPrepared, setPrepared] = useState(false);
  const isFiltering =
    !isBlank(filter.words) || filter.tag !== undefined || filter.emotion !== undefined;
  const latest = useLatestDreams(limit);
  const all = useSearchableDreams(isPrepared || isFiltering);
  const hasDreams = Boolean(latest?.length);
  const entries =
    isFiltering && hasDreams ? all && filterDreams(all, filter).slice(0, limit) : latest;

  return {
    entries,
    hasDreams,
    filter,
    changeFilter: (change) => setFilter((earlier) => ({ ...earlier, ...change })),
    prepareSearch: () => setPrepared(true),
    readMore: () => growLimit(entries?.length ?? 0),
  };
}
