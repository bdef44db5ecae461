import { NoResponseError, type RequestOptions } from '@fitness/client';
import {
  type IdempotentMutation,
  type IdempotentMutationOptions,
  useIdempotentMutation,
} from '@fitness/client/react';
import { type Endpoint, getMap, HttpError, type ResponseOf } from '@fitness/contract';
import { queryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { call } from '@/lib/api';
import { fetchMap } from '@/lib/map-cache';
import { queryKeyOf } from '@/lib/query-keys';
import { useOffline } from '@/stores/connection';
import { useSignedIn } from '@/stores/token';

const RETRY_MS = 5000;

/** A query's `params` and `query`, which can be left out where the endpoint needs none. */
type RequestOf<E extends Endpoint> = Omit<
  RequestOptions<E>,
  'idempotencyKey' | 'ifMatch' | 'signal'
>;

export type EndpointQuery<E extends Endpoint> = UseQueryResult<ResponseOf<E>>;

/** The key and fetch of a GET endpoint. The offline cache saves the response under the same key. */
export function endpointOptions<E extends Endpoint>(endpoint: E, request?: RequestOf<E>) {
  return queryOptions({
    queryKey: queryKeyOf(endpoint, request),
    queryFn: () =>
      (endpoint.path === getMap.path ? fetchMap() : call<Endpoint>(endpoint, request)) as Promise<
        ResponseOf<E>
      >,
  });
}

interface EndpointQueryOptions {
  enabled?: boolean;
  staleTime?: number;
}

/**
 * Queries a GET endpoint for a screen. It shows the cache first, refetches whenever the screen
 * comes into view, and retries while there is no response. A member's query is idle for a visitor.
 */
export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  { enabled = true, ...rest }: EndpointQueryOptions = {},
): EndpointQuery<E> {
  const signedIn = useSignedIn();
  return useQuery({
    ...endpointOptions(endpoint, request),
    ...rest,
    enabled: enabled && (signedIn || endpoint.access !== 'member'),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => state.error instanceof NoResponseError && RETRY_MS,
  });
}

/** The query is showing cached data, because its last fetch got no response. */
export function isOutdated(query: UseQueryResult): boolean {
  const { data, error, errorUpdatedAt, dataUpdatedAt } = query;
  return data !== undefined && errorUpdatedAt > dataUpdatedAt && !(error instanceof HttpError);
}

/** A query, and the item as its data has it. */
type ItemSource<Item> = [query: UseQueryResult, item: Item | undefined];

/** The query of an item that the server no longer has. */
export function asGone<Item>(query: UseQueryResult): UseQueryResult<Item> {
  return { ...query, data: undefined, error: new HttpError('not_found') } as UseQueryResult<Item>;
}

interface ListRules<Item> {
  /** Whether the list would hold this item if it still existed. */
  wouldList: (item: Item) => boolean;
  hasEnded?: (item: Item) => boolean;
}

/**
 * One item's query, using the copy in a cached list while that is newer, so that the item opens at
 * once and offline. An item that has gone has no data, whatever is cached.
 */
export function withListCopy<Item>(
  [query, own]: ItemSource<Item>,
  [list, listed]: ItemSource<Item>,
  { wouldList, hasEnded }: ListRules<Item>,
): UseQueryResult<Item> {
  const listIsNewer = list.dataUpdatedAt > query.dataUpdatedAt;
  const [{ dataUpdatedAt }, data] = listIsNewer && listed ? [list, listed] : [query, own];
  if (!data) return query.data === null ? asGone(query) : (query as UseQueryResult<Item>);

  // The server's list can lag a moment behind, so it does not overrule an answer just received.
  const confirmed = query.isFetchedAfterMount && query.isSuccess;
  const dropped = listIsNewer && !listed && !confirmed && wouldList(data);
  if (dropped || hasEnded?.(data)) return asGone(query);
  const error = query.data === null && query.error instanceof HttpError ? null : query.error;
  return { ...query, data, dataUpdatedAt, error } as UseQueryResult<Item>;
}

export interface OnlineMutation<Input> extends IdempotentMutation<Input> {
  /** Disable the button: a mutation is never queued. */
  offline: boolean;
}

/** An idempotent mutation, and whether the server can be reached for it. */
export function useOnlineMutation<Input = void, Result = unknown>(
  options: IdempotentMutationOptions<Input, Result>,
): OnlineMutation<Input> {
  return { ...useIdempotentMutation(options), offline: useOffline() };
}
