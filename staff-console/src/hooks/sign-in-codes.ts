import type { IdempotentMutation } from '@fitness/client/react';
import {
  countSignInLinks,
  endSignIns,
  getReviewer,
  getSignIns,
  type IssuedCode,
  issueReviewerCode,
  issueSignInCode,
  issueSignInLinks,
  type ResponseOf,
  revokeReviewer,
} from '@fitness/contract';
import { api } from '@/lib/api';
import {
  type EndpointQuery,
  type MutationCallbacks,
  useEndpointMutation,
  useEndpointQuery,
} from './endpoint';

// The server keeps no response that holds a code, so those requests carry no idempotency key.

export function useSignInsQuery(id: string): EndpointQuery<typeof getSignIns> {
  return useEndpointQuery(getSignIns, { params: { id } }, { poll: true });
}

export function useIssueCodeMutation(
  id: string,
  callbacks: MutationCallbacks<void, IssuedCode>,
): IdempotentMutation<void> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: () => api(issueSignInCode, { params: { id } }),
  });
}

export function useEndSignInsMutation(
  id: string,
  callbacks: MutationCallbacks<void>,
): IdempotentMutation<void> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (_, idempotencyKey) => api(endSignIns, { params: { id }, idempotencyKey }),
  });
}

export function useSignInLinksQuery(): EndpointQuery<typeof countSignInLinks> {
  return useEndpointQuery(countSignInLinks);
}

export function useIssueLinksMutation(
  callbacks: MutationCallbacks<{ replace: boolean }, ResponseOf<typeof issueSignInLinks>>,
): IdempotentMutation<{ replace: boolean }> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (body) => api(issueSignInLinks, { body }),
  });
}

export function useReviewerQuery(): EndpointQuery<typeof getReviewer> {
  return useEndpointQuery(getReviewer);
}

export function useIssueReviewerCodeMutation(
  callbacks: MutationCallbacks<void, IssuedCode>,
): IdempotentMutation<void> {
  return useEndpointMutation({ ...callbacks, mutationFn: () => api(issueReviewerCode) });
}

export function useRevokeReviewerMutation(
  callbacks: MutationCallbacks<void>,
): IdempotentMutation<void> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (_, idempotencyKey) => api(revokeReviewer, { idempotencyKey }),
  });
}
