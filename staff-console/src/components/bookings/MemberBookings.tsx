import { QueryBoundary, useNow } from '@fitness/client/react';
import type { getMemberBookings, OwnBooking, ResponseOf } from '@fitness/contract';
import { hasEnded } from '@fitness/rules';
import { pluralise } from '@fitness/text';
import { Button, type PillProps, Row, RowGroup, Section, Skeleton, Text } from '@fitness/ui';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { classNameOf } from '@/components/classes/class-tiles';
import { Actions } from '@/components/shell/Actions';
import { RowPill } from '@/components/shell/RowPill';
import { useMemberBookingsQuery } from '@/hooks/bookings';
import { formatSlot, joinDetails } from '@/lib/format';
import { BookingSheet, isChangeable } from './BookingSheet';
import { ClassPickerSheet } from './ClassPickerSheet';
import { ConfirmBooking } from './ConfirmBooking';
import type { MemberBooking } from './GiveUpBooking';
import { BOOKING_STATUSES, type NamedMember, nameOf } from './labels';

type BookingsPage = ResponseOf<typeof getMemberBookings>;

function statusPill(
  { status, late, waitlistPosition, session }: OwnBooking,
  now: number,
): PillProps {
  const over = hasEnded(session, now);
  if (late) return { label: 'Cancelled late', tone: 'caution' };
  if (session.status === 'cancelled') return { label: 'Class cancelled' };
  if (status === 'waitlisted')
    return over
      ? { label: 'No space came' }
      : { label: `Position ${waitlistPosition}`, tone: 'caution' };
  if (status === 'booked' && over) return { label: 'Not marked' };
  const tones = { booked: 'good', attended: 'good', noShow: 'bad', cancelled: 'neutral' } as const;
  return { label: BOOKING_STATUSES[status], tone: tones[status] };
}

interface BookingRowsProps extends Pick<BookingsPage, 'bookings' | 'classTypes'> {
  /** Without it, a row opens its class. */
  onPress?: (booking: OwnBooking) => void;
}

function BookingRows({ bookings, classTypes, onPress }: BookingRowsProps): ReactNode {
  const now = useNow();
  if (bookings.length === 0) return <Text tone="secondary">None</Text>;
  return (
    <RowGroup>
      {bookings.map((booking) => (
        <Row
          key={booking.id}
          role={onPress ? 'button' : 'link'}
          title={classNameOf(booking.session, classTypes)}
          detail={formatSlot(booking.session)}
          end={<RowPill {...statusPill(booking, now)} />}
          onPress={() =>
            onPress ? onPress(booking) : router.push(`/classes/${booking.sessionId}`)
          }
        />
      ))}
    </RowGroup>
  );
}

function EarlierPage({ userId, before }: { userId: string; before: string }): ReactNode {
  return (
    <QueryBoundary
      query={useMemberBookingsQuery(userId, before)}
      skeleton={<Skeleton rows={1} height={62} />}
    >
      {(page) => (
        <>
          <BookingRows {...page} />
          <ShowEarlier userId={userId} before={page.next} />
        </>
      )}
    </QueryBoundary>
  );
}

function ShowEarlier({ userId, before }: { userId: string; before: string | null }): ReactNode {
  const [shown, setShown] = useState(false);
  if (!before) return null;
  return shown ? (
    <EarlierPage userId={userId} before={before} />
  ) : (
    <Button label="Show earlier" kind="secondary" compact onPress={() => setShown(true)} />
  );
}

/** A member's upcoming, waiting and past bookings, and the desk's actions on them. */
export function MemberBookings({ member }: { member: NamedMember }): ReactNode {
  const now = useNow();
  const query = useMemberBookingsQuery(member.id);
  const [picking, setPicking] = useState(false);
  const [selected, setSelected] = useState<MemberBooking>();

  function lists({
    bookings,
    classTypes,
    next,
    noShows,
    lateCancellations,
  }: BookingsPage): ReactNode {
    const current = bookings
      .filter((booking) => isChangeable({ booking, session: booking.session }, now))
      .sort((a, b) => a.session.startsAt.localeCompare(b.session.startsAt));
    const waiting = current.filter(({ status }) => status === 'waitlisted');
    const select = (booking: OwnBooking): void =>
      setSelected({
        booking,
        member,
        session: booking.session,
        className: classNameOf(booking.session, classTypes),
      });
    return (
      <>
        <Section title="Upcoming bookings">
          <BookingRows
            bookings={current.filter((each) => !waiting.includes(each))}
            classTypes={classTypes}
            onPress={select}
          />
          <Actions>
            <Button label="Book a class" icon={Plus} compact onPress={() => setPicking(true)} />
          </Actions>
        </Section>
        {waiting.length > 0 && (
          <Section title="Waiting">
            <BookingRows bookings={waiting} classTypes={classTypes} onPress={select} />
          </Section>
        )}
        <Section title="Past and cancelled">
          <Text tone="secondary">
            {joinDetails(
              pluralise(noShows, 'no-show'),
              pluralise(lateCancellations, 'late cancellation'),
            )}
          </Text>
          <BookingRows
            bookings={bookings.filter((each) => !current.includes(each))}
            classTypes={classTypes}
          />
          <ShowEarlier userId={member.id} before={next} />
        </Section>
      </>
    );
  }

  return (
    <>
      <QueryBoundary query={query}>{lists}</QueryBoundary>
      {picking && (
        <ClassPickerSheet title={`Book ${nameOf(member)}`} onClose={() => setPicking(false)}>
          {(picked, onBack) => (
            <ConfirmBooking
              {...picked}
              member={member}
              onBack={onBack}
              onDone={() => setPicking(false)}
            />
          )}
        </ClassPickerSheet>
      )}
      {selected && (
        <BookingSheet
          {...selected}
          link={{ label: 'Open the register', href: `/classes/${selected.session.id}` }}
          onClose={() => setSelected(undefined)}
        />
      )}
    </>
  );
}
