import type { Booking, OwnBooking } from '@fitness/contract';
import {
  BOOKING_LIMIT,
  countsToLimit,
  hasEnded,
  hasStarted,
  isLive,
  isShortNotice,
} from './policy';

/** What the rules need to know of a member. The server and the app both build one. */
export interface Member {
  /** They hold a membership that is active today. */
  paidUp: boolean;
  bookings: readonly OwnBooking[];
}

export function heldOn<Held extends Booking>(
  bookings: readonly Held[],
  sessionId: string,
): Held | undefined {
  return bookings.find((booking) => booking.sessionId === sessionId && isLive(booking));
}

export type Obstacle = 'membership_required' | 'booking_limit';

/** What keeps the member from one more future booking, once they have given up `givesUp`. */
export function obstacleFor(
  { paidUp, bookings }: Member,
  givesUp: readonly OwnBooking[],
  now: number,
): Obstacle | undefined {
  if (!paidUp) return 'membership_required';
  const kept = bookings.filter(
    (booking) =>
      countsToLimit(booking, booking.session, now) && !givesUp.some(({ id }) => id === booking.id),
  );
  return kept.length < BOOKING_LIMIT ? undefined : 'booking_limit';
}

/** Why a waitlist entry no longer gives up the booking that it names, and waits as any other. */
export type SwapLapse = 'cancelled' | 'started' | 'short-notice';

export type Swap =
  | { booking: OwnBooking; lapsed?: undefined }
  | { booking: OwnBooking | undefined; lapsed: SwapLapse };

/** The booking that a waitlist entry names, if it names one. */
export function swapOf(
  entry: Booking | undefined,
  bookings: readonly OwnBooking[],
  now: number,
): Swap | undefined {
  if (!entry?.replacing) return undefined;
  const booking = bookings.find(({ id }) => id === entry.replacing);
  if (!booking || !isLive(booking)) return { booking, lapsed: 'cancelled' };
  if (hasStarted(booking.session, now)) return { booking, lapsed: 'started' };
  return isShortNotice(booking.session, now) ? { booking, lapsed: 'short-notice' } : { booking };
}

/** What the member gives up when this waitlist entry becomes a booking: one booking, or none. */
export function givenUpFor(
  entry: Booking | undefined,
  bookings: readonly OwnBooking[],
  now: number,
): OwnBooking[] {
  const swap = swapOf(entry, bookings, now);
  return swap && !swap.lapsed ? [swap.booking] : [];
}

/**
 * The waitlist entry that names this booking, until the entry's own class is over: the desk can
 * admit it until then. `swapOf` says whether the link has lapsed.
 */
export function entryReplacing(
  booking: Booking,
  bookings: readonly OwnBooking[],
  now: number,
): OwnBooking | undefined {
  return bookings.find((entry) => entry.replacing === booking.id && !hasEnded(entry.session, now));
}
