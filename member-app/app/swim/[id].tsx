import { QueryBoundary, useNow } from '@fitness/client/react';
import { Button } from '@fitness/ui';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ShareButton } from '@/components/share/ShareButton';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { Hero } from '@/components/shell/Hero';
import { SwimAbout } from '@/components/swim/SwimAbout';
import { sharedSwim } from '@/components/swim/swim-words';
import { useSwimSession } from '@/hooks/useSwim';

export default function SwimDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const read = useSwimSession(id);
  return (
    <DetailScreen
      parent="/swim"
      label={read.data && 'Public swim'}
      title={read.data?.poolArea ?? 'Public swim'}
      hero={<Hero motif="waves" tone="good" />}
      share={read.data && <ShareButton {...sharedSwim(read.data)} />}
      reads={[read]}
      footer={
        <Button kind="secondary" label="All swim times" onPress={() => router.dismissTo('/swim')} />
      }
    >
      <QueryBoundary query={read} missing="This swim is no longer on the timetable">
        {(session) => <SwimAbout session={session} now={now} />}
      </QueryBoundary>
    </DetailScreen>
  );
}
