import { QueryBoundary, useNow } from '@fitness/client/react';
import { decideCancel } from '@fitness/rules';
import { Button, Callout, EmptyView, Skeleton } from '@fitness/ui';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useEffect } from 'react';
import { BookingStatus } from '@/components/booking/BookingProblem';
import { ChangeOptions } from '@/components/booking/ChangeOptions';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useBookingWrite } from '@/hooks/booking-mutation';
import { useBookingsQuery, useMember } from '@/hooks/bookings';
import { useTimetableQuery } from '@/hooks/classes';
import { problemOf } from '@/lib/booking-messages';

export default function ChangeBooking(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const ownBookings = useBookingsQuery();
  const timetable = useTimetableQuery();
  const member = useMember(now);
  const booking = member?.bookings.find((candidate) => candidate.id === id);
  const movable = booking && decideCancel(booking, booking.session, false, now).action === 'cancel';

  const write = useBookingWrite(booking?.sessionId);
  const sending = write?.status === 'sending';
  // A write is `done` only while the member is still on the screen that sent it.
  const done = write?.status === 'done' ? write.request : undefined;
  const movedTo = done && 'bookingId' in done && done.bookingId === id && done.sessionId;
  useEffect(() => {
    if (movedTo) router.dismissTo(`/class/${movedTo}`);
  }, [movedTo]);

  const options = (): ReactNode => {
    if (!member || ((sending || movedTo) && !movable)) return <Skeleton />;
    if (!movable) {
      return (
        <EmptyView
          icon={CalendarOff}
          title="This booking can’t be changed"
          detail="It was cancelled or moved, or its class has started."
        >
          <Button label="My bookings" onPress={() => router.replace('/bookings')} />
        </EmptyView>
      );
    }
    return (
      <QueryBoundary query={timetable}>
        {(data) => (
          <ChangeOptions
            booking={booking}
            timetable={data}
            member={member}
            now={now}
            sending={sending}
          />
        )}
      </QueryBoundary>
    );
  };

  return (
    <DetailScreen
      parent="/bookings"
      title="Change"
      accent="booking"
      queries={[ownBookings, timetable]}
      footer={
        sending ? (
          <Callout announce title="Moving your booking…" />
        ) : (
          write && problemOf(write) && <BookingStatus write={write} />
        )
      }
    >
      <SignInFirst to="change a booking">
        <QueryBoundary query={ownBookings}>{options}</QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
