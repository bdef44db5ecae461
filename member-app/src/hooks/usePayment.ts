import {
  checkPayment,
  getAccount,
  getOwnBookings,
  type Joining,
  type Membership,
} from '@fitness/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reread } from '@/lib/reads';
import { useRead } from './useRead';

const WATCH_MS = 4000;

/** How a membership's payment stands. A pending one is watched, and the account follows when it settles. */
export function usePayment({ id, status }: Membership): UseQueryResult<Joining> {
  const isPending = status === 'pending';
  const read = useRead(
    checkPayment,
    { params: { id } },
    { pollMs: isPending ? WATCH_MS : undefined },
  );
  const hasSettled = isPending && !!read.data && read.data.payment.status !== 'pending';
  useEffect(() => {
    if (hasSettled) void reread(getAccount, getOwnBookings);
  }, [hasSettled]);
  return read;
}
