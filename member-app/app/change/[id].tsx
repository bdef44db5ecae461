import { QueryBoundary, useNow } from '@fitness/client/react';
import { decideCancel } from '@fitness/rules';
import { Button, EmptyView, Notice, Skeleton } from '@fitness/ui';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { BookingFailure } from '@/components/booking/BookingFailure';
import { ChangeOptions } from '@/components/booking/ChangeOptions';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useBookingWrite } from '@/hooks/useBookingWrite';
import { useMember, useOwnBookings } from '@/hooks/useMember';
import { useTimetable } from '@/hooks/useTimetable';

export default function ChangeBooking(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const own = useOwnBookings();
  const timetable = useTimetable();
  const member = useMember(now);
  const write = useBookingWrite(
    (intent) => 'sessionId' in intent && router.dismissTo(`/class/${intent.sessionId}`),
  );
  const booking = member?.bookings.find((candidate) => candidate.id === id);
  const movable = booking && decideCancel(booking, booking.session, false, now).action === 'cancel';

  const options = (): ReactNode => {
    if (!member || (write.isPending && !movable)) return <Skeleton />;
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
            write={write}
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
      reads={[own, timetable]}
      footer={
        write.isPending ? (
          <Notice announce title="Moving your booking…" />
        ) : (
          write.error &&
          write.variables && <BookingFailure error={write.error} intent={write.variables} />
        )
      }
    >
      <SignInFirst to="change a booking">
        <QueryBoundary query={own}>{options}</QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
