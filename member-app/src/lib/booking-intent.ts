import {
  type Booking,
  type BookingOutcome,
  bookClass,
  cancelBooking,
  changeBooking,
} from '@fitness/contract';
import { heldOn, isLive } from '@fitness/rules';
import { call } from './api';

/** One thing that the member asked for. It holds only ids, so that a retry is the same intent. */
export type BookingIntent =
  | { action: 'book' | 'wait' | 'take'; sessionId: string }
  | { action: 'cancel' | 'leave'; bookingId: string }
  | { action: 'change'; bookingId: string; sessionId: string };

export function sendIntent(intent: BookingIntent, idempotencyKey: string): Promise<BookingOutcome> {
  if (!('bookingId' in intent)) {
    return call(bookClass, { body: { sessionId: intent.sessionId }, idempotencyKey });
  }
  const params = { id: intent.bookingId };
  if (intent.action === 'change') {
    return call(changeBooking, { params, body: { sessionId: intent.sessionId }, idempotencyKey });
  }
  const query = intent.action === 'leave' ? ({ expect: 'waitlisted' } as const) : {};
  return call(cancelBooking, { params, query, idempotencyKey });
}

/** Whether the member's bookings show that an intent with no answer was carried out. */
export function tookEffect(intent: BookingIntent, bookings: readonly Booking[]): boolean {
  const released =
    !('bookingId' in intent) || !bookings.some((old) => old.id === intent.bookingId && isLive(old));
  if (!('sessionId' in intent)) return released;
  const held = heldOn(bookings, intent.sessionId);
  const needsSpace = intent.action === 'take' || intent.action === 'change';
  return released && !!held && !(needsSpace && held.status === 'waitlisted');
}
