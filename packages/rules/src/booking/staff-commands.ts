import {
  type Attendance,
  type Booking,
  type ClassEdit,
  type ClassSession,
  HttpError,
} from '@fitness/contract';
import { momentLabel } from '@fitness/time';
import type { Ledger } from './ledger';
import { endOf, hasStarted, isLive, windowOf } from './policy';
import { offerSpace, promote, promoteMember } from './promotion';

export interface SessionEdit {
  sessionId: string;
  edit: ClassEdit;
}

function assertEditable(session: ClassSession, edit: ClassEdit, now: number): void {
  if (session.status === 'cancelled') {
    throw new HttpError('session_cancelled', 'This class was cancelled, which cannot be undone');
  }
  if (edit.status === 'cancelled' && now >= endOf(session)) {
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
    if (booking.late) ledger.update(booking, { late: false });
    if (!isLive(booking)) continue;
    ledger.setStatus(booking, 'cancelled');
    ledger.events.push({ kind: 'cancelled', userId: booking.userId, session });
  }
}

function move(ledger: Ledger, session: ClassSession, from: string): void {
  Object.assign(session, windowOf(session.startsAt));
  for (const booking of ledger.bookingsOf(session)) {
    ledger.update(booking, { late: false, lateWaived: true });
    if (isLive(booking)) {
      ledger.events.push({ kind: 'moved', userId: booking.userId, session, from });
    }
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
    const changes = edit.status === 'cancelled' ? { status: edit.status } : edit;
    ledger.changedSessions.add(Object.assign(session, changes, { version: session.version + 1 }));
    if (session.status === 'cancelled') cancelSession(ledger, session);
    else if (session.startsAt !== before.startsAt) move(ledger, session, before.startsAt);
  }

  for (const { session, before } of steps) {
    if (session.status === 'cancelled') {
      for (const { userId } of ledger.bookingsOf(session)) promoteMember(ledger, userId);
    } else if (session.capacity > before.capacity) {
      offerSpace(ledger, session);
    } else {
      promote(ledger, session);
    }
  }
}

export function recordAttendance(ledger: Ledger, bookingId: string, mark: Attendance): Booking {
  const booking = ledger.booking(bookingId);
  if (!hasStarted(ledger.session(booking.sessionId), ledger.now)) {
    throw new HttpError('session_not_started');
  }
  if (!isLive(booking) || booking.status === 'waitlisted') {
    throw new HttpError('booking_changed', 'This member had no space in the class');
  }
  ledger.setStatus(booking, mark);
  return booking;
}
