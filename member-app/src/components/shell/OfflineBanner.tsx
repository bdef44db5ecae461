import { serverNow, useClock } from '@fitness/client/react';
import { dayLabel, inDublin } from '@fitness/rules';
import { Notice } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { isOutdated } from '@/lib/reads';
import { useOffline } from '@/stores/connection';

/** The server reads that a screen shows. */
export type Reads = readonly UseQueryResult[];

/** Says how old the screen is whenever it is showing the cache for want of an answer. */
export function OfflineBanner({ reads }: { reads: Reads }): ReactNode {
  const offline = useOffline();
  const { offset } = useClock();
  const shown = reads.filter(({ data }) => data !== undefined);
  const stale = offline ? shown : shown.filter(isOutdated);
  if (stale.length === 0) {
    return offline && <Notice announce tone="caution" icon={WifiOff} title="Offline" />;
  }
  const { date, time } = inDublin(Math.min(...stale.map((read) => read.dataUpdatedAt)) + offset);
  const day = date === inDublin(serverNow()).date ? '' : ` on ${dayLabel(date)}`;
  return (
    <Notice announce tone="caution" icon={WifiOff} title={`Offline – last updated ${time}${day}`} />
  );
}
