import type { Attendance, RosterEntry } from '@fitness/contract';
import { Segmented, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { toOptions } from '@/forms/fields';
import type { AttendanceMarks } from '@/hooks/attendance';
import { fullNameOf } from './RegisterRow';

const MARKS = toOptions<Attendance>({
  booked: 'Unmarked',
  attended: 'Attended',
  noShow: 'No-show',
});

interface AttendanceControlProps {
  entry: RosterEntry;
  marks: AttendanceMarks;
  /** Nobody is a no-show before the start. */
  started: boolean;
}

export function AttendanceControl({ entry, marks, started }: AttendanceControlProps): ReactNode {
  const { status, error } = marks.markOf(entry);
  return (
    <>
      <Segmented
        label={`Attendance of ${fullNameOf(entry)}`}
        options={MARKS.filter(({ value }) => started || value !== 'noShow')}
        value={status}
        onChange={(tapped) => marks.mark(entry, tapped)}
      />
      {error && (
        <Text variant="small" tone="bad">
          Not saved. {error}
        </Text>
      )}
    </>
  );
}
