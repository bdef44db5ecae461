import type { ClassSession } from '@fitness/contract';
import { momentLabel } from '@fitness/time';
import { Section, space, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

function Moment({ label, at }: { label: string; at: string }): ReactNode {
  return (
    <View accessible style={styles.line}>
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Text variant="smallStrong">{momentLabel(at)}</Text>
    </View>
  );
}

export function BookingTimes(props: { session: ClassSession; lateWaived: boolean }): ReactNode {
  const { opensAt, lateFrom, closesAt } = props.session;
  return (
    <Section title="Booking times">
      <Moment label="Booking opens" at={opensAt} />
      {!props.lateWaived && <Moment label="Cancelling is late after" at={lateFrom} />}
      <Moment label="Booking closes" at={closesAt} />
      <Text variant="small" tone="secondary">
        All times are Irish time.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
