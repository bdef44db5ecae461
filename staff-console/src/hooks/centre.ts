import { getCentre, saveCentre } from '@fitness/contract';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import { type ApiQuery, useApiQuery } from '@/lib/query';

export function useCentreQuery(): ApiQuery<typeof getCentre> {
  return useApiQuery(getCentre);
}

export const submitCentre: SubmitFn<typeof saveCentre> = ({ body, ifMatch }, idempotencyKey) =>
  api(saveCentre, { body, ifMatch, idempotencyKey });
