import { NoResponseError } from '@fitness/client';
import {
  type BookingOutcome,
  bookClass,
  cancelBooking,
  changeBooking,
  getAccount,
  getClass,
  getOwnBookings,
  getTimetable,
  type ResponseOf,
} from '@fitness/contract';
import { isPaidUp, type Member, VISITOR } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { toast } from '@fitness/ui';
import { type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { call } from '@/lib/api';
import { type BookingRequest, tookEffect } from '@/lib/booking-request';
import { invalidate, queryClient } from '@/lib/query-client';
import { queryKeyOf } from '@/lib/query-keys';
import { useSignedIn } from '@/stores/token';
import { useAccountQuery } from './account';
import { cachedClassType, patchSessions } from './classes';
import {
  type EndpointQuery,
  endpointOptions,
  isOutdated,
  type OnlineMutation,
  POLLED,
  useEndpointQuery,
  useOnlineMutation,
} from './endpoint';

export type BookingsPage = ResponseOf<typeof getOwnBookings>;

/** All upcoming bookings, and the latest past ones. */
export function useBookingsQuery(): EndpointQuery<typeof getOwnBookings> {
  return useEndpointQuery(getOwnBookings, undefined, POLLED);
}

/** The past bookings from the cursor `from` back. Nothing is fetched until `fetchNextPage`. */
export function useEarlierBookingsQuery(from: string): UseInfiniteQueryResult<BookingsPage[]> {
  return useInfiniteQuery({
    queryKey: queryKeyOf(getOwnBookings, { from }),
    queryFn: ({ pageParam }) => call(getOwnBookings, { query: { before: pageParam } }),
    initialPageParam: from,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages,
    enabled: ({ state }) => state.data !== undefined,
  });
}

/** Whoever holds the phone, as the booking rules see them. Undefined until that is known. */
export function useMember(now: number): Member | undefined {
  const signedIn = useSignedIn();
  const bookings = useBookingsQuery().data?.bookings;
  const account = useAccountQuery();
  if (!signedIn) return VISITOR;
  if (!bookings || !(account.data || account.errorUpdateCount > 0)) return undefined;
  // If the account cannot be fetched, the server is left to say whether they may book.
  const paidUp = !account.data || isPaidUp(account.data.membership, inDublin(now).date);
  return { paidUp, bookings };
}

function send(request: BookingRequest, idempotencyKey: string): Promise<BookingOutcome> {
  if (!('bookingId' in request)) {
    return call(bookClass, { body: { sessionId: request.sessionId }, idempotencyKey });
  }
  const params = { id: request.bookingId };
  if (request.action === 'change') {
    return call(changeBooking, { params, body: { sessionId: request.sessionId }, idempotencyKey });
  }
  const query = request.action === 'leave' ? ({ expect: 'waitlisted' } as const) : {};
  return call(cancelBooking, { params, query, idempotencyKey });
}

/** Writes the server's response into the cache, so that all screens agree after one round trip. */
async function patchCache(request: BookingRequest, outcome: BookingOutcome): Promise<void> {
  // A fetch that began before the mutation may bring back what was true before it.
  await Promise.all(
    [getTimetable, getClass, getOwnBookings].map((endpoint) =>
      queryClient.cancelQueries({ queryKey: queryKeyOf(endpoint) }),
    ),
  );
  patchSessions(outcome.sessions);

  const byId = new Map(outcome.sessions.map((session) => [session.id, session]));
  const session = byId.get(outcome.booking.sessionId);
  const movedFrom = request.action === 'change' ? request.bookingId : undefined;
  queryClient.setQueryData(endpointOptions(getOwnBookings).queryKey, (old) => {
    if (!old || !session) return undefined;
    const others = old.bookings
      .filter(({ id }) => id !== outcome.booking.id && id !== movedFrom)
      .map((other) => ({ ...other, session: byId.get(other.sessionId) ?? other.session }));
    const classType = cachedClassType(session);
    const isNew = classType && !old.classTypes.some(({ id }) => id === classType.id);
    return {
      ...old,
      bookings: [{ ...outcome.booking, session }, ...others],
      classTypes: isNew ? [...old.classTypes, classType] : old.classTypes,
    };
  });
}

/** The class's own screen shows the other results. */
const SUCCESS_TOASTS: Partial<Record<BookingRequest['action'], string>> = {
  cancel: 'Booking cancelled',
  leave: 'You left the waitlist',
  change: 'Booking moved',
};

export type BookingMutation = OnlineMutation<BookingRequest>;

/** Books, cancels or changes. The screen shows a failure with a `BookingFailure`. */
export function useBookingMutation(onSuccess?: (request: BookingRequest) => void): BookingMutation {
  const succeed = (request: BookingRequest): void => {
    const message = SUCCESS_TOASTS[request.action];
    if (message) toast.success(message);
    onSuccess?.(request);
  };
  const mutation = useOnlineMutation({
    mutationFn: async (request: BookingRequest, idempotencyKey) =>
      patchCache(request, await send(request, idempotencyKey)),
    onSuccess: (_, request) => {
      // Giving up one space can win the member another that they were waiting for.
      void invalidate(getOwnBookings);
      succeed(request);
    },
    onError: async (error) => {
      void invalidate(getTimetable, getClass, getAccount);
      const refetched = invalidate(getOwnBookings);
      // The server may have committed, so no failure is shown before the bookings are refetched.
      if (error instanceof NoResponseError) await refetched;
    },
  });

  // A request with no response has succeeded as soon as the bookings show its effect.
  const focused = useIsFocused();
  const query = useBookingsQuery();
  const { error, variables: request, reset } = mutation;
  const confirmed =
    error instanceof NoResponseError &&
    request &&
    query.data &&
    tookEffect(request, query.data.bookings);
  useEffect(() => {
    if (confirmed && focused) succeed(request);
    // The key goes with the request, or a later tap would get this one's stored response.
    if (confirmed || (request && !mutation.isPending && !focused)) reset();
  });
  return {
    ...mutation,
    error: confirmed ? null : error,
    offline: mutation.offline || isOutdated(query),
  };
}
