import { QueryBoundary, useNow } from '@fitness/client/react';
import { Callout, Skeleton, Text, toast } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useBookMutation, useMemberBookingsQuery } from '@/hooks/bookings';
import { useMemberQuery } from '@/hooks/members';
import { useRosterQuery } from '@/hooks/roster';
import { BookingConfirmSheet } from './BookingConfirmSheet';
import { classLabel, type NamedClass, type NamedMember, nameOf } from './labels';
import { planBooking } from './plan-booking';

interface ConfirmBookingProps extends NamedClass {
  member: NamedMember;
  releasing?: string;
  onBack: () => void;
  onDone: () => void;
}

/** Books, waitlists or admits a member, after saying which it will be. */
export function ConfirmBooking(props: ConfirmBookingProps): ReactNode {
  const { member, session, releasing, onBack, onDone } = props;
  const name = nameOf(member);
  const now = useNow();
  const details = useMemberQuery(member.id);
  const held = useMemberBookingsQuery(member.id);
  const roster = useRosterQuery(session.id);
  const book = useBookMutation({
    onSuccess: ({ booking }) => {
      if (booking.status === 'waitlisted')
        toast.info(
          `The class is full. ${name} is waiting, at position ${booking.waitlistPosition}`,
        );
      else if (booking.status === 'cancelled')
        toast.info(`${name} was booked, and has since been cancelled`);
      else toast.success(`${name} is booked`);
      onDone();
    },
  });

  const plan =
    details.data &&
    held.data &&
    roster.data &&
    planBooking(
      { member: details.data.member, held: held.data, roster: roster.data, releasing },
      now,
    );
  const allowed = plan && 'waits' in plan ? plan : undefined;
  return (
    <BookingConfirmSheet
      // Once the facts are read again, the obstacle says more than the failure does.
      mutation={{ isPending: book.isPending, error: allowed ? book.error : null }}
      title={allowed?.waits ? `Put ${name} on the waitlist?` : `Book ${name}?`}
      confirmLabel={allowed?.waits ? 'Add to waitlist' : 'Book'}
      keepLabel="Go back"
      disabled={!allowed}
      onConfirm={() =>
        book.mutate({ userId: member.id, sessionId: session.id, releasing: allowed?.releasing })
      }
      onClose={onBack}
    >
      <Text variant="strong">{classLabel(props)}</Text>
      {!plan && (
        <QueryBoundary<unknown>
          query={[details, held].find(({ data }) => !data) ?? roster}
          skeleton={<Skeleton rows={1} height={62} />}
        >
          {() => null}
        </QueryBoundary>
      )}
      {plan && 'obstacle' in plan && <Callout announce tone="caution" title={plan.obstacle} />}
      {allowed?.warnings.map((warning) => (
        <Callout key={warning} announce tone="caution" title={warning} />
      ))}
      {allowed && <Text tone="secondary">They are told in the app.</Text>}
    </BookingConfirmSheet>
  );
}
