import type { Notice, OwnBooking } from '@fitness/contract';
import { heldOn, holdsSpace, windowErrorCode } from '@fitness/rules';

/** False where the member's bookings now say otherwise, as "You're in" does once they cancel. */
function isStillTrue(notice: Notice, bookings: OwnBooking[], now: number): boolean {
  const held = heldOn(bookings, notice.sessionId ?? '');
  switch (notice.kind) {
    case 'promoted':
    case 'swapped':
    case 'desk-booked':
      return !!held && holdsSpace(held);
    case 'passed-over':
    case 'space-free':
      return held?.status === 'waitlisted' && !windowErrorCode(held.session, now);
    case 'desk-waitlisted':
      return held?.status === 'waitlisted';
    case 'desk-cancelled':
      return !held || held.released;
    case 'class-moved':
    case 'class-changed':
      return !!held;
    default:
      return true;
  }
}

/** The notices that the member has yet to see and that are still true. The list keeps the others. */
export function unreadOf(
  notices: Notice[] | undefined,
  bookings: OwnBooking[] | undefined,
  now: number,
): Notice[] {
  return (notices ?? []).filter(
    (notice) =>
      !notice.read && !notice.outdated && (!bookings || isStillTrue(notice, bookings, now)),
  );
}
