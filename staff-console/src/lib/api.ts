import { createHttpClient, type HttpClient } from '@fitness/client';
import { noteServerTime } from '@fitness/client/react';
import { useSessionStore } from '@/stores/session';

export function createApi(token: () => string | null): HttpClient {
  return createHttpClient({
    baseUrl: '/api',
    token,
    onServerTime: noteServerTime,
    onTokenRejected: (key) => {
      if (key === useSessionStore.getState().key) useSessionStore.setState({ key: null });
    },
  });
}

/** Calls the centre's server with the signed-in key. */
export const api: HttpClient = createApi(() => useSessionStore.getState().key);
