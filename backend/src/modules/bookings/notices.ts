import type { ClassSession } from '@fitness/contract';
import { BOOKING_LIMIT, endOf, type LedgerEvent } from '@fitness/rules';
import { sentences } from '@fitness/text';
import { inDublin, momentLabel, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { classNameLookup } from '../class-types/queries';
import type { NewNotice } from '../notices/notify';

// The words in which the ledger's events are told.

type Wording = Omit<NewNotice, 'userId'>;
type NameOf = (session: ClassSession) => string;
type EventOf<Kind> = Extract<LedgerEvent, { kind: Kind }>;

const LATE = 'It counts as a late cancellation.';

/** "Spin on Tue 12 Jan 18:00 and Yoga on Wed 13 Jan 07:00" */
function listOf(sessions: ClassSession[], nameOf: NameOf): string {
  return new Intl.ListFormat('en-IE').format(
    sessions.map((session) => `${nameOf(session)} on ${momentLabel(session.startsAt)}`),
  );
}

function reasonsOf(sessions: ClassSession[]): string | false {
  const reasons = [...new Set(sessions.flatMap(({ cancelReason }) => cancelReason ?? []))];
  return reasons.length > 0 && `Reason: ${reasons.join('; ')}`;
}

function editWording({ session, before }: EventOf<'class-edited'>, name: string): Wording {
  const when = momentLabel(session.startsAt);
  const changes = [
    session.room !== before.room && {
      title: 'New room',
      text: `It is now in ${session.room}, not ${before.room}.`,
    },
    session.instructorName !== before.instructorName && {
      title: 'New instructor',
      text: `It is now with ${session.instructorName}, not ${before.instructorName}.`,
    },
    session.durationMin !== before.durationMin && {
      title: 'New length',
      text: `It now lasts ${session.durationMin} minutes, not ${before.durationMin}.`,
    },
  ].filter((change) => change !== false);
  const details = changes.map(({ text }) => text);

  if (session.startsAt === before.startsAt) {
    const title = `${changes.length === 1 ? changes[0]?.title : 'Changes'}: ${name}`;
    return { kind: 'class-changed', title, body: sentences(`${when}.`, ...details) };
  }
  return {
    kind: 'class-moved',
    title: `New time: ${name}`,
    body: sentences(
      `Now ${when}, not ${momentLabel(before.startsAt)}.`,
      ...details,
      'You keep your place, and cancelling will not count as late.',
    ),
    expiresAt: toInstant(Math.max(Date.parse(before.startsAt), endOf(session))),
  };
}

function wordingOf(event: LedgerEvent, nameOf: NameOf): Wording {
  const { session } = event;
  const name = nameOf(session);
  const when = momentLabel(session.startsAt);
  switch (event.kind) {
    case 'promoted': {
      const { gaveUp, clash } = event;
      const swapped = gaveUp.length > 0;
      return {
        kind: swapped ? 'swapped' : 'promoted',
        title: `${swapped ? 'You’ve moved to' : 'You’re in:'} ${name}`,
        body: sentences(
          `A space came free, and you’re booked for ${when}.`,
          swapped && `As you asked, your ${listOf(gaveUp, nameOf)} is cancelled.`,
          clash && `It clashes with your ${nameOf(clash)} at ${inDublin(clash.startsAt).time}.`,
        ),
      };
    }
    case 'passed-over':
      return {
        kind: 'passed-over',
        title: `Passed over: ${name}`,
        body: sentences(
          `A space came free for ${when}, but`,
          event.obstacle === 'booking_limit'
            ? `you already hold ${BOOKING_LIMIT} bookings. You keep your place on the waitlist, and can swap one of them for this class.`
            : 'you have no active membership. You keep your place on the waitlist, and can be booked in once you have one.',
        ),
        expiresAt: session.closesAt,
      };
    case 'space-free':
      return {
        kind: 'space-free',
        title: `A space is free: ${name}`,
        body: `${when}. It goes to whoever books first, until ${inDublin(session.closesAt).time}.`,
        expiresAt: session.closesAt,
      };
    case 'class-cancelled':
      return {
        kind: 'class-cancelled',
        title: `Cancelled: ${name}`,
        body: sentences(`${when} will not go ahead.`, reasonsOf([session])),
      };
    case 'class-edited':
      return editWording(event, name);
    case 'desk-booked': {
      const moved = event.gaveUp.length > 0;
      return {
        kind: 'desk-booked',
        title: `${moved ? 'You’ve moved to' : 'You’re booked:'} ${name}`,
        body: sentences(
          `The front desk booked you in for ${when}.`,
          moved && `That replaces your ${listOf(event.gaveUp, nameOf)}.`,
          event.late && LATE,
        ),
      };
    }
    case 'desk-waitlisted':
      return {
        kind: 'desk-waitlisted',
        title: `On the waitlist: ${name}`,
        body: sentences(
          `The front desk has you at number ${event.position} for ${when}.`,
          event.replacing && `A space would replace your ${listOf([event.replacing], nameOf)}.`,
        ),
      };
    case 'desk-cancelled':
      return {
        kind: 'desk-cancelled',
        title: `${event.wasWaiting ? 'Off the waitlist' : 'Booking cancelled'}: ${name}`,
        body: event.wasWaiting
          ? `The front desk took you off the waitlist for ${when}.`
          : sentences(`The front desk cancelled your booking for ${when}.`, event.late && LATE),
      };
    case 'desk-released':
      return {
        kind: 'desk-cancelled',
        title: `Space given away: ${name}`,
        body: `You were marked as a no-show for ${when}, so your space went to another member.`,
      };
  }
}

function manyCancelled(sessions: ClassSession[], nameOf: NameOf): Wording {
  const inOrder = sessions.toSorted((a, b) => a.startsAt.localeCompare(b.startsAt));
  return {
    kind: 'class-cancelled',
    title: `${sessions.length} of your classes are cancelled`,
    body: sentences(`${listOf(inOrder, nameOf)} will not go ahead.`, reasonsOf(inOrder)),
    path: '/bookings',
    expiresAt: toInstant(Math.max(...sessions.map(endOf))),
  };
}

function sessionsNamedIn(event: LedgerEvent): ClassSession[] {
  return [
    event.session,
    ...('gaveUp' in event ? event.gaveUp : []),
    ...('clash' in event && event.clash ? [event.clash] : []),
    ...('replacing' in event && event.replacing ? [event.replacing] : []),
  ];
}

/** A notice for each event, but one for all of a member's classes that are cancelled together. */
export async function noticesFor(db: Reader, events: LedgerEvent[]): Promise<NewNotice[]> {
  const nameOf = await classNameLookup(db, events.flatMap(sessionsNamedIn));
  const cancelled = new Map<string, ClassSession[]>();
  for (const { kind, userId, session } of events) {
    if (kind !== 'class-cancelled') continue;
    cancelled.set(userId, [...(cancelled.get(userId) ?? []), session]);
  }

  return events.flatMap((event) => {
    const { userId, session } = event;
    const together = (event.kind === 'class-cancelled' && cancelled.get(userId)) || [];
    if (together.length > 1) {
      return session === together[0] ? { userId, ...manyCancelled(together, nameOf) } : [];
    }
    const expiresAt = toInstant(endOf(session));
    return { userId, sessionId: session.id, expiresAt, ...wordingOf(event, nameOf) };
  });
}
