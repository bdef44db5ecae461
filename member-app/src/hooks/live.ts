import { NoResponseError, pollDelay } from '@fitness/client';
import { getLive } from '@fitness/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { cacheAppForOffline } from '@/device/offline-cache';
import { call } from '@/lib/api';
import { useConnection, useOffline } from '@/stores/connection';
import { useToken } from '@/stores/token';
import { LiveCache } from './live-cache';

/** Polls now, and again after each response, until the result is called. */
function startPolling(cache: LiveCache): () => void {
  const stopping = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function poll(): Promise<void> {
    const started = performance.now();
    try {
      await cache.update((cursor) => call(getLive, { query: { cursor }, signal: stopping.signal }));
      failures = 0;
    } catch (error) {
      const unreachable = error instanceof NoResponseError && error.reason === 'unreachable';
      failures = unreachable ? 0 : failures + 1;
      // With no word of what has changed, no screen can claim to be current.
      if (error instanceof NoResponseError) useConnection.setState({ offline: true });
    }
    if (stopping.signal.aborted) return;
    timer = setTimeout(poll, pollDelay(performance.now() - started, failures, Math.random()));
  }

  void poll();
  return () => {
    stopping.abort();
    clearTimeout(timer);
  };
}

/** The app's one recurring call. It keeps the whole cache current while the app is in front. */
export function useLiveUpdates(): void {
  const token = useToken((state) => state.token);
  const offline = useOffline();

  useEffect(() => {
    const cache = new LiveCache(token !== null);
    let stop: (() => void) | undefined = startPolling(cache);
    const watch = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      stop?.();
      stop = state === 'active' ? startPolling(cache) : undefined;
    });
    return () => {
      watch.remove();
      stop?.();
      cache.close();
    };
  }, [token]);

  useEffect(() => {
    if (!offline) cacheAppForOffline();
  }, [offline]);
}
