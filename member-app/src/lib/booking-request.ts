import type { Booking } from '@fitness/contract';
import { heldOn, isLive } from '@fitness/rules';
import { z } from 'zod';

/**
 * One thing that the member asked for. `sessionId` is the class that it is about, and `bookingId`
 * the booking that it gives up: at once, or with `link` when a space comes.
 */
export const bookingRequest = z.union([
  z.object({ action: z.enum(['book', 'wait', 'take', 'unlink']), sessionId: z.string() }),
  z.object({
    action: z.enum(['cancel', 'leave', 'change', 'swap', 'link']),
    sessionId: z.string(),
    bookingId: z.string(),
  }),
]);
export type BookingRequest = z.infer<typeof bookingRequest>;
export type BookingAction = BookingRequest['action'];

/** Whether the booking that the request gives up has gone. */
export function gaveUp(request: BookingRequest, bookings: readonly Booking[]): boolean {
  return (
    'bookingId' in request && !bookings.some((old) => old.id === request.bookingId && isLive(old))
  );
}

/** Whether the member's bookings show that a request was carried out. */
export function tookEffect(request: BookingRequest, bookings: readonly Booking[]): boolean {
  const held = heldOn(bookings, request.sessionId);
  const hasSpace = !!held && held.status !== 'waitlisted';
  switch (request.action) {
    case 'book':
    case 'wait':
      return !!held;
    case 'take':
      return hasSpace;
    case 'cancel':
    case 'leave':
      return gaveUp(request, bookings);
    case 'change':
      return hasSpace && gaveUp(request, bookings);
    case 'swap':
    case 'link':
      return hasSpace || held?.replacing === request.bookingId;
    case 'unlink':
      return hasSpace || held?.replacing === null;
  }
}

/** The member's bookings of these classes, as text that differs whenever one of them changes. */
export function snapshotOf(sessionIds: readonly string[], bookings: readonly Booking[]): string {
  return bookings
    .filter(({ sessionId }) => sessionIds.includes(sessionId))
    .map(({ id, status, replacing }) => `${id} ${status} ${replacing}`)
    .sort()
    .join();
}
