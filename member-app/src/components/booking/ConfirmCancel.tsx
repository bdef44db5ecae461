import type { OwnBooking } from '@fitness/contract';
import { cancelsLate } from '@fitness/rules';
import { Callout, ConfirmSheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { subjectLabel, whenLabel } from '@/components/classes/labels';
import { submitBooking } from '@/hooks/booking-mutation';
import type { Situation } from './situation';

interface ConfirmCancelProps {
  action: 'cancel' | 'leave';
  booking: OwnBooking;
  situation: Situation;
  offline: boolean;
  onClose: () => void;
}

const TEXT = {
  cancel: {
    title: 'Cancel this booking?',
    confirmLabel: 'Cancel booking',
    keepLabel: 'Keep booking',
    consequence: 'Your space goes to someone else, and you may not get it back.',
    ifLinked: 'You stay on the waitlist of the class that you wanted to move to.',
  },
  leave: {
    title: 'Leave the waitlist?',
    confirmLabel: 'Give up my place',
    keepLabel: 'Keep my place',
    consequence: 'If you join again, you go to the back.',
    ifLinked: 'You keep the booking that you would have given up.',
  },
};

export function ConfirmCancel(props: ConfirmCancelProps): ReactNode {
  const { action, booking, situation, offline, onClose } = props;
  const { session, name, link, now } = situation;
  const { consequence, ifLinked, ...text } = TEXT[action];
  const confirm = (): void => {
    onClose();
    submitBooking(
      { action, sessionId: session.id, bookingId: booking.id },
      subjectLabel(name, session),
    );
  };
  return (
    <ConfirmSheet {...text} destructive disabled={offline} onConfirm={confirm} onClose={onClose}>
      <Text variant="strong">{`${name}\n${whenLabel(session, now)}`}</Text>
      <Text tone="secondary">{consequence}</Text>
      {link && !link.lapsed && <Text tone="secondary">{ifLinked}</Text>}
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
