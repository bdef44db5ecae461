import type { Booking, ClassSession } from '@fitness/contract';
import { WAITLIST_PLACES } from '@fitness/rules';
import { Card, radius, space, Text, themed } from '@fitness/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badges } from './Badges';
import { classBadges } from './labels';

interface SpacesMeterProps {
  session: ClassSession;
  held: Booking | undefined;
  now: number;
}

export function SpacesMeter({ session, held, now }: SpacesMeterProps): ReactNode {
  const styles = useStyles();
  const { bookedCount, capacity, waitlistCount } = session;
  const waiting = waitlistCount > 0 ? ` · ${waitlistCount} of ${WAITLIST_PLACES} waiting` : '';
  return (
    <Card>
      <View style={styles.top}>
        <Text variant="strong" level={2}>
          Spaces
        </Text>
        <Badges badges={classBadges(session, held, now)} />
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.taken, { width: `${(100 * bookedCount) / capacity}%` }]} />
      </View>
      <Text variant="small" tone="secondary">
        {`${bookedCount} of ${capacity} taken${waiting}`}
      </Text>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  track: { marginTop: space.xs, borderRadius: radius.pill, backgroundColor: palette.neutral.tint },
  taken: { height: 6, borderRadius: radius.pill, backgroundColor: palette.accentDisplay },
}));
