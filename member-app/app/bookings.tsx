import { QueryBoundary, useNow } from '@fitness/client/react';
import { VISITOR } from '@fitness/rules';
import { type Choice, Segmented, Skeleton } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { BookingList } from '@/components/booking/BookingList';
import type { Period } from '@/components/booking/periods';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useBookingsQuery, useMember } from '@/hooks/bookings';

const PERIODS: Choice<Period>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export default function MyBookings(): ReactNode {
  const now = useNow();
  const ownBookings = useBookingsQuery();
  const member = useMember(now);
  const [period, setPeriod] = useState<Period>('upcoming');
  return (
    <DetailScreen parent="/account" title="My" accent="bookings" queries={[ownBookings]}>
      <SignInFirst to="see your bookings">
        <Segmented label="Bookings" options={PERIODS} value={period} onChange={setPeriod} />
        <QueryBoundary query={ownBookings} skeleton={<Skeleton rows={3} height={160} />}>
          {(page) => (
            <BookingList
              page={page}
              period={period}
              member={member ?? { ...VISITOR, ...page }}
              now={now}
            />
          )}
        </QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
