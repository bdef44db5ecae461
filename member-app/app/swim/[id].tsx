import { QueryBoundary, useNow } from '@fitness/client/react';
import { inDublin } from '@fitness/time';
import { Button } from '@fitness/ui';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ShareButton } from '@/components/share/ShareButton';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { Hero } from '@/components/shell/Hero';
import { sharedSwim } from '@/components/swim/labels';
import { SwimAbout } from '@/components/swim/SwimAbout';
import { useSwimSessionQuery } from '@/hooks/swim';

export default function SwimDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const query = useSwimSessionQuery(id);
  const date = query.data && inDublin(query.data.startsAt).date;
  return (
    <DetailScreen
      parent="/swim"
      label={query.data && 'Public swim'}
      title={query.data?.poolArea ?? 'Public swim'}
      hero={<Hero motif="waves" tone="good" />}
      share={query.data && <ShareButton {...sharedSwim(query.data)} />}
      queries={[query]}
      footer={
        <Button
          kind="secondary"
          label="All swim times"
          onPress={() => router.dismissTo(date ? `/swim?date=${date}` : '/swim')}
        />
      }
    >
      <QueryBoundary query={query} missing="This swim is no longer on the timetable">
        {(session) => <SwimAbout session={session} now={now} />}
      </QueryBoundary>
    </DetailScreen>
  );
}
