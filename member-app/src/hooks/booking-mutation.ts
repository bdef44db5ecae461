import { NoResponseError } from '@fitness/client';
import { serverNow } from '@fitness/client/react';
import {
  type BookingOutcome,
  bookClass,
  cancelBooking,
  changeBooking,
  type ErrorCode,
  getAccount,
  getClass,
  getOwnBookings,
  getTimetable,
  HttpError,
  type OwnBooking,
} from '@fitness/contract';
import { MINUTE } from '@fitness/time';
import { toast } from '@fitness/ui';
import { randomUUID } from 'expo-crypto';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { call } from '@/lib/api';
import { problemOf, successTitle } from '@/lib/booking-messages';
import { type BookingRequest, snapshotOf, tookEffect } from '@/lib/booking-request';
import { invalidate } from '@/lib/query-client';
import {
  addWrite,
  type BookingWrite,
  bookingWrites,
  isSettled,
  leaveScreen,
  removeWrites,
  updateWrite,
  useBookingWrites,
} from '@/stores/booking-writes';
import { useOffline } from '@/stores/connection';
import {
  cachedBookings,
  patchBookings,
  refetchBookings,
  useBookingsQuery,
  useRootBookingsQuery,
} from './bookings';
import { isOutdated } from './endpoint';

// A write's outcome belongs to the member, who may have left the screen that sent it. So each write
// is recorded in a store and settled here, and screens only show that record.

/** A request that has had no effect by now is taken to be lost. */
const GIVE_UP_AFTER = 5 * MINUTE;

function send({ request, idempotencyKey }: BookingWrite): Promise<BookingOutcome> {
  const { sessionId } = request;
  if (!('bookingId' in request)) {
    const replacing = request.action === 'unlink' ? null : undefined;
    return call(bookClass, { body: { sessionId, replacing }, idempotencyKey });
  }
  const { action, bookingId: id } = request;
  if (action === 'swap' || action === 'link') {
    return call(bookClass, { body: { sessionId, replacing: id }, idempotencyKey });
  }
  if (action === 'change') {
    return call(changeBooking, { params: { id }, body: { sessionId }, idempotencyKey });
  }
  const query = action === 'leave' ? ({ expect: 'waitlisted' } as const) : {};
  return call(cancelBooking, { params: { id }, query, idempotencyKey });
}

/** The write as it is now. There is none once the sign-in that sent it has ended. */
function findWrite(id: string): BookingWrite | undefined {
  return bookingWrites().find((write) => write.id === id);
}

function overlap(one: BookingWrite, other: BookingWrite): boolean {
  return one.sessionIds.some((id) => other.sessionIds.includes(id));
}

function openClass(sessionId: string | undefined): void {
  router.navigate(`/class/${sessionId}`);
}

/** Opens the class from which a write can be tried again. A change starts from the old booking's. */
export function openToRetry({ request, sessionIds }: BookingWrite): void {
  openClass(request.action === 'change' ? sessionIds.at(-1) : request.sessionId);
}

function succeed(id: string, bookings: readonly OwnBooking[]): void {
  const write = findWrite(id);
  if (!write) return;
  const { request, inView, status } = write;
  removeWrites((other) => overlap(other, write) && !(other.id === id && inView));
  updateWrite(id, { status: 'done', snapshot: snapshotOf(write.sessionIds, bookings) });
  // The screen that sent a plain Book shows its result.
  const isPlain = ['book', 'wait', 'take'].includes(request.action);
  if (isPlain && inView && status === 'sending') return;
  const title = successTitle(request, bookings, serverNow());
  const open = inView ? undefined : () => openClass(request.sessionId);
  if (title) toast.success(title, write.subject, open);
}

function fail(id: string, change: Partial<BookingWrite>): void {
  updateWrite(id, change);
  const write = findWrite(id);
  const problem = write && !write.inView && problemOf(write);
  if (problem) toast.error(problem.title, problem.detail, () => openToRetry(write));
}

/** Thousands of phones get these at once in a rush, and they say nothing of the member's own data. */
const ABOUT_THE_CLASS: ErrorCode[] = ['waitlist_full', 'booking_not_open'];

