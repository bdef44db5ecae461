import { QueryBoundary } from '@fitness/client/react';
import { findRoom } from '@fitness/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GettingHere } from '@/components/centre/GettingHere';
import { NoCentreYet } from '@/components/centre/NoCentreYet';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { FullMap } from '@/device/full-map';
import { useCentreQuery } from '@/hooks/centre';
import { useDisplayedMap } from '@/hooks/map';

export default function CentreMap(): ReactNode {
  const { room = '' } = useLocalSearchParams();
  const query = useCentreQuery();
  const centre = query.data?.centre;
  const map = useDisplayedMap(centre);
  if (centre && map)
    return <FullMap centre={centre} map={map} room={findRoom(centre.rooms, String(room))} />;
  return (
    <DetailScreen parent="/centre" title="Find" accent="us" queries={[query]}>
      <QueryBoundary query={query}>
        {() => (centre ? <GettingHere centre={centre} /> : <NoCentreYet />)}
      </QueryBoundary>
    </DetailScreen>
  );
}
