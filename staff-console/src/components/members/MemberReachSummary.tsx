import type { MemberReach } from '@fitness/contract';
import { dialLink, pluralise } from '@fitness/text';
import { Button, Callout, space, TARGET, Text } from '@fitness/ui';
import { Link } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_NAME } from '@/lib/format';

const SHOWN_AT_FIRST = 10;

function reachDetail({ pushEnabled, reachable, unreachable }: MemberReach): string | undefined {
  if (unreachable.length === 0) return undefined;
  const others = reachable > 0 ? `The other ${unreachable.length}` : 'They';
  const cause = pushEnabled ? '' : 'Push is not set up on this server. ';
  return `${cause}${others} will see it only on opening the app, so ring them if it is urgent.`;
}

/** How many of the members to be told a push reaches, and the others with their phone numbers. */
export function MemberReachSummary({ reach }: { reach: MemberReach }): ReactNode {
  const [showingAll, setShowingAll] = useState(false);
  const { reachable, unreachable } = reach;
  const total = reachable + unreachable.length;
  if (total === 0) return <Callout announce title="No member will be told" />;
  const shown = showingAll ? unreachable : unreachable.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Callout
        announce
        tone={unreachable.length > 0 ? 'caution' : 'neutral'}
        title={`A push reaches ${reachable} of ${pluralise(total, 'member')}`}
        detail={reachDetail(reach)}
      />
      {shown.length > 0 && (
        <View role="list" aria-label="Members whom no push reaches">
          {shown.map(({ id, name, phone, phoneDisplay }) => (
            <View key={id} role="listitem" style={styles.member}>
              <Text style={styles.name}>{name ?? NO_NAME}</Text>
              {phone ? (
                <Link href={dialLink(phone)} style={styles.phone}>
                  <Text variant="strong" tone="accent">
                    {phoneDisplay}
                  </Text>
                </Link>
              ) : (
                <Text variant="small" tone="secondary">
                  No phone number
                </Text>
              )}
            </View>
          ))}
        </View>
      )}
      {shown.length < unreachable.length && (
        <Button
          label={`Show all ${unreachable.length}`}
          kind="quiet"
          compact
          onPress={() => setShowingAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  member: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
  phone: { display: 'flex', alignItems: 'center', minHeight: TARGET },
});
