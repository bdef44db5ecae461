import type { Endpoint } from '@fitness/contract';
import { QueryClient } from '@tanstack/react-query';
import { queryKeyOf } from './query-keys';

// Nothing is retried or paused: a failed query falls back to the cache at once, and a mutation
// never waits in a queue.
export const queryClient = new QueryClient({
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
