import type { Booking, ClassSession, ErrorCode } from '@fitness/contract';
import { HOUR, MINUTE, shiftDays, toInstant } from '@fitness/time';

export const BOOKING_LIMIT = 3;
export const WAITLIST_PLACES = 10;
export const OPENS_DAYS_BEFORE = 7;
export const CLOSES_BEFORE = 30 * MINUTE;
const LATE_WITHIN = 2 * HOUR;
export const REMINDER_BEFORE = HOUR;
const OPENING_REMINDER_BEFORE = 5 * MINUTE;
const ATTENDANCE_BEFORE = 30 * MINUTE;

export type BookingWindow = Pick<ClassSession, 'opensAt' | 'closesAt' | 'lateFrom'>;
export type Slot = Pick<ClassSession, 'startsAt' | 'durationMin'>;

export function windowOf(startsAt: string): BookingWindow {
  const start = Date.parse(startsAt);
  return {
    opensAt: shiftDays(startsAt, -OPENS_DAYS_BEFORE),
    closesAt: toInstant(start - CLOSES_BEFORE),
    lateFrom: toInstant(start - LATE_WITHIN),
  };
}

/** When those who asked are reminded that booking opens. From then, nobody can ask. */
export function openingReminderAt({ opensAt }: BookingWindow): number {
  return Date.parse(opensAt) - OPENING_REMINDER_BEFORE;
}

export function hasStarted(slot: Pick<Slot, 'startsAt'>, now: number): boolean {
  return now >= Date.parse(slot.startsAt);
}

export function endOf(slot: Slot): number {
  return Date.parse(slot.startsAt) + slot.durationMin * MINUTE;
}

export function hasEnded(slot: Slot, now: number): boolean {
  return now >= endOf(slot);
}

/** From when a member can be marked attended. A no-show can be marked from the start. */
export function attendanceOpensAt(slot: Pick<Slot, 'startsAt'>): number {
  return Date.parse(slot.startsAt) - ATTENDANCE_BEFORE;
}

export function overlaps(one: Slot, other: Slot): boolean {
  return Date.parse(one.startsAt) < endOf(other) && Date.parse(other.startsAt) < endOf(one);
}

export function spacesLeft(session: ClassSession): number {
  return session.capacity - session.bookedCount;
}

/** Inside two hours of the start, when nobody is promoted and a cancellation is late. */
export function isShortNotice(session: BookingWindow, now: number): boolean {
  return now > Date.parse(session.lateFrom);
}

export function windowErrorCode(
  session: BookingWindow,
  now: number,
): Extract<ErrorCode, 'booking_not_open' | 'booking_closed'> | undefined {
  if (now < Date.parse(session.opensAt)) return 'booking_not_open';
  return now >= Date.parse(session.closesAt) ? 'booking_closed' : undefined;
}

/** Members wait, and a free space goes to whoever books first because it is too late to promote. */
export function isOpenToFirstComer(session: ClassSession, now: number): boolean {
  return (
    session.waitlistCount > 0 &&
    spacesLeft(session) > 0 &&
    isShortNotice(session, now) &&
    !windowErrorCode(session, now)
  );
}

export function isLive(booking: Pick<Booking, 'status'>): boolean {
  return booking.status !== 'cancelled';
}

/** The booking is one of its class's `bookedCount`. */
export function holdsSpace(booking: Pick<Booking, 'status' | 'released'>): boolean {
  return isLive(booking) && booking.status !== 'waitlisted' && !booking.released;
}

export function countsToLimit(booking: Booking, session: ClassSession, now: number): boolean {
  return booking.status === 'booked' && !hasStarted(session, now);
}

export function cancelsLate(booking: Booking, session: ClassSession, now: number): boolean {
  return booking.status === 'booked' && !booking.lateWaived && isShortNotice(session, now);
}
