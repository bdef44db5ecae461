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
  scheduleClasses,
} from '@fitness/contract';
import type { SeriesScope, SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import {
  type ApiQuery,
  type ApiQueryOptions,
  type MutationCallbacks,
  useApiMutation,
  useApiQuery,
} from '@/lib/query';

export function useTimetableQuery(
  query: RequestInput<typeof getTimetable, 'query'>,
): ApiQuery<typeof getTimetable> {
  return useApiQuery(getTimetable, { query }, { poll: true });
}

export function useClassQuery(id: string, options?: ApiQueryOptions): ApiQuery<typeof getClass> {
  return useApiQuery(getClass, { params: { id } }, options);
}

export function useClassReachQuery(id: string, scope: SeriesScope): ApiQuery<typeof getClassReach> {
  return useApiQuery(getClassReach, { params: { id }, query: { scope } });
}

export function useNewClassOverlapsQuery(
  query: RequestInput<typeof getNewClassOverlaps, 'query'>,
): ApiQuery<typeof getNewClassOverlaps> {
  return useApiQuery(getNewClassOverlaps, { query });
}

export function useClassEditOverlapsQuery(
  id: string,
  query: RequestInput<typeof getClassEditOverlaps, 'query'>,
): ApiQuery<typeof getClassEditOverlaps> {
  return useApiQuery(getClassEditOverlaps, { params: { id }, query });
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
  return useApiMutation({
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
