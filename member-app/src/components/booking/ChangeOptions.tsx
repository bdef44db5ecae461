import type { ClassSession, OwnBooking, Timetable } from '@fitness/contract';
import { changeChoices, heldOn, type Member } from '@fitness/rules';
import { inDublin, nearDayLabel } from '@fitness/time';
import { Card, EmptyView, Pill, Section, Text } from '@fitness/ui';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useState } from 'react';
import { ClassRow } from '@/components/classes/ClassRow';
import { bookingBadge, classBadges, classNameOf, whenLabel } from '@/components/classes/labels';
import type { BookingMutation } from '@/hooks/bookings';
import { ConfirmMove } from './ConfirmMove';

interface ChangeOptionsProps {
  booking: OwnBooking;
  timetable: Timetable;
  member: Member;
  now: number;
  mutation: BookingMutation;
}

export function ChangeOptions(props: ChangeOptionsProps): ReactNode {
  const { booking, timetable, member, now, mutation } = props;
  const [chosen, setChosen] = useState<ClassSession>();
  const { targets, obstacle } = changeChoices(booking, timetable.sessions, member, now);
  const name = classNameOf(booking.session, timetable.classTypes);
  return (
    <>
      <Card>
        <Pill {...bookingBadge(booking, booking.session, now)} />
        <Text variant="strong">{`${name}\n${whenLabel(booking.session, now)}`}</Text>
        <Text variant="small" tone="secondary">
          You keep this until the new class is confirmed.
        </Text>
      </Card>
      {targets.length === 0 ? (
        <EmptyView
          icon={CalendarOff}
          title={obstacle?.message ?? 'Nothing to move to'}
          detail={
            obstacle
              ? 'Until that changes, this cannot move to another class.'
              : `No other ${name} class is open with a free space. Look again later, or cancel and book something else.`
          }
        />
      ) : (
        <Section title="Move to">
          {targets.map((session) => (
            <ClassRow
              key={session.id}
              session={session}
              title={nearDayLabel(inDublin(session.startsAt).date, now)}
              badges={classBadges(session, heldOn(member.bookings, session.id), now)}
              onPress={() => setChosen(session)}
            />
          ))}
        </Section>
      )}
      {chosen && (
        <ConfirmMove
          booking={booking}
          to={chosen}
          now={now}
          mutation={mutation}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
