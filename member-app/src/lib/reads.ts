import type { RequestOptions } from '@fitness/client';
import { type Endpoint, HttpError, type ResponseOf } from '@fitness/contract';
import { queryOptions, type UseQueryResult } from '@tanstack/react-query';
import { call } from './api';
import { queryClient } from './query-client';
import { keyOf } from './query-keys';

/** A read's `params` and `query`, which can be left out where the endpoint needs none. */
export type RequestOf<E extends Endpoint> = Omit<
  RequestOptions<E>,
  'idempotencyKey' | 'ifMatch' | 'signal'
>;

/** The query for a GET endpoint. Its answer is kept for offline reading under the same key. */
export function readOf<E extends Endpoint>(endpoint: E, request?: RequestOf<E>) {
  return queryOptions({
    queryKey: keyOf(endpoint, request),
    queryFn: () => call<Endpoint>(endpoint, request) as Promise<ResponseOf<E>>,
  });
}

/** The read is showing its cached answer, because the last try got none. */
export function isOutdated({
  data,
  error,
  errorUpdatedAt,
  dataUpdatedAt,
}: UseQueryResult): boolean {
  return data !== undefined && errorUpdatedAt > dataUpdatedAt && !(error instanceof HttpError);
}

/** Marks every read of these endpoints as stale, and re-reads those on screen. */
export async function reread(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: keyOf(endpoint) })),
  );
}
