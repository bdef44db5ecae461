import { z } from 'zod';
import { user } from './account';
import { scheduleClasses } from './classes';
import { endpoint } from './endpoint';
import { blankable, id, instant, line, seriesScope } from './fields';
import { membership } from './memberships';

export const getStaffKey = endpoint({
  method: 'GET',
  path: '/admin/key',
  summary: 'The name of the staff key that is asking',
  access: 'staff',
  response: z.object({ name: z.string() }),
});

export const STAFF_WRITES_A_PAGE = 50;

export const listStaffWrites = endpoint({
  method: 'GET',
  path: '/admin/writes',
  summary: `Who made each staff write and when, newest first, ${STAFF_WRITES_A_PAGE} at a time`,
  access: 'staff',
  query: z.object({ before: id.optional() }),
  response: z.object({
    /** `request` is the method and address, such as `POST /api/admin/news`. */
    writes: z.array(
      z.object({ id: z.string(), keyName: z.string(), request: z.string(), at: instant }),
    ),
    /** The `before` of the next page, or null on the last. */
    next: z.string().nullable(),
  }),
});

export const MEMBERS_FOUND = 20;
export const SEARCH_LENGTH = 254;

const memberDetails = user
  .omit({ appleSub: true })
  .extend({ phoneDisplay: z.string().nullable(), membership: membership.nullable() });
export type MemberDetails = z.infer<typeof memberDetails>;

export const findMembers = endpoint({
  method: 'GET',
  path: '/admin/members',
  summary: `Up to ${MEMBERS_FOUND} members, by how a name, e-mail or phone begins; with no q, those with a payment pending`,
  access: 'staff',
  query: z.object({ q: blankable(line(SEARCH_LENGTH)) }),
  response: z.object({
    members: z.array(memberDetails),
    /** Others may match too. */
    more: z.boolean(),
  }),
});

export const getMember = endpoint({
  method: 'GET',
  path: '/admin/members/:id',
  summary: 'One member and their latest membership',
  access: 'staff',
  response: z.object({ member: memberDetails }),
});

export const OVERLAPS_LISTED = 5;

const planned = scheduleClasses.body.shape;
const placement = z.object({
  room: planned.room,
  startsAt: planned.startsAt,
  durationMin: z.coerce.number<number>().pipe(planned.durationMin),
});

const overlaps = z.object({
  total: z.int(),
  /** The soonest few. */
  classes: z.array(
    z.object({ id: z.string(), name: z.string(), startsAt: instant, durationMin: z.int() }),
  ),
});
export type Overlaps = z.infer<typeof overlaps>;

export const getNewClassOverlaps = endpoint({
  method: 'GET',
  path: '/admin/overlaps',
  summary: 'The classes that a new class or series would share its room with',
  access: 'staff',
  query: placement.extend({ repeatWeeklyUntil: planned.repeatWeeklyUntil }),
  response: overlaps,
});

export const getClassEditOverlaps = endpoint({
  method: 'GET',
  path: '/admin/classes/:id/overlaps',
  summary: 'The classes that an edited class would share its room with',
  access: 'staff',
  query: placement.partial().extend(seriesScope.shape),
  response: overlaps,
});
