import { createHttpClient, type HttpClient, NoResponseError } from '@fitness/client';
import { noteServerTime } from '@fitness/client/react';
import { HttpError } from '@fitness/contract';
import { toast } from '@fitness/ui';
import { useConnection } from '@/stores/connection';
import { resetPushChoices } from '@/stores/push-choices';
import { clearToken, useToken } from '@/stores/token';
import { openSignIn } from './navigation';
import { apiUrl } from './settings';

const send = createHttpClient({
  baseUrl: apiUrl,
  token: () => useToken.getState().token,
  onServerTime: noteServerTime,
  onTokenRejected: (token) => {
    if (token !== useToken.getState().token) return;
    resetPushChoices();
    void clearToken();
    toast.info('You were signed out', 'Sign in again to carry on.');
    openSignIn();
  },
});

function setOffline(offline: boolean): void {
  if (useConnection.getState().offline !== offline) useConnection.setState({ offline });
}

/** Calls the centre's server: `call(getClass, { params: { id } })`. */
export const call: HttpClient = async (endpoint, ...options) => {
  const { token } = useToken.getState();
  try {
    const response = await send(endpoint, ...options);
    setOffline(false);
    // A late response is for the sign-in that sent it, and must not show as the next member's.
    if (endpoint.access === 'member' && token !== useToken.getState().token) {
      throw new HttpError('unauthorized');
    }
    return response;
  } catch (error) {
    if (error instanceof NoResponseError && error.reason === 'unreachable') setOffline(true);
    throw error;
  }
};
