import { useNow } from '@fitness/client/react';
import type { Attendance, ClassSession, RosterEntry } from '@fitness/contract';
import { attendanceOpensAt, hasStarted } from '@fitness/rules';
import { Button, Segmented, Text } from '@fitness/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { Actions } from '@/components/shell/Actions';
import { toOptions } from '@/forms/fields';
import { useAttendanceMarks } from '@/hooks/attendance';
import { joinDetails } from '@/lib/format';
import { RegisterGroup } from './RegisterGroup';
import { fullNameOf, RegisterRow } from './RegisterRow';

const MARKS = toOptions<Attendance>({
  booked: 'Unmarked',
  attended: 'Attended',
  noShow: 'No-show',
});

interface BookedListProps {
  session: ClassSession;
  booked: RosterEntry[];
  onMore: ((entry: RosterEntry) => void) | undefined;
}

/** Those who hold a space, with their marks once the register opens. */
export function BookedList({ session, booked, onMore }: BookedListProps): ReactNode {
  const now = useNow();
  const { markOf, mark, markAll } = useAttendanceMarks(session.id);
  const canMark = now >= attendanceOpensAt(session);
  const options = MARKS.filter(({ value }) => value !== 'noShow' || hasStarted(session, now));
  const withMark = (status: Attendance): RosterEntry[] =>
    booked.filter((entry) => markOf(entry).status === status);
  const unmarked = withMark('booked');

  const rows = booked.map((entry) => {
    const { status, error } = markOf(entry);
    return (
      <RegisterRow
        key={entry.id}
        entry={entry}
        session={session}
        mark={canMark ? status : undefined}
        onMore={onMore}
      >
        {canMark && (
          <>
            <Segmented
              label={`Attendance of ${fullNameOf(entry)}`}
              options={options}
              value={status}
              onChange={(tapped) => mark(entry, tapped)}
            />
            {error && (
              <Text variant="small" tone="bad">
                {error}
              </Text>
            )}
          </>
        )}
      </RegisterRow>
    );
  });
  const tally = joinDetails(
    `${withMark('attended').length} attended`,
    `${withMark('noShow').length} no-show`,
    `${unmarked.length} unmarked`,
  );
  return (
    <RegisterGroup title={`Booked: ${booked.length} of ${session.capacity}`} rows={rows}>
      {booked.length > 0 && (
        <Text variant="small" tone="secondary">
          {canMark ? tally : 'You can mark attendance from 30 minutes before the start.'}
        </Text>
      )}
      {booked.length > 0 && canMark && (
        <Actions>
          <Button
            label="Mark all present"
            icon={CheckCheck}
            kind="secondary"
            compact
            disabled={unmarked.length === 0}
            onPress={() => markAll(unmarked)}
          />
          {booked.some((entry) => markOf(entry).saving) && (
            <Text variant="small" tone="secondary">
              Saving…
            </Text>
          )}
        </Actions>
      )}
    </RegisterGroup>
  );
}
