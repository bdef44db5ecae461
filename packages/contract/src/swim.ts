import { z } from 'zod';
import { endpoint } from './endpoint';
import {
  blankable,
  date,
  dateRange,
  instant,
  instantInput,
  integer,
  line,
  seriesScope,
  sessionStatus,
  version,
} from './fields';

export const swimSession = z.object({
  id: z.string(),
  seriesId: z.string().nullable(),
  startsAt: instant,
  durationMin: z.int(),
  poolArea: z.string(),
  note: z.string().nullable(),
  status: sessionStatus,
  cancelReason: z.string().nullable().default(null),
  version,
});
export type SwimSession = z.infer<typeof swimSession>;

export const getSwimTimes = endpoint({
  method: 'GET',
  path: '/swim',
  summary: 'The swim sessions between two dates',
  access: 'public',
  query: dateRange,
  response: z.object({ sessions: z.array(swimSession) }),
});

export const getSwimSession = endpoint({
  method: 'GET',
  path: '/swim/:id',
  summary: 'One swim session',
  access: 'public',
  response: z.object({ session: swimSession }),
});

const swimFields = z.object({
  startsAt: instantInput,
  durationMin: integer(1, 1440),
  poolArea: line(120),
  note: blankable(line(500)),
});

export const scheduleSwims = endpoint({
  method: 'POST',
  path: '/admin/swim',
  summary: 'Schedule a swim session, or a weekly series up to an inclusive date',
  access: 'staff',
  body: swimFields.extend({ repeatWeeklyUntil: blankable(date) }),
  response: z.object({ sessions: z.array(swimSession) }),
});

export const editSwim = endpoint({
  method: 'PATCH',
  path: '/admin/swim/:id',
  summary: 'Edit, move or cancel a swim session, or it and the following ones of its series',
  access: 'staff',
  query: seriesScope,
  body: swimFields.extend({ status: sessionStatus }).partial(),
  response: z.object({ session: swimSession }),
});
