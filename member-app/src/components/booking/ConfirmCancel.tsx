import type { Booking, ClassSession } from '@fitness/contract';
import { cancelsLate } from '@fitness/rules';
import { Callout, ConfirmSheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { whenLabel } from '@/components/classes/labels';
import type { BookingMutation } from '@/hooks/bookings';

interface ConfirmCancelProps {
  /** Fixed when the sheet opens, so that a promotion meanwhile cannot turn Leave into Cancel. */
  action: 'cancel' | 'leave';
  booking: Booking;
  session: ClassSession;
  name: string;
  now: number;
  mutation: BookingMutation;
  onClose: () => void;
}

const TEXT = {
  cancel: {
    title: 'Cancel this booking?',
    confirmLabel: 'Cancel booking',
    keepLabel: 'Keep booking',
    consequence: 'Your space goes to someone else, and you may not get it back.',
  },
  leave: {
    title: 'Leave the waitlist?',
    confirmLabel: 'Give up my place',
    keepLabel: 'Keep my place',
    consequence: 'If you join again, you go to the back.',
  },
};

export function ConfirmCancel(props: ConfirmCancelProps): ReactNode {
  const { action, booking, session, name, now, mutation, onClose } = props;
  const { consequence, ...text } = TEXT[action];
  const confirm = (): void => {
    onClose();
    mutation.mutate({ action, bookingId: booking.id });
  };
  return (
    <ConfirmSheet
      {...text}
      destructive
      disabled={mutation.offline}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Text variant="strong">{`${name}\n${whenLabel(session, now)}`}</Text>
      <Text tone="secondary">{consequence}</Text>
      {action === 'cancel' && cancelsLate(booking, session, now) && (
        <Callout
          announce
          tone="caution"
          title="This will be marked as a late cancellation"
          detail="The class starts soon. There is no charge, and it still frees your space."
        />
      )}
    </ConfirmSheet>
  );
}
