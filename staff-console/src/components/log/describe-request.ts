import {
  addClassType,
  addMembershipType,
  addNewsItem,
  addOffer,
  type Endpoint,
  editClass,
  editClassType,
  editMembershipType,
  editNewsItem,
  editOffer,
  editSwim,
  markAttendance,
  recordPayment,
  saveCentre,
  scheduleClasses,
  scheduleSwims,
  sendPush,
} from '@fitness/contract';

/** What each write did, and the section that has a page for the record that it names. */
const WRITES: [endpoint: Endpoint, title: string, section?: string][] = [
  [scheduleClasses, 'Added classes'],
  [editClass, 'Edited, moved or cancelled a class', '/classes'],
  [markAttendance, 'Marked attendance'],
  [scheduleSwims, 'Added swim sessions'],
  [editSwim, 'Edited, moved or cancelled a swim session', '/swim'],
  [addClassType, 'Added a class type'],
  [editClassType, 'Edited or withdrew a class type', '/class-types'],
  [addNewsItem, 'Published news or an event'],
  [editNewsItem, 'Edited or withdrew news or an event', '/news'],
  [addOffer, 'Published an offer'],
  [editOffer, 'Edited or withdrew an offer', '/offers'],
  [addMembershipType, 'Added a membership type'],
  [editMembershipType, 'Edited or withdrew a membership type', '/membership-types'],
  [recordPayment, 'Recorded a payment'],
  [sendPush, 'Sent a push message'],
  [saveCentre, 'Saved the centre’s details'],
];

/** Puts a recorded request, such as `PATCH /api/admin/news/ID`, into a sentence. */
export function describeRequest(request: string): { title: string; href?: string } {
  for (const [{ method, path }, title, section] of WRITES) {
    const match = RegExp(`^${method} /api${path.replace(':id', '([\\w-]+)')}(\\?|$)`).exec(request);
    if (!match) continue;
    return {
      title: request.includes('scope=following') ? `${title}, and the following ones` : title,
      href: section && `${section}/${match[1]}`,
    };
  }
  return { title: request };
}
