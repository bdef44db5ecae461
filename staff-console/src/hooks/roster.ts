import type { IdempotentMutation } from '@fitness/client/react';
import { type Attendance, getRoster, markAttendance } from '@fitness/contract';
import { api } from '@/lib/api';
import { type ApiQuery, useApiMutation, useApiQuery } from '@/lib/query';

export function useRosterQuery(classId: string): ApiQuery<typeof getRoster> {
  return useApiQuery(getRoster, { params: { id: classId } }, { poll: true });
}

export function useMarkAttendanceMutation(bookingId: string): IdempotentMutation<Attendance> {
  return useApiMutation({
    mutationFn: (status, idempotencyKey) =>
      api(markAttendance, { params: { id: bookingId }, body: { status }, idempotencyKey }),
  });
}
