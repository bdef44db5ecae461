import { type QueryKey, skipToken, useQuery } from '@tanstack/react-query';
import { useOffline } from '@/stores/connection';
import { useToken } from '@/stores/token';

const RETRY_MS = 5000;

/**
 * Runs `sync` at launch, for each sign-in or sign-out, on coming to the front and on reconnecting,
 * and again until it succeeds. Invalidating `key` runs it too.
 */
export function useSyncQuery(key: QueryKey, sync: (() => Promise<void>) | undefined): void {
  useQuery({
    queryKey: [...key, useToken((state) => state.token)],
    queryFn: sync ? () => sync().then(() => null) : skipToken,
    enabled: !useOffline(),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => state.error !== null && RETRY_MS,
  });
}
