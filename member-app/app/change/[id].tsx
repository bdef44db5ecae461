import { Button, Empty, Notice, Skeleton } from '@fitness/look';
import { Loaded, useNow } from '@fitness/queries';
import { judgeCancel } from '@fitness/rules';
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
  const movable = booking && judgeCancel(booking, booking.session, false, now).action === 'cancel';

  const options = (): ReactNode => {
    if (!member || (write.busy && !movable)) return <Skeleton />;
    if (!movable) {
      return (
        <Empty
          icon={CalendarOff}
          title="This booking can’t be changed"
          detail="It was cancelled or moved, or its class has started."
        >
          <Button label="My bookings" onPress={() => router.replace('/bookings')} />
        </Empty>
      );
    }
    return (
      <Loaded read={timetable}>
        {(data) => (
          <ChangeOptions
            booking={booking}
            timetable={data}
            member={member}
            now={now}
            write={write}
          />
        )}
      </Loaded>
    );
  };

  return (
    <DetailScreen
      parent="/bookings"
      title="Change"
      accent="booking"
      reads={[own, timetable]}
      footer={
        write.busy ? (
          <Notice announce title="Moving your booking…" />
        ) : (
          write.error && write.input && <BookingFailure error={write.error} intent={write.input} />
        )
      }
    >
      <SignInFirst to="change a booking">
        <Loaded read={own}>{options}</Loaded>
      </SignInFirst>
    </DetailScreen>
  );
}
