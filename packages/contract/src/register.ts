import { z } from 'zod';
import { booking } from './bookings';
import { classSession } from './classes';
import { csvFile } from './csv-file';
import { endpoint } from './endpoint';
import { date, errorText, id, oneOf } from './fields';

const rosterEntry = booking.extend({
  name: z.string().nullable(),
  /** What tells this member from another of the same name in the class, or null if there is none. */
  namesakeDetail: z.string().nullable(),
  /** They hold a membership that covers the class's date. */
  paidUp: z.boolean(),
});
export type RosterEntry = z.infer<typeof rosterEntry>;

export const getRoster = endpoint({
  method: 'GET',
  path: '/admin/classes/:id/roster',
  summary: 'Every booking of a class, in the order made',
  access: 'staff',
  instructors: true,
  response: z.object({ session: classSession, bookings: z.array(rosterEntry) }),
});

const attendance = oneOf(['attended', 'noShow', 'booked']);
export type Attendance = z.infer<typeof attendance>;

export const markAttendance = endpoint({
  method: 'PATCH',
  path: '/admin/bookings/:id',
  summary:
    'Mark attended from 30 minutes before the class, or no-show from its start; "booked" takes the mark off',
  access: 'staff',
  instructors: true,
  body: z.object({
    status: attendance,
    /** The marks that may be replaced. Any other is a colleague's, and gives `booking_changed`. */
    expect: z.array(attendance, errorText('Must be a list')).max(3, 'At most 3 marks').optional(),
  }),
  response: z.object({ booking }),
});

export const markAllAttended = endpoint({
  method: 'POST',
  path: '/admin/classes/:id/attendance',
  summary: 'Mark as attended those of these bookings that have no mark yet',
  access: 'staff',
  instructors: true,
  body: z.object({
    bookingIds: z.array(id, errorText('Must be a list')).max(10_000, 'At most 10000 bookings'),
  }),
  /** The bookings that it marked. */
  response: z.object({ bookings: z.array(booking) }),
});

const MAX_REPORT_DAYS = 366;
const DAY_MS = 86_400_000;

export const getAttendanceReport = endpoint({
  method: 'GET',
  path: '/admin/attendance',
  summary: `Each class's counts between two inclusive dates, at most ${MAX_REPORT_DAYS} days, as CSV`,
  access: 'staff',
  query: z
    .object({ from: date, to: date })
    .refine(({ from, to }) => from <= to, {
      path: ['to'],
      error: 'Must not be before the first day',
    })
    .refine(({ from, to }) => !(Date.parse(to) - Date.parse(from) >= MAX_REPORT_DAYS * DAY_MS), {
      path: ['to'],
      error: `At most ${MAX_REPORT_DAYS} days at a time`,
    }),
  response: csvFile,
});
