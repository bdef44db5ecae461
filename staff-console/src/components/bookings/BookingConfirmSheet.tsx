import { Callout, ConfirmSheet } from '@fitness/ui';
import type { ComponentProps, ReactNode } from 'react';
import { bookingErrorMessage } from '@/lib/booking-errors';

interface BookingConfirmSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'busy'> {
  mutation: { isPending: boolean; error: Error | null };
}

/** Stays open while the desk's request is under way, and shows why it failed. */
export function BookingConfirmSheet({
  mutation: { isPending, error },
  children,
  onClose,
  ...sheet
}: BookingConfirmSheetProps): ReactNode {
  return (
    <ConfirmSheet {...sheet} busy={isPending} onClose={() => isPending || onClose()}>
      {children}
      {error && <Callout tone="bad" title={bookingErrorMessage(error)} />}
    </ConfirmSheet>
  );
}
