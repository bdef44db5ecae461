import { type ClassSession, MAX_OVERLAPS, type Overlaps } from '@fitness/contract';
import { endOf, overlaps } from '@fitness/rules';
import { DAY, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { fold } from '../../lib/fold';
import { classNameLookup } from '../class-types/queries';
import { sessionsBetween } from '../classes/queries';

/** Where and when a class would run. */
export type Placement = Pick<ClassSession, 'id' | 'room' | 'startsAt' | 'durationMin'>;

/** The other scheduled classes that would be in the same room at the same time. */
export async function overlapsWith(db: Reader, placements: Placement[]): Promise<Overlaps> {
  if (placements.length === 0) return { total: 0, classes: [] };
  const nearby = await sessionsBetween(db, {
    // No class lasts more than a day.
    from: toInstant(Math.min(...placements.map(({ startsAt }) => Date.parse(startsAt))) - DAY),
    until: toInstant(Math.max(...placements.map(endOf))),
  });
  const placed = placements.map((placement) => ({ ...placement, room: fold(placement.room) }));
  const placedById = new Map(placed.map((placement) => [placement.id, placement]));
  // Classes that are edited together can end up in one room with each other.
  const sharing = nearby
    .filter(({ status }) => status === 'scheduled')
    .map((other) => ({ ...other, room: fold(other.room), ...placedById.get(other.id) }))
    .filter((other) =>
      placed.some(
        (each) => each.id !== other.id && each.room === other.room && overlaps(each, other),
      ),
    );

  const listed = sharing.slice(0, MAX_OVERLAPS);
  const nameOf = await classNameLookup(db, listed);
  return {
    total: sharing.length,
    classes: listed.map((other) => ({
      id: other.id,
      name: nameOf(other),
      startsAt: other.startsAt,
      durationMin: other.durationMin,
    })),
  };
}
