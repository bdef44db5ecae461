import { QueryBoundary, useNow } from '@fitness/client/react';
import { decideCancel } from '@fitness/rules';
import { Button, Callout, EmptyView, Skeleton } from '@fitness/ui';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { BookingFailure } from '@/components/booking/BookingFailure';
import { ChangeOptions } from '@/components/booking/ChangeOptions';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useBookingMutation, useBookingsQuery, useMember } from '@/hooks/bookings';
import { useTimetableQuery } from '@/hooks/classes';

export default function ChangeBooking(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const ownBookings = useBookingsQuery();
  const timetable = useTimetableQuery();
  const member = useMember(now);
  const mutation = useBookingMutation(
    (request) => 'sessionId' in request && router.dismissTo(`/class/${request.sessionId}`),
  );
  const booking = member?.bookings.find((candidate) => candidate.id === id);
  const movable = booking && decideCancel(booking, booking.session, false, now).action === 'cancel';

  const options = (): ReactNode => {
    if (!member || (mutation.isPending && !movable)) return <Skeleton />;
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
            mutation={mutation}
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
        mutation.isPending ? (
          <Callout announce title="Moving your booking…" />
        ) : (
          mutation.error &&
          mutation.variables && (
            <BookingFailure error={mutation.error} request={mutation.variables} />
          )
        )
      }
    >
      <SignInFirst to="change a booking">
        <QueryBoundary query={ownBookings}>{options}</QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
