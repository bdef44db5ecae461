import { useNow } from '@fitness/client/react';
import { addDays, dayLabel, inDublin } from '@fitness/time';
import type { ReactNode } from 'react';
import { ActivityCard } from '@/components/activity/ActivityCard';
import { BookingProblems } from '@/components/booking/BookingProblem';
import { ClosureCallout } from '@/components/centre/ClosureCallout';
import { CentreStatus } from '@/components/home/CentreStatus';
import { NewsAndOffers } from '@/components/home/NewsAndOffers';
import { NextClass } from '@/components/home/NextClass';
import { MembershipEnding } from '@/components/membership/MembershipEnding';
import { UnreadNotices } from '@/components/notices/UnreadNotices';
import { unreadOf } from '@/components/notices/unread';
import { TabScreen } from '@/components/shell/TabScreen';
import { useActivity } from '@/hooks/activity';
import { useBookingsQuery } from '@/hooks/bookings';
import { useNewsQuery } from '@/hooks/news';
import { useNoticesQuery } from '@/hooks/notices';
import { useOffersQuery } from '@/hooks/offers';

/** How many days ahead Home warns of a closure. */
const CLOSURE_WARNING_DAYS = 7;

export default function Home(): ReactNode {
  const now = useNow();
  const today = inDublin(now).date;
  const news = useNewsQuery();
  const offers = useOffersQuery();
  const ownBookings = useBookingsQuery();
  const notices = useNoticesQuery();
  const { linked, reading, refresh } = useActivity();
  return (
    <TabScreen
      label={dayLabel(today)}
      title="What’s"
      accent="on"
      queries={[news, offers, ownBookings, notices]}
      onRefresh={refresh}
    >
      <CentreStatus now={now} />
      <BookingProblems />
      <ClosureCallout from={today} to={addDays(today, CLOSURE_WARNING_DAYS)} now={now} />
      <UnreadNotices
        unread={unreadOf(notices.data?.notices, ownBookings.data?.bookings, now)}
        now={now}
      />
      <NextClass ownBookings={ownBookings.data} now={now} />
      <MembershipEnding />
      {linked && Array.isArray(reading.data) && <ActivityCard weeks={reading.data} now={now} />}
      <NewsAndOffers news={news} offers={offers} now={now} />
    </TabScreen>
  );
}
