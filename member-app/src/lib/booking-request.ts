import type { Booking } from '@fitness/contract';
import { heldOn, isLive } from '@fitness/rules';

/** One thing that the member asked for. It holds only ids, so that a retry is the same request. */
export type BookingRequest =
  | { action: 'book' | 'wait' | 'take'; sessionId: string }
  | { action: 'cancel' | 'leave'; bookingId: string }
  | { action: 'change'; bookingId: string; sessionId: string };

/** Whether the member's bookings show that a request with no response was carried out. */
export function tookEffect(request: BookingRequest, bookings: readonly Booking[]): boolean {
  const released =
    !('bookingId' in request) ||
    !bookings.some((old) => old.id === request.bookingId && isLive(old));
  if (!('sessionId' in request)) return released;
  const held = heldOn(bookings, request.sessionId);
  const needsSpace = request.action === 'take' || request.action === 'change';
  return released && !!held && !(needsSpace && held.status === 'waitlisted');
}
