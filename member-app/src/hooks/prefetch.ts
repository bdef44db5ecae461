import {
  type Endpoint,
  getAccount,
  getCentre,
  getHealth,
  getNews,
  getOffers,
  getOwnBookings,
  getSwimTimes,
  getTimetable,
} from '@fitness/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { cacheAppForOffline } from '@/device/offline-cache';
import { call } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { useOffline } from '@/stores/connection';
import { useSignedIn } from '@/stores/token';
import { endpointOptions } from './endpoint';

/** These are there offline even if their screens were never opened. */
const PREFETCHED: Endpoint[] = [
  getTimetable,
  getSwimTimes,
  getNews,
  getOffers,
  getCentre,
  getOwnBookings,
  getAccount,
];
const PROBE_MS = 3000;

/** Prefetches at launch, at sign-in, on coming to the front and when the connection returns. */
export function usePrefetch(): void {
  const offline = useOffline();
  const signedIn = useSignedIn();

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watch.remove();
  }, []);

  useEffect(() => {
    if (offline) return;
    const prefetch = (): void => {
      cacheAppForOffline();
      for (const endpoint of PREFETCHED) {
        if (signedIn || endpoint.access === 'public') {
          void queryClient.prefetchQuery(endpointOptions(endpoint));
        }
      }
    };
    prefetch();
    return focusManager.subscribe((focused) => focused && prefetch());
  }, [offline, signedIn]);

  useEffect(() => {
    if (!offline) return;
    const probe = setInterval(() => {
      if (focusManager.isFocused()) call(getHealth).catch(() => {});
    }, PROBE_MS);
    return () => clearInterval(probe);
  }, [offline]);
}
