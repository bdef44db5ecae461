import { refetchDelay } from '@fitness/client';
import {
  bookingStamp,
  type ClassSession,
  checkPayment,
  type Endpoint,
  getAccount,
  getCentre,
  getClass,
  type getLive,
  getMap,
  getMembershipTypes,
  getNews,
  getNewsItem,
  getNotices,
  getOffer,
  getOffers,
  getOwnBookings,
  getSwimSession,
  getSwimTimes,
  getTimetable,
  type LiveResource,
  type ResponseOf,
  type SessionCounts,
} from '@fitness/contract';
import { MINUTE } from '@fitness/time';
import { type Query, replaceEqualDeep } from '@tanstack/react-query';
import { invalidate, queryClient } from '@/lib/query-client';
import { queryKeyOf } from '@/lib/query-keys';
import { endpointOptions } from './endpoint';

type Live = ResponseOf<typeof getLive>;

/** Each resource's queries. The first is kept for offline use even if its screen was never opened. */
const ENDPOINTS: Record<LiveResource, [Endpoint, ...Endpoint[]]> = {
  timetable: [getTimetable, getClass],
  swims: [getSwimTimes, getSwimSession],
  centre: [getCentre],
  map: [getMap],
  news: [getNews, getNewsItem],
  offers: [getOffers, getOffer],
  membershipTypes: [getMembershipTypes],
  bookings: [getOwnBookings],
  account: [getAccount, checkPayment],
  // A notice tells of a change to one of the other two.
  notices: [getNotices, getOwnBookings, getAccount],
};

/** A fetch can take this long to bring back older counts, so newer ones are applied again until then. */
const COUNTS_KEPT_MS = 30_000;

function queriesOf(...endpoints: Endpoint[]): Query[] {
  const cache = queryClient.getQueryCache();
  return endpoints.flatMap((endpoint) => cache.findAll({ queryKey: queryKeyOf(endpoint) }));
}

/** The data of the timetable, of one class or of the member's bookings. */
interface WithSessions {
  session?: ClassSession;
  sessions?: ClassSession[];
  bookings?: WithSessions[];
}

function mapSessions(
  data: WithSessions,
  change: (session: ClassSession) => ClassSession,
): WithSessions {
  const { session, sessions, bookings } = data;
  return {
    ...data,
    ...(session && { session: change(session) }),
    ...(sessions && { sessions: sessions.map(change) }),
    ...(bookings && { bookings: bookings.map((booking) => mapSessions(booking, change)) }),
  };
}

function hasStamps(stamps: string[]): boolean {
  const cached = queryClient.getQueryData(endpointOptions(getOwnBookings).queryKey);
  const held = new Set(cached?.bookings.map(bookingStamp));
  return stamps.every((stamp) => held.has(stamp));
}

/** Applies what `GET /live` reports to the cached queries, for one sign-in. */
export class LiveCache {
  private readonly signedIn: boolean;
  private cursor: string | undefined;
  private readonly counts = new Map<string, { counts: SessionCounts; at: number }>();
  private readonly delayed = new Set<ReturnType<typeof setTimeout>>();

  constructor(signedIn: boolean) {
    this.signedIn = signedIn;
  }

  async update(fetchLive: (cursor: string | undefined) => Promise<Live>): Promise<void> {
    const counted = queriesOf(getTimetable, getClass, getOwnBookings);
    const before = new Map(counted.map((query) => [query, query.state.data]));
    const { cursor, counts = {}, stale = [], bookings = [] } = await fetchLive(this.cursor);
    this.cursor = cursor;

    // Data that arrived during this poll may be newer than it. The next poll settles that.
    this.applyCounts(
      counts,
      counted.filter((query) => query.state.data === before.get(query)),
    );
    const resources = hasStamps(bookings) ? stale : [...stale, 'bookings'];
    this.refetch(resources.flatMap((resource) => ENDPOINTS[resource as LiveResource] ?? []));
    if (resources.length === 0 && this.delayed.size === 0) markCurrent();
  }

  close(): void {
    this.delayed.forEach(clearTimeout);
  }

  private applyCounts(latest: Record<string, SessionCounts>, queries: Query[]): void {
    const now = performance.now();
    for (const [id, counts] of Object.entries(latest)) this.counts.set(id, { counts, at: now });
    if (this.counts.size === 0) return;
    const withCounts = (session: ClassSession): ClassSession => {
      const counts = this.counts.get(session.id)?.counts;
      return counts ? { ...session, bookedCount: counts[0], waitlistCount: counts[1] } : session;
    };
    for (const query of queries) {
      const old = query.state.data as WithSessions | undefined;
      const data = old && replaceEqualDeep(old, mapSessions(old, withCounts));
      // Unlike `setQueryData`, this leaves a stale or failed query so.
      if (data !== old) query.setState({ data });
    }
    for (const [id, { at }] of this.counts) if (now - at > COUNTS_KEPT_MS) this.counts.delete(id);
  }

  private refetch(stale: Endpoint[]): void {
    const endpoints = [...new Set(stale)];
    void invalidate(...endpoints.filter(({ access }) => access !== 'public'));
    this.prefetch();

    const shared = endpoints.filter(({ access }) => access === 'public');
    if (shared.length === 0) return;
    const timer = setTimeout(() => {
      this.delayed.delete(timer);
      void invalidate(...shared);
      this.prefetch();
    }, refetchDelay(Math.random()));
    this.delayed.add(timer);
  }

  /** Fetches each resource that is missing or invalid, whether or not a screen shows it. */
  private prefetch(): void {
    for (const [endpoint] of Object.values(ENDPOINTS)) {
      if (!this.signedIn && endpoint.access !== 'public') continue;
      void queryClient.prefetchQuery({ ...endpointOptions(endpoint), staleTime: Infinity });
    }
  }
}

/** Nothing has changed, so "last updated" moves on. It shows minutes, and each change is saved. */
function markCurrent(): void {
  const now = Date.now();
  for (const query of queriesOf(...Object.values(ENDPOINTS).flat())) {
    const { status, isInvalidated, dataUpdatedAt } = query.state;
    const isBehind = Math.floor(dataUpdatedAt / MINUTE) < Math.floor(now / MINUTE);
    if (status === 'success' && !isInvalidated && isBehind) query.setState({ dataUpdatedAt: now });
  }
}
