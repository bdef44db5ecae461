import type { ClassSession, OwnBooking, Timetable } from '@fitness/contract';
import { changeChoices, type Member } from '@fitness/rules';
import { daysBetween, inDublin } from '@fitness/time';
import { Card, EmptyView, Pill, Text } from '@fitness/ui';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useState } from 'react';
import { bookingBadge, classNameOf, whenLabel } from '@/components/classes/labels';
import { SessionList } from '@/components/classes/SessionList';
import { useBookingOffline } from '@/hooks/booking-mutation';
import { ConfirmMove } from './ConfirmMove';

interface ChangeOptionsProps {
  booking: OwnBooking;
  timetable: Timetable;
  member: Member;
  now: number;
  /** A write about the booking is in flight. */
  sending: boolean;
}

export function ChangeOptions(props: ChangeOptionsProps): ReactNode {
  const { booking, timetable, member, now, sending } = props;
  const offline = useBookingOffline();
  const [chosen, setChosen] = useState<{ action: 'change' | 'link'; to: ClassSession }>();
  const { targets, full, obstacle } = changeChoices(booking, timetable.sessions, member, now);
  const name = classNameOf(booking.session, timetable.classTypes);

  const bookedDay = inDublin(booking.session.startsAt).date;
  const side = ({ startsAt }: ClassSession): number =>
    Math.sign(daysBetween(bookedDay, inDublin(startsAt).date));
  const onSide = (sessions: ClassSession[], wanted: number): ClassSession[] =>
    sessions.filter((session) => side(session) === wanted);
  const list = (title: string, sessions: ClassSession[], action: 'change' | 'link'): ReactNode => (
    <SessionList
      {...{ title, sessions, member, now }}
      onPress={(to) => sending || setChosen({ action, to })}
    />
  );

  return (
    <>
      <Card>
        <Pill {...bookingBadge(booking, booking.session, now)} />
        <Text variant="strong">{`${name}\n${whenLabel(booking.session, now)}`}</Text>
        <Text variant="small" tone="secondary">
          You keep this until the new class is confirmed.
        </Text>
      </Card>
      {list('Same day', onSide(targets, 0), 'change')}
      {list('Later days', onSide(targets, 1), 'change')}
      {list('Earlier days', onSide(targets, -1), 'change')}
      {list(
        'Full: move me if a space comes',
        [0, 1, -1].flatMap((each) => onSide(full, each)),
        'link',
      )}
      {targets.length + full.length === 0 && (
        <EmptyView
          icon={CalendarOff}
          title={obstacle?.message ?? 'Nothing to move to'}
          detail={
            obstacle
              ? 'Until that changes, this cannot move to another class.'
              : `No other ${name} class is open with a free space. Look again later, or cancel and book something else.`
          }
        />
      )}
      {chosen && (
        <ConfirmMove
          {...{ ...chosen, name, member, now, offline }}
          from={[booking]}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
