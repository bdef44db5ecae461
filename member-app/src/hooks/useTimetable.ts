import { getClass, getTimetable, type ResponseOf, type Timetable } from '@fitness/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useOwnBookings } from './useMember';
import { LIVE, useRead } from './useRead';

/** Today and the next 13 days. The server picks the dates, so the cached copy outlives midnight. */
export function useTimetable(): UseQueryResult<Timetable> {
  return useRead(getTimetable, undefined, LIVE);
}

export type ClassDetails = ResponseOf<typeof getClass>;

function findIn(
  { sessions = [], classTypes = [] }: Partial<Timetable>,
  id: string,
): ClassDetails | undefined {
  const session = sessions.find((candidate) => candidate.id === id);
  const classType = classTypes.find((candidate) => candidate.id === session?.classTypeId);
  return session && classType && { session, classType };
}

/** One class, live. Until its own read answers, the newest copy on the phone stands in. */
export function useClassDetails(id: string): UseQueryResult<ClassDetails> {
  const live = useRead(getClass, { params: { id } }, LIVE);
  const timetable = useRead(getTimetable, undefined, { enabled: false });
  const own = useOwnBookings();
  const booked = { ...own.data, sessions: own.data?.bookings.map(({ session }) => session) };
  const [newest] = [
    { data: live.data, dataUpdatedAt: live.dataUpdatedAt },
    { data: findIn(timetable.data ?? {}, id), dataUpdatedAt: timetable.dataUpdatedAt },
    { data: findIn(booked, id), dataUpdatedAt: own.dataUpdatedAt },
  ]
    .filter(({ data }) => data)
    .sort((one, other) => other.dataUpdatedAt - one.dataUpdatedAt);
  return { ...live, ...newest } as UseQueryResult<ClassDetails>;
}
