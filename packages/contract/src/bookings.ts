import { z } from 'zod';
import { classType } from './class-types';
import { classSession } from './classes';
import { endpoint } from './endpoint';
import { id, instant, oneOf } from './fields';

export const bookingStatus = z.enum(['booked', 'waitlisted', 'cancelled', 'attended', 'noShow']);
export type BookingStatus = z.infer<typeof bookingStatus>;

export const booking = z.object({
  id: z.string(),
  userId: z.string(),
  sessionId: z.string(),
  status: bookingStatus,
  /** Cancelled inside two hours of the start. */
  late: z.boolean(),
  /** Staff moved the class, so cancelling this booking is never late. */
  lateWaived: z.boolean(),
  waitlistPosition: z.int().nullable(),
  /** On a waitlist entry: the id of the member's booking that is given up when a space comes. */
  replacing: z.string().nullable().default(null),
  /** A no-show whose space the desk gave to another member. */
  released: z.boolean().default(false),
  /** On a booking that was cancelled with its class: its status until then. */
  cancelledFrom: bookingStatus.exclude(['cancelled']).nullable().default(null),
  createdAt: instant,
  updatedAt: instant,
});
export type Booking = z.infer<typeof booking>;

export const bookingOutcome = z.object({
  booking,
  /** The member's other bookings that the request changed. */
  related: z.array(booking),
  /** The classes that the request touched, with their new counts. */
  sessions: z.array(classSession),
});
export type BookingOutcome = z.infer<typeof bookingOutcome>;

export const bookClass = endpoint({
  method: 'POST',
  path: '/bookings',
  summary: 'Book a space, or join the waitlist of a full class, perhaps in place of a booking',
  access: 'member',
  body: z.object({
    sessionId: id,
    /** A booking to give up for this class, now or when a space comes. Null ends that link. */
    replacing: id.nullish(),
  }),
  response: bookingOutcome,
});

export const changeBooking = endpoint({
  method: 'PATCH',
  path: '/bookings/:id',
  summary: 'Move a booking to another class of the same type, in one step',
  access: 'member',
  body: z.object({ sessionId: id }),
  response: bookingOutcome,
});

export const cancelBooking = endpoint({
  method: 'DELETE',
  path: '/bookings/:id',
  summary: 'Cancel a booking, or with expect=waitlisted leave a waitlist',
  access: 'member',
  query: z.object({ expect: oneOf(['waitlisted']).optional() }),
  response: bookingOutcome,
});

export const ownBooking = booking.extend({ session: classSession });
export type OwnBooking = z.infer<typeof ownBooking>;

export const getOwnBookings = endpoint({
  method: 'GET',
  path: '/me/bookings',
  summary: 'Every upcoming booking, soonest first, then past and cancelled ones, newest first',
  access: 'member',
  /** With `before`, only the next page of past and cancelled bookings. */
  query: z.object({ before: id.optional() }),
  response: z.object({
    bookings: z.array(ownBooking),
    classTypes: z.array(classType),
    /** The `before` of the next page, or null on the last. */
    next: z.string().nullable(),
  }),
});
