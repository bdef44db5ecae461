import type { Centre } from '@fitness/contract';
import { Card } from '@fitness/ui';
import { type ReactNode, useMemo } from 'react';
import { MapCredit } from '@/components/map/MapCredit';
import { MapPreview } from '@/components/map/MapPreview';
import { marksFor } from '@/components/map/marks';
import { useDisplayedMap } from '@/hooks/map';
import { useWalks } from '@/hooks/walks';
import { AddressCard } from './AddressCard';
import { DirectionsButton } from './DirectionsButton';
import { TravelModes } from './TravelModes';
import { noteFor, TravelNote } from './TravelNote';
import { WalkGuide } from './WalkGuide';

/** The way of travelling, its walks on the map, the maps app and the address. */
export function GettingHere({ centre }: { centre: Centre }): ReactNode {
  const map = useDisplayedMap(centre);
  const walks = useWalks(map);
  const { chosen } = walks;
  const marks = useMemo(() => map && marksFor(map, centre, { chosen }), [map, centre, chosen]);
  return (
    <>
      <TravelModes />
      {!!(map ?? noteFor(centre, walks.mode)) && (
        <Card flush>
          {map && marks && <MapPreview map={map} marks={marks} />}
          {map && <MapCredit map={map} />}
          <WalkGuide centre={centre} walks={walks} />
        </Card>
      )}
      <DirectionsButton centre={centre} />
      <AddressCard centre={centre} />
      <TravelNote centre={centre} mode="entrance" />
      <TravelNote centre={centre} mode="access" />
    </>
  );
}
