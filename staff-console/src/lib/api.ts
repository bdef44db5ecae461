import { createHttpClient, type HttpClient } from '@fitness/client';
import { noteServerTime } from '@fitness/client/react';
import { getStaffKey, HttpError } from '@fitness/contract';
import { QueryClient } from '@tanstack/react-query';
import { useSession } from '@/stores/session';

// Other desks change the same records, so a page never opens on an old answer.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0 },
    mutations: { networkMode: 'always' },
  },
});

function callWith(token: () => string | null): HttpClient {
  return createHttpClient({
    baseUrl: '/api',
    token,
    onServerTime: noteServerTime,
    onTokenRejected: (key) => {
      if (key === useSession.getState().key) useSession.setState({ key: null });
    },
  });
}

/** Calls the centre's server with the signed-in key. */
export const call: HttpClient = callWith(() => useSession.getState().key);

export async function signIn(key: string): Promise<void> {
  // Anything else cannot be sent in a header.
  if (!/^[!-~]+$/.test(key)) throw new HttpError('unauthorized');
  const { name } = await callWith(() => key)(getStaffKey);
  useSession.setState({ key, name });
}
