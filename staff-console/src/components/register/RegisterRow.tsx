import type { RosterEntry } from '@fitness/contract';
import { Pill, RoundButton, space, Text } from '@fitness/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '@/components/bookings/labels';
import { joinDetails } from '@/lib/format';

/** A member's name, with what tells them from a namesake. */
export function fullNameOf(entry: RosterEntry): string {
  return joinDetails(nameOf(entry), entry.namesakeDetail);
}

interface RegisterRowProps {
  entry: RosterEntry;
  detail?: string;
  /** Opens the desk's actions for this booking. */
  onMore?: (entry: RosterEntry) => void;
  /** Beside the name, or under it on a phone. */
  children?: ReactNode;
}

export function RegisterRow({ entry, detail, onMore, children }: RegisterRowProps): ReactNode {
  const details = joinDetails(detail, entry.namesakeDetail);
  return (
    <View role="group" aria-label={fullNameOf(entry)} style={styles.row}>
      <View style={styles.member}>
        <View style={styles.text}>
          <Text variant="strong">{nameOf(entry)}</Text>
          {!!details && (
            <Text variant="small" tone="secondary">
              {details}
            </Text>
          )}
          {!entry.paidUp && entry.status !== 'cancelled' && (
            <Pill tone="caution" label="Membership ended" />
          )}
        </View>
        {onMore && (
          <RoundButton
            icon={Ellipsis}
            label={`Options for ${fullNameOf(entry)}`}
            onPress={() => onMore(entry)}
          />
        )}
      </View>
      {children && <View style={styles.end}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    rowGap: space.sm,
    padding: space.md,
  },
  // On one line the name takes nearly all the spare width. On two, each fills its own.
  member: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flex: 1, gap: 2, paddingLeft: space.xs },
  end: { flexGrow: 1, flexShrink: 1, flexBasis: 310, gap: space.xs },
});
