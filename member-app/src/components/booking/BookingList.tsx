import { errorMessage } from '@fitness/client/react';
import { isLive, type Viewer } from '@fitness/rules';
import { Button, Callout, EmptyView } from '@fitness/ui';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { DirectionsRow } from '@/components/centre/DirectionsRow';
import { classNameOf } from '@/components/classes/labels';
import { type BookingsPage, useEarlierBookingsQuery } from '@/hooks/bookings';
import { BookingCard } from './BookingCard';
import { BookingProblems } from './BookingProblem';
import { type Period, sortBookings } from './periods';

interface BookingListProps {
  page: BookingsPage;
  period: Period;
  now: number;
  member: Viewer;
}

const EMPTY_TITLES: Record<Period, string> = {
  upcoming: 'Nothing booked',
  past: 'No past bookings',
};

function Cards({ page, period, now, member }: BookingListProps): ReactNode {
  return sortBookings(page.bookings, now)[period].map((booking) => (
    <BookingCard
      key={booking.id}
      booking={booking}
      name={classNameOf(booking.session, page.classTypes)}
      now={now}
      member={member}
    />
  ));
}

function EarlierPages({ from, ...list }: BookingListProps & { from: string }): ReactNode {
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useEarlierBookingsQuery(from);
  return (
    <>
      {data?.map((page) => (
        <Cards key={page.next} {...list} page={page} />
      ))}
      {error && (
        <Callout tone="bad" title="Couldn’t load earlier bookings" detail={errorMessage(error)} />
      )}
      {(!data || hasNextPage) && (
        <Button
          kind="secondary"
          label="Show earlier"
          busy={isFetchingNextPage}
          onPress={() => fetchNextPage()}
        />
      )}
    </>
  );
}

export function BookingList(props: BookingListProps): ReactNode {
  const { page, period, now } = props;
  const listed = sortBookings(page.bookings, now)[period];
  return (
    <>
      <BookingProblems except={listed.filter(isLive).map(({ sessionId }) => sessionId)} />
      {listed.length === 0 ? (
        <EmptyView
          icon={CalendarCheck}
          title={EMPTY_TITLES[period]}
          detail="Classes that you book show here."
        >
          <Button label="Find a class" onPress={() => router.dismissTo('/classes')} />
        </EmptyView>
      ) : (
        <Cards {...props} />
      )}
      {period === 'upcoming' && listed.length > 0 && <DirectionsRow />}
      {period === 'past' && page.next && <EarlierPages from={page.next} {...props} />}
    </>
  );
}
