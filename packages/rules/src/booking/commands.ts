import type { Booking, BookingOutcome, ClassSession, OwnBooking } from '@fitness/contract';
import { decideBook, decideCancel, decideChange, orThrow } from './decisions';
import type { Ledger } from './ledger';
import { entryReplacing } from './member';
import { cancelsLate, hasStarted, holdsSpace, isLive } from './policy';
import { offerSpace, promote, promoteMember } from './promotion';

// Book, cancel and change, as a member or the desk asks for them.

export type MemberCommand = { userId: string } & (
  | { kind: 'book'; sessionId: string; replacing?: string | null }
  | { kind: 'cancel'; bookingId: string; leaving: boolean }
  | { kind: 'change'; bookingId: string; sessionId: string }
);

/** Cancels live bookings. `late` is the desk's word on it; without that, the clock decides. */
function cancelAll(ledger: Ledger, bookings: Booking[], late?: boolean): ClassSession[] {
  return bookings.flatMap(({ id }) => {
    const booking = ledger.booking(id);
    const session = ledger.session(booking.sessionId);
    const freesSpace = holdsSpace(booking);
    ledger.update(booking, {
      late: freesSpace && (late ?? cancelsLate(booking, session, ledger.now)),
    });
    ledger.setStatus(booking, 'cancelled');
    return freesSpace ? session : [];
  });
}

function handOn(ledger: Ledger, userId: string, freed: ClassSession[]): void {
  for (const session of freed) offerSpace(ledger, session);
  if (freed.length > 0) promoteMember(ledger, userId);
}

export function cancel(ledger: Ledger, booking: Booking, late?: boolean): void {
  handOn(ledger, booking.userId, cancelAll(ledger, [booking], late));
}

function entryNaming(ledger: Ledger, booking: Booking): Booking | undefined {
  const entry = entryReplacing(booking, ledger.member(booking.userId).bookings, ledger.now);
  return entry && ledger.booking(entry.id);
}

/** One entry at most names a booking: the latest. */
function link(ledger: Ledger, entry: Booking, named: Booking | null): void {
  const earlier = named && entryNaming(ledger, named);
  if (earlier) ledger.update(earlier, { replacing: null });
  ledger.update(entry, { replacing: named?.id ?? null });
}

/** Gives the member a free space, cancels what they give up for it, and hands those spaces on. */
export function takeSpace(
  ledger: Ledger,
  userId: string,
  session: ClassSession,
  givesUp: OwnBooking[],
  late?: boolean,
): Booking {
  const freed = cancelAll(ledger, givesUp, late);
  const held = ledger.held(userId, session);
  if (held) ledger.setStatus(held, 'booked');
  const booking = held ?? ledger.add(userId, session, 'booked');
  for (const old of givesUp) {
    const entry = entryNaming(ledger, old);
    if (entry) link(ledger, entry, booking);
  }
  handOn(ledger, userId, freed);
  return booking;
}

/** The member's place on the waitlist, new or not, with its link as `replacing` says. */
export function wait(
  ledger: Ledger,
  userId: string,
  session: ClassSession,
  replacing: string | null | undefined,
): Booking {
  const entry = ledger.held(userId, session) ?? ledger.add(userId, session, 'waitlisted');
  if (entry.status === 'waitlisted' && replacing !== undefined && replacing !== entry.replacing) {
    link(ledger, entry, replacing === null ? null : ledger.booking(replacing));
  }
  return entry;
}

function run(ledger: Ledger, command: MemberCommand): Booking {
  const { userId } = command;
  const { now } = ledger;
  if (command.kind === 'book') {
    const { replacing } = command;
    const session = ledger.session(command.sessionId);
    promote(ledger, session);
    const decision = orThrow(decideBook(ledger.member(userId), { session, replacing }, now));
    return decision.action === 'keep' || decision.action === 'wait'
      ? wait(ledger, userId, session, replacing)
      : takeSpace(ledger, userId, session, decision.givesUp);
  }

  const booking = ledger.booking(command.bookingId, userId);
  if (command.kind === 'cancel') {
    const session = ledger.session(booking.sessionId);
    const { action } = orThrow(decideCancel(booking, session, command.leaving, now));
    if (action === 'cancel') cancel(ledger, booking);
    return booking;
  }

  const to = ledger.session(command.sessionId);
  promote(ledger, to);
  const request = { booking: ledger.withSession(booking), to };
  const { givesUp } = orThrow(decideChange(ledger.member(userId), request, now));
  return takeSpace(ledger, userId, to, givesUp);
}

/** Carries out a member's command, or throws an `HttpError` before any of it is done. */
export function applyCommand(ledger: Ledger, command: MemberCommand): BookingOutcome {
  return ledger.outcomeOf(() => run(ledger, command));
}

/** For an account that is being deleted: gives up every future booking and waitlist entry. */
export function withdrawMember(ledger: Ledger, userId: string): void {
  const future = ledger
    .member(userId)
    .bookings.filter((booking) => isLive(booking) && !hasStarted(booking.session, ledger.now));
  handOn(ledger, userId, cancelAll(ledger, future));
}
