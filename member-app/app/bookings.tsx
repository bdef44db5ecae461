import { QueryBoundary, useNow } from '@fitness/client/react';
import { type Choice, Segmented, Skeleton } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { BookingList } from '@/components/booking/BookingList';
import type { Period } from '@/components/booking/periods';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useBookingMutation, useBookingsQuery } from '@/hooks/bookings';

const PERIODS: Choice<Period>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export default function MyBookings(): ReactNode {
  const now = useNow();
  const ownBookings = useBookingsQuery();
  const mutation = useBookingMutation();
  const [period, setPeriod] = useState<Period>('upcoming');
  return (
    <DetailScreen parent="/account" title="My" accent="bookings" queries={[ownBookings]}>
      <SignInFirst to="see your bookings">
        <Segmented label="Bookings" options={PERIODS} value={period} onChange={setPeriod} />
        <QueryBoundary query={ownBookings} skeleton={<Skeleton rows={3} height={160} />}>
          {(page) => <BookingList page={page} period={period} now={now} mutation={mutation} />}
        </QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
