import {
  type BookingOutcome,
  getClass,
  getOwnBookings,
  getTimetable,
  type OwnBooking,
  type ResponseOf,
} from '@fitness/contract';
import { isPaidUp, VISITOR, type Viewer } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { type UseInfiniteQueryResult, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { queryKeyOf } from '@/lib/query-keys';
import { useSignedIn } from '@/stores/token';
import { useAccountQuery } from './account';
import { cachedClassType, patchSessions } from './classes';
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
export function useMember(now: number): Viewer | undefined {
  const signedIn = useSignedIn();
  const bookings = useBookingsQuery().data?.bookings;
  const account = useAccountQuery();
  if (!signedIn) return VISITOR;
  if (!bookings || !(account.data || account.errorUpdateCount > 0)) return undefined;
  // If the account cannot be fetched, the server is left to say whether they may book.
  const paidUp = !account.data || isPaidUp(account.data.membership, inDublin(now).date);
  return { paidUp, bookings, awaitingPayment: account.data?.membership?.status === 'pending' };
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

/** Writes a mutation's response into the cache, so that all screens agree after one round trip. */
export async function patchBookings({ booking, related, sessions }: BookingOutcome): Promise<void> {
  // A fetch that began before the mutation may bring back what was true before it.
  await Promise.all(
    [getTimetable, getClass, getOwnBookings].map((endpoint) =>
      queryClient.cancelQueries({ queryKey: queryKeyOf(endpoint) }),
    ),
  );
  patchSessions(sessions);
  queryClient.setQueryData(endpointOptions(getOwnBookings).queryKey, (old) => {
    if (!old) return undefined;
    const known = [...old.bookings.map(({ session }) => session), ...sessions];
    const sessionsById = new Map(known.map((session) => [session.id, session]));
    const latest = new Map([...old.bookings, booking, ...related].map((each) => [each.id, each]));
    const bookings = [...latest.values()].flatMap((each) => {
      const session = sessionsById.get(each.sessionId);
      return session ? { ...each, session } : [];
    });
    const types = [...old.classTypes, ...sessions.flatMap((each) => cachedClassType(each) ?? [])];
    const classTypes = [...new Map(types.map((type) => [type.id, type])).values()];
    return { ...old, bookings, classTypes };
  });
}
