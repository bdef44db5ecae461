import type { ClassSession } from '@fitness/contract';
import { inDublin } from '@fitness/time';
import { Card, type PillProps, space, Text, themed, useLargeText } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badges } from './Badges';

interface ClassRowProps {
  session: ClassSession;
  /** The class's name on the timetable; its day where all rows are the same class. */
  title: string;
  badges: PillProps[];
  /** The member has a space in it. */
  mine?: boolean;
  onPress: () => void;
}

export function ClassRow({ session, title, badges, mine, onPress }: ClassRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const large = useLargeText();
  const { time } = inDublin(session.startsAt);
  const { instructorName, room, durationMin } = session;
  const struck = session.status === 'cancelled' && styles.struck;
  return (
    <Card onPress={onPress} style={[large ? styles.stack : styles.row, mine && styles.mine]}>
      <View style={large ? styles.whenAbove : [styles.when, { minWidth: 62 * fontScale }]}>
        <Text variant="strong" style={[styles.time, struck]}>
          {time}
        </Text>
        <Text variant="small" tone="secondary">
          {durationMin} min
        </Text>
      </View>
      <View style={large ? styles.stack : styles.rest}>
        <View style={!large && [styles.what, { minWidth: Math.min(120 * fontScale, 150) }]}>
          <Text variant="strong" style={struck}>
            {title}
          </Text>
          <Text variant="small" tone="secondary">
            {`${instructorName} · ${room}`}
          </Text>
        </View>
        <Badges badges={badges} />
      </View>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', gap: space.md },
  stack: { gap: space.xs },
  whenAbove: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  mine: { borderColor: palette.good.text },
  when: { paddingRight: space.sm, borderRightWidth: 1, borderColor: palette.border },
  time: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through', color: palette.secondary },
  // The badges sit beside the name where both fit, and under it where they do not.
  rest: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  what: { flex: 1 },
}));
