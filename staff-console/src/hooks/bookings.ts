import type { IdempotentMutation } from '@fitness/client/react';
import {
  type Booking,
  type BookingOutcome,
  bookForMember,
  cancelMemberBooking,
  getMemberBookings,
  moveMemberBooking,
  type RequestInput,
} from '@fitness/contract';
import { toast } from '@fitness/ui';
import { api } from '@/lib/api';
import { bookingErrorMessage } from '@/lib/booking-errors';
import {
  type EndpointQuery,
  type MutationCallbacks,
  useEndpointMutation,
  useEndpointQuery,
} from './endpoint';

type BookInput = RequestInput<typeof bookForMember, 'body'>;
type MoveInput = RequestInput<typeof moveMemberBooking, 'body'>;

const onError = (error: Error): void => toast.error(bookingErrorMessage(error));

/** With `before`, only that page of past bookings. */
export function useMemberBookingsQuery(
  userId: string,
  before?: string,
): EndpointQuery<typeof getMemberBookings> {
  return useEndpointQuery(
    getMemberBookings,
    { params: { id: userId }, query: { before } },
    { poll: !before },
  );
}

export function useBookMutation(
  callbacks: MutationCallbacks<BookInput, BookingOutcome>,
): IdempotentMutation<BookInput> {
  return useEndpointMutation({
    ...callbacks,
    onError,
    mutationFn: (body, idempotencyKey) => api(bookForMember, { body, idempotencyKey }),
  });
}

export function useMoveBookingMutation(
  { id }: Booking,
  callbacks: MutationCallbacks<MoveInput>,
): IdempotentMutation<MoveInput> {
  return useEndpointMutation({
    ...callbacks,
    onError,
    mutationFn: (body, idempotencyKey) =>
      api(moveMemberBooking, { params: { id }, body, idempotencyKey }),
  });
}

/** Cancelling a waitlist entry is refused if it has become a booking meanwhile. */
export function useCancelBookingMutation(
  { id, status }: Booking,
  callbacks: MutationCallbacks<{ late: boolean }>,
): IdempotentMutation<{ late: boolean }> {
  const expect = status === 'waitlisted' ? status : undefined;
  return useEndpointMutation({
    ...callbacks,
    onError,
    mutationFn: ({ late }, idempotencyKey) =>
      api(cancelMemberBooking, {
        params: { id },
        query: { late: `${late}`, expect },
        idempotencyKey,
      }),
  });
}
