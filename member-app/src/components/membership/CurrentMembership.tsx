import { useNow } from '@fitness/client/react';
import type { Membership } from '@fitness/contract';
import { dateLabel, inDublin } from '@fitness/time';
import { Callout, Card, space, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaymentNotice } from './PaymentNotice';
import { WithdrawButton } from './WithdrawButton';

interface CurrentMembershipProps {
  /** Pending or active. */
  membership: Membership;
  isRenewal?: boolean;
}

export function CurrentMembership({ membership, isRenewal }: CurrentMembershipProps): ReactNode {
  const { name, startDate, endDate, paymentRef } = membership;
  const today = inDublin(useNow()).date;
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="label" tone="secondary">
          {isRenewal ? 'Your renewal' : 'Your membership'}
        </Text>
        <Text variant="headline" level={2}>
          {name}
        </Text>
      </View>
      {startDate && endDate ? (
        <Callout
          announce
          tone="good"
          title={startDate > today ? `Starts on ${dateLabel(startDate)}` : 'Active'}
          detail={`Valid until ${dateLabel(endDate)}`}
        />
      ) : (
        <>
          <PaymentNotice membership={membership} />
          <WithdrawButton membership={membership} />
        </>
      )}
      {!!paymentRef && (
        <Text selectable variant="small" tone="secondary">
          Payment reference {paymentRef}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md, padding: space.gutter } });
