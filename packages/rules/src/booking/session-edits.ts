import { type ClassEdit, type ClassSession, HttpError } from '@fitness/contract';
import { momentLabel } from '@fitness/time';
import type { Ledger } from './ledger';
import { hasEnded, hasStarted, isLive, windowOf } from './policy';
import { offerSpace, promote, promoteMember } from './promotion';

export interface SessionEdit {
  sessionId: string;
  edit: ClassEdit;
}

function assertEditable(session: ClassSession, edit: ClassEdit, now: number): void {
  if (session.status === 'cancelled') {
    throw new HttpError('session_cancelled', 'This class was cancelled, which cannot be undone');
  }
  if (edit.status === 'cancelled' && hasEnded(session, now)) {
    throw new HttpError('session_started', 'This class is over, so it cannot be cancelled');
  }
  if (edit.startsAt && edit.startsAt !== session.startsAt && hasStarted(session, now)) {
    throw new HttpError('session_started', 'This class has started, so it cannot be moved');
  }
  if (edit.capacity !== undefined && edit.capacity < session.bookedCount) {
    const problem = `${session.bookedCount} members are booked for ${momentLabel(session.startsAt)}, so the capacity cannot be ${edit.capacity}`;
    throw new HttpError('capacity_below_booked', problem, { capacity: problem });
  }
}

function cancelSession(ledger: Ledger, session: ClassSession): void {
  for (const booking of ledger.bookingsOf(session)) {
    const { status, userId } = booking;
    if (booking.late) ledger.update(booking, { late: false });
    if (status === 'cancelled') continue;
    ledger.update(booking, { cancelledFrom: status });
    ledger.setStatus(booking, 'cancelled');
    ledger.tell({ kind: 'class-cancelled', userId, session });
  }
}

/** The fields whose change is told to those booked and waiting. */
const TOLD = ['startsAt', 'room', 'instructorName', 'durationMin'] as const;

function changeSession(ledger: Ledger, session: ClassSession, before: ClassSession): void {
  if (session.startsAt !== before.startsAt) {
    Object.assign(session, windowOf(session.startsAt));
    for (const booking of ledger.bookingsOf(session)) {
      ledger.update(booking, { late: false, lateWaived: true });
    }
  }
  // Correcting the record of a class that is over is no news.
  if (hasEnded(before, ledger.now)) return;
  if (TOLD.every((field) => session[field] === before[field])) return;
  for (const { userId } of ledger.bookingsOf(session).filter(isLive)) {
    ledger.tell({ kind: 'class-edited', userId, session, before });
  }
}

/** Edits all of the classes or none. Promotions wait until each class is in its final state. */
export function editSessions(ledger: Ledger, edits: SessionEdit[]): void {
  const steps = edits
    .map(({ sessionId, edit }) => {
      const session = ledger.session(sessionId);
      return { session, edit, before: { ...session } };
    })
    .filter(({ session, edit }) => session.status !== 'cancelled' || edit.status !== 'cancelled');
  for (const { session, edit } of steps) assertEditable(session, edit, ledger.now);

  for (const { session, edit, before } of steps) {
    // Telling members of a new time for a cancelled class would only confuse them.
    const { cancelReason = null, ...details } = edit;
    const changes = edit.status === 'cancelled' ? { status: edit.status, cancelReason } : details;
    ledger.changedSessions.add(Object.assign(session, changes, { version: session.version + 1 }));
    if (session.status === 'cancelled') cancelSession(ledger, session);
    else changeSession(ledger, session, before);
  }

  for (const { session, before } of steps) {
    if (session.capacity > before.capacity) offerSpace(ledger, session);
    else promote(ledger, session);
    // A cancellation takes a member below the limit, and a later start can revive a swap's link.
    if (session.status === 'cancelled' || session.startsAt !== before.startsAt) {
      for (const { userId } of ledger.bookingsOf(session)) promoteMember(ledger, userId);
    }
  }
}
