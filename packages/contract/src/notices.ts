import { z } from 'zod';
import { endpoint } from './endpoint';
import { errorText, id, instant } from './fields';

export const NOTICES_LISTED = 200;
export const NOTICES_KEPT_DAYS = 90;

const noticeKind = z.enum([
  'promoted',
  'swapped',
  'passed-over',
  'space-free',
  'class-cancelled',
  'class-moved',
  'class-changed',
  'desk-booked',
  'desk-waitlisted',
  'desk-cancelled',
  'message',
  'membership',
  'membership-ending',
  'account',
]);
export type NoticeKind = z.infer<typeof noticeKind>;

const notice = z.object({
  id: z.string(),
  kind: noticeKind,
  title: z.string(),
  body: z.string(),
  /** The screen that it is about, such as `/class/ID`. */
  path: z.string(),
  sessionId: z.string().nullable(),
  read: z.boolean(),
  /** The free space that it told of has gone. */
  outdated: z.boolean(),
  createdAt: instant,
});
export type Notice = z.infer<typeof notice>;

export const getNotices = endpoint({
  method: 'GET',
  path: '/me/notices',
  summary: `The member's latest ${NOTICES_LISTED} notices of the last ${NOTICES_KEPT_DAYS} days, newest first`,
  access: 'member',
  response: z.object({ notices: z.array(notice) }),
});

export const markNoticesRead = endpoint({
  method: 'POST',
  path: '/me/notices/read',
  summary: "Mark notices as read. Ids that are not the member's are ignored",
  access: 'member',
  body: z.object({
    ids: z
      .array(id, errorText('Must be a list'))
      .min(1, 'Required')
      .max(NOTICES_LISTED, `At most ${NOTICES_LISTED} notices`),
  }),
});
