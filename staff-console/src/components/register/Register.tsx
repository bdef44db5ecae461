import type { BookingStatus, ClassSession, RosterEntry } from '@fitness/contract';
import { isLive } from '@fitness/rules';
import { momentLabel } from '@fitness/time';
import { type IconComponent, Row, RowGroup, Section, Text } from '@fitness/ui';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { NO_NAME } from '@/lib/format';
import { AttendanceControl } from './AttendanceControl';

interface RegisterProps {
  session: ClassSession;
  bookings: RosterEntry[];
  started: boolean;
}

const MARK_ICONS: Partial<Record<BookingStatus, IconComponent>> = {
  booked: CircleDashed,
  attended: Check,
  noShow: X,
};

const nameOf = ({ name }: RosterEntry): string => name ?? NO_NAME;

function memberRow(entry: RosterEntry, detail?: string): ReactNode {
  return (
    <Row
      key={entry.id}
      title={nameOf(entry)}
      detail={detail}
      onPress={() => router.push(`/members/${entry.userId}`)}
    />
  );
}

function Group({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  return (
    <Section title={title}>
      {rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <Text tone="secondary">Nobody</Text>}
    </Section>
  );
}

export function Register({ session, bookings, started }: RegisterProps): ReactNode {
  const booked = bookings
    .filter((entry) => isLive(entry) && entry.status !== 'waitlisted')
    .sort((a, b) => nameOf(a).localeCompare(nameOf(b), 'en-IE'));
  const waiting = bookings
    .filter(({ status }) => status === 'waitlisted')
    .sort((a, b) => Number(a.waitlistPosition) - Number(b.waitlistPosition));
  const late = bookings.filter((entry) => entry.late);
  return (
    <>
      <Group
        title={`Booked: ${booked.length} of ${session.capacity}`}
        rows={booked.map((entry) =>
          started ? (
            <Row
              key={entry.id}
              title={nameOf(entry)}
              icon={MARK_ICONS[entry.status]}
              danger={entry.status === 'noShow'}
              end={<AttendanceControl entry={entry} name={nameOf(entry)} />}
            />
          ) : (
            memberRow(entry)
          ),
        )}
      />
      {!started && booked.length > 0 && (
        <Text variant="small" tone="secondary">
          You can mark attendance once the class starts.
        </Text>
      )}
      <Group
        title={`Waiting: ${waiting.length}`}
        rows={waiting.map((entry) => memberRow(entry, `Position ${entry.waitlistPosition}`))}
      />
      <Group
        title={`Cancelled late: ${late.length}`}
        rows={late.map((entry) => memberRow(entry, momentLabel(entry.updatedAt)))}
      />
    </>
  );
}
