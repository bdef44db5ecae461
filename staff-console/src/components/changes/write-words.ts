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
const WRITES: [endpoint: Endpoint, words: string, section?: string][] = [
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

/** Puts a recorded request, such as `PATCH /api/admin/news/ID`, into words. */
export function describeWrite(request: string): { words: string; href?: string } {
  for (const [{ method, path }, words, section] of WRITES) {
    const match = RegExp(`^${method} /api${path.replace(':id', '([\\w-]+)')}(\\?|$)`).exec(request);
    if (!match) continue;
    return {
      words: request.includes('scope=following') ? `${words}, and the following ones` : words,
      href: section && `${section}/${match[1]}`,
    };
  }
  return { words: request };
}
