import { useNow } from '@fitness/client/react';
import { getNews, getOffers } from '@fitness/contract';
import { dayLabel, inDublin } from '@fitness/rules';
import type { ReactNode } from 'react';
import { ActivityCard } from '@/components/activity/ActivityCard';
import { NextClass } from '@/components/home/NextClass';
import { Noticeboard } from '@/components/home/Noticeboard';
import { TabScreen } from '@/components/shell/TabScreen';
import { useActivity } from '@/hooks/useActivity';
import { useOwnBookings } from '@/hooks/useMember';
import { useRead } from '@/hooks/useRead';

export default function Home(): ReactNode {
  const now = useNow();
  const news = useRead(getNews);
  const offers = useRead(getOffers);
  const own = useOwnBookings();
  const { linked, reading, refresh } = useActivity();
  return (
    <TabScreen
      label={dayLabel(inDublin(now).date)}
      title="What’s"
      accent="on"
      reads={[news, offers, own]}
      onRefresh={refresh}
    >
      <NextClass own={own.data} now={now} />
      {linked && Array.isArray(reading.data) && <ActivityCard weeks={reading.data} now={now} />}
      <Noticeboard news={news} offers={offers} now={now} />
    </TabScreen>
  );
}
