import type { IdempotentMutation } from '@fitness/client/react';
import {
  type ClassSession,
  editClass,
  getClass,
  getClassEditOverlaps,
  getClassReach,
  getNewClassOverlaps,
  getTimetable,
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
  scope: SeriesScope,
): EndpointQuery<typeof getClassReach> {
  return useEndpointQuery(getClassReach, { params: { id }, query: { scope } });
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

export function useCancelClassMutation(
  { id, version }: ClassSession,
  callbacks: MutationCallbacks<SeriesScope>,
): IdempotentMutation<SeriesScope> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (scope, idempotencyKey) =>
      api(editClass, {
        params: { id },
        query: { scope },
        body: { status: 'cancelled' },
        ifMatch: version,
        idempotencyKey,
      }),
  });
}
