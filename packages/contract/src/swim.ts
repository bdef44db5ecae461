import { z } from 'zod';
import { endpoint } from './endpoint';
import {
  blankable,
  dateRange,
  instant,
  instantInput,
  integer,
  line,
  seriesScope,
  sessionStatus,
  version,
} from './fields';
import {
  cancelReason,
  deleted,
  extension,
  extensionPreview,
  keptSession,
  queryNumber,
  repeatFields,
  selectionEdit,
} from './series';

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
  summary:
    'The swim sessions that start between two dates. With no `from`, also any that ran past last midnight',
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
  summary:
    'Schedule a swim session, or a weekly series up to an inclusive date, skipping closed time',
  access: 'staff',
  body: swimFields.extend(repeatFields),
  response: z.object({ sessions: z.array(swimSession) }),
});

const swimEdit = swimFields.extend({ status: sessionStatus, cancelReason }).partial();
export type SwimEdit = z.infer<typeof swimEdit>;

export const editSwim = endpoint({
  method: 'PATCH',
  path: '/admin/swim/:id',
  summary: 'Edit, move or cancel a swim session, or it and the following ones of its series',
  access: 'staff',
  query: seriesScope,
  body: swimEdit,
  response: z.object({ session: swimSession }),
});

export const getSwimReach = endpoint({
  method: 'GET',
  path: '/admin/swim/:id/reach',
  summary: 'What an edit to a swim session or its series would change and leave alone',
  access: 'staff',
  query: swimEdit.extend({
    durationMin: queryNumber(swimFields.shape.durationMin).optional(),
    ...seriesScope.shape,
  }),
  response: z.object({ swims: z.int(), kept: z.array(keptSession) }),
});

export const editSwims = endpoint({
  method: 'PATCH',
  path: '/admin/swim',
  summary: 'Cancel several swim sessions, or change their pool or lanes',
  access: 'staff',
  body: selectionEdit({ poolArea: swimFields.shape.poolArea }),
  /** Those that were changed. One that was cancelled already is passed over. */
  response: z.object({ sessions: z.array(swimSession) }),
});

export const extendSwim = endpoint({
  method: 'POST',
  path: '/admin/swim/:id/extension',
  summary: 'Add further weeks after the last swim session of a series, or after a single one',
  access: 'staff',
  body: extension,
  response: z.object({ sessions: z.array(swimSession) }),
});

export const getSwimExtension = endpoint({
  method: 'GET',
  path: '/admin/swim/:id/extension',
  summary: 'The swim sessions that extending a series would add',
  access: 'staff',
  query: extension,
  response: extensionPreview,
});

export const deleteSwim = endpoint({
  method: 'DELETE',
  path: '/admin/swim/:id',
  summary: 'Delete a swim session, or it and the following ones of its series',
  access: 'staff',
  query: seriesScope,
  response: deleted,
});
