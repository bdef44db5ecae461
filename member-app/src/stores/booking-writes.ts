import { z } from 'zod';
import { bookingRequest } from '@/lib/booking-request';
import { createPersistedStore } from './persisted';
import { useToken } from './token';

const bookingWrite = z.object({
  id: z.string(),
  idempotencyKey: z.string(),
  request: bookingRequest,
  /** Names the class in a message: "Spin, Tue 12 Jan, 18:00". */
  subject: z.string(),
  /** The classes that it touches. */
  sessionIds: z.array(z.string()),
  /** The member's bookings of those classes. Its message holds only while they stay so. */
  snapshot: z.string(),
  sentAt: z.number(),
  /** An `unconfirmed` write got no response, and may yet reach the server. */
  status: z.enum(['sending', 'unconfirmed', 'failed', 'done']),
  /** Why it failed. It has a code only if the server refused it. */
  error: z.object({ code: z.string().optional(), message: z.string() }).optional(),
  /** The member has not left the screen that sent it. */
  inView: z.boolean(),
});
export type BookingWrite = z.infer<typeof bookingWrite>;

/** This sign-in's writes, oldest first, each kept until the member has been told its outcome. */
export const useBookingWrites = createPersistedStore<{ writes: BookingWrite[] }>({
  name: 'booking-writes',
  schema: z.object({ writes: z.array(bookingWrite) }),
  initial: { writes: [] },
});

export function bookingWrites(): BookingWrite[] {
  return useBookingWrites.getState().writes;
}

export function addWrite(write: BookingWrite): void {
  useBookingWrites.setState({ writes: [...bookingWrites(), write] });
}

export function updateWrite(id: string, change: Partial<BookingWrite>): void {
  const writes = bookingWrites().map((write) =>
    write.id === id ? { ...write, ...change } : write,
  );
  useBookingWrites.setState({ writes });
}

export function removeWrites(matches: (write: BookingWrite) => boolean): void {
  if (!bookingWrites().some(matches)) return;
  useBookingWrites.setState({ writes: bookingWrites().filter((write) => !matches(write)) });
}

export function isSettled({ status }: BookingWrite): boolean {
  return status === 'failed' || status === 'done';
}

/** The outcomes that the screen showed have been seen. Any still to come are told elsewhere. */
export function leaveScreen(): void {
  removeWrites((write) => write.inView && isSettled(write));
  for (const { id, inView } of bookingWrites()) if (inView) updateWrite(id, { inView: false });
}

useToken.subscribe(({ token }, before) => {
  if (before.token !== null && token !== before.token) removeWrites(() => true);
});

/** Call it once the token is restored. A write that was in flight when the app closed is in doubt. */
export async function restoreBookingWrites(): Promise<void> {
  await useBookingWrites.persist.rehydrate();
  if (!useToken.getState().token) removeWrites(() => true);
  leaveScreen();
  for (const { id, status } of bookingWrites()) {
    if (status === 'sending') updateWrite(id, { status: 'unconfirmed' });
  }
}
