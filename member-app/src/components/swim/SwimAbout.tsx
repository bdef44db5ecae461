import type { SwimSession } from '@fitness/contract';
import { closuresBetween } from '@fitness/rules';
import { inDublin, nearDayLabel, spanLabel } from '@fitness/time';
import { Facts, Pill, Text } from '@fitness/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { SessionClosure } from '@/components/centre/ClosureCallout';
import { useCentreQuery } from '@/hooks/centre';
import { swimBadge } from './labels';

export function SwimAbout({ session, now }: { session: SwimSession; now: number }): ReactNode {
  const centre = useCentreQuery().data?.centre;
  const badge = swimBadge(session, centre, now);
  const { date } = inDublin(session.startsAt);
  const day = nearDayLabel(date, now);
  const [closure] = closuresBetween(centre, date, date);
  const reason = session.cancelReason !== closure?.reason && session.cancelReason;
  return (
    <>
      {badge && <Pill {...badge} />}
      {!!reason && <Text variant="strong">{reason}</Text>}
      <SessionClosure session={session} now={now} />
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
