import { deleteAccount, getAccount, Refusal } from '@fitness/contract';
import { Unanswered } from '@fitness/http';
import { toast } from '@fitness/look';
import { router } from 'expo-router';
import { call } from '@/lib/api';
import { keepPushChoices } from '@/stores/push-choices';
import { endSession } from '@/stores/session';
import { useWrite, type Write } from './useWrite';

function isGone(): Promise<boolean> {
  return call(getAccount).then(
    () => false,
    (error: unknown) => error instanceof Refusal && error.code === 'unauthorized',
  );
}

/** The sheet that asks shows a failure itself. */
export function useDeleteAccount(): Write<void> {
  return useWrite({
    send: () =>
      call(deleteAccount).catch(async (error: unknown) => {
        // The server may have committed before its answer was lost.
        if (!(error instanceof Unanswered && (await isGone()))) throw error;
      }),
    onDone: async () => {
      // The device went with the account, and must not register again unasked.
      keepPushChoices({ topics: null });
      await endSession();
      router.dismissTo('/account');
      toast.done('Account deleted');
    },
    onFailed: () => {},
  });
}
