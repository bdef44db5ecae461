import type { ClassSession, OwnBooking } from '@fitness/contract';
import { cancelsLate, clashesWith } from '@fitness/rules';
import { Callout, ConfirmSheet, Row, RowGroup } from '@fitness/ui';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { clashLabel, whenLabel } from '@/components/classes/labels';
import type { BookingMutation } from '@/hooks/bookings';
import { useBookingsQuery } from '@/hooks/bookings';

interface ConfirmMoveProps {
  booking: OwnBooking;
  to: ClassSession;
  now: number;
  mutation: BookingMutation;
  onClose: () => void;
}

export function ConfirmMove({ booking, to, now, mutation, onClose }: ConfirmMoveProps): ReactNode {
  const { bookings = [], classTypes = [] } = useBookingsQuery().data ?? {};
  const kept = bookings.filter(({ id }) => id !== booking.id);
  const clash = clashLabel(clashesWith(to, kept), classTypes);
  const confirm = (): void => {
    onClose();
    mutation.mutate({ action: 'change', bookingId: booking.id, sessionId: to.id });
  };
  return (
    <ConfirmSheet
      title="Move this booking?"
      confirmLabel="Move booking"
      keepLabel="Not now"
      disabled={mutation.offline || mutation.isPending}
      onConfirm={confirm}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          icon={CalendarMinus}
          title={whenLabel(booking.session, now)}
          detail="You give this up"
        />
        <Row
          icon={CalendarPlus}
          title={whenLabel(to, now)}
          detail={`You get this, with ${to.instructorName} in ${to.room}`}
        />
      </RowGroup>
      {cancelsLate(booking, booking.session, now) && (
        <Callout tone="caution" title="Your old booking will be marked as a late cancellation" />
      )}
      {!!clash && <Callout tone="caution" title={`Clashes with ${clash}`} />}
      {mutation.offline && <Callout title="Reconnect to move this booking" />}
    </ConfirmSheet>
  );
}
