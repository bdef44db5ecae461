import type { Endpoint } from '@fitness/contract';
import { DAY, MINUTE } from '@fitness/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { useToken } from '@/stores/token';
import { queryClient } from './query-client';
import { SAVED_ENDPOINTS } from './saved-endpoints';

export const CACHE_KEY = 'offline-cache';
const KEPT_FOR = 30 * DAY;

const endpointsByPath = new Map<unknown, Endpoint>(
  SAVED_ENDPOINTS.map((endpoint) => [endpoint.path, endpoint]),
);

const savedQueries = z.array(
  z.object({ queryKey: z.array(z.unknown()), data: z.unknown(), dataUpdatedAt: z.int().min(0) }),
);

/** A query's data is one response, an infinite query's pages of them, or null for an item that has gone. */
function dataSchema(response: z.ZodType, isItem: boolean): z.ZodType {
  if (isItem) return response.nullable();
  return response.or(z.object({ pages: z.array(response), pageParams: z.array(z.string()) }));
}

function serialize({ clientState }: PersistedClient): string {
  return JSON.stringify(
    clientState.queries.map(({ queryKey, state: { data, dataUpdatedAt } }) => ({
      queryKey,
      data,
      dataUpdatedAt,
    })),
  );
}

/** Each response is validated again, so that no damaged or outdated one reaches a screen. */
function deserialize(text: string): PersistedClient {
  const signedIn = useToken.getState().token !== null;
  const queries = savedQueries.parse(JSON.parse(text)).flatMap(({ queryKey, ...saved }) => {
    const endpoint = endpointsByPath.get(queryKey[1]);
    const data =
      endpoint?.response &&
      dataSchema(endpoint.response, endpoint.path.endsWith(':id')).safeParse(saved.data).data;
    if (data === undefined || !(signedIn || endpoint?.access === 'public')) return [];
    const state = { ...RESTORED_STATE, ...saved, data };
    return [{ queryKey, queryHash: hashKey(queryKey), state, dehydratedAt: saved.dataUpdatedAt }];
  });
  return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
}

const RESTORED_STATE = {
  status: 'success',
  fetchStatus: 'idle',
  isInvalidated: true,
  dataUpdateCount: 0,
  error: null,
  errorUpdateCount: 0,
  errorUpdatedAt: 0,
  fetchFailureCount: 0,
  fetchFailureReason: null,
  fetchMeta: null,
} as const;

/** A query whose refetch failed is kept: that is when it is needed. */
function shouldSave({ queryKey, state }: Query): boolean {
  return endpointsByPath.has(queryKey[1]) && Date.now() - state.dataUpdatedAt < KEPT_FOR;
}

/** Unchanged data is saved at most once a minute, which is all that "last updated" shows. */
function skipUnchanged(persister: Persister): Persister {
  let saved: unknown[] | undefined;
  return {
    ...persister,
    persistClient: (client) => {
      const fingerprint = client.clientState.queries.flatMap(({ state }) => [
        state.data,
        Math.floor(state.dataUpdatedAt / MINUTE),
      ]);
      if (
        fingerprint.length === saved?.length &&
        saved.every((part, index) => part === fingerprint[index])
      )
        return;
      saved = fingerprint;
      return persister.persistClient(client);
    },
  };
}

/** Restores the saved queries, then saves each change. Returns how to stop. */
export async function openOfflineCache(): Promise<() => void> {
  const storage = {
    storage: AsyncStorage,
    key: CACHE_KEY,
    throttleTime: 0,
    serialize,
    deserialize,
  };
  const options = {
    queryClient,
    persister: skipUnchanged(createAsyncStoragePersister(storage)),
    dehydrateOptions: { shouldDehydrateQuery: shouldSave },
  };
  // The library erases a cache that it cannot read, and then throws.
  await persistQueryClientRestore(options).catch(() => {});
  return persistQueryClientSubscribe(options);
}

export function dropOfflineCache(): Promise<void> {
  queryClient.clear();
  return AsyncStorage.removeItem(CACHE_KEY);
}
