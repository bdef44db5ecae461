import type { Booking, ClassSession } from '@fitness/contract';
import { cancelsLate } from '@fitness/rules';
import { ConfirmSheet, Notice, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { Write } from '@/hooks/useWrite';
import type { BookingIntent } from '@/lib/booking-intent';
import { whenLabel } from '@/lib/class-words';

interface GiveUpQuestionProps {
  /** Fixed when the sheet opens, so that a promotion meanwhile cannot turn Leave into Cancel. */
  action: 'cancel' | 'leave';
  booking: Booking;
  session: ClassSession;
  name: string;
  now: number;
  write: Write<BookingIntent>;
  onClose: () => void;
}

const WORDS = {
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

export function GiveUpQuestion(props: GiveUpQuestionProps): ReactNode {
  const { action, booking, session, name, now, write, onClose } = props;
  const { consequence, ...words } = WORDS[action];
  const confirm = (): void => {
    onClose();
    write.mutate({ action, bookingId: booking.id });
  };
  return (
    <ConfirmSheet
      {...words}
      destructive
      disabled={write.offline}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Text variant="strong">{`${name}\n${whenLabel(session, now)}`}</Text>
      <Text tone="secondary">{consequence}</Text>
      {action === 'cancel' && cancelsLate(booking, session, now) && (
        <Notice
          announce
          tone="caution"
          title="This will be marked as a late cancellation"
          detail="The class starts soon. There is no charge, and it still frees your space."
        />
      )}
    </ConfirmSheet>
  );
}
