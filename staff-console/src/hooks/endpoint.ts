import type { RequestOptions } from '@fitness/client';
import {
  type IdempotentMutation,
  type IdempotentMutationOptions,
  useIdempotentMutation,
} from '@fitness/client/react';
import type { Endpoint, ResponseOf } from '@fitness/contract';
import { keepPreviousData, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { queryKeyOf } from '@/lib/query-keys';
import { useSignedIn } from '@/stores/session';

export const POLL_MS = 15_000;

export interface EndpointQueryOptions {
  /** Refetch while the page is open, as members book and join. */
  poll?: boolean;
  /** Show the previous request's data until this one's arrives. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

export type EndpointQuery<E extends Endpoint> = UseQueryResult<ResponseOf<E>>;

/** Queries an endpoint that only reads. It refetches when the tab regains focus or a key is signed in. */
export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  request?: RequestOptions<E>,
  { poll, keepPrevious, enabled = true }: EndpointQueryOptions = {},
): EndpointQuery<E> {
  return useQuery<ResponseOf<E>>({
    queryKey: queryKeyOf(endpoint, request),
    queryFn: () => api<Endpoint>(endpoint, request) as Promise<ResponseOf<E>>,
    enabled: useSignedIn() && enabled,
    refetchInterval: poll && POLL_MS,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

export type MutationFn<Input, Data = unknown> = IdempotentMutationOptions<
  Input,
  Data
>['mutationFn'];
export type MutationCallbacks<Input, Data = unknown> = Omit<
  IdempotentMutationOptions<Input, Data>,
  'mutationFn'
>;

/** An idempotent mutation. The page's queries are refetched whether it succeeds or fails. */
export function useEndpointMutation<Input = void, Data = unknown>({
  mutationFn,
  onSuccess,
  onError,
}: IdempotentMutationOptions<Input, Data>): IdempotentMutation<Input> {
  return useIdempotentMutation<Input, Data>({
    mutationFn: (input, idempotencyKey) =>
      mutationFn(input, idempotencyKey).catch((error: Error) => {
        void queryClient.invalidateQueries();
        throw error;
      }),
    onSuccess: (data, input) => {
      onSuccess?.(data, input);
      return queryClient.invalidateQueries();
    },
    onError,
  });
}
