import { z } from 'zod';
import { scheduleClasses } from './classes';
import { endpoint } from './endpoint';
import { seriesScope } from './fields';
import { overlaps, queryNumber } from './series';

export const MAX_OVERLAPS = 5;

const planned = scheduleClasses.body.shape;
const placement = z.object({
  room: planned.room,
  startsAt: planned.startsAt,
  durationMin: queryNumber(planned.durationMin),
});

export const getNewClassOverlaps = endpoint({
  method: 'GET',
  path: '/admin/overlaps',
  summary: 'The classes that a new class or series would share its room with',
  access: 'staff',
  query: placement.extend({
    repeatWeeklyUntil: planned.repeatWeeklyUntil,
    /** Comma-separated. */
    alsoOn: z
      .string()
      .transform((days) => days.split(',').filter(Boolean).map(Number))
      .pipe(planned.alsoOn.unwrap())
      .optional(),
  }),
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
