import { NoResponseError } from '@fitness/client';
import { getAccount, getClass, getOwnBookings, getTimetable } from '@fitness/contract';
import { toast } from '@fitness/ui';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { applyOutcome, fetchBookingsAfresh } from '@/lib/booking-cache';
import { type BookingIntent, sendIntent, tookEffect } from '@/lib/booking-intent';
import { isOutdated, reread } from '@/lib/reads';
import { useOwnBookings } from './useMember';
import { useWrite, type Write } from './useWrite';

/** The class's own screen shows the other results. */
const DONE: Partial<Record<BookingIntent['action'], string>> = {
  cancel: 'Booking cancelled',
  leave: 'You left the waitlist',
  change: 'Booking moved',
};

async function carryOut(intent: BookingIntent, idempotencyKey: string): Promise<void> {
  try {
    await applyOutcome(intent, await sendIntent(intent, idempotencyKey));
    // Giving up one space can win the member another that they were waiting for.
    void reread(getOwnBookings);
  } catch (error) {
    if (!(error instanceof NoResponseError)) throw error;
    // The server may have committed before its answer was lost.
    const bookings = await fetchBookingsAfresh().catch(() => undefined);
    if (!bookings || !tookEffect(intent, bookings)) throw error;
    void reread(getTimetable, getClass);
  }
}

/** Books, cancels or changes. The screen shows a failure with a `BookingFailure`. */
export function useBookingWrite(onDone?: (intent: BookingIntent) => void): Write<BookingIntent> {
  const finish = (intent: BookingIntent): void => {
    const message = DONE[intent.action];
    if (message) toast.success(message);
    onDone?.(intent);
  };
  const write = useWrite({
    mutationFn: carryOut,
    onSuccess: (_, intent) => finish(intent),
    // A refusal means that this phone's picture was out of date.
    onError: (error) => {
      if (error instanceof NoResponseError) return;
      void reread(getTimetable, getClass, getOwnBookings, getAccount);
    },
  });

  const focused = useIsFocused();
  const own = useOwnBookings();
  const bookings = own.data?.bookings;
  const { error, variables: input, reset } = write;
  const provedLater =
    error instanceof NoResponseError && input && bookings && tookEffect(input, bookings);
  useEffect(() => {
    if (provedLater && focused) finish(input);
    // The key goes with the intent, or a later tap would be answered with this one's result.
    if (provedLater || (input && !write.isPending && !focused)) reset();
  });
  return { ...write, offline: write.offline || isOutdated(own) };
}
