import { type Booking, type ClassSession, type ErrorCode, errors } from '@fitness/contract';
import {
  BOOKING_LIMIT,
  hasStarted,
  isLive,
  spacesLeft,
  WAITLIST_PLACES,
  windowErrorCode,
} from './policy';

// What a request would do. The server acts on these decisions, and the app words its buttons from them.

/** What the rules need to know of a member. */
export interface Eligibility {
  /** They hold a membership that is active today. */
  paidUp: boolean;
  /** How many future bookings they hold with status booked. */
  bookedAhead: number;
}

export interface Rejection {
  action: 'refuse';
  code: ErrorCode;
  message: string;
}

function reject(code: ErrorCode, message: string = errors[code][1]): Rejection {
  return { action: 'refuse', code, message };
}

const STARTED = 'This class has already started';

export function canTakeSpace({ paidUp, bookedAhead }: Eligibility): boolean {
  return paidUp && bookedAhead < BOOKING_LIMIT;
}

/** `keep` returns the booking already held; `take` turns a waitlist entry into a booking. */
export type BookDecision = Rejection | { action: 'keep' | 'take' | 'book' | 'wait' };

/** `held` is the member's live booking of this session, if any. */
export function decideBook(
  session: ClassSession,
  held: Booking | undefined,
  eligibility: Eligibility,
  now: number,
): BookDecision {
  if (session.status === 'cancelled') return reject('session_cancelled');
  const free = spacesLeft(session) > 0;
  if (held && !(held.status === 'waitlisted' && free)) return { action: 'keep' };
  const outsideWindow = windowErrorCode(session, now);
  if (outsideWindow) return reject(outsideWindow);
  if (!eligibility.paidUp) return reject('membership_required');
  if (!free) {
    return session.waitlistCount < WAITLIST_PLACES ? { action: 'wait' } : reject('waitlist_full');
  }
  if (!canTakeSpace(eligibility)) return reject('booking_limit');
  return { action: held ? 'take' : 'book' };
}

export type CancelDecision = Rejection | { action: 'keep' | 'cancel' };

/** `leaving` means that the member believes they are on the waitlist. */
export function decideCancel(
  booking: Booking,
  session: ClassSession,
  leaving: boolean,
  now: number,
): CancelDecision {
  if (!isLive(booking)) return { action: 'keep' };
  if (hasStarted(session, now)) return reject('booking_closed', STARTED);
  if (leaving && booking.status !== 'waitlisted') {
    return reject('booking_changed', 'You now have a space in this class');
  }
  return { action: 'cancel' };
}

export interface ChangeRequest {
  booking: Booking;
  from: ClassSession;
  to: ClassSession;
  /** The member's live booking of the target, if any. */
  heldOnTarget: Booking | undefined;
}

export type ChangeDecision = Rejection | { action: 'change' };

export function decideChange(
  { booking, from, to, heldOnTarget }: ChangeRequest,
  eligibility: Eligibility,
  now: number,
): ChangeDecision {
  if (!isLive(booking)) return reject('booking_changed', 'This booking was cancelled');
  if (hasStarted(from, now)) return reject('booking_closed', STARTED);
  if (to.id === from.id) return reject('change_not_allowed', 'That is the same class');
  if (to.classTypeId !== from.classTypeId) {
    return reject('change_not_allowed', 'A booking can only move to a class of the same type');
  }
  if (to.status === 'cancelled') return reject('session_cancelled');
  if (heldOnTarget && heldOnTarget.status !== 'waitlisted') {
    return reject('change_not_allowed', 'You are already booked into that class');
  }
  const outsideWindow = windowErrorCode(to, now);
  if (outsideWindow) return reject(outsideWindow);
  if (!eligibility.paidUp) return reject('membership_required');
  if (spacesLeft(to) <= 0) return reject('session_full');
  if (booking.status === 'waitlisted' && !canTakeSpace(eligibility)) return reject('booking_limit');
  return { action: 'change' };
}
