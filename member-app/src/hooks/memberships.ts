import type { RequestOptions } from '@fitness/client';
import { useNow } from '@fitness/client/react';
import {
  checkPayment,
  getAccount,
  getMembershipTypes,
  getOwnBookings,
  HttpError,
  joinMembership,
  type Membership,
  type MembershipWithPayment,
} from '@fitness/contract';
import { blocksJoining } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { useEffect } from 'react';
import { call } from '@/lib/api';
import { invalidate, queryClient } from '@/lib/query-client';
import { useAccountQuery } from './account';
import {
  type EndpointQuery,
  endpointOptions,
  type OnlineMutation,
  POLLED,
  useEndpointQuery,
  useOnlineMutation,
} from './endpoint';

export function useMembershipTypesQuery(): EndpointQuery<typeof getMembershipTypes> {
  return useEndpointQuery(getMembershipTypes);
}

/** The pending or active membership, which rules out joining another. */
export function useCurrentMembership(): Membership | undefined {
  const today = inDublin(useNow()).date;
  const membership = useAccountQuery().data?.membership;
  return membership && blocksJoining(membership, today) ? membership : undefined;
}

/** A membership's payment. A pending one is polled, and the account is refetched when it settles. */
export function usePaymentStatusQuery(membership: Membership): EndpointQuery<typeof checkPayment> {
  const isPending = membership.status === 'pending';
  const params = { id: membership.id };
  const query = useEndpointQuery(checkPayment, { params }, isPending ? POLLED : {});
  const hasSettled = isPending && !!query.data && query.data.payment.status !== 'pending';
  useEffect(() => {
    if (hasSettled) void invalidate(getAccount, getOwnBookings);
  }, [hasSettled]);
  return query;
}

function patchCache(response: MembershipWithPayment): void {
  const { membership } = response;
  const params = { id: membership.id };
  queryClient.setQueryData(endpointOptions(checkPayment, { params }).queryKey, response);
  queryClient.setQueryData(
    endpointOptions(getAccount).queryKey,
    (account) => account && { ...account, membership },
  );
  void invalidate(getAccount, getOwnBookings);
}

export type JoinMutation = OnlineMutation<RequestOptions<typeof joinMembership>['body']>;

/** `onInvalid` gets the server's message for each field that it refused. */
export function useJoinMutation(
  onInvalid: (fields: NonNullable<HttpError['fields']>) => void,
): JoinMutation {
  return useOnlineMutation({
    mutationFn: (body, idempotencyKey) => call(joinMembership, { body, idempotencyKey }),
    onSuccess: patchCache,
    onError: (error) => {
      if (error instanceof HttpError && error.fields) return onInvalid(error.fields);
      // The server may have committed before its response was lost, or the cache is out of date.
      return invalidate(getAccount, getMembershipTypes);
    },
  });
}
