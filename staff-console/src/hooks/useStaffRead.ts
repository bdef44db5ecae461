import type { RequestOptions } from '@fitness/client';
import type { Endpoint, ResponseOf } from '@fitness/contract';
import { keepPreviousData, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { useSignedIn } from '@/stores/session';

const POLL_MS = 15_000;

interface ReadOptions {
  /** Re-read while the page is open, as members book and join. */
  live?: boolean;
  /** Show the last answer until the next arrives. */
  steady?: boolean;
}

/** Reads a GET endpoint, and again whenever the tab comes back into view or a key is signed in. */
export function useStaffRead<E extends Endpoint>(
  endpoint: E,
  request?: RequestOptions<E>,
  { live, steady }: ReadOptions = {},
): UseQueryResult<ResponseOf<E>> {
  return useQuery<ResponseOf<E>>({
    queryKey: [endpoint.path, request],
    queryFn: () => call<Endpoint>(endpoint, request) as Promise<ResponseOf<E>>,
    enabled: useSignedIn(),
    refetchInterval: live && POLL_MS,
    placeholderData: steady ? keepPreviousData : undefined,
  });
}
