import {
  editSwim,
  getSwimReach,
  getSwimSession,
  getSwimTimes,
  type RequestInput,
  type SeriesScope,
  type SwimEdit,
  scheduleSwims,
} from '@fitness/contract';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import { type EndpointQuery, useEndpointQuery } from './endpoint';

export function useSwimTimesQuery(
  query: RequestInput<typeof getSwimTimes, 'query'>,
): EndpointQuery<typeof getSwimTimes> {
  return useEndpointQuery(getSwimTimes, { query }, { poll: true });
}

export function useSwimSessionQuery(id: string): EndpointQuery<typeof getSwimSession> {
  return useEndpointQuery(getSwimSession, { params: { id } });
}

export function useSwimReachQuery(
  id: string,
  edit: SwimEdit,
  scope: SeriesScope,
): EndpointQuery<typeof getSwimReach> {
  // A query has no null, so a cleared note goes as empty text.
  const note = edit.note === null ? '' : edit.note;
  return useEndpointQuery(getSwimReach, { params: { id }, query: { ...edit, note, scope } });
}

export const submitNewSwims: SubmitFn<typeof scheduleSwims> = ({ body }, idempotencyKey) =>
  api(scheduleSwims, { body, idempotencyKey });

export function submitSwimEdit(id: string): SubmitFn<typeof editSwim> {
  return ({ changes, scope, ifMatch }, idempotencyKey) =>
    api(editSwim, { params: { id }, query: { scope }, body: changes, ifMatch, idempotencyKey });
}
