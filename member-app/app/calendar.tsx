import { QueryBoundary } from '@fitness/client/react';
import { Skeleton } from '@fitness/ui';
import type { ReactNode } from 'react';
import { CalendarFeed } from '@/components/calendar/CalendarFeed';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useCalendarFeedQuery } from '@/hooks/calendar';

export default function Calendar(): ReactNode {
  const query = useCalendarFeedQuery();
  return (
    <DetailScreen parent="/account" title="Calendar" accent="feed" queries={[query]}>
      <SignInFirst to="see your classes in your calendar">
        <QueryBoundary query={query} skeleton={<Skeleton rows={1} height={150} />}>
          {({ createdAt }) => <CalendarFeed createdAt={createdAt} />}
        </QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
