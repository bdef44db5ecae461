import { QueryClient } from '@tanstack/react-query';

// Other desks change the same records, so a page never opens on cached data.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
