import type { OwnBooking } from '@fitness/contract';
import { hasStarted } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { wasInPlans } from '@/components/classes/labels';

export type Period = 'upcoming' | 'past';

const bySoonest = (one: OwnBooking, other: OwnBooking): number =>
  Date.parse(one.session.startsAt) - Date.parse(other.session.startsAt);

/**
 * Upcoming soonest first, and past newest first. A class that the centre cancelled stays under
 * Upcoming until its start, so that it never just vanishes from the member's plans.
 */
export function sortBookings(
  bookings: readonly OwnBooking[],
  now: number,
): Record<Period, OwnBooking[]> {
  const upcoming: OwnBooking[] = [];
  const past: OwnBooking[] = [];
  for (const booking of bookings) {
    if (wasInPlans(booking) && !hasStarted(booking.session, now)) upcoming.push(booking);
    else past.push(booking);
  }
  return {
    upcoming: upcoming.sort(bySoonest),
    past: past.sort((one, other) => bySoonest(other, one)),
  };
}

/** The dates on which the member has a space, for the dots on the date strip. */
export function bookedDays(bookings: readonly OwnBooking[]): Record<string, string> {
  return Object.fromEntries(
    bookings
      .filter(({ status }) => status === 'booked')
      .map(({ session }) => [inDublin(session.startsAt).date, 'you have a booking']),
  );
}
