import { NoResponseError } from '@fitness/client';
import { serverNow } from '@fitness/client/react';
import { inDublin } from '@fitness/time';
import { Callout, space } from '@fitness/ui';
import { notifyManager, onlineManager, type Query } from '@tanstack/react-query';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { POLL_MS } from '@/hooks/endpoint';
import { queryClient } from '@/lib/query-client';

const STALE_AFTER_MS = 3 * POLL_MS;
const queries = queryClient.getQueryCache();

function isStale({ state, observers }: Query): boolean {
  if (state.data === undefined) return false;
  if (!onlineManager.isOnline() || state.error instanceof NoResponseError) return true;
  // A page that polls falls behind while a phone sleeps.
  const polls = observers.some(({ options }) => options.refetchInterval);
  return polls && Date.now() - state.dataUpdatedAt > STALE_AFTER_MS;
}

/** When the oldest thing on the page was read, if it has since failed to refresh or is overdue. */
function staleSince(): number | undefined {
  const stale = queries.findAll({ type: 'active', predicate: isStale });
  return stale.length > 0 ? Math.min(...stale.map(({ state }) => state.dataUpdatedAt)) : undefined;
}

const subscribeToQueries = (notify: () => void): (() => void) =>
  queries.subscribe(notifyManager.batchCalls(notify));

export function StaleBanner(): ReactNode {
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const since = useSyncExternalStore(subscribeToQueries, staleSince);
  if (online && since === undefined) return null;
  const asOf =
    since && `This page is as it was at ${inDublin(serverNow() - (Date.now() - since)).time}. `;
  return (
    <View style={styles.banner}>
      <Callout
        announce
        tone="caution"
        title={online ? 'Not up to date' : 'Offline'}
        detail={`${asOf ?? ''}${online ? 'Trying to reach the server.' : 'Nothing can be saved until you are back online.'}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { padding: space.sm, paddingBottom: 0 } });
