import type { SwimSession } from '@fitness/contract';
import { inDublin, nearDayLabel, spanLabel } from '@fitness/time';
import { Facts, Pill, Text } from '@fitness/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { swimBadge } from './labels';

export function SwimAbout({ session, now }: { session: SwimSession; now: number }): ReactNode {
  const badge = swimBadge(session, now);
  const day = nearDayLabel(inDublin(session.startsAt).date, now);
  return (
    <>
      {badge && <Pill {...badge} />}
      <Facts
        facts={[
          { icon: CalendarDays, label: 'Day', value: day },
          { icon: Clock, label: 'Time', value: spanLabel(session) },
        ]}
      />
      {!!session.note && <Text>{session.note}</Text>}
    </>
  );
}
