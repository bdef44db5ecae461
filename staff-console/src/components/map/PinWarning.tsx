import type { Centre, CentreMap, Coordinates } from '@fitness/contract';
import { distanceLabel, metresBetween, positionOnMap } from '@fitness/map';
import { Callout } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useMapStatusQuery } from '@/hooks/map';
import { useFormPins } from './pins';

const FAR_METRES = 1000;

function entranceWarnings(
  from: Coordinates,
  to: Coordinates,
  map: CentreMap | null | undefined,
): string[] {
  const metres = metresBetween(from, to);
  return [
    metres > FAR_METRES &&
      `This moves the centre by ${distanceLabel(metres)}, and every Directions button with it.`,
    !!map &&
      !positionOnMap(map.bounds, to) &&
      'The new entrance is off the map. Unless the export covers it, members will see no map until you upload another.',
  ].filter((warning) => warning !== false);
}

/** Beside Save: what unsaved coordinates would do that may be a mistake. */
export function PinWarning({ centre }: { centre: Centre }): ReactNode {
  const map = useMapStatusQuery().data?.map;
  const [{ at: entrance }, ...rooms] = useFormPins();
  const isSaved = ({ lat, lng }: Coordinates): boolean =>
    centre.rooms.some(({ pin }) => pin?.lat === lat && pin.lng === lng);
  const warnings = [
    ...(entrance ? entranceWarnings(centre, entrance, map) : []),
    ...rooms.flatMap(({ label, at }) => {
      const metres = at && !isSaved(at) ? metresBetween(entrance ?? centre, at) : 0;
      return metres > FAR_METRES
        ? [`The pin for ${label} is ${distanceLabel(metres)} from the entrance.`]
        : [];
    }),
  ];
  return (
    warnings.length > 0 && (
      <Callout
        announce
        tone="caution"
        title="Check the coordinates before you save"
        detail={warnings.join(' ')}
      />
    )
  );
}
