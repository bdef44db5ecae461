import { type Centre, getCentre } from '@fitness/contract';
import type { MapPosition } from '@fitness/map';
import { pinOnMap } from '@/components/map/viewport';
import { bundledMap } from '@/lib/bundled-map';
import { useConfigQuery } from './config';
import { type EndpointQuery, useEndpointQuery } from './endpoint';

export function useCentreQuery(): EndpointQuery<typeof getCentre> {
  return useEndpointQuery(getCentre);
}

/** Where the entrance is on the bundled map, or null where that map must not be shown. */
export function useEntrancePin(centre: Centre | null | undefined): MapPosition | null {
  const demo = useConfigQuery().data?.demo ?? false;
  return centre ? pinOnMap(bundledMap, centre, demo) : null;
}
