import { useNow } from '@fitness/client/react';
import type { Membership } from '@fitness/contract';
import { membershipStatus } from '@fitness/rules';
import { dateLabel, inDublin } from '@fitness/time';
import { Button, Card, Pill, type PillProps, space, Text } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Account } from '@/hooks/account';

interface CardText {
  pill?: PillProps;
  line: string;
  action?: string;
}

function textFor(membership: Membership | null, today: string): CardText {
  if (!membership) return { line: 'Join a membership to book classes.', action: 'See memberships' };
  const end = membership.endDate && dateLabel(membership.endDate);
  const texts: Record<Membership['status'], CardText> = {
    active: { pill: { label: 'Active', tone: 'good' }, line: `Valid until ${end}` },
    pending: {
      pill: { label: 'Awaiting payment', tone: 'caution' },
      line: 'You can book classes once it is paid for.',
      action: 'See how to pay',
    },
    expired: { pill: { label: 'Expired' }, line: `Ended on ${end}`, action: 'Join again' },
    failed: {
      pill: { label: 'Payment failed', tone: 'bad' },
      line: 'This membership did not start.',
      action: 'Try again',
    },
  };
  return texts[membershipStatus(membership, today)];
}

export function MemberCard({ user, membership }: Account): ReactNode {
  const { pill, line, action } = textFor(membership, inDublin(useNow()).date);
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="headline">{user.name ?? 'Member'}</Text>
        {!!user.email && (
          <Text variant="small" tone="secondary">
            {user.email}
          </Text>
        )}
      </View>
      <View>
        <View style={styles.plan}>
          <Text variant="strong" style={styles.name}>
            {membership?.name ?? 'No membership yet'}
          </Text>
          {pill && <Pill {...pill} />}
        </View>
        <Text variant="small" tone="secondary">
          {line}
        </Text>
      </View>
      {action && <Button label={action} onPress={() => router.push('/memberships')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.gutter },
  plan: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  name: { flexShrink: 1 },
});
