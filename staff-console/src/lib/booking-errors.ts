import { errorMessage } from '@fitness/client/react';
import { type ErrorCode, HttpError } from '@fitness/contract';
import { BOOKING_LIMIT } from '@fitness/rules';

/** The server words these for the member. */
const DESK_MESSAGES: Partial<Record<ErrorCode, string>> = {
  membership_required: 'This member has no active membership',
  booking_limit: `This member already has ${BOOKING_LIMIT} upcoming bookings. Cancel or move one first`,
  session_full: 'The class is full',
};

export function bookingErrorMessage(error: Error): string {
  return (error instanceof HttpError && DESK_MESSAGES[error.code]) || errorMessage(error);
}
