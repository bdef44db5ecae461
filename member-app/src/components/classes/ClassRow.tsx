import type { ClassSession } from '@fitness/contract';
import { inDublin } from '@fitness/time';
import { Card, type PillProps, space, Text, themed, useLargeText } from '@fitness/ui';
import {
  createContext,
  memo,
  type ReactNode,
  use,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';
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

interface RowContent {
  time: string;
  length: string;
  title: string;
  place: string;
  badges: PillProps[];
}

// The words reach the frame through a context. A row that is given another class, as each one is on
// another day, then changes its text and redraws none of its views.
const Content = createContext<RowContent | undefined>(undefined);

function Words({ of }: { of: Exclude<keyof RowContent, 'badges'> }): ReactNode {
  return use(Content)?.[of];
}

function RowBadges(): ReactNode {
  return <Badges badges={use(Content)?.badges ?? []} />;
}

interface FrameProps extends Pick<ClassRowProps, 'mine' | 'onPress'> {
  cancelled: boolean;
}

const Frame = memo(({ cancelled, mine, onPress }: FrameProps): ReactNode => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const large = useLargeText();
  const struck = cancelled && styles.struck;
  return (
    <Card onPress={onPress} style={[large ? styles.stack : styles.row, mine && styles.mine]}>
      <View style={large ? styles.whenAbove : [styles.when, { minWidth: 62 * fontScale }]}>
        <Text variant="strong" style={[styles.time, struck]}>
          <Words of="time" />
        </Text>
        <Text variant="small" tone="secondary">
          <Words of="length" />
        </Text>
      </View>
      <View style={large ? styles.stack : styles.rest}>
        <View style={!large && [styles.what, { minWidth: Math.min(120 * fontScale, 150) }]}>
          <Text variant="strong" style={struck}>
            <Words of="title" />
          </Text>
          <Text variant="small" tone="secondary">
            <Words of="place" />
          </Text>
        </View>
        <RowBadges />
      </View>
    </Card>
  );
});

export function ClassRow({ session, title, badges, mine, onPress }: ClassRowProps): ReactNode {
  const latestOnPress = useRef(onPress);
  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });
  const press = useCallback(() => latestOnPress.current(), []);
  const content = {
    time: inDublin(session.startsAt).time,
    length: `${session.durationMin} min`,
    title,
    place: `${session.instructorName} · ${session.room}`,
    badges,
  };
  return (
    <Content value={content}>
      <Frame cancelled={session.status === 'cancelled'} mine={mine} onPress={press} />
    </Content>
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
