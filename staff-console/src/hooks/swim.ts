import {
  editSwim,
  getSwimSession,
  getSwimTimes,
  type RequestInput,
  scheduleSwims,
} from '@fitness/contract';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import { type ApiQuery, useApiQuery } from '@/lib/query';

export function useSwimTimesQuery(
  query: RequestInput<typeof getSwimTimes, 'query'>,
): ApiQuery<typeof getSwimTimes> {
  return useApiQuery(getSwimTimes, { query }, { poll: true });
}

export function useSwimSessionQuery(id: string): ApiQuery<typeof getSwimSession> {
  return useApiQuery(getSwimSession, { params: { id } });
}

export const submitNewSwims: SubmitFn<typeof scheduleSwims> = ({ body }, idempotencyKey) =>
  api(scheduleSwims, { body, idempotencyKey });

export function submitSwimEdit(id: string): SubmitFn<typeof editSwim> {
  return ({ changes, scope, ifMatch }, idempotencyKey) =>
    api(editSwim, { params: { id }, query: { scope }, body: changes, ifMatch, idempotencyKey });
}
