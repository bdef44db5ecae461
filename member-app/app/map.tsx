import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { JourneyPicker } from '@/components/centre/JourneyPicker';
import { NoCentreYet } from '@/components/centre/NoCentreYet';
import { PlaceCard } from '@/components/centre/PlaceCard';
import { FullMap } from '@/components/map/FullMap';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { useCentreQuery, useEntrancePin } from '@/hooks/centre';

export default function CentreMap(): ReactNode {
  const query = useCentreQuery();
  const centre = query.data?.centre;
  const pin = useEntrancePin(centre);
  if (centre && pin) return <FullMap centre={centre} pin={pin} />;
  return (
    <DetailScreen parent="/centre" title="Find" accent="us" queries={[query]}>
      <QueryBoundary query={query}>
        {() =>
          centre ? (
            <>
              <PlaceCard centre={centre} />
              <JourneyPicker centre={centre} />
            </>
          ) : (
            <NoCentreYet />
          )
        }
      </QueryBoundary>
    </DetailScreen>
  );
}
