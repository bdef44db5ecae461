import type { ReactNode } from 'react';
import { MutationSheet, type MutationSheetProps } from '@/components/shell/MutationSheet';
import { bookingErrorMessage } from '@/lib/booking-errors';

/** Words a booking's errors for the desk. */
export function BookingConfirmSheet(props: MutationSheetProps): ReactNode {
  return <MutationSheet {...props} messageOf={bookingErrorMessage} />;
}
