import { z } from 'zod';
import { scheduleClasses } from './classes';
import { endpoint } from './endpoint';
import { instant, seriesScope } from './fields';

export const MAX_OVERLAPS = 5;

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
