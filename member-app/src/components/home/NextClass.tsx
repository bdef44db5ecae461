import { inDublin, nearDayLabel } from '@fitness/time';
import { Row, RowGroup, Section } from '@fitness/ui';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { sortBookings } from '@/components/booking/periods';
import { ClassRow } from '@/components/classes/ClassRow';
import { bookingBadge, classBadges, classNameOf } from '@/components/classes/labels';
import type { BookingsPage } from '@/hooks/bookings';

/** The member's next space, or failing that their next waitlist, or else the way to book one. */
export function NextClass({
  ownBookings,
  now,
}: {
  ownBookings: BookingsPage | undefined;
  now: number;
}): ReactNode {
  const { upcoming } = sortBookings(ownBookings?.bookings ?? [], now);
  // A class that the centre cancelled comes up in its turn, so that nobody sets out for it.
  const next = upcoming.find(({ status }) => status !== 'waitlisted') ?? upcoming[0];
  if (!ownBookings || !next) {
    return (
      <RowGroup>
        <Row
          icon={CalendarPlus}
          title="Book a class"
          detail="See what’s on over the next two weeks"
          onPress={() => router.navigate('/classes')}
        />
      </RowGroup>
    );
  }
  const { session } = next;
  return (
    <Section title={`Next class: ${nearDayLabel(inDublin(session.startsAt).date, now)}`}>
      <ClassRow
        session={session}
        title={classNameOf(session, ownBookings.classTypes)}
        badges={
          next.status === 'waitlisted'
            ? classBadges(session, next, now)
            : [bookingBadge(next, session, now)]
        }
        mine={next.status === 'booked'}
        onPress={() => router.push(`/class/${session.id}`)}
      />
    </Section>
  );
}
