import { createHttpClient, type HttpClient, NoResponseError } from '@fitness/client';
import { noteServerTime } from '@fitness/client/react';
import { toast } from '@fitness/ui';
import { useConnection } from '@/stores/connection';
import { endSession, useSession } from '@/stores/session';
import { openSignIn } from './navigation';
import { apiUrl } from './settings';

const send = createHttpClient({
  baseUrl: apiUrl,
  token: () => useSession.getState().token,
  onServerTime: noteServerTime,
  onTokenRejected: (token) => {
    if (token !== useSession.getState().token) return;
    void endSession();
    toast.info('You were signed out', 'Sign in again to carry on.');
    openSignIn();
  },
});

function noteReach(offline: boolean): void {
  if (useConnection.getState().offline !== offline) useConnection.setState({ offline });
}

/** Calls the centre's server: `call(getClass, { params: { id } })`. */
export const call: HttpClient = async (endpoint, ...options) => {
  try {
    const answer = await send(endpoint, ...options);
    noteReach(false);
    return answer;
  } catch (error) {
    if (error instanceof NoResponseError && error.reason === 'unreachable') noteReach(true);
    throw error;
  }
};
