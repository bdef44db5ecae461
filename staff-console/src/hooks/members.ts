import { findMembers, getMember, recordPayment } from '@fitness/contract';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import { type ApiQuery, useApiQuery } from '@/lib/query';

export function useMemberSearchQuery(q: string): ApiQuery<typeof findMembers> {
  return useApiQuery(findMembers, { query: { q } }, { poll: true, keepPrevious: true });
}

export function useMemberQuery(id: string): ApiQuery<typeof getMember> {
  return useApiQuery(getMember, { params: { id } });
}

export function submitPayment(membershipId: string): SubmitFn<typeof recordPayment> {
  return ({ body }, idempotencyKey) =>
    api(recordPayment, { params: { id: membershipId }, body, idempotencyKey });
}
