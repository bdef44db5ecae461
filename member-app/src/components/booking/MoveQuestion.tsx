import type { ClassSession, OwnBooking } from '@fitness/contract';
import { cancelsLate, clashesWith } from '@fitness/rules';
import { ConfirmSheet, Notice, Row, RowGroup } from '@fitness/ui';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useOwnBookings } from '@/hooks/useMember';
import type { Write } from '@/hooks/useWrite';
import type { BookingIntent } from '@/lib/booking-intent';
import { clashLabel, whenLabel } from '@/lib/class-words';

interface MoveQuestionProps {
  booking: OwnBooking;
  to: ClassSession;
  now: number;
  write: Write<BookingIntent>;
  onClose: () => void;
}

export function MoveQuestion({ booking, to, now, write, onClose }: MoveQuestionProps): ReactNode {
  const { bookings = [], classTypes = [] } = useOwnBookings().data ?? {};
  const kept = bookings.filter(({ id }) => id !== booking.id);
  const clash = clashLabel(clashesWith(to, kept), classTypes);
  const confirm = (): void => {
    onClose();
    write.mutate({ action: 'change', bookingId: booking.id, sessionId: to.id });
  };
  return (
    <ConfirmSheet
      title="Move this booking?"
      confirmLabel="Move booking"
      keepLabel="Not now"
      disabled={write.offline || write.isPending}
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
        <Notice tone="caution" title="Your old booking will be marked as a late cancellation" />
      )}
      {!!clash && <Notice tone="caution" title={`Clashes with ${clash}`} />}
      {write.offline && <Notice title="Reconnect to move this booking" />}
    </ConfirmSheet>
  );
}
