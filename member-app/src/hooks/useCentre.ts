import { type Centre, getCentre, type ResponseOf } from '@fitness/contract';
import { type MapPosition, pinOnMap } from '@fitness/rules';
import type { UseQueryResult } from '@tanstack/react-query';
import { bundledMap } from '@/lib/bundled-map';
import { useConfig } from './useConfig';
import { useRead } from './useRead';

export function useCentre(): UseQueryResult<ResponseOf<typeof getCentre>> {
  return useRead(getCentre);
}

/** Where the entrance is on the bundled map, or null where that map must not be shown. */
export function useEntrancePin(centre: Centre | null | undefined): MapPosition | null {
  const demo = useConfig().data?.demo ?? false;
  return centre ? pinOnMap(bundledMap, centre, demo) : null;
}
