import type { IdempotentMutation } from '@fitness/client/react';
import {
  type Attendance,
  getAttendanceReport,
  getRoster,
  markAttendance,
  type RequestInput,
} from '@fitness/contract';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { downloadCsv } from '@/lib/download';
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

export function useAttendanceReportMutation(): UseMutationResult<
  void,
  Error,
  RequestInput<typeof getAttendanceReport, 'query'>
> {
  return useMutation({
    mutationFn: async (query) => downloadCsv(await api(getAttendanceReport, { query })),
  });
}
