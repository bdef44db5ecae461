import { hasStarted, heldOn, type Member } from '@fitness/rules';
import { fullDayLabel, inDublin, spanLabel } from '@fitness/time';
import { Callout, Facts, Section, Text } from '@fitness/ui';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { AddToCalendar } from '@/components/calendar/AddToCalendar';
import { SessionClosure } from '@/components/centre/ClosureCallout';
import { DirectionsRow } from '@/components/centre/DirectionsRow';
import { MembershipEnding } from '@/components/membership/MembershipEnding';
import type { ClassDetails } from '@/hooks/classes';
import { BookingTimes } from './BookingTimes';
import { OtherSessions } from './OtherSessions';
import { SpacesMeter } from './SpacesMeter';

interface ClassAboutProps extends ClassDetails {
  member: Member;
  now: number;
}

export function ClassAbout({ session, classType, member, now }: ClassAboutProps): ReactNode {
  const held = heldOn(member.bookings, session.id);
  const cancelled = session.status === 'cancelled';
  return (
    <>
      <Text variant="strong">
        {`${fullDayLabel(inDublin(session.startsAt).date)}, ${spanLabel(session)}`}
      </Text>
      <SessionClosure session={session} now={now} />
      {!cancelled && !hasStarted(session, now) && (
        <MembershipEnding
          forClass={{
            date: inDublin(session.startsAt).date,
            path: `/class/${session.id}`,
            isHeld: !!held,
          }}
        />
      )}
      {cancelled ? (
        <Callout
          tone="bad"
          title={['The centre cancelled this class', session.cancelReason]
            .filter(Boolean)
            .join(': ')}
          detail="Its bookings were cancelled too, and none is marked late."
        />
      ) : (
        <SpacesMeter session={session} held={held} now={now} />
      )}
      <Facts
        facts={[
          { icon: UserRound, label: 'Instructor', value: session.instructorName },
          { icon: DoorOpen, label: 'Room', value: session.room },
          { icon: Timer, label: 'Duration', value: `${session.durationMin} min` },
        ]}
      />
      {held?.status === 'booked' && !hasStarted(session, now) && (
        <AddToCalendar sessionId={session.id} />
      )}
      <OtherSessions session={session} member={member} now={now} />
      <DirectionsRow roomName={session.room} />
      {!!classType.description && (
        <Section title="About this class">
          <Text>{classType.description}</Text>
        </Section>
      )}
      {!cancelled && !hasStarted(session, now) && (
        <BookingTimes session={session} lateWaived={!!held?.lateWaived} />
      )}
    </>
  );
}
