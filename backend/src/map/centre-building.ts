import type { Frame } from './frame';
import { distanceToLines, ringsContain } from './geometry';
import { middleOf, ofKind, type Scene, type Shape } from './scene';

/** A pin dropped at the door often lands on the forecourt. */
const REACH_METRES = 25;

/**
 * The building that the entrance belongs to: a sports building within reach, or else the nearest.
 * A building without a name takes that of the sports venue in or around it.
 */
export function findCentre(scene: Scene, { entrance, pointsPerMetre }: Frame): Shape | undefined {
  const [nearest] = ofKind(scene.areas, 'building')
    .map((building) => ({
      building,
      gap: ringsContain(building.lines, entrance) ? 0 : distanceToLines(building.lines, entrance),
    }))
    .filter(({ gap }) => gap <= REACH_METRES * pointsPerMetre)
    .map((near) => ({
      ...near,
      venue: scene.sportsVenues.find(
        (venue) =>
          ringsContain(venue.lines, middleOf(near.building)) ||
          ringsContain(near.building.lines, middleOf(venue)),
      ),
    }))
    .sort((a, b) => Number(!a.venue) - Number(!b.venue) || a.gap - b.gap);
  if (!nearest) return undefined;
  const { building, venue } = nearest;
  return { lines: building.lines, tags: { ...venue?.tags, ...building.tags } };
}
