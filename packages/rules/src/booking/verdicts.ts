import { type Booking, type ClassSession, type ErrorCode, errors } from '@fitness/contract';
import {
  BOOKING_LIMIT,
  hasStarted,
  isLive,
  spacesLeft,
  WAITLIST_PLACES,
  windowRefusal,
} from './policy';

// What a request would do. The server acts on these verdicts, and the app words its buttons from them.

/** What the rules need to know of a member. */
export interface Standing {
  /** They hold a membership that is active today. */
  paidUp: boolean;
  /** How many future bookings they hold with status booked. */
  bookedAhead: number;
}

export interface Refused {
  action: 'refuse';
  code: ErrorCode;
  message: string;
}

function refuse(code: ErrorCode, message: string = errors[code][1]): Refused {
  return { action: 'refuse', code, message };
}

const STARTED = 'This class has already started';

export function mayTakeSpace({ paidUp, bookedAhead }: Standing): boolean {
  return paidUp && bookedAhead < BOOKING_LIMIT;
}

/** `keep` returns the booking already held; `take` turns a waitlist entry into a booking. */
export type BookVerdict = Refused | { action: 'keep' | 'take' | 'book' | 'wait' };

/** `held` is the member's live booking of this session, if any. */
export function judgeBook(
  session: ClassSession,
  held: Booking | undefined,
  standing: Standing,
  now: number,
): BookVerdict {
  if (session.status === 'cancelled') return refuse('session_cancelled');
  const free = spacesLeft(session) > 0;
  if (held && !(held.status === 'waitlisted' && free)) return { action: 'keep' };
  const outsideWindow = windowRefusal(session, now);
  if (outsideWindow) return refuse(outsideWindow);
  if (!standing.paidUp) return refuse('membership_required');
  if (!free) {
    return session.waitlistCount < WAITLIST_PLACES ? { action: 'wait' } : refuse('waitlist_full');
  }
  if (!mayTakeSpace(standing)) return refuse('booking_limit');
  return { action: held ? 'take' : 'book' };
}

export type CancelVerdict = Refused | { action: 'keep' | 'cancel' };

/** `leaving` means that the member believes they are on the waitlist. */
export function judgeCancel(
  booking: Booking,
  session: ClassSession,
  leaving: boolean,
  now: number,
): CancelVerdict {
  if (!isLive(booking)) return { action: 'keep' };
  if (hasStarted(session, now)) return refuse('booking_closed', STARTED);
  if (leaving && booking.status !== 'waitlisted') {
    return refuse('booking_changed', 'You now have a space in this class');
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

export type ChangeVerdict = Refused | { action: 'change' };

export function judgeChange(
  { booking, from, to, heldOnTarget }: ChangeRequest,
  standing: Standing,
  now: number,
): ChangeVerdict {
  if (!isLive(booking)) return refuse('booking_changed', 'This booking was cancelled');
  if (hasStarted(from, now)) return refuse('booking_closed', STARTED);
  if (to.id === from.id) return refuse('change_not_allowed', 'That is the same class');
  if (to.classTypeId !== from.classTypeId) {
    return refuse('change_not_allowed', 'A booking can only move to a class of the same type');
  }
  if (to.status === 'cancelled') return refuse('session_cancelled');
  if (heldOnTarget && heldOnTarget.status !== 'waitlisted') {
    return refuse('change_not_allowed', 'You are already booked into that class');
  }
  const outsideWindow = windowRefusal(to, now);
  if (outsideWindow) return refuse(outsideWindow);
  if (!standing.paidUp) return refuse('membership_required');
  if (spacesLeft(to) <= 0) return refuse('session_full');
  if (booking.status === 'waitlisted' && !mayTakeSpace(standing)) return refuse('booking_limit');
  return { action: 'change' };
}
