import { useEffect, useState } from 'react';
import { openOfflineCache } from '@/lib/offline-cache';
import { restoreBookingWrites } from '@/stores/booking-writes';
import { restoreClock } from '@/stores/clock';
import { restoreHealthLink } from '@/stores/health-link';
import { useJourney } from '@/stores/journey';
import { usePushChoices } from '@/stores/push-choices';
import { restoreToken } from '@/stores/token';

/** True once the token, the stores and the cache are restored. It never needs the network. */
export function useLaunch(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    // Storage that cannot be read leaves a visitor with an empty cache.
    const opened = Promise.allSettled([
      restoreToken().finally(() => Promise.all([restoreHealthLink(), restoreBookingWrites()])),
      restoreClock(),
      useJourney.persist.rehydrate(),
      usePushChoices.persist.rehydrate(),
    ]).then(openOfflineCache);
    void opened.then(() => setReady(true));
    return () => void opened.then((close) => close());
  }, []);
  return ready;
}
