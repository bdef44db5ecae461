import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { JourneyPicker } from '@/components/centre/JourneyPicker';
import { NoCentreYet } from '@/components/centre/NoCentreYet';
import { PlaceCard } from '@/components/centre/PlaceCard';
import { FullMap } from '@/components/map/FullMap';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { useCentre, useEntrancePin } from '@/hooks/useCentre';

export default function CentreMap(): ReactNode {
  const read = useCentre();
  const centre = read.data?.centre;
  const pin = useEntrancePin(centre);
  if (centre && pin) return <FullMap centre={centre} pin={pin} />;
  return (
    <DetailScreen parent="/centre" title="Find" accent="us" reads={[read]}>
      <QueryBoundary query={read}>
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
