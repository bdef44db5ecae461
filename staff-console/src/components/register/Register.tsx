import { useNow } from '@fitness/client/react';
import type { RosterEntry } from '@fitness/contract';
import {
  attendanceOpensAt,
  hasEnded,
  hasStarted,
  holdsSpace,
  isLive,
  spacesLeft,
} from '@fitness/rules';
import { momentLabel } from '@fitness/time';
import { Button, Text } from '@fitness/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';
import { BookingSheet } from '@/components/bookings/BookingSheet';
import { BookMemberSheet } from '@/components/bookings/BookMemberSheet';
import { ConfirmBooking } from '@/components/bookings/ConfirmBooking';
import {
  BOOKING_STATUSES,
  type NamedClass,
  type NamedMember,
  nameOf,
} from '@/components/bookings/labels';
import { Actions } from '@/components/shell/Actions';
import { useAttendanceMarks } from '@/hooks/attendance';
import { joinDetails } from '@/lib/format';
import { useIsDesk } from '@/stores/session';
import { AttendanceControl } from './AttendanceControl';
import { ClassMessageSheet } from './ClassMessageSheet';
import { RegisterGroup } from './RegisterGroup';
import { fullNameOf, RegisterRow } from './RegisterRow';

type OpenSheet =
  | { kind: 'message' }
  | { kind: 'book'; noShow?: RosterEntry }
  | { kind: 'admit' | 'options'; entry: RosterEntry };

const memberOf = ({ userId, name }: RosterEntry): NamedMember => ({ id: userId, name });
const byName = (a: RosterEntry, b: RosterEntry): number =>
  nameOf(a).localeCompare(nameOf(b), 'en-IE');

interface CancelledClassListProps {
  bookings: RosterEntry[];
  row: (entry: RosterEntry, detail: string) => ReactNode;
}

/** Each member once, by their last booking. Late cancellations are listed apart. */
function CancelledClassList({ bookings, row }: CancelledClassListProps): ReactNode {
  const latest = new Map(bookings.map((entry) => [entry.userId, entry]));
  const rows = [...latest.values()]
    .filter(({ late }) => !late)
    .sort((a, b) => Number(!a.cancelledFrom) - Number(!b.cancelledFrom) || byName(a, b))
    .map((entry) =>
      row(
        entry,
        entry.cancelledFrom
          ? `${BOOKING_STATUSES[entry.cancelledFrom]} until the class was cancelled`
          : `Cancelled ${momentLabel(entry.updatedAt)}`,
      ),
    );
  return <RegisterGroup title="Who had booked" rows={rows} />;
}

export function Register({
  bookings,
  ...named
}: NamedClass & { bookings: RosterEntry[] }): ReactNode {
  const { session } = named;
  const now = useNow();
  const isDesk = useIsDesk();
  const marks = useAttendanceMarks(session.id);
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);

  const booked = bookings.filter(holdsSpace).sort(byName);
  const waiting = bookings
    .filter(({ status }) => status === 'waitlisted')
    .sort((a, b) => Number(a.waitlistPosition) - Number(b.waitlistPosition));
  const released = bookings.filter((entry) => entry.released && entry.status === 'noShow');
  const late = bookings.filter((entry) => entry.late);

  const cancelled = session.status === 'cancelled';
  const canBook = isDesk && !cancelled && !hasEnded(session, now);
  const canMark = now >= attendanceOpensAt(session);
  const full = spacesLeft(session) <= 0;
  const withMark = (status: string): RosterEntry[] =>
    booked.filter((entry) => marks.markOf(entry).status === status);
  const unmarked = withMark('booked');
  const saving = booked.filter((entry) => marks.markOf(entry).saving).length;

  const row = (entry: RosterEntry, detail?: string, end?: ReactNode): ReactNode => (
    <RegisterRow
      key={entry.id}
      entry={entry}
      detail={detail}
      onMore={isDesk ? () => setSheet({ kind: 'options', entry }) : undefined}
    >
      {end}
    </RegisterRow>
  );
  const bookedRow = (entry: RosterEntry): ReactNode =>
    row(
      entry,
      undefined,
      canMark && (
        <AttendanceControl entry={entry} marks={marks} started={hasStarted(session, now)} />
      ),
    );
  const waitingRow = (entry: RosterEntry): ReactNode =>
    row(
      entry,
      `Position ${entry.waitlistPosition}`,
      canBook && (!full || booked.some(({ status }) => status === 'noShow')) && (
        <Button
          label="Admit"
          aria-label={`Admit ${fullNameOf(entry)}`}
          kind="secondary"
          compact
          onPress={() => setSheet({ kind: 'admit', entry })}
        />
      ),
    );

  return (
    <>
      {isDesk && (
        <Actions>
          {canBook && (
            <Button label="Book a member" compact onPress={() => setSheet({ kind: 'book' })} />
          )}
          {bookings.some((entry) => isLive(entry) || entry.cancelledFrom) && (
            <Button
              label="Message class"
              kind="secondary"
              compact
              onPress={() => setSheet({ kind: 'message' })}
            />
          )}
        </Actions>
      )}
      {cancelled ? (
        <CancelledClassList bookings={bookings} row={row} />
      ) : (
        <>
          <RegisterGroup
            title={`Booked: ${booked.length} of ${session.capacity}`}
            rows={booked.map(bookedRow)}
          >
            {booked.length > 0 && (
              <Text variant="small" tone="secondary">
                {canMark
                  ? joinDetails(
                      `${withMark('attended').length} attended`,
                      `${withMark('noShow').length} no-show`,
                      `${unmarked.length} unmarked`,
                      saving > 0 && 'Saving…',
                    )
                  : 'You can mark attendance from 30 minutes before the start.'}
              </Text>
            )}
            {canMark && booked.length > 0 && (
              <Actions>
                <Button
                  label="Mark all present"
                  icon={CheckCheck}
                  kind="secondary"
                  compact
                  disabled={unmarked.length === 0}
                  onPress={() => marks.markAll(unmarked)}
                />
              </Actions>
            )}
          </RegisterGroup>
          <RegisterGroup title={`Waiting: ${waiting.length}`} rows={waiting.map(waitingRow)} />
        </>
      )}
      {released.length > 0 && (
        <RegisterGroup
          title={`No-show, space given away: ${released.length}`}
          rows={released.map((entry) => row(entry))}
        />
      )}
      {late.length > 0 && (
        <RegisterGroup
          title={`Cancelled late: ${late.length}`}
          rows={late.map((entry) => row(entry, momentLabel(entry.updatedAt)))}
        />
      )}

      {sheet?.kind === 'message' && <ClassMessageSheet {...named} onClose={close} />}
      {sheet?.kind === 'book' && (
        <BookMemberSheet {...named} noShow={sheet.noShow} waiting={waiting} onClose={close} />
      )}
      {sheet?.kind === 'admit' && (
        <ConfirmBooking {...named} member={memberOf(sheet.entry)} onBack={close} onDone={close} />
      )}
      {sheet?.kind === 'options' && (
        <BookingSheet
          {...named}
          booking={sheet.entry}
          onGiveAway={
            full && sheet.entry.status === 'noShow'
              ? () => setSheet({ kind: 'book', noShow: sheet.entry })
              : undefined
          }
          member={memberOf(sheet.entry)}
          link={{ label: 'Open their page', href: `/members/${sheet.entry.userId}` }}
          onClose={close}
        />
      )}
    </>
  );
}
