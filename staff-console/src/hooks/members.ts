import { addMember, editMember, findMembers, getMember } from '@fitness/contract';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import { type EndpointQuery, useEndpointQuery } from './endpoint';

export function useMemberSearchQuery(q: string): EndpointQuery<typeof findMembers> {
  return useEndpointQuery(findMembers, { query: { q } }, { poll: true, keepPrevious: true });
}

export function useMemberQuery(id: string): EndpointQuery<typeof getMember> {
  return useEndpointQuery(getMember, { params: { id } }, { poll: true });
}

export const submitNewMember: SubmitFn<typeof addMember> = ({ body }, idempotencyKey) =>
  api(addMember, { body, idempotencyKey });

export function submitMemberEdit(id: string): SubmitFn<typeof editMember> {
  return ({ changes }, idempotencyKey) =>
    api(editMember, { params: { id }, body: changes, idempotencyKey });
}
