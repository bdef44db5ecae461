import {
  type Attendance,
  type Booking,
  type BookingOutcome,
  type ClassSession,
  HttpError,
  type OwnBooking,
} from '@fitness/contract';
import { cancel, takeSpace, wait } from './commands';
import { decideBook, decideCancel, decideChange, orThrow } from './decisions';
import type { Ledger } from './ledger';
import { obstacleFor, swapOf } from './member';
import { attendanceOpensAt, hasStarted, holdsSpace, spacesLeft } from './policy';
import { promote, promoteMember } from './promotion';

// What the front desk does for a member. Each command tells the member.

interface DeskBook {
  kind: 'book';
  userId: string;
  sessionId: string;
  replacing?: string | null;
  /** Which no-show's space to give, where the class is full. The default is the first. */
  releasing?: string;
}

/** `late` says whether what is given up counts as a late cancellation. The default is no. */
export type DeskCommand = { late?: boolean } & (
  | DeskBook
  | { kind: 'cancel'; bookingId: string; leaving?: boolean }
  | { kind: 'change'; bookingId: string; sessionId: string }
);

function bookAndTell(
  ledger: Ledger,
  userId: string,
  session: ClassSession,
  givesUp: OwnBooking[],
  late: boolean,
): Booking {
  const gaveUp = givesUp.map((booking) => booking.session);
  ledger.tell({
    kind: 'desk-booked',
    userId,
    session,
    gaveUp,
    late: late && givesUp.some(holdsSpace),
  });
  return takeSpace(ledger, userId, session, givesUp, late);
}

function waitAndTell(
  ledger: Ledger,
  { userId, replacing }: DeskBook,
  session: ClassSession,
): Booking {
  const linkBefore = ledger.held(userId, session)?.replacing;
  const entry = wait(ledger, userId, session, replacing);
  if (entry.waitlistPosition !== null && entry.replacing !== linkBefore) {
    const swap = swapOf(entry, ledger.member(userId).bookings, ledger.now);
    ledger.tell({
      kind: 'desk-waitlisted',
      userId,
      session,
      position: entry.waitlistPosition,
      replacing: swap?.lapsed ? undefined : swap?.booking.session,
    });
  }
  return entry;
}

/** The no-show whose space the member would get, if the class is full and they have none. */
function noShowFor(
  ledger: Ledger,
  { userId, releasing }: DeskBook,
  session: ClassSession,
): Booking | undefined {
  const held = ledger.held(userId, session);
  if (spacesLeft(session) > 0 || (held && holdsSpace(held))) return undefined;
  const noShow = ledger
    .bookingsOf(session)
    .find((row) => row.status === 'noShow' && !row.released && row.id === (releasing ?? row.id));
  if (releasing && !noShow) {
    throw new HttpError('booking_changed', 'That is no longer a no-show’s space to give');
  }
  return noShow;
}

function book(ledger: Ledger, command: DeskBook, late: boolean): Booking {
  const { userId, replacing } = command;
  const session = ledger.session(command.sessionId);
  promote(ledger, session);
  const noShow = noShowFor(ledger, command, session);
  const afterRelease = noShow ? { ...session, bookedCount: session.bookedCount - 1 } : session;
  const request = { session: afterRelease, replacing, actor: 'desk' } as const;
  const { action, givesUp } = orThrow(decideBook(ledger.member(userId), request, ledger.now));
  if (action === 'keep' || action === 'wait') return waitAndTell(ledger, command, session);
  if (noShow) {
    ledger.release(noShow);
    ledger.tell({ kind: 'desk-released', userId: noShow.userId, session });
  }
  return bookAndTell(ledger, userId, session, givesUp, late);
}

function run(ledger: Ledger, command: DeskCommand): Booking {
  const { late = false } = command;
  if (command.kind === 'book') return book(ledger, command, late);

  const booking = ledger.booking(command.bookingId);
  const { userId } = booking;
  if (command.kind === 'cancel') {
    const session = ledger.session(booking.sessionId);
    const leaving = command.leaving ?? false;
    if (orThrow(decideCancel(booking, session, leaving, ledger.now, 'desk')).action === 'cancel') {
      const wasWaiting = booking.status === 'waitlisted';
      ledger.tell({ kind: 'desk-cancelled', userId, session, wasWaiting, late });
      cancel(ledger, booking, late);
    }
    return booking;
  }

  const to = ledger.session(command.sessionId);
  promote(ledger, to);
  const request = { booking: ledger.withSession(booking), to, actor: 'desk' } as const;
  const { givesUp } = orThrow(decideChange(ledger.member(userId), request, ledger.now));
  return bookAndTell(ledger, userId, to, givesUp, late);
}

/** Carries out the desk's command, or throws an `HttpError`. */
export function applyDeskCommand(ledger: Ledger, command: DeskCommand): BookingOutcome {
  return ledger.outcomeOf(() => run(ledger, command));
}

/** Marks the register. `booked` takes a mark off. */
export function recordAttendance(ledger: Ledger, bookingId: string, mark: Attendance): Booking {
  const { now } = ledger;
  const booking = ledger.booking(bookingId);
  const session = ledger.session(booking.sessionId);
  if (booking.status === mark) return booking;
  if (mark === 'noShow' && !hasStarted(session, now)) throw new HttpError('session_not_started');
  if (now < attendanceOpensAt(session)) {
    throw new HttpError('session_not_started', 'The register opens 30 minutes before the class');
  }
  if (!holdsSpace(booking)) {
    throw new HttpError(
      'booking_changed',
      booking.released
        ? 'This no-show’s space went to another member'
        : 'This member had no space in the class',
    );
  }

  // Before the start, a mark takes the booking out of the member's three, and removing it puts it back.
  const member = { ...ledger.member(booking.userId), paidUp: true };
  if (mark === 'booked' && !hasStarted(session, now) && obstacleFor(member, [], now)) {
    throw new HttpError('booking_limit', 'This member has since booked up to the limit');
  }
  ledger.setStatus(booking, mark);
  promoteMember(ledger, booking.userId);
  return booking;
}
