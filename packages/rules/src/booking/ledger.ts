import {
  type Booking,
  type BookingOutcome,
  type BookingStatus,
  type ClassSession,
  HttpError,
  type OwnBooking,
} from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { LedgerEvent } from './events';
import type { Member } from './member';
import { holdsSpace, isLive, isOpenToFirstComer, spacesLeft } from './policy';

export interface LedgerRows {
  sessions: Iterable<ClassSession>;
  bookings: Iterable<Booking>;
  /** The members whose membership is active today. */
  paidUp: ReadonlySet<string>;
}

function append<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  const values = index.get(key);
  if (values) values.push(value);
  else index.set(key, [value]);
}

/**
 * The rows that some commands can touch, at one instant. It keeps counts and waitlist positions in
 * step with the bookings, and remembers what changed. It changes the rows it is given, and does no I/O.
 */
export class Ledger {
  readonly now: number;
  readonly changedSessions = new Set<ClassSession>();
  /** In order of first change, so a cancelled booking comes before one that replaces it. */
  readonly changedBookings = new Set<Booking>();
  /** The classes whose free space went to whoever booked first, as they were loaded. */
  readonly openToFirstComer: ClassSession[];

  private readonly told: LedgerEvent[] = [];
  /** Every change to a booking, in order. */
  private readonly journal: Booking[] = [];
  private readonly timestamp: string;
  private readonly newId: () => string;
  private readonly paidUp: ReadonlySet<string>;
  private readonly sessions = new Map<string, ClassSession>();
  private readonly bookings = new Map<string, Booking>();
  private readonly byMember = new Map<string, Booking[]>();
  private readonly bySession = new Map<string, Booking[]>();

  constructor(rows: LedgerRows, now: number, newId: () => string) {
    this.now = now;
    this.timestamp = toInstant(now);
    this.newId = newId;
    this.paidUp = rows.paidUp;
    for (const session of rows.sessions) this.sessions.set(session.id, session);
    for (const booking of rows.bookings) this.index(booking);
    this.openToFirstComer = [...this.sessions.values()].filter((session) =>
      isOpenToFirstComer(session, now),
    );
  }

  session(id: string): ClassSession {
    const session = this.sessions.get(id);
    if (!session) throw new HttpError('not_found', 'This class is no longer on the timetable');
    return session;
  }

  /** With `userId`, someone else's booking is not found either. */
  booking(id: string, userId?: string): Booking {
    const booking = this.bookings.get(id);
    if (!booking || (userId && booking.userId !== userId)) {
      throw new HttpError('not_found', 'Booking not found');
    }
    return booking;
  }

  heldBy(userId: string): Booking[] {
    return this.byMember.get(userId)?.filter(isLive) ?? [];
  }

  held(userId: string, session: ClassSession): Booking | undefined {
    return this.heldBy(userId).find(({ sessionId }) => sessionId === session.id);
  }

  bookingsOf(session: ClassSession): Booking[] {
    return this.bySession.get(session.id) ?? [];
  }

  waitlist(session: ClassSession): Booking[] {
    const waiting = this.bookingsOf(session).filter(({ status }) => status === 'waitlisted');
    if (waiting.length !== session.waitlistCount) {
      throw new Error(`The waitlist of class ${session.id} is not wholly loaded`);
    }
    return waiting.sort((a, b) => (a.waitlistPosition ?? 0) - (b.waitlistPosition ?? 0));
  }

  /** A copy of the booking as it is now, with its class. */
  withSession(booking: Booking): OwnBooking {
    return { session: this.session(booking.sessionId), ...booking };
  }

  member(userId: string): Member {
    const bookings = this.byMember.get(userId)?.map((booking) => this.withSession(booking)) ?? [];
    return { paidUp: this.paidUp.has(userId), bookings };
  }

  add(userId: string, session: ClassSession, status: 'booked' | 'waitlisted'): Booking {
    if (status === 'booked') session.bookedCount += 1;
    else session.waitlistCount += 1;
    const booking: Booking = {
      id: this.newId(),
      userId,
      sessionId: session.id,
      status,
      late: false,
      lateWaived: false,
      released: false,
      replacing: null,
      cancelledFrom: null,
      waitlistPosition: status === 'booked' ? null : session.waitlistCount,
      createdAt: this.timestamp,
      updatedAt: this.timestamp,
    };
    this.index(booking);
    this.changedSessions.add(session);
    this.update(booking, {});
    return booking;
  }

  /** Takes a live booking to another status. Nothing goes back to the waitlist. */
  setStatus(booking: Booking, status: Exclude<BookingStatus, 'waitlisted'>): void {
    const session = this.session(booking.sessionId);
    if (holdsSpace(booking)) session.bookedCount -= 1;
    if (booking.waitlistPosition !== null) {
      for (const behind of this.waitlist(session).slice(booking.waitlistPosition)) {
        this.update(behind, { waitlistPosition: (behind.waitlistPosition ?? 0) - 1 });
      }
      session.waitlistCount -= 1;
    }
    if (status !== 'cancelled') session.bookedCount += 1;
    this.changedSessions.add(session);
    this.update(booking, { status, waitlistPosition: null, replacing: null, released: false });
  }

  /** Frees a no-show's space. The row stays a no-show. */
  release(booking: Booking): void {
    const session = this.session(booking.sessionId);
    session.bookedCount -= 1;
    this.changedSessions.add(session);
    this.update(booking, { released: true });
  }

  update(booking: Booking, change: Partial<Booking>): void {
    this.changedBookings.add(Object.assign(booking, change, { updatedAt: this.timestamp }));
    this.journal.push(booking);
  }

  tell(event: LedgerEvent): void {
    this.told.push(event);
  }

  /** What members must be told, less what a later step has made untrue. */
  events(): LedgerEvent[] {
    return this.told.filter(({ kind, userId, session }) => {
      if (kind !== 'passed-over' && kind !== 'space-free') return true;
      const waiting = this.held(userId, session)?.status === 'waitlisted';
      return waiting && (kind === 'passed-over' || spacesLeft(session) > 0);
    });
  }

  /** Runs one command, and reports what it changed. The rows are copies: later commands change them. */
  outcomeOf(command: () => Booking): BookingOutcome {
    const from = this.journal.length;
    const booking = command();
    const changed = [...new Set([booking, ...this.journal.slice(from)])];
    const sessionIds = new Set(changed.map(({ sessionId }) => sessionId));
    return {
      booking: { ...booking },
      related: changed
        .filter((other) => other !== booking && other.userId === booking.userId)
        .map((other) => ({ ...other })),
      sessions: [...sessionIds].map((id) => ({ ...this.session(id) })),
    };
  }

  private index(booking: Booking): void {
    this.bookings.set(booking.id, booking);
    append(this.byMember, booking.userId, booking);
    append(this.bySession, booking.sessionId, booking);
  }
}
