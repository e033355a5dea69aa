import { QueryClient } from '@tanstack/react-query';

/** The first part of each query's key. */
export type Area = 'logs' | 'notes' | 'dreams' | 'drafts' | 'mood' | 'ratings' | 'tasks';

// Only the app's own commands change the database, so a result holds until one of them says otherwise.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
});

/** Re-reads what is on screen and forgets the rest, in one area or in all. */
export async function refresh(area?: Area): Promise<void> {
  const queryKey = area ? [area] : [];
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  // A paused read would otherwise resume by showing its old answer.
  await queryClient.resetQueries({ queryKey, type: 'inactive' });
  // A first read still under way would otherwise be taken as fresh.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
