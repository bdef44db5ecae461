import { useEffect, useState } from 'react';
import { openOfflineCache } from '@/lib/offline-cache';
import { restoreClock } from '@/stores/clock';
import { restoreHealthLink } from '@/stores/health-link';
import { restoreJourney } from '@/stores/journey';
import { restorePushChoices } from '@/stores/push-choices';
import { restoreSession } from '@/stores/session';

/** True once the token, the clock and the cache are read from the phone. It never needs the network. */
export function useLaunch(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    // Storage that cannot be read leaves a visitor with an empty cache.
    const opened = Promise.allSettled([
      restoreSession().finally(restoreHealthLink),
      restoreClock(),
      restoreJourney(),
      restorePushChoices(),
    ]).then(openOfflineCache);
    void opened.then(() => setReady(true));
    return () => void opened.then((close) => close());
  }, []);
  return ready;
}
