import type { Attendance, RosterEntry } from '@fitness/contract';
import { Segmented } from '@fitness/ui';
import type { ReactNode } from 'react';
import { toOptions } from '@/forms/fields';
import { useMarkAttendanceMutation } from '@/hooks/roster';

const MARKS = toOptions<Attendance>({
  booked: 'Not marked',
  attended: 'Attended',
  noShow: 'No-show',
});

export function AttendanceControl({
  entry,
  name,
}: {
  entry: RosterEntry;
  name: string;
}): ReactNode {
  const mark = useMarkAttendanceMutation(entry.id);
  return (
    <Segmented
      label={`Attendance of ${name}`}
      options={MARKS}
      value={entry.status as Attendance}
      onChange={mark.mutate}
    />
  );
}
