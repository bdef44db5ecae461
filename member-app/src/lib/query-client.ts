import { QueryClient } from '@tanstack/react-query';

// Nothing is retried or held back for later: a failed read falls back to the cache at once, and a
// write never waits in a queue.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 1000, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
