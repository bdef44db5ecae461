import { QueryBoundary } from '@fitness/client/react';
import { Skeleton, type TitleProps } from '@fitness/ui';
import type { ReactNode } from 'react';
import { CentreGuide } from '@/components/centre/CentreGuide';
import { NoCentreYet } from '@/components/centre/NoCentreYet';
import { TabScreen } from '@/components/shell/TabScreen';
import { useCentreQuery } from '@/hooks/centre';

/** The centre's name as a title, with its last word in the accent. */
function centreTitle(name = 'The centre'): TitleProps {
  const lastSpace = name.lastIndexOf(' ');
  if (lastSpace < 0) return { title: name };
  return { title: name.slice(0, lastSpace), accent: name.slice(lastSpace + 1) };
}

export default function Centre(): ReactNode {
  const query = useCentreQuery();
  return (
    <TabScreen label="Visit" {...centreTitle(query.data?.centre?.name)} queries={[query]}>
      <QueryBoundary query={query} skeleton={<Skeleton rows={3} height={140} />}>
        {({ centre }) => (centre ? <CentreGuide centre={centre} /> : <NoCentreYet />)}
      </QueryBoundary>
    </TabScreen>
  );
}
