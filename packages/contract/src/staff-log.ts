import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant } from './fields';

export const STAFF_LOG_PAGE_SIZE = 50;

/** The only fields that the log stores, with their labels. No key, code or token belongs here. */
export const LOG_FIELDS = {
  name: 'Name',
  title: 'Title',
  kind: 'Kind',
  category: 'Category',
  description: 'Description',
  body: 'Text',
  topic: 'Topic',
  imageUrl: 'Picture',
  active: 'Shown in the app',
  status: 'Status',

  late: 'Counted as late',
  class: 'Class',
  startsAt: 'Start',
  durationMin: 'Minutes',
  instructorName: 'Instructor',
  room: 'Room',
  capacity: 'Capacity',
  poolArea: 'Pool or lanes',
  note: 'Note',
  cancelReason: 'Reason',
  sessions: 'Sessions',
  repeatWeeklyUntil: 'Weekly until',

  publishedAt: 'Live from',
  eventDate: 'Date of the event',
  validFrom: 'First day',
  validTo: 'Last day',

  priceCents: 'Price',
  period: 'Lasts',
  benefits: 'Benefits',
  startDate: 'Starts',
  endDate: 'Ends',
  paymentRef: 'Receipt',

  studentNumber: 'Student number',
  dateOfBirth: 'Date of birth',
  phone: 'Phone',
  email: 'E-mail',
  address: 'Address',
  eircode: 'Eircode',
  lat: 'Latitude',
  lng: 'Longitude',
  facilities: 'Facilities',
  openingHours: 'Opening hours',
  exceptions: 'Holidays and exceptions',
  contacts: 'Other contacts',
  gettingHere: 'Getting here',
  rooms: 'Rooms',
} as const;
export type LogField = keyof typeof LOG_FIELDS;

/** A value is as the API has it, and null where there was none. */
const logChange = z.object({ field: z.string(), before: z.unknown(), after: z.unknown() });
export type LogChange = z.infer<typeof logChange>;

const staffLogEntry = z.object({
  id: z.string(),
  keyName: z.string(),
  at: instant,
  /** The method and address, such as `POST /api/admin/news`. */
  request: z.string(),
  action: z.string(),
  target: z.string().nullable(),
  /** The target's page in the console. */
  path: z.string().nullable(),
  member: z.object({ id: z.string(), name: z.string().nullable() }).nullable(),
  changes: z.array(logChange),
});
export type StaffLogEntry = z.infer<typeof staffLogEntry>;

export const listStaffWrites = endpoint({
  method: 'GET',
  path: '/admin/writes',
  summary: `What each staff write changed, who made it and when, newest first, ${STAFF_LOG_PAGE_SIZE} at a time`,
  access: 'staff',
  query: z.object({ before: id.optional() }),
  response: z.object({
    writes: z.array(staffLogEntry),
    /** The `before` of the next page, or null on the last. */
    next: z.string().nullable(),
  }),
});
