import {
  type ClassSession,
  type ClassType,
  getClass,
  getOwnBookings,
  getTimetable,
  type ResponseOf,
  type Timetable,
} from '@fitness/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/lib/query-client';
import { asGone, type EndpointQuery, endpointOptions, useEndpointQuery } from './endpoint';

export type ClassDetails = ResponseOf<typeof getClass>;

/** Today and the next 13 days. The server picks the dates, so the cached copy outlives midnight. */
export function useTimetableQuery(): EndpointQuery<typeof getTimetable> {
  return useEndpointQuery(getTimetable);
}

/** The timetable for a screen that only borrows from it, and so never fetches it. */
export function useCachedTimetable(): EndpointQuery<typeof getTimetable> {
  return useEndpointQuery(getTimetable, undefined, { enabled: false });
}

function findIn(
  { sessions = [], classTypes = [] }: Partial<Timetable>,
  id: string,
): ClassDetails | undefined {
  const session = sessions.find((candidate) => candidate.id === id);
  const classType = classTypes.find((candidate) => candidate.id === session?.classTypeId);
  return session && classType && { session, classType };
}

/** One class. Its data is the newest copy cached: its own, the timetable's or a booking's. */
export function useClassQuery(id: string): UseQueryResult<ClassDetails> {
  const single = useEndpointQuery(getClass, { params: { id } });
  const timetable = useCachedTimetable();
  const bookings = useEndpointQuery(getOwnBookings, undefined, { enabled: false });
  const booked = {
    ...bookings.data,
    sessions: bookings.data?.bookings.map(({ session }) => session),
  };
  const [newest] = [
    { data: single.data, dataUpdatedAt: single.dataUpdatedAt },
    { data: findIn(timetable.data ?? {}, id), dataUpdatedAt: timetable.dataUpdatedAt },
    { data: findIn(booked, id), dataUpdatedAt: bookings.dataUpdatedAt },
  ]
    .filter(({ data }) => data)
    .sort((one, other) => other.dataUpdatedAt - one.dataUpdatedAt);
  if (single.data === null) return asGone(single);
  return { ...single, ...newest } as UseQueryResult<ClassDetails>;
}

/** A cached session's copy in a response, unless staff have edited the class since that was sent. */
export function newerSession(
  cached: ClassSession,
  received: readonly ClassSession[],
): ClassSession {
  return (
    received.find(({ id, version }) => id === cached.id && version >= cached.version) ?? cached
  );
}

/** Writes these sessions over their copies in the cached timetable and classes. */
export function patchSessions(sessions: readonly ClassSession[]): void {
  const { queryKey } = endpointOptions(getTimetable);
  queryClient.setQueryData(
    queryKey,
    (old) => old && { ...old, sessions: old.sessions.map((each) => newerSession(each, sessions)) },
    // Only these classes are fresh, so the timetable keeps its age.
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
  for (const session of sessions) {
    queryClient.setQueryData(
      endpointOptions(getClass, { params: { id: session.id } }).queryKey,
      (old) => old && { ...old, session: newerSession(old.session, sessions) },
    );
  }
}

/** A session's class type, if the timetable or the class is cached. */
export function cachedClassType({ id, classTypeId }: ClassSession): ClassType | undefined {
  const timetable = queryClient.getQueryData(endpointOptions(getTimetable).queryKey);
  const single = queryClient.getQueryData(endpointOptions(getClass, { params: { id } }).queryKey);
  return single?.classType ?? timetable?.classTypes.find((type) => type.id === classTypeId);
}
