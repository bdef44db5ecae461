import type { Frame } from './frame';
import { distanceToLines, ringsContain } from './geometry';
import { isForSport, namesOf } from './osm/kinds';
import { middleOf, ofKind, type Scene, type Shape, sizeOf } from './scene';

/** A pin dropped at the door often lands on the forecourt. */
const REACH_METRES = 25;
/** Past these a building is more than the centre: one that is mapped as for sport, and any other. */
const MAX_SQUARE_METRES = { sport: 25_000, other: 15_000 };

export interface CentreSite {
  /** The building to pick out. There is none where the centre is only a part of a host building. */
  building: Shape | undefined;
  host: Shape | undefined;
  /** What the export calls the centre. */
  mappedName: string | undefined;
  /** How far the entrance is inside the building's wall. */
  metresInside: number;
}

/** The building that the entrance belongs to: a sports building within reach, or else the nearest. */
export function findCentre(scene: Scene, { entrance, pointsPerMetre }: Frame): CentreSite {
  const gapTo = ({ lines }: Shape): number =>
    ringsContain(lines, entrance) ? 0 : distanceToLines(lines, entrance);
  const [nearest] = ofKind(scene.areas, 'building')
    .filter((building) => gapTo(building) <= REACH_METRES * pointsPerMetre)
    .map((building) => ({
      building,
      venue: scene.sportsVenues.find(
        (venue) =>
          ringsContain(venue.lines, middleOf(building)) ||
          ringsContain(building.lines, middleOf(venue)),
      ),
    }))
    .sort((a, b) => Number(!a.venue) - Number(!b.venue) || gapTo(a.building) - gapTo(b.building));
  if (!nearest)
    return { building: undefined, host: undefined, mappedName: undefined, metresInside: 0 };

  const { building, venue } = nearest;
  const [ownName] = namesOf(building.tags);
  const [venueName] = namesOf(venue?.tags ?? {});
  const metresInside =
    gapTo(building) > 0 ? 0 : distanceToLines(building.lines, entrance) / pointsPerMetre;
  const forSport = isForSport(building.tags);
  const holdsVenue = !forSport && venue && sizeOf(venue) < sizeOf(building) / 2;
  const tooLarge =
    sizeOf(building) / pointsPerMetre ** 2 > MAX_SQUARE_METRES[forSport ? 'sport' : 'other'];
  return tooLarge || (holdsVenue && ownName && ownName !== venueName)
    ? { building: undefined, host: building, mappedName: venueName, metresInside }
    : { building, host: undefined, mappedName: ownName ?? venueName, metresInside };
}
