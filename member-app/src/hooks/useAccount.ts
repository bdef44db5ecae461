import { getAccount, type ResponseOf, signOut } from '@fitness/contract';
import { toast } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { endSession } from '@/stores/session';
import { useRead } from './useRead';

export type Account = ResponseOf<typeof getAccount>;

export function useAccount(pollMs?: number): UseQueryResult<Account> {
  return useRead(getAccount, undefined, { pollMs });
}

/** The phone forgets the member at once, whether or not the server can be told. */
export async function signOutHere(): Promise<void> {
  call(signOut).catch(() => {});
  await endSession();
  toast.success('Signed out');
}
