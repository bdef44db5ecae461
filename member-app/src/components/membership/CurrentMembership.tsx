import type { Membership } from '@fitness/contract';
import { dateLabel } from '@fitness/time';
import { Callout, Card, space, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaymentNotice } from './PaymentNotice';

/** A pending or active membership. */
export function CurrentMembership({ membership }: { membership: Membership }): ReactNode {
  const { name, endDate, paymentRef } = membership;
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="label" tone="secondary">
          Your membership
        </Text>
        <Text variant="headline" level={2}>
          {name}
        </Text>
      </View>
      {endDate ? (
        <Callout announce tone="good" title="Active" detail={`Valid until ${dateLabel(endDate)}`} />
      ) : (
        <PaymentNotice membership={membership} />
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
