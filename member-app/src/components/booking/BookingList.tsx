import { QueryBoundary } from '@fitness/client/react';
import { getOwnBookings } from '@fitness/contract';
import { Button, EmptyView, Skeleton } from '@fitness/ui';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';
import { DirectionsRow } from '@/components/centre/DirectionsRow';
import type { OwnBookings } from '@/hooks/useMember';
import { useRead } from '@/hooks/useRead';
import type { Write } from '@/hooks/useWrite';
import type { BookingIntent } from '@/lib/booking-intent';
import { type Period, sortBookings } from '@/lib/booking-periods';
import { classNameOf } from '@/lib/class-words';
import { BookingCard } from './BookingCard';

interface ListProps {
  period: Period;
  now: number;
  write: Write<BookingIntent>;
}

const NOTHING: Record<Period, string> = { upcoming: 'Nothing booked', past: 'No past bookings' };

function Cards({ page, ...list }: ListProps & { page: OwnBookings }): ReactNode {
  const { period, now, write } = list;
  return (
    <>
      {sortBookings(page.bookings, now)[period].map((booking) => (
        <BookingCard
          key={booking.id}
          booking={booking}
          name={classNameOf(booking.session, page.classTypes)}
          now={now}
          write={write}
        />
      ))}
      {period === 'upcoming' && <DirectionsRow />}
      {period === 'past' && page.next && <Earlier key={page.next} before={page.next} {...list} />}
    </>
  );
}

/** The next page of history, read when asked for. It ends with the page after it. */
function Earlier({ before, ...list }: ListProps & { before: string }): ReactNode {
  const [wanted, setWanted] = useState(false);
  const read = useRead(getOwnBookings, { query: { before } }, { enabled: wanted });
  if (!wanted) {
    return <Button kind="secondary" label="Show earlier" onPress={() => setWanted(true)} />;
  }
  return (
    <QueryBoundary query={read} skeleton={<Skeleton rows={2} />}>
      {(page) => <Cards page={page} {...list} />}
    </QueryBoundary>
  );
}

export function BookingList(props: ListProps & { page: OwnBookings }): ReactNode {
  const { page, period, now } = props;
  if (sortBookings(page.bookings, now)[period].length > 0) return <Cards {...props} />;
  return (
    <EmptyView
      icon={CalendarCheck}
      title={NOTHING[period]}
      detail="Classes that you book show here."
    >
      <Button label="Find a class" onPress={() => router.dismissTo('/classes')} />
    </EmptyView>
  );
}
