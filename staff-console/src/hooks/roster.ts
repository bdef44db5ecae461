import type { IdempotentMutation } from '@fitness/client/react';
import { type Attendance, getRoster, markAttendance } from '@fitness/contract';
import { api } from '@/lib/api';
import { type EndpointQuery, useEndpointMutation, useEndpointQuery } from './endpoint';

export function useRosterQuery(classId: string): EndpointQuery<typeof getRoster> {
  return useEndpointQuery(getRoster, { params: { id: classId } }, { poll: true });
}

export function useMarkAttendanceMutation(bookingId: string): IdempotentMutation<Attendance> {
  return useEndpointMutation({
    mutationFn: (status, idempotencyKey) =>
      api(markAttendance, { params: { id: bookingId }, body: { status }, idempotencyKey }),
  });
}
