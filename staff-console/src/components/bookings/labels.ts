import type { BookingStatus } from '@fitness/contract';

export const BOOKING_STATUSES: Record<BookingStatus, string> = {
  booked: 'Booked',
  waitlisted: 'Waiting',
  cancelled: 'Cancelled',
  attended: 'Attended',
  noShow: 'No-show',
};
