import { useState } from 'react';

import { useLatestDreams } from '@/application/queries/dreams';
import { useMatchingDreams } from '@/application/queries/dreamSearch';
import type { DreamSummary } from '@/domain/dreams/entries';
import type { DreamFilter } from '@/domain/dreams/search';
import { isBlank } from '@/domain/text';
import { useGrowingLimit } from '@/screens/shared/useGrowingLimit';

const NO_FILTER: DreamFilter = { words: '', tag: undefined, emotion: undefined };

interface DreamListState {
  /** `undefined` while loading. */
  dreams: DreamSummary[] | undefined;
  hasDreams: boolean;
  filter: DreamFilter;
  changeFilter(change: Partial<DreamFilter>): void;
  readMore(): void;
}

export function useDreamList(selectedId: string | undefined): DreamListState {
  const [limit, growLimit] = useGrowingLimit();
  const [filter, setFilter] = useState(NO_FILTER);
  const isFiltering =
    !isBlank(filter.words) || filter.tag !== undefined || filter.emotion !== undefined;
  const latest = useLatestDreams(limit);
  const matching = useMatchingDreams(filter, limit, isFiltering);
  const hasDreams = Boolean(latest?.length);
  const dreams = isFiltering && hasDreams ? matching : latest;

  // The open dream can only be brought into view once its row is read.
  if (
    selectedId &&
    !isFiltering &&
    latest?.length === limit &&
    !latest.some(({ id }) => id === selectedId)
  )
    growLimit(limit);

  return {
    dreams,
    hasDreams,
    filter,
    changeFilter: (change) => setFilter((earlier) => ({ ...earlier, ...change })),
    readMore: () => growLimit(dreams?.length ?? 0),
  };
}
