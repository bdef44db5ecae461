import type { SwimSession } from '@fitness/contract';
import { endOf, hasStarted } from '@fitness/rules';
import { inDublin, spanLabel } from '@fitness/time';
import { Card, EmptyView, Pill, space, Text, themed } from '@fitness/ui';
import Waves from 'lucide-react-native/icons/waves-ladder';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ShareButton } from '@/components/share/ShareButton';
import { useCentreQuery } from '@/hooks/centre';
import { sharedSwim, swimBadge } from './labels';

function SwimRow({ session, now }: { session: SwimSession; now: number }): ReactNode {
  const styles = useStyles();
  const badge = swimBadge(session, useCentreQuery().data?.centre, now);
  const note = session.cancelReason ?? session.note;
  const struck = session.status === 'cancelled' && styles.struck;
  return (
    <Card style={styles.row}>
      <View accessible style={styles.text}>
        <View style={styles.when}>
          <Text variant="heading" style={struck}>
            {spanLabel(session)}
          </Text>
          {badge && <Pill {...badge} />}
        </View>
        <Text variant="smallStrong" style={struck}>
          {session.poolArea}
        </Text>
        {!!note && (
          <Text variant="small" tone="secondary">
            {note}
          </Text>
        )}
      </View>
      <ShareButton
        label={`Share ${session.poolArea} at ${inDublin(session.startsAt).time}`}
        {...sharedSwim(session)}
      />
    </Card>
  );
}

interface DaySwimsProps {
  sessions: SwimSession[];
  date: string;
  now: number;
}

export function DaySwims({ sessions, date, now }: DaySwimsProps): ReactNode {
  const styles = useStyles();
  const isToday = date === inDublin(now).date;
  // Today also has last night's swim, until it ends.
  const ofDay = sessions.filter(
    (session) =>
      inDublin(session.startsAt).date === date ||
      (isToday && hasStarted(session, now) && now < endOf(session)),
  );
  if (ofDay.length === 0) {
    return <EmptyView icon={Waves} title="No public swims on this day" detail="Try another day." />;
  }
  return (
    <View style={styles.list}>
      {ofDay.map((session) => (
        <SwimRow key={session.id} session={session} now={now} />
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  list: { gap: space.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, gap: 2 },
  when: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  struck: { textDecorationLine: 'line-through', color: palette.secondary },
}));
