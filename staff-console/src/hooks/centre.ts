import {
  addClosure,
  getCentre,
  previewClosure,
  previewHours,
  type RequestInput,
  saveCentre,
} from '@fitness/contract';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import { type EndpointQuery, type EndpointQueryOptions, useEndpointQuery } from './endpoint';

export function useCentreQuery(options?: EndpointQueryOptions): EndpointQuery<typeof getCentre> {
  return useEndpointQuery(getCentre, undefined, options);
}

export const submitCentre: SubmitFn<typeof saveCentre> = (
  { body, ifMatch, sessions },
  idempotencyKey,
) => api(saveCentre, { query: { sessions }, body, ifMatch, idempotencyKey });

export function useHoursPreviewQuery(
  body: RequestInput<typeof previewHours, 'body'>,
): EndpointQuery<typeof previewHours> {
  return useEndpointQuery(previewHours, { body });
}

export function useClosurePreviewQuery(
  body: RequestInput<typeof previewClosure, 'body'>,
): EndpointQuery<typeof previewClosure> {
  return useEndpointQuery(previewClosure, { body });
}

export const submitClosure: SubmitFn<typeof addClosure> = ({ body }, idempotencyKey) =>
  api(addClosure, { body, idempotencyKey });
