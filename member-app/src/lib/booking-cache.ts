import {
  type BookingOutcome,
  type ClassSession,
  type Endpoint,
  getClass,
  getOwnBookings,
  getTimetable,
  type OwnBooking,
} from '@fitness/contract';
import type { BookingIntent } from './booking-intent';
import { queryClient } from './query-client';
import { keyOf } from './query-keys';
import { readOf } from './reads';

/** A read that set out before a write may bring back what was true before it. */
async function dropReadsInFlight(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(endpoints.map((read) => queryClient.cancelQueries({ queryKey: keyOf(read) })));
}

/** Lays the server's answer over every cached read, so that all screens agree after one round trip. */
export async function applyOutcome(intent: BookingIntent, outcome: BookingOutcome): Promise<void> {
  await dropReadsInFlight(getTimetable, getClass, getOwnBookings);
  const touched = new Map(outcome.sessions.map((session) => [session.id, session]));
  const latest = (session: ClassSession): ClassSession => touched.get(session.id) ?? session;

  const timetable = readOf(getTimetable).queryKey;
  queryClient.setQueryData(
    timetable,
    (old) => old && { ...old, sessions: old.sessions.map(latest) },
    // Only these classes are fresh, so the timetable keeps its age.
    { updatedAt: queryClient.getQueryState(timetable)?.dataUpdatedAt },
  );
  for (const session of outcome.sessions) {
    const { queryKey } = readOf(getClass, { params: { id: session.id } });
    queryClient.setQueryData(queryKey, (old) => old && { ...old, session });
  }

  const session = touched.get(outcome.booking.sessionId);
  const movedFrom = intent.action === 'change' ? intent.bookingId : undefined;
  queryClient.setQueryData(readOf(getOwnBookings).queryKey, (old) => {
    if (!old || !session) return undefined;
    const others = old.bookings
      .filter(({ id }) => id !== outcome.booking.id && id !== movedFrom)
      .map((other) => ({ ...other, session: latest(other.session) }));
    const known = queryClient.getQueryData(timetable)?.classTypes ?? [];
    const added = known.filter(
      ({ id }) => id === session.classTypeId && !old.classTypes.some((had) => had.id === id),
    );
    const bookings = [{ ...outcome.booking, session }, ...others];
    return { ...old, bookings, classTypes: [...old.classTypes, ...added] };
  });
}

/** The member's bookings as the server has them at this moment. */
export async function fetchBookingsAfresh(): Promise<OwnBooking[]> {
  await dropReadsInFlight(getOwnBookings);
  return (await queryClient.fetchQuery({ ...readOf(getOwnBookings), staleTime: 0 })).bookings;
}
