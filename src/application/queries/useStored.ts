import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { services } from '@/services';
import type { Repository } from '@/services/repository/types';

import type { Area } from '../queryClient';

type Key = [Area, ...unknown[]];
/** The signal tells a long read that its answer is no longer wanted. */
type Read<Data> = (repository: Repository, signal: AbortSignal) => Promise<Data>;

interface Options {
  enabled?: boolean;
  /** Shows the last result while the next page or window loads. */
  keepsPrevious?: boolean;
  /** It grows with the journal, so a command does not wait for it to be read again. */
  isList?: boolean;
}

export function storedQuery<Data>(
  queryKey: Key,
  read: Read<Data>,
  { enabled = true, keepsPrevious = false, isList = false }: Options = {},
): UseQueryOptions<Data> {
  return {
    queryKey,
    queryFn: ({ signal }) => read(services.repository, signal),
    enabled,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
    throwOnError: true,
    meta: { isList },
  };
}

/**
 * Reads from the repository, and again whenever a command changes the key's area.
 * `undefined` means loading. A failed read goes to the error boundary, so it never looks like an empty list.
 */
export function useStored<Data>(
  queryKey: Key,
  read: Read<Data>,
  options?: Options,
): Data | undefined {
  return useQuery(storedQuery(queryKey, read, options)).data;
}
