import type { ClassSession, ErrorCode, OwnBooking } from '@fitness/contract';
import { momentLabel } from '@fitness/time';
import { decideBook, decideCancel, decideChange, type Rejection } from './decisions';
import { givenUpFor, heldOn, type Member, type Obstacle, obstacleFor } from './member';
import { isShortNotice, overlaps, spacesLeft } from './policy';

// The decisions as one member meets them on screen.

/** A visitor is offered what a new member would be, and signs in on the way. */
export const VISITOR: Member = { paidUp: true, bookings: [] };

/** The member's spaces in other classes at the same time. */
export function clashesWith(session: ClassSession, bookings: readonly OwnBooking[]): OwnBooking[] {
  return bookings.filter(
    (other) =>
      other.status === 'booked' &&
      other.sessionId !== session.id &&
      overlaps(other.session, session),
  );
}

const COUNTDOWN_SECONDS = 60;

/** "Opens Tue 2 Mar 18:00", and in the last minute "Opens in 42 s". */
export function opensLabel({ opensAt }: ClassSession, now: number): string {
  const seconds = Math.ceil((Date.parse(opensAt) - now) / 1000);
  return seconds <= COUNTDOWN_SECONDS ? `Opens in ${seconds} s` : `Opens ${momentLabel(opensAt)}`;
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
  obstacle?: Obstacle;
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
  const decision = decideBook(member, { session }, now);
  const closed = (code: ErrorCode): ClassChoices => ({
    buttons: [{ label: closedLabel(code, session, now) }],
  });
  const obstacle = obstacleFor(member, givenUpFor(held, member.bookings, now), now);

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

/**
 * The bookings that the member can give up for this class: at once if it has a space, and otherwise
 * when one comes. One inside its own two hours is never given up by a promotion, so it cannot wait.
 */
export function swapCandidates(session: ClassSession, member: Member, now: number): OwnBooking[] {
  const waits = spacesLeft(session) <= 0;
  return member.bookings.filter((booking) => {
    if (waits && isShortNotice(booking.session, now)) return false;
    const decision = decideBook(member, { session, replacing: booking.id }, now);
    return decision.action !== 'refuse' && decision.givesUp.length > 0;
  });
}

export interface ChangeChoices {
  /** The classes that the booking can move to now. */
  targets: ClassSession[];
  /** The full classes that the member can wait for while they keep the booking. */
  full: ClassSession[];
  /** Set where it is the member, and not the timetable, that rules a class out. */
  obstacle?: Rejection;
}

export function changeChoices(
  booking: OwnBooking,
  sessions: readonly ClassSession[],
  member: Member,
  now: number,
): ChangeChoices {
  const choices: ChangeChoices = { targets: [], full: [] };
  for (const to of sessions) {
    const decision = decideChange(member, { booking, to }, now);
    if (decision.action === 'change') choices.targets.push(to);
    else if (decision.code === 'booking_limit' || decision.code === 'membership_required') {
      choices.obstacle = decision;
    } else if (decision.code === 'session_full') {
      const canWait = swapCandidates(to, member, now).some(({ id }) => id === booking.id);
      if (canWait) choices.full.push(to);
    }
  }
  return choices;
}
