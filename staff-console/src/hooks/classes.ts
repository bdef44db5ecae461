import type { IdempotentMutation } from '@fitness/client/react';
import {
  type ClassSession,
  editClass,
  getClass,
  getClassEditOverlaps,
  getClassReach,
  getNewClassOverlaps,
  getTimetable,
  previewClassEdits,
  type RequestInput,
  type SeriesScope,
  scheduleClasses,
} from '@fitness/contract';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import {
  type EndpointQuery,
  type EndpointQueryOptions,
  type MutationCallbacks,
  useEndpointMutation,
  useEndpointQuery,
} from './endpoint';

export function useTimetableQuery(
  query: RequestInput<typeof getTimetable, 'query'>,
): EndpointQuery<typeof getTimetable> {
  return useEndpointQuery(getTimetable, { query }, { poll: true });
}

export function useClassQuery(
  id: string,
  options?: EndpointQueryOptions,
): EndpointQuery<typeof getClass> {
  return useEndpointQuery(getClass, { params: { id } }, options);
}

export function useClassReachQuery(
  id: string,
  query: RequestInput<typeof getClassReach, 'query'>,
): EndpointQuery<typeof getClassReach> {
  return useEndpointQuery(getClassReach, { params: { id }, query });
}

export function useClassEditsPreviewQuery(
  body: RequestInput<typeof previewClassEdits, 'body'>,
  enabled: boolean,
): EndpointQuery<typeof previewClassEdits> {
  return useEndpointQuery(previewClassEdits, { body }, { enabled });
}

export function useNewClassOverlapsQuery(
  query: RequestInput<typeof getNewClassOverlaps, 'query'>,
): EndpointQuery<typeof getNewClassOverlaps> {
  return useEndpointQuery(getNewClassOverlaps, { query });
}

export function useClassEditOverlapsQuery(
  id: string,
  query: RequestInput<typeof getClassEditOverlaps, 'query'>,
): EndpointQuery<typeof getClassEditOverlaps> {
  return useEndpointQuery(getClassEditOverlaps, { params: { id }, query });
}

export const submitNewClasses: SubmitFn<typeof scheduleClasses> = ({ body }, idempotencyKey) =>
  api(scheduleClasses, { body, idempotencyKey });

export function submitClassEdit(id: string): SubmitFn<typeof editClass> {
  return ({ changes, scope, ifMatch }, idempotencyKey) =>
    api(editClass, { params: { id }, query: { scope }, body: changes, ifMatch, idempotencyKey });
}

interface Cancellation {
  scope: SeriesScope;
  cancelReason: string;
}

export function useCancelClassMutation(
  { id, version }: ClassSession,
  callbacks: MutationCallbacks<Cancellation>,
): IdempotentMutation<Cancellation> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: ({ scope, cancelReason }, idempotencyKey) =>
      api(editClass, {
        params: { id },
        query: { scope },
        body: { status: 'cancelled', cancelReason },
        ifMatch: version,
        idempotencyKey,
      }),
  });
}
