import { getOwnBookings, type ResponseOf } from '@fitness/contract';
import { inDublin, isPaidUp, type Member, VISITOR } from '@fitness/rules';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSignedIn } from '@/stores/session';
import { useAccount } from './useAccount';
import { LIVE, useRead } from './useRead';

export type OwnBookings = ResponseOf<typeof getOwnBookings>;

/** Polled, because a promotion or a cancelled class changes them with no act of the member's. */
export function useOwnBookings(): UseQueryResult<OwnBookings> {
  return useRead(getOwnBookings, undefined, LIVE);
}

/** Whoever holds the phone, as the booking rules see them. Undefined until that is known. */
export function useMember(now: number): Member | undefined {
  const signedIn = useSignedIn();
  const bookings = useOwnBookings().data?.bookings;
  const account = useAccount();
  if (!signedIn) return VISITOR;
  if (!bookings || !(account.data || account.errorUpdateCount > 0)) return undefined;
  // If the account cannot be read, the server is left to say whether they may book.
  const paidUp = !account.data || isPaidUp(account.data.membership, inDublin(now).date);
  return { paidUp, bookings };
}
