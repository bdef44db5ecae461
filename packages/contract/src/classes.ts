import { z } from 'zod';
import { classType } from './class-types';
import { endpoint } from './endpoint';
import {
  blankable,
  date,
  dateRange,
  id,
  instant,
  instantInput,
  integer,
  line,
  seriesScope,
  sessionStatus,
  version,
} from './fields';

export const classSession = z.object({
  id: z.string(),
  classTypeId: z.string(),
  /** Shared by the classes of one weekly series. */
  seriesId: z.string().nullable(),
  instructorName: z.string(),
  room: z.string(),
  startsAt: instant,
  durationMin: z.int(),
  capacity: z.int(),
  bookedCount: z.int(),
  waitlistCount: z.int(),
  status: sessionStatus,
  /** Why staff cancelled it, if they said. */
  cancelReason: z.string().nullable().default(null),
  opensAt: instant,
  /** Booking is closed from this instant on. */
  closesAt: instant,
  /** A cancellation after this instant is late; one at it is on time. */
  lateFrom: instant,
  version,
});
export type ClassSession = z.infer<typeof classSession>;

export const timetable = z.object({
  sessions: z.array(classSession),
  classTypes: z.array(classType),
});
export type Timetable = z.infer<typeof timetable>;

export const getTimetable = endpoint({
  method: 'GET',
  path: '/classes',
  summary: 'The classes between two dates, at most a second old',
  access: 'public',
  query: dateRange,
  response: timetable,
});

export const getClass = endpoint({
  method: 'GET',
  path: '/classes/:id',
  summary: 'One class, with live spaces',
  access: 'public',
  response: z.object({ session: classSession, classType }),
});

const classFields = z.object({
  instructorName: line(120),
  room: line(120),
  startsAt: instantInput,
  durationMin: integer(1, 1440),
  capacity: integer(1, 10_000),
});

export const scheduleClasses = endpoint({
  method: 'POST',
  path: '/admin/classes',
  summary: 'Schedule a class, or a weekly series up to an inclusive date',
  access: 'staff',
  body: classFields.extend({ classTypeId: id, repeatWeeklyUntil: blankable(date) }),
  response: z.object({ sessions: z.array(classSession) }),
});

export const classEdit = classFields
  .extend({ status: sessionStatus, cancelReason: blankable(line(200)) })
  .partial();
export type ClassEdit = z.infer<typeof classEdit>;

export const editClass = endpoint({
  method: 'PATCH',
  path: '/admin/classes/:id',
  summary: 'Edit, move or cancel a class, or it and the following ones of its series',
  access: 'staff',
  query: seriesScope,
  body: classEdit,
  response: z.object({ session: classSession }),
});

export const getClassReach = endpoint({
  method: 'GET',
  path: '/admin/classes/:id/reach',
  summary:
    'How many classes a move or cancellation would change, and how many members it would tell',
  access: 'staff',
  query: seriesScope,
  response: z.object({ classes: z.int(), members: z.int() }),
});
