import { getCentre, saveCentre } from '@fitness/contract';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import { type EndpointQuery, useEndpointQuery } from './endpoint';

export function useCentreQuery(): EndpointQuery<typeof getCentre> {
  return useEndpointQuery(getCentre);
}

export const submitCentre: SubmitFn<typeof saveCentre> = ({ body, ifMatch }, idempotencyKey) =>
  api(saveCentre, { body, ifMatch, idempotencyKey });
