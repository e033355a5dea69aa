import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { services } from '@/services';
import type { Repository } from '@/services/repository/types';

import type { Area } from '../queryClient';

interface Options {
  enabled?: boolean;
  /** Shows the last result while the next page or window loads. */
  keepsPrevious?: boolean;
}

/**
 * Reads from the repository, and again whenever a command changes the key's area.
 * `undefined` means loading. A failed read goes to the error boundary, so it never looks like an empty list.
 */
export function useStored<Data>(
  queryKey: [Area, ...unknown[]],
  read: (repository: Repository) => Promise<Data>,
  { enabled = true, keepsPrevious = false }: Options = {},
): Data | undefined {
  return useQuery({
    queryKey,
    queryFn: () => read(services.repository),
    enabled,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
    throwOnError: true,
  }).data;
}
