import type { IdempotentMutation } from '@fitness/client/react';
import {
  type Endpoint,
  listMembershipTypes,
  listRefundsDue,
  recordRefund,
} from '@fitness/contract';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { api } from '@/lib/api';
import {
  type EndpointQuery,
  type MutationCallbacks,
  useEndpointMutation,
  useEndpointQuery,
} from './endpoint';

export function useMembershipTypesQuery(): EndpointQuery<typeof listMembershipTypes> {
  return useEndpointQuery(listMembershipTypes);
}

/** Paying, renewing, granting, extending and ending: each has an id in its path, and a body. */
export type MembershipEndpoint = Endpoint & { body: z.ZodType<FieldValues, FieldValues> };

export function useMembershipMutation(
  endpoint: MembershipEndpoint,
  id: string,
  callbacks: MutationCallbacks<FieldValues>,
): IdempotentMutation<FieldValues> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (body, idempotencyKey) => api(endpoint, { params: { id }, body, idempotencyKey }),
  });
}

export function useRefundsDueQuery(): EndpointQuery<typeof listRefundsDue> {
  return useEndpointQuery(listRefundsDue, undefined, { poll: true });
}

export function useRecordRefundMutation(
  id: string,
  callbacks: MutationCallbacks<void>,
): IdempotentMutation<void> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (_, idempotencyKey) => api(recordRefund, { params: { id }, idempotencyKey }),
  });
}
