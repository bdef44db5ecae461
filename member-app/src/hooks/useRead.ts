import { NoResponseError } from '@fitness/client';
import type { Endpoint, ResponseOf } from '@fitness/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type RequestOf, readOf } from '@/lib/reads';
import { useSignedIn } from '@/stores/session';

const RETRY_MS = 5000;

/** For spaces and bookings, which change while they are being looked at. */
export const LIVE = { pollMs: 4000 };

interface ReadOptions {
  enabled?: boolean;
  /** Re-read this often while the screen is in view. */
  pollMs?: number;
  staleTime?: number;
}

/**
 * Reads a GET endpoint for a screen: `useRead(getClass, { params: { id } })`. It shows the cached
 * answer first, refreshes whenever the screen comes into view, and keeps trying while unanswered.
 * A member's read stays idle for a visitor.
 */
export function useRead<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  { enabled = true, pollMs, ...rest }: ReadOptions = {},
): UseQueryResult<ResponseOf<E>> {
  const signedIn = useSignedIn();
  return useQuery({
    ...readOf(endpoint, request),
    ...rest,
    enabled: enabled && (signedIn || endpoint.access !== 'member'),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => (state.error instanceof NoResponseError ? RETRY_MS : pollMs),
  });
}
