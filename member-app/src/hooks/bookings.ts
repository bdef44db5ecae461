import { serverNow } from '@fitness/client/react';
import {
  type Booking,
  type BookingOutcome,
  getClass,
  getOwnBookings,
  getTimetable,
  type OwnBooking,
  type ResponseOf,
} from '@fitness/contract';
import { hasStarted, isCovered, paidUntil, VISITOR, type Viewer } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import {
  type Query,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { call } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { queryKeyOf } from '@/lib/query-keys';
import { useSignedIn } from '@/stores/token';
import { useAccountQuery } from './account';
import { cachedClassType, newerSession, patchSessions } from './classes';
import { type EndpointQuery, endpointOptions, useEndpointQuery } from './endpoint';

export type BookingsPage = ResponseOf<typeof getOwnBookings>;

/** All upcoming bookings, and the latest past ones. */
export function useBookingsQuery(): EndpointQuery<typeof getOwnBookings> {
  return useEndpointQuery(getOwnBookings);
}

/** The same, for a component that is outside every screen. */
export function useRootBookingsQuery(): EndpointQuery<typeof getOwnBookings> {
  return useQuery({ ...endpointOptions(getOwnBookings), enabled: useSignedIn() });
}

/** The member is on the waitlist of a class that is still to come. It works outside every screen. */
export function useIsWaiting(): boolean {
  return !!useRootBookingsQuery().data?.bookings.some(
    ({ status, session }) => status === 'waitlisted' && !hasStarted(session, serverNow()),
  );
}

/** The past bookings from the cursor `from` back. Nothing is fetched until `fetchNextPage`. */
export function useEarlierBookingsQuery(from: string): UseInfiniteQueryResult<BookingsPage[]> {
  return useInfiniteQuery({
    queryKey: queryKeyOf(getOwnBookings, { from }),
    queryFn: ({ pageParam }) => call(getOwnBookings, { query: { before: pageParam } }),
    initialPageParam: from,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages,
    // An invalidation refetches an enabled query, and so would cancel the page that was asked for.
    enabled: ({ state }) => state.data !== undefined && state.fetchStatus === 'idle',
  });
}

/** Whoever holds the phone, as the booking rules see them. Undefined until that is known. */
export function useMember(now: number): Viewer | undefined {
  const signedIn = useSignedIn();
  const bookings = useBookingsQuery().data?.bookings;
  const account = useAccountQuery();
  if (!signedIn) return VISITOR;
  if (!bookings || !(account.data || account.errorUpdateCount > 0)) return undefined;
  // If the account cannot be fetched, the server is left to say whether they may book.
  if (!account.data) return { paidUp: true, bookings };
  const today = inDublin(now).date;
  const { membership, renewal } = account.data;
  return {
    bookings,
    paidUp: isCovered(account.data, today),
    paidUntil: paidUntil(account.data, today),
    awaitingPayment: (renewal ?? membership)?.status === 'pending',
  };
}

export function cachedBookings(): OwnBooking[] {
  return queryClient.getQueryData(endpointOptions(getOwnBookings).queryKey)?.bookings ?? [];
}

/** The member's bookings as the server has them now, whatever fetch was already in flight. */
export async function refetchBookings(): Promise<OwnBooking[]> {
  const options = endpointOptions(getOwnBookings);
  await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
  return (await queryClient.fetchQuery({ ...options, staleTime: 0 })).bookings;
}

/** A late response does not undo a change that was fetched while it was on its way. */
function withOutcome(page: BookingsPage, outcome: BookingOutcome): BookingsPage {
  const latest = new Map<string, Booking>(page.bookings.map((booking) => [booking.id, booking]));
  for (const booking of [outcome.booking, ...outcome.related]) {
    const cached = latest.get(booking.id) ?? booking;
    if (Date.parse(cached.updatedAt) <= Date.parse(booking.updatedAt))
      latest.set(booking.id, booking);
  }
  const known = [...page.bookings.map(({ session }) => session), ...outcome.sessions];
  const bookings = [...latest.values()].flatMap((booking) => {
    const session = known.find(({ id }) => id === booking.sessionId);
    return session ? { ...booking, session: newerSession(session, outcome.sessions) } : [];
  });
  const types = [
    ...page.classTypes,
    ...outcome.sessions.flatMap((each) => cachedClassType(each) ?? []),
  ];
  return {
    ...page,
    bookings,
    classTypes: [...new Map(types.map((type) => [type.id, type])).values()],
  };
}

/** Writes a mutation's response into the cache, so that all screens agree after one round trip. */
export async function patchBookings(outcome: BookingOutcome): Promise<void> {
  // A fetch that began before the mutation may bring back what was true before it, so it starts again.
  const awaited = [getTimetable, getClass, getOwnBookings]
    .flatMap((endpoint) => queryClient.getQueryCache().findAll({ queryKey: queryKeyOf(endpoint) }))
    .filter(({ state }) => state.isInvalidated || state.fetchStatus !== 'idle');
  const predicate = (query: Query): boolean => awaited.includes(query);
  await queryClient.cancelQueries({ predicate });
  patchSessions(outcome.sessions);
  const { queryKey } = endpointOptions(getOwnBookings);
  queryClient.setQueryData(queryKey, (page) => page && withOutcome(page, outcome));
  void queryClient.invalidateQueries({ predicate });
}
