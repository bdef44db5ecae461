import type { StartKind, Walk, WalkRoute } from '@fitness/contract';
import type { TravelMode } from '@fitness/map';
import { useMemo } from 'react';
import { useJourney } from '@/stores/journey';
import type { DisplayedMap } from './map';

const MODE_OF_START: Record<StartKind, TravelMode> = {
  station: 'transit',
  busStop: 'transit',
  gate: 'walk',
  carParking: 'drive',
  bikeParking: 'cycle',
};

export interface ChosenWalk {
  walk: Walk;
  /** The walk itself, or its way round the steps for someone who avoids them. */
  route: WalkRoute;
}

export interface Walks {
  mode: TravelMode;
  /** Those for that way of travelling, nearest first. */
  offered: ChosenWalk[];
  /** The one last chosen, or else the nearest. */
  chosen: ChosenWalk | undefined;
  choose: (walk: Walk) => void;
  /** The map has walks for some way of travelling. */
  hasAny: boolean;
}

export function useWalks(map: DisplayedMap | null): Walks {
  const { mode, walkId, avoidSteps } = useJourney();
  const all = map?.walks;
  const offered = useMemo(
    () =>
      (all ?? [])
        .filter(({ kind }) => MODE_OF_START[kind] === mode)
        .map((walk) => ({ walk, route: (avoidSteps && walk.avoidingSteps) || walk })),
    [all, mode, avoidSteps],
  );
  return {
    mode,
    offered,
    chosen: offered.find(({ walk }) => walk.id === walkId) ?? offered[0],
    choose: ({ id }) => useJourney.setState({ walkId: id }),
    hasAny: !!all?.length,
  };
}
