import type { RequestOptions } from '@fitness/client';
import { useNow } from '@fitness/client/react';
import {
  type CurrentMemberships,
  checkPayment,
  getAccount,
  getMembershipTypes,
  getOwnBookings,
  HttpError,
  joinMembership,
  type Membership,
  type MembershipWithPayment,
  type RenewRequest,
  renewMembership,
  withdrawMembership,
} from '@fitness/contract';
import { currentOf } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { toast } from '@fitness/ui';
import { useEffect } from 'react';
import { call } from '@/lib/api';
import { invalidate, queryClient } from '@/lib/query-client';
import { useAccountQuery } from './account';
import {
  type EndpointQuery,
  endpointOptions,
  type OnlineMutation,
  useEndpointQuery,
  useOnlineMutation,
} from './endpoint';

export function useMembershipTypesQuery(): EndpointQuery<typeof getMembershipTypes> {
  return useEndpointQuery(getMembershipTypes);
}

export interface Held extends CurrentMemberships {
  today: string;
}

/** What the member holds today, even if the account was fetched before its renewal took over. */
export function useHeldMemberships(): Held | undefined {
  const today = inDublin(useNow()).date;
  const account = useAccountQuery().data;
  if (!account) return undefined;
  const all = [account.membership, account.renewal].filter((each) => each !== null);
  return { ...currentOf(all, today), today };
}

/** Asks how a payment stands. `GET /live` says when to ask again. */
export function usePaymentStatusQuery(membership: Membership): EndpointQuery<typeof checkPayment> {
  const query = useEndpointQuery(checkPayment, { params: { id: membership.id } });
  const hasSettled =
    membership.status === 'pending' && !!query.data && query.data.payment.status !== 'pending';
  useEffect(() => {
    if (hasSettled) void invalidate(getAccount, getOwnBookings);
  }, [hasSettled]);
  return query;
}

function patchCache(slot: keyof CurrentMemberships, response: MembershipWithPayment): void {
  const { membership } = response;
  const params = { id: membership.id };
  queryClient.setQueryData(endpointOptions(checkPayment, { params }).queryKey, response);
  queryClient.setQueryData(
    endpointOptions(getAccount).queryKey,
    (account) => account && { ...account, [slot]: membership },
  );
  void invalidate(getAccount, getOwnBookings);
}

/** The server may have committed before its response was lost, or the cache is out of date. */
function refetchAfterFailure(): Promise<void> {
  return invalidate(getAccount, getMembershipTypes);
}

export type JoinMutation = OnlineMutation<RequestOptions<typeof joinMembership>['body']>;

/** `onInvalid` gets the server's message for each field that it refused. */
export function useJoinMutation(
  onInvalid: (fields: NonNullable<HttpError['fields']>) => void,
): JoinMutation {
  return useOnlineMutation({
    mutationFn: (body, idempotencyKey) => call(joinMembership, { body, idempotencyKey }),
    onSuccess: (response) => patchCache('membership', response),
    onError: (error) =>
      error instanceof HttpError && error.fields ? onInvalid(error.fields) : refetchAfterFailure(),
  });
}

export function useRenewMutation(): OnlineMutation<RenewRequest> {
  return useOnlineMutation({
    mutationFn: (body: RenewRequest, idempotencyKey) =>
      call(renewMembership, { body, idempotencyKey }),
    onSuccess: (response) => patchCache('renewal', response),
    onError: refetchAfterFailure,
  });
}

export function useWithdrawMutation(id: string): OnlineMutation<void> {
  return useOnlineMutation({
    mutationFn: () => call(withdrawMembership, { params: { id } }),
    onSuccess: async () => {
      await invalidate(getAccount);
      toast.success('Withdrawn. You can choose again');
    },
    onError: refetchAfterFailure,
  });
}
