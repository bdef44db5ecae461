import { z } from 'zod';
import { classType } from './class-types';
import { endpoint } from './endpoint';
import {
  dateRange,
  errorText,
  id,
  instant,
  instantInput,
  integer,
  line,
  seriesScope,
  sessionStatus,
  version,
} from './fields';
import { memberReach } from './member-reach';
import {
  cancelReason,
  deleted,
  extension,
  extensionPreview,
  keptSession,
  marksLost,
  overlaps,
  queryNumber,
  repeatFields,
  selectionEdit,
} from './series';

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

export const classFields = z.object({
  instructorName: line(120),
  room: line(120),
  startsAt: instantInput,
  durationMin: integer(1, 1440),
  capacity: integer(1, 10_000),
});

export const scheduleClasses = endpoint({
  method: 'POST',
  path: '/admin/classes',
  summary: 'Schedule a class, or a weekly series up to an inclusive date, skipping closed time',
  access: 'staff',
  body: classFields.extend({
    classTypeId: id,
    ...repeatFields,
    /** False keeps it out of the daily push of new classes. */
    announce: z.boolean(errorText('Must be true or false')).optional(),
  }),
  response: z.object({ sessions: z.array(classSession) }),
});

export const classEdit = classFields.extend({ status: sessionStatus, cancelReason }).partial();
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
    'What an edit would change and leave alone, and who would be told. With no edit, a cancellation',
  access: 'staff',
  query: classFields
    .extend({
      durationMin: queryNumber(classFields.shape.durationMin),
      capacity: queryNumber(classFields.shape.capacity),
    })
    .partial()
    .extend(seriesScope.shape),
  response: z.object({
    classes: z.int(),
    members: z.int(),
    marked: marksLost,
    reach: memberReach,
    kept: z.array(keptSession),
  }),
});

const classSelection = selectionEdit({
  instructorName: classFields.shape.instructorName,
  room: classFields.shape.room,
});

export const editClasses = endpoint({
  method: 'PATCH',
  path: '/admin/classes',
  summary: 'Cancel several classes, or change their instructor or room',
  access: 'staff',
  body: classSelection,
  /** Those that were changed. One that was cancelled already is passed over. */
  response: z.object({ sessions: z.array(classSession) }),
});

export const previewClassEdits = endpoint({
  method: 'POST',
  path: '/admin/classes/preview',
  summary: 'What an edit to several classes would change, and who would be told',
  access: 'staff',
  body: classSelection,
  response: z.object({ classes: z.int(), marked: marksLost, reach: memberReach, overlaps }),
});

export const extendClass = endpoint({
  method: 'POST',
  path: '/admin/classes/:id/extension',
  summary: 'Add further weeks after the last class of a series, or after a single class',
  access: 'staff',
  body: extension,
  response: z.object({ sessions: z.array(classSession) }),
});

export const getClassExtension = endpoint({
  method: 'GET',
  path: '/admin/classes/:id/extension',
  summary: 'The classes that extending a series would add',
  access: 'staff',
  query: extension,
  response: extensionPreview.extend({ overlaps }),
});

export const deleteClass = endpoint({
  method: 'DELETE',
  path: '/admin/classes/:id',
  summary: 'Delete a class that nobody ever booked, or it and the following ones of its series',
  access: 'staff',
  query: seriesScope,
  response: deleted,
});
