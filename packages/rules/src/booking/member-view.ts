import type { Booking, ClassSession, ErrorCode, OwnBooking } from '@fitness/contract';
import { daysBetween, inDublin, momentLabel, weekdayLabel } from '@fitness/time';
import {
  canTakeSpace,
  decideBook,
  decideCancel,
  decideChange,
  type Eligibility,
  type Rejection,
} from './decisions';
import { countsToLimit, isLive, overlaps } from './policy';

// The decisions as one member meets them on screen.

export interface Member {
  paidUp: boolean;
  bookings: readonly OwnBooking[];
}

/** A visitor is offered what a new member would be, and signs in on the way. */
export const VISITOR: Member = { paidUp: true, bookings: [] };

function eligibilityOf({ paidUp, bookings }: Member, now: number): Eligibility {
  const ahead = bookings.filter((booking) => countsToLimit(booking, booking.session, now));
  return { paidUp, bookedAhead: ahead.length };
}

export function heldOn<Held extends Booking>(
  bookings: readonly Held[],
  sessionId: string,
): Held | undefined {
  return bookings.find((booking) => booking.sessionId === sessionId && isLive(booking));
}

/** The member's spaces in other classes at the same time. */
export function clashesWith(session: ClassSession, bookings: readonly OwnBooking[]): OwnBooking[] {
  return bookings.filter(
    (other) =>
      other.status === 'booked' &&
      other.sessionId !== session.id &&
      overlaps(other.session, session),
  );
}

/** "Opens Tue 18:00", with the date too where the weekday alone would mislead. */
export function opensLabel({ opensAt }: ClassSession, now: number): string {
  const { date, time } = inDublin(opensAt);
  const thisWeek = daysBetween(inDublin(now).date, date) < 7;
  return `Opens ${thisWeek ? `${weekdayLabel(date)} ${time}` : momentLabel(opensAt)}`;
}

const LABELS = {
  book: 'Book',
  wait: 'Join waitlist',
  take: 'Take the space',
  leave: 'Leave waitlist',
  change: 'Change',
  cancel: 'Cancel',
  join: 'Join a membership to book',
};

export type ClassAction = keyof typeof LABELS;

/** With no action, the button is disabled and its label says why. */
export interface ClassButton {
  action?: ClassAction;
  label: string;
}

export interface ClassChoices {
  /** The main one comes last. */
  buttons: ClassButton[];
  /** What keeps this member from a space, now or when one comes free. */
  obstacle?: Extract<ErrorCode, 'booking_limit' | 'membership_required'>;
}

function offer(...actions: ClassAction[]): ClassButton[] {
  return actions.map((action) => ({ action, label: LABELS[action] }));
}

function closedLabel(code: ErrorCode, session: ClassSession, now: number): string {
  if (code === 'booking_not_open') return opensLabel(session, now);
  if (code === 'waitlist_full') return 'Waitlist full';
  return code === 'session_cancelled' ? 'Cancelled' : 'Booking closed';
}

export function classChoices(session: ClassSession, member: Member, now: number): ClassChoices {
  const held = heldOn(member.bookings, session.id);
  const eligibility = eligibilityOf(member, now);
  const decision = decideBook(session, held, eligibility, now);
  const closed = (code: ErrorCode): ClassChoices => ({
    buttons: [{ label: closedLabel(code, session, now) }],
  });
  const lack = eligibility.paidUp ? 'booking_limit' : 'membership_required';
  const obstacle = canTakeSpace(eligibility) ? undefined : lack;

  if (held && session.status !== 'cancelled') {
    const leaving = decideCancel(held, session, false, now);
    if (leaving.action === 'refuse') return closed(leaving.code);
    if (held.status !== 'waitlisted') return { buttons: offer('cancel', 'change') };
    if (decision.action === 'take') return { buttons: offer('leave', 'take') };
    return { buttons: obstacle ? offer('leave') : offer('leave', 'change'), obstacle };
  }
  if (decision.action !== 'refuse') {
    return { buttons: offer(decision.action === 'wait' ? 'wait' : 'book'), obstacle };
  }
  if (decision.code === 'membership_required') return { buttons: offer('join'), obstacle };
  // Book stays on offer: a booking cancelled elsewhere may have made room, and the server knows.
  if (decision.code === 'booking_limit') return { buttons: offer('book'), obstacle };
  return closed(decision.code);
}

export interface ChangeChoices {
  /** The classes that the booking can move to now. */
  targets: ClassSession[];
  /** Set where it is the member, and not the timetable, that rules a class out. */
  obstacle?: Rejection;
}

export function changeChoices(
  booking: OwnBooking,
  sessions: readonly ClassSession[],
  member: Member,
  now: number,
): ChangeChoices {
  const eligibility = eligibilityOf(member, now);
  const choices: ChangeChoices = { targets: [] };
  for (const to of sessions) {
    const heldOnTarget = heldOn(member.bookings, to.id);
    const decision = decideChange(
      { booking, from: booking.session, to, heldOnTarget },
      eligibility,
      now,
    );
    if (decision.action === 'change') choices.targets.push(to);
    else if (decision.code === 'booking_limit' || decision.code === 'membership_required') {
      choices.obstacle = decision;
    }
  }
  return choices;
}
