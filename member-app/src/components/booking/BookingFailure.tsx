import { errorMessage } from '@fitness/client/react';
import { HttpError } from '@fitness/contract';
import { Button, Callout } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useBookingsQuery } from '@/hooks/bookings';
import { isOutdated } from '@/hooks/endpoint';
import type { BookingRequest } from '@/lib/booking-request';

const UNCHANGED: Record<BookingRequest['action'], string> = {
  book: 'You are not booked',
  take: 'You are still on the waitlist',
  wait: 'You are not on the waitlist',
  cancel: 'Your booking was not cancelled',
  leave: 'You are still on the waitlist',
  change: 'Your booking has not moved',
};

/** Says what went wrong with a write, and what is true now. */
export function BookingFailure(props: { error: Error; request: BookingRequest }): ReactNode {
  const { error, request } = props;
  const cannotTell = isOutdated(useBookingsQuery());
  if (!(error instanceof HttpError) && cannotTell) {
    return (
      <Callout
        announce
        tone="caution"
        title="Couldn’t confirm"
        detail="It may have gone through. Once the centre answers, this screen will show it or let you try again."
      />
    );
  }
  if (!(error instanceof HttpError)) {
    return (
      <Callout tone="bad" title={UNCHANGED[request.action]} detail={`${errorMessage(error)}.`} />
    );
  }
  if (error.code === 'booking_changed')
    return <Callout announce tone="accent" title={error.message} />;
  const detail = request.action === 'change' ? `${UNCHANGED.change}.` : undefined;
  return (
    <Callout tone="bad" title={error.message} detail={detail}>
      {error.code === 'booking_limit' && (
        <Button
          compact
          kind="secondary"
          label="My bookings"
          onPress={() => router.push('/bookings')}
        />
      )}
    </Callout>
  );
}
