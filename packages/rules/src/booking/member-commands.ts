import { type Booking, type BookingOutcome, type ClassSession, HttpError } from '@fitness/contract';
import { decideBook, decideCancel, decideChange, type Rejection } from './decisions';
import type { Ledger } from './ledger';
import { cancelsLate, hasStarted } from './policy';
import { offerSpace, promote, promoteMember } from './promotion';

export type MemberCommand = { userId: string } & (
  | { kind: 'book'; sessionId: string }
  | { kind: 'cancel'; bookingId: string; leaving: boolean }
  | { kind: 'change'; bookingId: string; sessionId: string }
);

function orThrow<Decision extends { action: string }>(decision: Decision | Rejection): Decision {
  if ('code' in decision) throw new HttpError(decision.code, decision.message);
  return decision;
}

/** Copies, since later commands go on changing the ledger's rows. */
export function outcomeOf(booking: Booking, sessions: ClassSession[]): BookingOutcome {
  return { booking: { ...booking }, sessions: [...new Set(sessions)].map((each) => ({ ...each })) };
}

function takeSpace(ledger: Ledger, userId: string, session: ClassSession): Booking {
  const entry = ledger.held(userId, session);
  if (!entry) return ledger.add(userId, session, 'booked');
  ledger.setStatus(entry, 'booked');
  return entry;
}

/** Cancels a live booking and hands on its space, if it held one. */
function cancelAndOffer(ledger: Ledger, booking: Booking): void {
  const session = ledger.session(booking.sessionId);
  const heldSpace = booking.status === 'booked';
  ledger.update(booking, { late: cancelsLate(booking, session, ledger.now) });
  ledger.setStatus(booking, 'cancelled');
  if (heldSpace) offerSpace(ledger, session);
}

function book(ledger: Ledger, userId: string, sessionId: string): BookingOutcome {
  const session = ledger.session(sessionId);
  promote(ledger, session);
  const held = ledger.held(userId, session);
  const { action } = orThrow(decideBook(session, held, ledger.eligibility(userId), ledger.now));
  if (held && action === 'keep') return outcomeOf(held, [session]);
  const booking =
    action === 'wait'
      ? ledger.add(userId, session, 'waitlisted')
      : takeSpace(ledger, userId, session);
  return outcomeOf(booking, [session]);
}

function cancel(ledger: Ledger, booking: Booking, leaving: boolean): BookingOutcome {
  const session = ledger.session(booking.sessionId);
  const { action } = orThrow(decideCancel(booking, session, leaving, ledger.now));
  if (action === 'keep') return outcomeOf(booking, [session]);
  cancelAndOffer(ledger, booking);
  return outcomeOf(booking, [session, ...promoteMember(ledger, booking.userId)]);
}

function change(ledger: Ledger, booking: Booking, sessionId: string): BookingOutcome {
  const { userId } = booking;
  const from = ledger.session(booking.sessionId);
  const to = ledger.session(sessionId);
  promote(ledger, to);
  const request = { booking, from, to, heldOnTarget: ledger.held(userId, to) };
  orThrow(decideChange(request, ledger.eligibility(userId), ledger.now));
  cancelAndOffer(ledger, booking);
  return outcomeOf(takeSpace(ledger, userId, to), [to, from]);
}

/** Carries out a member's command, or throws an `HttpError` before any of it is done. */
export function applyCommand(ledger: Ledger, command: MemberCommand): BookingOutcome {
  if (command.kind === 'book') return book(ledger, command.userId, command.sessionId);
  const booking = ledger.booking(command.bookingId, command.userId);
  return command.kind === 'cancel'
    ? cancel(ledger, booking, command.leaving)
    : change(ledger, booking, command.sessionId);
}

/** For an account that is being deleted: gives up every future booking and waitlist entry. */
export function withdrawMember(ledger: Ledger, userId: string): void {
  for (const booking of ledger.heldBy(userId)) {
    if (!hasStarted(ledger.session(booking.sessionId), ledger.now)) cancelAndOffer(ledger, booking);
  }
}
