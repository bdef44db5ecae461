import type { Endpoint } from '@fitness/contract';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { rememberIfGone } from './gone';
import { queryKeyOf } from './query-keys';

const queryCache: QueryCache = new QueryCache({
  onError: (error, query) => rememberIfGone(queryCache, error, query),
});

// Nothing is retried or paused: a failed query falls back to the cache at once, and a mutation
// never waits in a queue.
export const queryClient = new QueryClient({
  queryCache,
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 1000, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Marks every query of these endpoints as stale, and refetches those on screen. */
export async function invalidate(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: queryKeyOf(endpoint) })),
  );
}
