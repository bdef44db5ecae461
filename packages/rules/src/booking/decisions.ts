import {
  type Booking,
  type ClassSession,
  type ErrorCode,
  errors,
  HttpError,
  type OwnBooking,
} from '@fitness/contract';
import { givenUpFor, heldOn, type Member, obstacleFor } from './member';
import {
  countsToLimit,
  hasEnded,
  hasStarted,
  isLive,
  spacesLeft,
  WAITLIST_PLACES,
  windowErrorCode,
} from './policy';

// What a request would do. The server acts on these decisions, and the app words its buttons from them.

/** The desk may act for a member until the class ends, whatever the booking window. */
export type Actor = 'member' | 'desk';

export interface Rejection {
  action: 'refuse';
  code: ErrorCode;
  message: string;
}

function reject(code: ErrorCode, message: string = errors[code][1]): Rejection {
  return { action: 'refuse', code, message };
}

export function orThrow<Decision extends { action: string }>(
  decision: Decision | Rejection,
): Decision {
  if ('code' in decision) throw new HttpError(decision.code, decision.message);
  return decision;
}

const OVER = 'This class is over';

function rejectJoining(session: ClassSession, actor: Actor, now: number): Rejection | undefined {
  if (actor === 'desk') return hasEnded(session, now) ? reject('booking_closed', OVER) : undefined;
  const code = windowErrorCode(session, now);
  return code && reject(code);
}

function rejectLeaving(
  booking: Booking,
  session: ClassSession,
  actor: Actor,
  now: number,
): Rejection | undefined {
  if (hasEnded(session, now)) return reject('booking_closed', OVER);
  if (actor === 'desk') {
    return booking.released
      ? reject('booking_changed', 'This no-show’s space went to another member')
      : undefined;
  }
  if (hasStarted(session, now)) return reject('booking_closed', 'This class has already started');
  return booking.status === 'attended'
    ? reject('booking_changed', 'You are already checked in')
    : undefined;
}

/** A space in a class that has started is no future booking, so the limit does not apply to it. */
function exceedsLimit(
  member: Member,
  session: ClassSession,
  givesUp: OwnBooking[],
  now: number,
): boolean {
  return !hasStarted(session, now) && obstacleFor(member, givesUp, now) === 'booking_limit';
}

export interface BookRequest {
  session: ClassSession;
  /** The id of a booking to give up for this class. Null ends a waitlist entry's link. */
  replacing?: string | null;
  actor?: Actor;
}

/**
 * `keep` returns the booking or waitlist entry already held, and `take` turns that entry into a
 * booking. `givesUp` is cancelled at once by `book` and `take`, and otherwise when a space comes.
 */
export type BookDecision =
  Rejection | { action: 'keep' | 'take' | 'book' | 'wait'; givesUp: OwnBooking[] };

export function decideBook(
  member: Member,
  { session, replacing, actor = 'member' }: BookRequest,
  now: number,
): BookDecision {
  if (session.status === 'cancelled') return reject('session_cancelled');
  const held = heldOn(member.bookings, session.id);
  const waiting = held?.status === 'waitlisted';
  // The desk can let a released no-show back in.
  const readmitting = held?.released && actor === 'desk';
  if (held && !waiting && !readmitting) return { action: 'keep', givesUp: [] };

  let givesUp = replacing === undefined ? givenUpFor(held, member.bookings, now) : [];
  if (replacing) {
    const named = member.bookings.find(({ id }) => id === replacing);
    if (!named) return reject('not_found', 'Booking not found');
    if (!countsToLimit(named, named.session, now)) {
      return reject('booking_changed', 'The booking to give up is no longer an upcoming one');
    }
    givesUp = [named];
  }

  const free = spacesLeft(session) > 0;
  if (waiting && !free) return { action: 'keep', givesUp };
  const rejection = rejectJoining(session, actor, now);
  if (rejection) return rejection;
  if (!member.paidUp) return reject('membership_required');
  if (!free) {
    if (readmitting) return reject('session_full');
    if (session.waitlistCount >= WAITLIST_PLACES) return reject('waitlist_full');
    return { action: 'wait', givesUp };
  }
  if (exceedsLimit(member, session, givesUp, now)) return reject('booking_limit');
  return { action: held ? 'take' : 'book', givesUp };
}

export type CancelDecision = Rejection | { action: 'keep' | 'cancel' };

/** `leaving` means that the member believes they are on the waitlist. */
export function decideCancel(
  booking: Booking,
  session: ClassSession,
  leaving: boolean,
  now: number,
  actor: Actor = 'member',
): CancelDecision {
  if (!isLive(booking)) return { action: 'keep' };
  const rejection = rejectLeaving(booking, session, actor, now);
  if (rejection) return rejection;
  if (leaving && booking.status !== 'waitlisted') {
    const who = actor === 'desk' ? 'This member now has' : 'You now have';
    return reject('booking_changed', `${who} a space in this class`);
  }
  return { action: 'cancel' };
}

export interface ChangeRequest {
  booking: OwnBooking;
  to: ClassSession;
  actor?: Actor;
}

/** `givesUp` is the booking that moves, then any that the waitlist entries involved name. */
export type ChangeDecision = Rejection | { action: 'change'; givesUp: OwnBooking[] };

export function decideChange(
  member: Member,
  { booking, to, actor = 'member' }: ChangeRequest,
  now: number,
): ChangeDecision {
  const from = booking.session;
  if (!isLive(booking)) return reject('booking_changed', 'This booking was cancelled');
  const cannotLeave = rejectLeaving(booking, from, actor, now);
  if (cannotLeave) return cannotLeave;
  if (to.id === from.id) return reject('change_not_allowed', 'That is the same class');
  if (to.classTypeId !== from.classTypeId) {
    return reject('change_not_allowed', 'A booking can only move to a class of the same type');
  }
  if (to.status === 'cancelled') return reject('session_cancelled');
  const heldOnTarget = heldOn(member.bookings, to.id);
  if (heldOnTarget && heldOnTarget.status !== 'waitlisted') {
    const who = actor === 'desk' ? 'This member is' : 'You are';
    return reject('change_not_allowed', `${who} already booked into that class`);
  }
  const cannotJoin = rejectJoining(to, actor, now);
  if (cannotJoin) return cannotJoin;
  if (!member.paidUp) return reject('membership_required');
  if (spacesLeft(to) <= 0) return reject('session_full');

  const named = [booking, heldOnTarget].flatMap((entry) => givenUpFor(entry, member.bookings, now));
  const givesUp = [booking, ...named.filter(({ id }) => id !== booking.id)];
  if (exceedsLimit(member, to, givesUp, now)) return reject('booking_limit');
  return { action: 'change', givesUp };
}
