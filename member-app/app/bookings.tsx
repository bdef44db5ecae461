import { QueryBoundary, useNow } from '@fitness/client/react';
import { type Choice, Segmented, Skeleton } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { BookingList } from '@/components/booking/BookingList';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useBookingWrite } from '@/hooks/useBookingWrite';
import { useOwnBookings } from '@/hooks/useMember';
import type { Period } from '@/lib/booking-periods';

const PERIODS: Choice<Period>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export default function MyBookings(): ReactNode {
  const now = useNow();
  const own = useOwnBookings();
  const write = useBookingWrite();
  const [period, setPeriod] = useState<Period>('upcoming');
  return (
    <DetailScreen parent="/account" title="My" accent="bookings" reads={[own]}>
      <SignInFirst to="see your bookings">
        <Segmented label="Bookings" options={PERIODS} value={period} onChange={setPeriod} />
        <QueryBoundary query={own} skeleton={<Skeleton rows={3} height={160} />}>
          {(page) => <BookingList page={page} period={period} now={now} write={write} />}
        </QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
