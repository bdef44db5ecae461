import { NoResponseError } from '@fitness/client';
import { deleteAccount, getAccount, HttpError, type ResponseOf, signOut } from '@fitness/contract';
import { toast } from '@fitness/ui';
import { router } from 'expo-router';
import { call } from '@/lib/api';
import { usePushChoices } from '@/stores/push-choices';
import { clearToken } from '@/stores/token';
import {
  type EndpointQuery,
  type OnlineMutation,
  useEndpointQuery,
  useOnlineMutation,
} from './endpoint';

export type Account = ResponseOf<typeof getAccount>;

export function useAccountQuery(): EndpointQuery<typeof getAccount> {
  return useEndpointQuery(getAccount);
}

/** The phone forgets the member at once, whether or not the server can be told. */
export async function signOutNow(): Promise<void> {
  call(signOut).catch(() => {});
  await clearToken();
  toast.success('Signed out');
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
      // The device was deleted with the account, and must not register again unasked.
      usePushChoices.setState({ topics: null });
      await clearToken();
      router.dismissTo('/account');
      toast.success('Account deleted');
    },
    onError: () => {},
  });
}
