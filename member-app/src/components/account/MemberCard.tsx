import type { Membership, User } from '@fitness/contract';
import { membershipStatus } from '@fitness/rules';
import { dateLabel } from '@fitness/time';
import { Button, Card, Pill, type PillProps, space, Text } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MembershipEnding } from '@/components/membership/MembershipEnding';
import { useHeldMemberships } from '@/hooks/memberships';
import { openMemberships } from '@/lib/navigation';

interface CardText {
  pill?: PillProps;
  line: string;
  action?: string;
}

const ENDINGS = { expired: 'Expired', ended: 'Ended', refunded: 'Refunded' };

function textFor(membership: Membership | null, today: string): CardText {
  if (!membership) return { line: 'Join a membership to book classes.', action: 'See memberships' };
  const { startDate, endDate, endedAs } = membership;
  const end = endDate && dateLabel(endDate);
  const texts: Record<Membership['status'], CardText> = {
    active:
      startDate && startDate > today
        ? { pill: { label: 'Yet to start' }, line: `From ${dateLabel(startDate)} until ${end}` }
        : { pill: { label: 'Active', tone: 'good' }, line: `Valid until ${end}` },
    pending: {
      pill: { label: 'Awaiting payment', tone: 'caution' },
      line: 'You can book classes once it is paid for.',
      action: 'See how to pay',
    },
    expired: {
      pill: { label: ENDINGS[endedAs ?? 'expired'] },
      line: `Ended on ${end}`,
      action: 'Join again',
    },
    failed: {
      pill: { label: 'Payment failed', tone: 'bad' },
      line: 'This membership did not start.',
      action: 'Try again',
    },
  };
  return texts[membershipStatus(membership, today)];
}

export function MemberCard({ user }: { user: User }): ReactNode {
  const held = useHeldMemberships();
  if (!held) return null;
  const { membership, renewal, today } = held;
  const { pill, line, action } = textFor(membership, today);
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
        {renewal?.status === 'active' && renewal.endDate && (
          <Text variant="small" tone="secondary">
            Renewed: {renewal.name} follows, until {dateLabel(renewal.endDate)}
          </Text>
        )}
      </View>
      <MembershipEnding />
      {action && <Button label={action} onPress={() => openMemberships()} />}
      {!membership && !!user.appleSub && (
        <Button
          kind="quiet"
          label="Already a member? Enter your code"
          onPress={() => router.push('/code')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.gutter },
  plan: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  name: { flexShrink: 1 },
});
