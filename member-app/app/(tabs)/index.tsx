import { useNow } from '@fitness/client/react';
import { dayLabel, inDublin } from '@fitness/time';
import type { ReactNode } from 'react';
import { ActivityCard } from '@/components/activity/ActivityCard';
import { NewsAndOffers } from '@/components/home/NewsAndOffers';
import { NextClass } from '@/components/home/NextClass';
import { TabScreen } from '@/components/shell/TabScreen';
import { useActivity } from '@/hooks/activity';
import { useBookingsQuery } from '@/hooks/bookings';
import { useNewsQuery } from '@/hooks/news';
import { useOffersQuery } from '@/hooks/offers';

export default function Home(): ReactNode {
  const now = useNow();
  const news = useNewsQuery();
  const offers = useOffersQuery();
  const ownBookings = useBookingsQuery();
  const { linked, reading, refresh } = useActivity();
  return (
    <TabScreen
      label={dayLabel(inDublin(now).date)}
      title="What’s"
      accent="on"
      queries={[news, offers, ownBookings]}
      onRefresh={refresh}
    >
      <NextClass ownBookings={ownBookings.data} now={now} />
      {linked && Array.isArray(reading.data) && <ActivityCard weeks={reading.data} now={now} />}
      <NewsAndOffers news={news} offers={offers} now={now} />
    </TabScreen>
  );
}
