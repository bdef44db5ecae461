import { z } from 'zod';
import {
  bookClass,
  bookingOutcome,
  cancelBooking,
  changeBooking,
  getOwnBookings,
} from './bookings';
import { endpoint } from './endpoint';
import { errorText, id, oneOf } from './fields';

// The desk acts for a member until the class ends, whatever the booking window. The member is told.

export const bookForMember = endpoint({
  method: 'POST',
  path: '/admin/bookings',
  summary:
    'Book a member or admit them from the waitlist; a full class gives a no-show’s space, or else waitlists',
  access: 'staff',
  body: bookClass.body.extend({
    userId: id,
    /** The no-show's booking whose space is given, if the class is full. The default is the first. */
    releasing: id.optional(),
  }),
  response: bookingOutcome,
});

export const moveMemberBooking = endpoint({
  method: 'POST',
  path: '/admin/bookings/:id/move',
  summary: 'Move a member’s booking to another class of the same type, in one step',
  access: 'staff',
  body: changeBooking.body.extend({
    /** Whether the old booking counts as cancelled late. */
    late: z.boolean(errorText('Must be true or false')).default(false),
  }),
  response: bookingOutcome,
});

export const cancelMemberBooking = endpoint({
  method: 'DELETE',
  path: '/admin/bookings/:id',
  summary:
    'Cancel a member’s booking; late=true marks it late, and expect=waitlisted only ends a wait',
  access: 'staff',
  query: cancelBooking.query.extend({ late: oneOf(['true', 'false']).optional() }),
  response: bookingOutcome,
});

export const getMemberBookings = endpoint({
  method: 'GET',
  path: '/admin/members/:id/bookings',
  summary:
    'A member’s bookings as they see them, with their no-shows and late cancellations counted',
  access: 'staff',
  query: getOwnBookings.query,
  response: getOwnBookings.response.extend({ noShows: z.int(), lateCancellations: z.int() }),
});
