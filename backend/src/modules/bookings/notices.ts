import type { ClassSession } from '@fitness/contract';
import { endOf, type LedgerEvent } from '@fitness/rules';
import { inDublin, momentLabel, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { classNameLookup } from '../class-types/queries';
import type { Push } from '../push/outbox';

type Wording = Pick<Push, 'title' | 'body' | 'expiresAt'>;

function wordingOf(event: LedgerEvent, nameOf: (session: ClassSession) => string): Wording {
  const { session } = event;
  const name = nameOf(session);
  const when = momentLabel(session.startsAt);
  const end = toInstant(endOf(session));
  switch (event.kind) {
    case 'promoted': {
      const clash = event.clash
        ? ` It clashes with your ${nameOf(event.clash)} at ${inDublin(event.clash.startsAt).time}.`
        : '';
      return {
        title: `You’re in: ${name}`,
        body: `A space came free, and you’re booked for ${when}.${clash}`,
        expiresAt: end,
      };
    }
    case 'space-free':
      return {
        title: `A space is free: ${name}`,
        body: `${when}. It goes to whoever books first, until ${inDublin(session.closesAt).time}.`,
        expiresAt: session.closesAt,
      };
    case 'cancelled':
      return { title: `Cancelled: ${name}`, body: `${when} will not go ahead.`, expiresAt: end };
    case 'moved':
      return {
        title: `New time: ${name}`,
        body: `Now ${when}, not ${momentLabel(event.from)}. You keep your place, and cancelling will not count as late.`,
        expiresAt: toInstant(Math.max(Date.parse(event.from), endOf(session))),
      };
  }
}

/** These concern the member's own booking, so they ignore topics. */
export async function pushesFor(db: Reader, events: LedgerEvent[]): Promise<Push[]> {
  const nameOf = await classNameLookup(
    db,
    events.flatMap((event) =>
      event.kind === 'promoted' && event.clash ? [event.session, event.clash] : event.session,
    ),
  );
  return events.map((event) => ({
    userId: event.userId,
    path: `/class/${event.session.id}`,
    ...wordingOf(event, nameOf),
  }));
}
