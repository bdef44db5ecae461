import * as contract from '@fitness/contract';
import { DAY, MINUTE } from '@fitness/rules';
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
import { useSession } from '@/stores/session';
import { queryClient } from './query-client';

export const CACHE_KEY = 'offline-cache';
const KEPT_FOR = 30 * DAY;

const readsByPath = new Map<unknown, contract.Endpoint>(
  Object.values<unknown>(contract)
    .filter((item): item is contract.Endpoint => (item as contract.Endpoint).method === 'GET')
    .map((endpoint) => [endpoint.path, endpoint]),
);

const savedReads = z.array(
  z.object({ queryKey: z.array(z.unknown()), data: z.unknown(), dataUpdatedAt: z.int().min(0) }),
);

function serialize({ clientState }: PersistedClient): string {
  return JSON.stringify(
    clientState.queries.map(({ queryKey, state: { data, dataUpdatedAt } }) => ({
      queryKey,
      data,
      dataUpdatedAt,
    })),
  );
}

/** Each answer is checked as if it had just arrived, so no damaged or outdated one reaches a screen. */
function deserialize(text: string): PersistedClient {
  const signedIn = useSession.getState().token !== null;
  const queries = savedReads.parse(JSON.parse(text)).flatMap(({ queryKey, ...saved }) => {
    const endpoint = readsByPath.get(queryKey[1]);
    const data = endpoint?.response?.safeParse(saved.data).data;
    if (!data || !(signedIn || endpoint?.access === 'public')) return [];
    const state = { ...UNTOUCHED, ...saved, data };
    return [{ queryKey, queryHash: hashKey(queryKey), state, dehydratedAt: saved.dataUpdatedAt }];
  });
  return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
}

const UNTOUCHED = {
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

/** A read whose refresh failed is kept: that is when it is needed. */
function isWorthKeeping({ queryKey, state }: Query): boolean {
  return readsByPath.has(queryKey[1]) && Date.now() - state.dataUpdatedAt < KEPT_FOR;
}

/** Most polls bring no news. Those are saved once a minute, which is all that "last updated" shows. */
function sparing(persister: Persister): Persister {
  let saved: unknown[] | undefined;
  return {
    ...persister,
    persistClient: (client) => {
      const marks = client.clientState.queries.flatMap(({ state }) => [
        state.data,
        Math.floor(state.dataUpdatedAt / MINUTE),
      ]);
      if (marks.length === saved?.length && saved.every((mark, at) => mark === marks[at])) return;
      saved = marks;
      return persister.persistClient(client);
    },
  };
}

/** Loads what was last read, and then saves each change until the result is called. */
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
    persister: sparing(createAsyncStoragePersister(storage)),
    dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
  };
  // The library erases a cache that it cannot read, and then throws.
  await persistQueryClientRestore(options).catch(() => {});
  return persistQueryClientSubscribe(options);
}

export function dropOfflineCache(): Promise<void> {
  queryClient.clear();
  return AsyncStorage.removeItem(CACHE_KEY);
}
