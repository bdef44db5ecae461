import { serverNow } from '@fitness/client/react';
import type { Booking } from '@fitness/contract';
import { cancelsLate, isShortNotice, spacesLeft } from '@fitness/rules';
import { Callout, SwitchRow, Text, toast } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { useCancelBookingMutation, useMoveBookingMutation } from '@/hooks/bookings';
import { BookingConfirmSheet } from './BookingConfirmSheet';
import { classLabel, type NamedClass, type NamedMember, nameOf } from './labels';

export interface MemberBooking extends NamedClass {
  booking: Booking;
  member: NamedMember;
}

interface GiveUpProps extends MemberBooking {
  onBack: () => void;
  onDone: () => void;
}

/** The desk says whether giving up a space counts as late. It starts as the app would decide. */
function useLateChoice({ booking, session }: MemberBooking): [late: boolean, control: ReactNode] {
  const [late, setLate] = useState(() => cancelsLate(booking, session, serverNow()));
  const control = (
    <SwitchRow flush label="Count as a late cancellation" value={late} onChange={setLate} />
  );
  return [late, booking.status !== 'waitlisted' && control];
}

function FreedSpaceNote({ booking, session }: MemberBooking): ReactNode {
  if (booking.status === 'waitlisted' || session.waitlistCount === 0) return null;
  return (
    <Text tone="secondary">
      {isShortNotice(session, serverNow())
        ? 'It is too late for anyone waiting to be booked in automatically. You can admit one from the register.'
        : 'The space goes to the first who is waiting and may take it.'}
    </Text>
  );
}

export function ConfirmCancelBooking({ onBack, onDone, ...held }: GiveUpProps): ReactNode {
  const name = nameOf(held.member);
  const waiting = held.booking.status === 'waitlisted';
  const [late, lateControl] = useLateChoice(held);
  const cancel = useCancelBookingMutation(held.booking, {
    onSuccess: () => {
      toast.success(waiting ? `${name} is off the waitlist` : `Cancelled for ${name}`);
      onDone();
    },
  });
  return (
    <BookingConfirmSheet
      destructive
      mutation={cancel}
      title={waiting ? `Take ${name} off the waitlist?` : `Cancel for ${name}?`}
      confirmLabel={waiting ? 'Take off waitlist' : 'Cancel booking'}
      keepLabel="Go back"
      onConfirm={() => cancel.mutate({ late })}
      onClose={onBack}
    >
      <Text variant="strong">{classLabel(held)}</Text>
      {lateControl}
      <FreedSpaceNote {...held} />
      <Text tone="secondary">They are told in the app.</Text>
    </BookingConfirmSheet>
  );
}

export function ConfirmMoveBooking({
  to,
  onBack,
  onDone,
  ...held
}: GiveUpProps & { to: NamedClass }): ReactNode {
  const name = nameOf(held.member);
  const full = spacesLeft(to.session) <= 0;
  const [late, lateControl] = useLateChoice(held);
  const move = useMoveBookingMutation(held.booking, {
    onSuccess: () => {
      toast.success(`Moved ${name}`, classLabel(to));
      onDone();
    },
  });
  return (
    <BookingConfirmSheet
      mutation={move}
      title={`Move ${name}?`}
      confirmLabel="Move booking"
      keepLabel="Go back"
      disabled={full}
      onConfirm={() => move.mutate({ sessionId: to.session.id, late })}
      onClose={onBack}
    >
      <Text>From {classLabel(held)}</Text>
      <Text variant="strong">To {classLabel(to)}</Text>
      {full ? (
        <Callout announce tone="caution" title="That class is full. Choose another" />
      ) : (
        <>
          {lateControl}
          <FreedSpaceNote {...held} />
          <Text tone="secondary">They are told in the app.</Text>
        </>
      )}
    </BookingConfirmSheet>
  );
}
