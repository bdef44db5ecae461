import { type Booking, type BookingStatus, type ClassSession, HttpError } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { Eligibility } from './decisions';
import { countsToLimit, isLive } from './policy';

/** Something that a member must be told. */
export type LedgerEvent = { userId: string; session: ClassSession } & (
  | { kind: 'promoted'; clash: ClassSession | undefined }
  | { kind: 'moved'; from: string }
  | { kind: 'space-free' | 'cancelled' }
);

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
  readonly events: LedgerEvent[] = [];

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

  /** The classes that count to the member's limit. */
  bookedAhead(userId: string): ClassSession[] {
    return this.heldBy(userId)
      .filter((booking) => countsToLimit(booking, this.session(booking.sessionId), this.now))
      .map(({ sessionId }) => this.session(sessionId));
  }

  eligibility(userId: string): Eligibility {
    return { paidUp: this.paidUp.has(userId), bookedAhead: this.bookedAhead(userId).length };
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
      waitlistPosition: status === 'booked' ? null : session.waitlistCount,
      createdAt: this.timestamp,
      updatedAt: this.timestamp,
    };
    this.index(booking);
    this.changedSessions.add(session);
    this.changedBookings.add(booking);
    return booking;
  }

  /** Takes a live booking to another status. Nothing goes back to the waitlist. */
  setStatus(booking: Booking, status: Exclude<BookingStatus, 'waitlisted'>): void {
    const session = this.session(booking.sessionId);
    if (booking.waitlistPosition === null) {
      session.bookedCount -= 1;
    } else {
      for (const behind of this.waitlist(session).slice(booking.waitlistPosition)) {
        this.update(behind, { waitlistPosition: (behind.waitlistPosition ?? 0) - 1 });
      }
      session.waitlistCount -= 1;
    }
    if (status !== 'cancelled') session.bookedCount += 1;
    this.changedSessions.add(session);
    this.update(booking, { status, waitlistPosition: null });
  }

  update(booking: Booking, change: Partial<Booking>): void {
    this.changedBookings.add(Object.assign(booking, change, { updatedAt: this.timestamp }));
  }

  private index(booking: Booking): void {
    this.bookings.set(booking.id, booking);
    append(this.byMember, booking.userId, booking);
    append(this.bySession, booking.sessionId, booking);
  }
}
