import type { ClassSession, OwnBooking } from '@fitness/contract';
import {
  cancelsLate,
  clashesWith,
  decideChange,
  entryReplacing,
  isShortNotice,
  type Viewer,
} from '@fitness/rules';
import { Callout, ConfirmSheet, Row, RowGroup, Text } from '@fitness/ui';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactNode, useState } from 'react';
import {
  bookingLabel,
  clashLabel,
  classNameOf,
  subjectLabel,
  whenLabel,
} from '@/components/classes/labels';
import { submitBooking } from '@/hooks/booking-mutation';
import { useBookingsQuery } from '@/hooks/bookings';
import { BookingChoice } from './BookingChoice';
import { moveDeadline } from './class-advice';

const TEXT = {
  change: { title: 'Move this booking?', confirmLabel: 'Move booking' },
  swap: { title: 'Swap a booking?', confirmLabel: 'Swap booking' },
  link: { title: 'Move if a space comes?', confirmLabel: 'Keep my space and wait' },
};

interface ConfirmMoveProps {
  action: keyof typeof TEXT;
  /** The bookings that can be given up. With several, the member chooses. */
  from: OwnBooking[];
  to: ClassSession;
  /** The name of the class to move to. */
  name: string;
  member: Viewer;
  now: number;
  offline: boolean;
  onClose: () => void;
}

/** What else follows from giving up this booking. */
function Consequences(props: ConfirmMoveProps & { booking: OwnBooking }): ReactNode {
  const { action, booking, to, member, now } = props;
  const classTypes = useBookingsQuery().data?.classTypes ?? [];
  // A change also gives up any booking that its waitlist entries are linked to.
  const change = action === 'change' ? decideChange(member, { booking, to }, now) : undefined;
  const givesUp = change?.action === 'change' ? change.givesUp : [booking];
  const kept = member.bookings.filter(({ id }) => !givesUp.some((old) => old.id === id));
  const clash = clashLabel(clashesWith(to, kept), classTypes);
  const earlier = entryReplacing(booking, member.bookings, now);
  return (
    <>
      {action === 'link' && (
        <Text variant="small" tone="secondary">
          {isShortNotice(to, now)
            ? 'This close to the start, nobody is moved automatically. You are told when a space is free, and taking it makes the move.'
            : `You keep your space while you wait. If your turn comes by ${moveDeadline(member, booking, to.lateFrom, now)}, you are moved automatically.`}
        </Text>
      )}
      {action === 'link' && earlier && earlier.sessionId !== to.id && (
        <Callout
          title={`This replaces your move to ${bookingLabel(earlier, classTypes)}`}
          detail="You stay on that waitlist, for an extra booking."
        />
      )}
      {givesUp.slice(1).map((other) => (
        <Callout
          key={other.id}
          tone="caution"
          title={`You also give up ${bookingLabel(other, classTypes)}`}
        />
      ))}
      {cancelsLate(booking, booking.session, now) && (
        <Callout tone="caution" title="Your old booking will be marked as a late cancellation" />
      )}
      {!!clash && <Callout tone="caution" title={`Clashes with ${clash}`} />}
    </>
  );
}

/** Confirms giving up one booking for another class: now, or with `link` when a space comes. */
export function ConfirmMove(props: ConfirmMoveProps): ReactNode {
  const { action, from, to, name, now, offline, onClose } = props;
  const classTypes = useBookingsQuery().data?.classTypes ?? [];
  const [chosenId, setChosenId] = useState(from.length === 1 ? from[0]?.id : undefined);
  const booking = from.find(({ id }) => id === chosenId);
  const fixed = from.length === 1 && booking;
  const when = action === 'link' ? ' if a space comes' : '';
  const confirm = (): void => {
    if (!booking) return;
    onClose();
    submitBooking({ action, bookingId: booking.id, sessionId: to.id }, subjectLabel(name, to));
  };
  return (
    <ConfirmSheet
      {...TEXT[action]}
      keepLabel="Not now"
      disabled={offline || !booking}
      onConfirm={confirm}
      onClose={onClose}
    >
      <RowGroup>
        {fixed && (
          <Row
            icon={CalendarMinus}
            title={whenLabel(fixed.session, now)}
            detail={`You give up ${classNameOf(fixed.session, classTypes)}${when}`}
          />
        )}
        <Row
          icon={CalendarPlus}
          title={whenLabel(to, now)}
          detail={`You get ${name}, with ${to.instructorName} in ${to.room}`}
        />
      </RowGroup>
      {!fixed && (
        <BookingChoice
          label={`Which do you give up${when}?`}
          bookings={from}
          classTypes={classTypes}
          value={chosenId}
          now={now}
          onChange={setChosenId}
        />
      )}
      {booking && <Consequences {...props} booking={booking} />}
      {offline && <Callout title="Reconnect to move this booking" />}
    </ConfirmSheet>
  );
}
