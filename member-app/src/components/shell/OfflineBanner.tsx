import { serverNow, useClock } from '@fitness/client/react';
import { dayLabel, inDublin } from '@fitness/time';
import { Callout } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { isOutdated } from '@/hooks/endpoint';
import { useOffline } from '@/stores/connection';

/** The queries that a screen shows. */
export type Queries = readonly UseQueryResult[];

/** Says how old the screen is whenever it is showing the cache because the server did not respond. */
export function OfflineBanner({ queries }: { queries: Queries }): ReactNode {
  const offline = useOffline();
  const { offset } = useClock();
  const shown = queries.filter(({ data }) => data !== undefined);
  const stale = offline ? shown : shown.filter(isOutdated);
  if (stale.length === 0) {
    return offline && <Callout announce tone="caution" icon={WifiOff} title="Offline" />;
  }
  const { date, time } = inDublin(Math.min(...stale.map((query) => query.dataUpdatedAt)) + offset);
  const day = date === inDublin(serverNow()).date ? '' : ` on ${dayLabel(date)}`;
  return (
    <Callout
      announce
      tone="caution"
      icon={WifiOff}
      title={`Offline – last updated ${time}${day}`}
    />
  );
}
