import { QueryClient } from '@tanstack/react-query';

/** The first part of each query's key. */
export type Area = 'logs' | 'notes' | 'dreams' | 'drafts' | 'mood' | 'ratings' | 'tasks';

// Only the app's own commands change the database, so a result holds until one of them says otherwise.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
});

/**
 * Re-reads what is on screen and forgets the rest, in one area or in all.
 * It resolves without waiting for lists, which follow when they are read.
 */
export async function refresh(area?: Area): Promise<void> {
  const queryKey = area ? [area] : [];
  // A read still under way would otherwise be taken as fresh.
  const cancelled = queryClient.cancelQueries({ queryKey });
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  await cancelled;
  // A paused read would otherwise resume by showing its old answer.
  await queryClient.resetQueries({ queryKey, type: 'inactive' });
  const readAgain = (lists: boolean): Promise<void> =>
    queryClient.invalidateQueries({
      queryKey,
      predicate: ({ meta }) => Boolean(meta?.isList) === lists,
    });
  const records = readAgain(false);
  void readAgain(true);
  await records;
}
