import type { ClassSession, ErrorCode, OwnBooking } from '@fitness/contract';
import { daysBetween, inDublin, momentLabel } from '@fitness/time';
import { decideBook, decideCancel, decideChange, type Rejection } from './decisions';
import {
  entryReplacing,
  givenUpFor,
  heldOn,
  type Member,
  type Obstacle,
  obstacleFor,
} from './member';
import {
  hasEnded,
  hasStarted,
  isShortNotice,
  overlaps,
  spacesLeft,
  windowErrorCode,
} from './policy';

// The decisions as one member meets them on screen.

/** Whoever is looking at the screen. */
export interface Viewer extends Member {
  /** They have chosen a membership, and it is not yet paid for. */
  awaitingPayment?: boolean;
  /** Their membership's last day, after which a free space passes them by. */
  paidUntil?: string;
}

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

/** "Opens Tue 2 Mar 18:00". The date keeps it from being read as the start of next week's class. */
export function opensLabel({ opensAt }: ClassSession): string {
  return `Opens ${momentLabel(opensAt)}`;
}

const LABELS = {
  book: 'Book',
  wait: 'Join waitlist',
  take: 'Take the space',
  leave: 'Leave waitlist',
  change: 'Change',
  cancel: 'Cancel',
  swap: 'Swap a booking',
  link: 'Move me if a space comes',
  unlink: 'Undo move',
  join: 'Join a membership to book',
  pay: 'See how to pay',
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

export function buttonsFor(...actions: (ClassAction | false)[]): ClassButton[] {
  return actions.flatMap((action) => (action ? { action, label: LABELS[action] } : []));
}

function closedLabel(code: ErrorCode, session: ClassSession, now: number): string {
  if (code === 'booking_not_open') {
    const seconds = Math.ceil((Date.parse(session.opensAt) - now) / 1000);
    return seconds <= 60 ? `Opens in ${seconds} s` : opensLabel(session);
  }
  if (code === 'waitlist_full') return 'Waitlist full';
  if (code === 'session_cancelled') return 'Cancelled';
  if (hasEnded(session, now)) return 'This class is over';
  if (code === 'booking_changed') return 'Checked in';
  return hasStarted(session, now) ? 'This class has started' : 'Booking closed';
}

export function classChoices(session: ClassSession, member: Viewer, now: number): ClassChoices {
  const { bookings } = member;
  const held = heldOn(bookings, session.id);
  const decision = decideBook(member, { session }, now);
  const closed = (code: ErrorCode): ClassChoices => ({
    buttons: [{ label: closedLabel(code, session, now) }],
  });
  const givesUp = givenUpFor(held, bookings, now);
  const obstacle = obstacleFor(member, givesUp, now);
  const isFull = spacesLeft(session) <= 0;
  const canSwap = swapCandidates(session, member, now).length > 0;

  if (held && session.status !== 'cancelled') {
    const leaving = decideCancel(held, session, false, now);
    if (leaving.action === 'refuse') return closed(leaving.code);
    if (held.status !== 'waitlisted') {
      const isLinked = givenUpFor(entryReplacing(held, bookings, now), bookings, now).length > 0;
      return { buttons: buttonsFor(isLinked && 'unlink', 'cancel', 'change') };
    }
    if (decision.action === 'take') return { buttons: buttonsFor('leave', 'take') };
    if (canSwap && !isFull) return { buttons: buttonsFor('leave', 'swap'), obstacle };
    const canLink = canSwap && !windowErrorCode(session, now);
    const link = givesUp.length > 0 ? 'unlink' : canLink && 'link';
    return { buttons: buttonsFor(link, 'leave', !obstacle && 'change'), obstacle };
  }
  if (decision.action === 'wait')
    return { buttons: buttonsFor(canSwap && 'link', 'wait'), obstacle };
  // At the limit Book stays on offer: a booking cancelled elsewhere may have made room.
  if (decision.action !== 'refuse' || decision.code === 'booking_limit') {
    return { buttons: buttonsFor('book'), obstacle };
  }
  if (decision.code !== 'membership_required') return closed(decision.code);
  return { buttons: buttonsFor(member.awaitingPayment ? 'pay' : 'join'), obstacle };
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

/** The same class's other sessions that can be booked now, the nearest in time first. */
export function sessionsWithSpace(
  session: ClassSession,
  sessions: readonly ClassSession[],
  member: Member,
  now: number,
): ClassSession[] {
  const distance = ({ startsAt }: ClassSession): number =>
    Math.abs(Date.parse(startsAt) - Date.parse(session.startsAt));
  return sessions
    .filter(({ id, classTypeId }) => classTypeId === session.classTypeId && id !== session.id)
    .filter((other) => other.status === 'scheduled' && spacesLeft(other) > 0)
    .filter((other) => !windowErrorCode(other, now) && !heldOn(member.bookings, other.id))
    .sort((one, other) => distance(one) - distance(other));
}

/** The same class on the same weekday and at the same time, in the first later week to come. */
export function nextWeeksSession(
  session: ClassSession,
  sessions: readonly ClassSession[],
  now: number,
): ClassSession | undefined {
  const { date, time } = inDublin(session.startsAt);
  return sessions.find((other) => {
    if (other.classTypeId !== session.classTypeId || other.status === 'cancelled') return false;
    const start = inDublin(other.startsAt);
    const days = daysBetween(date, start.date);
    return start.time === time && days > 0 && days % 7 === 0 && !hasStarted(other, now);
  });
}
