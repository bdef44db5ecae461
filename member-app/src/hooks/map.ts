import {
  type Centre,
  type CentreMap,
  type Coordinates,
  getMap,
  type MapLevel,
} from '@fitness/contract';
import {
  type MapColours,
  type MapPosition,
  mapColours,
  metresBetween,
  positionOnMap,
} from '@fitness/map';
import { useScheme } from '@fitness/ui';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { offlineMapUri } from '@/device/offline-cache';
import { mapImageUrl } from '@/lib/map-cache';
import bundled from '../../assets/map/map.json';
import { useConfigQuery } from './config';
import { useEndpointQuery } from './endpoint';

/** The width in points at which `fitness-booking map` means its picture to be seen. */
const BUNDLED_WIDTH = 360;

/** The served map or the bundled one, ready to draw. */
export interface DisplayedMap
  extends Pick<CentreMap, 'bounds' | 'attribution' | 'sample' | 'walks'> {
  levels: (Omit<MapLevel, 'light' | 'dark'> & { source: ImageSource | number })[];
  colours: MapColours;
  entrance: MapPosition;
}

function displayServed(
  map: CentreMap,
  centre: Coordinates,
  scheme: 'light' | 'dark',
): DisplayedMap | null {
  const entrance = positionOnMap(map.bounds, centre);
  return (
    entrance && {
      ...map,
      entrance,
      colours: mapColours[scheme],
      levels: map.levels.map((level) => ({
        ...level,
        source: { uri: offlineMapUri(mapImageUrl(level[scheme])) },
      })),
      // The cached map may be older than the cached centre, and its walks end at the old entrance.
      walks: map.walks.filter(({ path }) => {
        const [lat = 0, lng = 0] = path.at(-1) ?? [];
        return metresBetween({ lat, lng }, centre) < 1;
      }),
    }
  );
}

/** It has one picture for light and dark. A sample suits only the demo. */
function displayBundled(centre: Coordinates, demo: boolean): DisplayedMap | null {
  const entrance = bundled.sample && !demo ? null : positionOnMap(bundled.bounds, centre);
  const level = {
    width: BUNDLED_WIDTH,
    height: (BUNDLED_WIDTH * bundled.height) / bundled.width,
    labels: [],
    badges: [],
    source: require('../../assets/map/map.png'),
  };
  return (
    entrance && { ...bundled, entrance, colours: mapColours.light, levels: [level], walks: [] }
  );
}

/** The server's map, or the bundled one where it has none. Null where the entrance is on neither. */
export function useDisplayedMap(centre: Centre | null | undefined): DisplayedMap | null {
  const { data, errorUpdateCount } = useEndpointQuery(getMap);
  const demo = useConfigQuery().data?.demo ?? false;
  const scheme = useScheme();
  const served = data?.map;
  const loading = !data && errorUpdateCount === 0;
  return useMemo(() => {
    if (!centre || loading) return null;
    return (served && displayServed(served, centre, scheme)) ?? displayBundled(centre, demo);
  }, [centre, loading, served, scheme, demo]);
}

export function useIsOnMap(
  centre: Centre | null | undefined,
  place: Coordinates | null | undefined,
): boolean {
  const map = useDisplayedMap(place && centre);
  return !!place && !!map && !!positionOnMap(map.bounds, place);
}
