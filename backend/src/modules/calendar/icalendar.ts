import type { ClassSession } from '@fitness/contract';
import { endOf } from '@fitness/rules';
import { HOUR } from '@fitness/time';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Reader } from '../../db/tables';
import { loadCentre } from '../centre/queries';
import { classNameLookup } from '../class-types/queries';

interface CalendarOptions {
  publicUrl: string;
  now: number;
  /** A feed has a name of its own, and asks to be read again each hour. */
  feed?: boolean;
}

/** The classes as an iCalendar document. Times are in UTC, so no clock change can shift them. */
export async function calendarOf(
  db: Reader,
  sessions: ClassSession[],
  { publicUrl, now, feed }: CalendarOptions,
): Promise<string> {
  const centre = await loadCentre(db);
  const nameOf = await classNameLookup(db, sessions);
  const calendar = ical({
    prodId: { company: 'fitness-booking', product: 'classes' },
    ...(feed && { name: `${centre?.name ?? 'Sports centre'} classes`, ttl: HOUR / 1000 }),
  });
  for (const session of sessions) {
    const url = `${publicUrl}/class/${session.id}`;
    calendar.createEvent({
      // A calendar updates its copy when the same id comes with a higher sequence.
      id: `${session.id}@fitness-booking`,
      sequence: session.version,
      stamp: new Date(now),
      start: new Date(session.startsAt),
      end: new Date(endOf(session)),
      summary: nameOf(session),
      location: [session.room, centre?.name, centre?.address].filter(Boolean).join(', '),
      description: `With ${session.instructorName}. Change or cancel: ${url}`,
      url,
      status:
        session.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    });
  }
  return calendar.toString();
}
