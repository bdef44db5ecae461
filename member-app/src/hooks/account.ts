import { NoResponseError } from '@fitness/client';
import { deleteAccount, getAccount, HttpError } from '@fitness/contract';
import { toast } from '@fitness/ui';
import { router } from 'expo-router';
import { call } from '@/lib/api';
import { REVOCATIONS } from '@/lib/query-keys';
import { queueRevocation, sendRevocations } from '@/lib/revocations';
import { resetPushChoices } from '@/stores/push-choices';
import { clearToken, useToken } from '@/stores/token';
import {
  type EndpointQuery,
  type OnlineMutation,
  useEndpointQuery,
  useOnlineMutation,
} from './endpoint';
import { suspendPushes } from './push';
import { useSyncQuery } from './sync';

export function useAccountQuery(): EndpointQuery<typeof getAccount> {
  return useEndpointQuery(getAccount);
}

/** The phone forgets the member at once, whether or not the server can be told. */
export async function forgetSignIn(): Promise<void> {
  const { token } = useToken.getState();
  if (!token) return;
  await Promise.allSettled([queueRevocation(token), suspendPushes()]);
  await clearToken();
}

export async function signOutNow(): Promise<void> {
  await forgetSignIn();
  toast.success('Signed out');
}

/** Tells the server of a sign-out: at once, or when there is next a connection. */
export function useRevocations(): void {
  useSyncQuery(REVOCATIONS, sendRevocations);
}

function isDeleted(): Promise<boolean> {
  return call(getAccount).then(
    () => false,
    (error: unknown) => error instanceof HttpError && error.code === 'unauthorized',
  );
}

/** The confirmation sheet shows a failure itself. */
export function useDeleteAccountMutation(): OnlineMutation<void> {
  return useOnlineMutation({
    mutationFn: () =>
      call(deleteAccount).catch(async (error: unknown) => {
        // The server may have committed before its response was lost.
        if (!(error instanceof NoResponseError && (await isDeleted()))) throw error;
      }),
    onSuccess: async () => {
      resetPushChoices();
      await clearToken();
      router.dismissTo('/account');
      toast.success('Account deleted');
    },
    onError: () => {},
  });
}
