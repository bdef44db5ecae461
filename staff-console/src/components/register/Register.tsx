import { useNow } from '@fitness/client/react';
import type { RosterEntry } from '@fitness/contract';
import { hasEnded, holdsSpace, isLive, spacesLeft } from '@fitness/rules';
import { momentLabel } from '@fitness/time';
import { Button } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { BookingSheet } from '@/components/bookings/BookingSheet';
import { BookMemberSheet } from '@/components/bookings/BookMemberSheet';
import { ConfirmBooking } from '@/components/bookings/ConfirmBooking';
import { byName, type NamedClass, type NamedMember } from '@/components/bookings/labels';
import { Actions } from '@/components/shell/Actions';
import { useIsDesk } from '@/stores/session';
import { BookedList } from './BookedList';
import { CancelledClassList } from './CancelledClassList';
import { ClassMessageSheet } from './ClassMessageSheet';
import { RegisterGroup } from './RegisterGroup';
import { fullNameOf, RegisterRow } from './RegisterRow';

type OpenSheet =
  | { kind: 'message' }
  | { kind: 'book'; noShow?: RosterEntry }
  | { kind: 'admit' | 'options'; entry: RosterEntry };

const memberOf = ({ userId, name }: RosterEntry): NamedMember => ({ id: userId, name });

export function Register({
  bookings,
  ...named
}: NamedClass & { bookings: RosterEntry[] }): ReactNode {
  const { session } = named;
  const now = useNow();
  const isDesk = useIsDesk();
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
  const full = spacesLeft(session) <= 0;
  const onMore = isDesk ? (entry: RosterEntry) => setSheet({ kind: 'options', entry }) : undefined;

  const row = (entry: RosterEntry, detail?: string, end?: ReactNode): ReactNode => (
    <RegisterRow key={entry.id} entry={entry} session={session} detail={detail} onMore={onMore}>
      {end}
    </RegisterRow>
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
        <CancelledClassList
          classId={session.id}
          withPhones={isDesk && !hasEnded(session, now)}
          bookings={bookings}
          row={row}
        />
      ) : (
        <>
          <BookedList session={session} booked={booked} onMore={onMore} />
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
