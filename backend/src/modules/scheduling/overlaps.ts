import { type ClassSession, MAX_OVERLAPS, type Overlaps } from '@fitness/contract';
import { endOf, overlaps } from '@fitness/rules';
import { DAY, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { fold } from '../../lib/fold';
import { classNameLookup } from '../class-types/queries';
import { sessionsBetween } from '../classes/queries';

/** Where and when a class would run. One that exists already has its `id`. */
type Placement = Pick<ClassSession, 'room' | 'startsAt' | 'durationMin'> & { id?: string };

/** The other scheduled classes that would be in the same room at the same time. */
export async function overlapsWith(db: Reader, placements: Placement[]): Promise<Overlaps> {
  const nearby = await sessionsBetween(db, {
    // No class lasts more than a day.
    from: toInstant(Math.min(...placements.map(({ startsAt }) => Date.parse(startsAt))) - DAY),
    until: toInstant(Math.max(...placements.map(endOf))),
  });
  const ownIds = new Set(placements.map(({ id }) => id));
  const placed = placements.map((placement) => ({ ...placement, room: fold(placement.room) }));
  const sharing = nearby.filter((other) => {
    if (other.status === 'cancelled' || ownIds.has(other.id)) return false;
    const room = fold(other.room);
    return placed.some((placement) => placement.room === room && overlaps(placement, other));
  });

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
