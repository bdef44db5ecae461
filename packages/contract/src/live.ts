import { z } from 'zod';
import type { Booking } from './bookings';
import { endpoint } from './endpoint';

/** What is the same for everyone, and what is the signed-in member's own. */
export const PUBLIC_RESOURCES = [
  'timetable',
  'swims',
  'centre',
  'map',
  'news',
  'offers',
  'membershipTypes',
] as const;
export const MEMBER_RESOURCES = ['bookings', 'account', 'notices'] as const;

export type PublicResource = (typeof PUBLIC_RESOURCES)[number];
export type LiveResource = PublicResource | (typeof MEMBER_RESOURCES)[number];

const sessionCounts = z.tuple([z.int(), z.int()]);
/** A class's `bookedCount` and `waitlistCount`. */
export type SessionCounts = z.infer<typeof sessionCounts>;

/** Two copies of a booking with the same stamp say the same. */
export function bookingStamp({ id, status, waitlistPosition, updatedAt }: Booking): string {
  return `${id} ${status} ${waitlistPosition ?? 0} ${updatedAt}`;
}

export const getLive = endpoint({
  method: 'GET',
  path: '/live',
  summary: 'What has changed since a cursor. With none, or an unknown one, everything is stale',
  access: 'optional',
  query: z.object({ cursor: z.string().max(200).optional() }),
  response: z.object({
    cursor: z.string(),
    /** By class id. */
    counts: z.record(z.string(), sessionCounts).optional(),
    /** What to read again. A later release may name more. */
    stale: z.array(z.string()).optional(),
    /** The stamps of the member's bookings that changed. A phone that has them all need not re-read. */
    bookings: z.array(z.string()).optional(),
  }),
});
