import { NoResponseError } from '@fitness/client';
import { deleteAccount, getAccount, HttpError } from '@fitness/contract';
import { toast } from '@fitness/ui';
import { router } from 'expo-router';
import { call } from '@/lib/api';
import { keepPushChoices } from '@/stores/push-choices';
import { endSession } from '@/stores/session';
import { useWrite, type Write } from './useWrite';

function isGone(): Promise<boolean> {
  return call(getAccount).then(
    () => false,
    (error: unknown) => error instanceof HttpError && error.code === 'unauthorized',
  );
}

/** The sheet that asks shows a failure itself. */
export function useDeleteAccount(): Write<void> {
  return useWrite({
    mutationFn: () =>
      call(deleteAccount).catch(async (error: unknown) => {
        // The server may have committed before its answer was lost.
        if (!(error instanceof NoResponseError && (await isGone()))) throw error;
      }),
    onSuccess: async () => {
      // The device went with the account, and must not register again unasked.
      keepPushChoices({ topics: null });
      await endSession();
      router.dismissTo('/account');
      toast.success('Account deleted');
    },
    onError: () => {},
  });
}
