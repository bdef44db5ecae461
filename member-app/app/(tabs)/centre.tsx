import { QueryBoundary } from '@fitness/client/react';
import { Skeleton } from '@fitness/ui';
import type { ReactNode } from 'react';
import { CentreGuide } from '@/components/centre/CentreGuide';
import { centreTitle } from '@/components/centre/centre-title';
import { NoCentreYet } from '@/components/centre/NoCentreYet';
import { TabScreen } from '@/components/shell/TabScreen';
import { useCentre } from '@/hooks/useCentre';

export default function Centre(): ReactNode {
  const read = useCentre();
  return (
    <TabScreen label="Visit" {...centreTitle(read.data?.centre?.name)} reads={[read]}>
      <QueryBoundary query={read} skeleton={<Skeleton rows={3} height={140} />}>
        {({ centre }) => (centre ? <CentreGuide centre={centre} /> : <NoCentreYet />)}
      </QueryBoundary>
    </TabScreen>
  );
}