async function handleError(write: BookingWrite, error: unknown): Promise<void> {
  if (!findWrite(write.id)) return;
  if (error instanceof HttpError && ABOUT_THE_CLASS.includes(error.code)) {
    void invalidate(getClass);
    return fail(write.id, {
      status: 'failed',
      error: { code: error.code, message: error.message },
    });
  }
  // Either this phone's copy was out of date, or the write may have changed it.
  void invalidate(getTimetable, getClass, getAccount);
  const refetched = refetchBookings().catch(() => undefined);
  if (error instanceof HttpError) {
    // This refusal is about what the booking has become, so it holds from the next snapshot.
    const changed = error.code === 'booking_changed' && (await refetched);
    const snapshot = changed ? snapshotOf(write.sessionIds, changed) : write.snapshot;
    const { code, message } = error;
    return fail(write.id, { status: 'failed', error: { code, message }, snapshot });
  }
  const bookings = await refetched;
  if (bookings && tookEffect(write.request, bookings)) return succeed(write.id, bookings);
  // After a 5xx the server has finished with it. Otherwise it may still be on its way.
  if (bookings && error instanceof NoResponseError && error.reason === 'server') {
    return fail(write.id, { status: 'failed', error: { message: error.message } });
  }
  fail(write.id, { status: 'unconfirmed' });
}

async function carryOut(write: BookingWrite, isRetry: boolean): Promise<void> {
  try {
    await patchBookings(await send(write));
    const bookings = cachedBookings();
    if (!isRetry || tookEffect(write.request, bookings)) return succeed(write.id, bookings);
    // The first try was committed and then undone elsewhere, so its key did nothing this time.
    const idempotencyKey = randomUUID();
    updateWrite(write.id, { idempotencyKey });
    if (findWrite(write.id)) await carryOut({ ...write, idempotencyKey }, false);
  } catch (error) {
    await handleError(write, error);
  }
}

/** Books, cancels, changes or swaps. `subject` names the class in any message about it. */
export function submitBooking(request: BookingRequest, subject: string): void {
  const bookings = cachedBookings();
  const givenUp = bookings.filter(({ id }) => 'bookingId' in request && id === request.bookingId);
  const sessionIds = [request.sessionId, ...givenUp.map(({ sessionId }) => sessionId)];
  const unanswered = bookingWrites().find(
    (old) =>
      old.status !== 'done' &&
      !old.error?.code &&
      JSON.stringify(old.request) === JSON.stringify(request),
  );
  const write: BookingWrite = {
    id: randomUUID(),
    idempotencyKey: unanswered?.idempotencyKey ?? randomUUID(),
    request,
    subject,
    sessionIds,
    snapshot: snapshotOf(sessionIds, bookings),
    sentAt: Date.now(),
    status: 'sending',
    inView: true,
  };
  // A double tap lands before the button is drawn as busy.
  if (bookingWrites().some((old) => old.status === 'sending' && overlap(old, write))) return;
  removeWrites((old) => old === unanswered || (isSettled(old) && overlap(old, write)));
  addWrite(write);
  void carryOut(write, !!unanswered);
}

/** Tells of a write that landed late or never did, and drops a message that is no longer true. */
function reconcile(write: BookingWrite, bookings: readonly OwnBooking[], fetchedAt: number): void {
  if (snapshotOf(write.sessionIds, bookings) === write.snapshot) {
    if (write.status !== 'unconfirmed' || fetchedAt < write.sentAt + GIVE_UP_AFTER) return;
    const message = 'Your request didn’t reach the centre. Try again';
    fail(write.id, { status: 'failed', error: { message } });
  } else if (write.status !== 'done' && tookEffect(write.request, bookings)) {
    succeed(write.id, bookings);
    void invalidate(getTimetable, getClass);
  } else {
    removeWrites(({ id }) => id === write.id);
  }
}

/** Runs for the app's whole life, and checks every write against the member's bookings. */
export function useBookingWriteWatcher(): void {
  const { data, dataUpdatedAt } = useRootBookingsQuery();
  const { writes } = useBookingWrites();
  const path = usePathname();

  useEffect(() => leaveScreen, [path]);

  useEffect(() => {
    if (!data) return;
    const sending = writes.filter(({ status }) => status === 'sending');
    for (const write of writes) {
      if (sending.some((other) => overlap(other, write))) continue;
      // The cache may be a step ahead of the data that was last drawn.
      reconcile(write, cachedBookings(), dataUpdatedAt);
    }
  }, [writes, data, dataUpdatedAt]);

  const oldest = writes.find(({ status }) => status === 'unconfirmed')?.sentAt;
  useEffect(() => {
    if (!oldest) return;
    const timer = setTimeout(invalidate, oldest + GIVE_UP_AFTER - Date.now(), getOwnBookings);
    return () => clearTimeout(timer);
  }, [oldest]);
}

/** Disable the button: a write is never queued, nor sent from bookings that may be out of date. */
export function useBookingOffline(): boolean {
  const offline = useOffline();
  return isOutdated(useBookingsQuery()) || offline;
}

/** The latest write that touches a class, whichever screen sent it. */
export function useBookingWrite(sessionId: string | undefined): BookingWrite | undefined {
  return useBookingWrites(({ writes }) =>
    writes.filter(({ sessionIds }) => sessionId && sessionIds.includes(sessionId)).at(-1),
  );
}
