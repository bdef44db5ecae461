import { type Attendance, markAttendance, type RosterEntry } from '@fitness/contract';
import { Segmented } from '@fitness/ui';
import type { ReactNode } from 'react';
import { choicesOf } from '@/forms/fields';
import { useStaffWrite } from '@/hooks/useStaffWrite';
import { call } from '@/lib/api';

const MARKS = choicesOf<Attendance>({
  booked: 'Not marked',
  attended: 'Attended',
  noShow: 'No-show',
});

export function Marks({ entry, name }: { entry: RosterEntry; name: string }): ReactNode {
  const mark = useStaffWrite({
    mutationFn: (status: Attendance, idempotencyKey) =>
      call(markAttendance, { params: { id: entry.id }, body: { status }, idempotencyKey }),
  });
  return (
    <Segmented
      label={`Attendance of ${name}`}
      options={MARKS}
      value={entry.status as Attendance}
      onChange={mark.mutate}
    />
  );
}
