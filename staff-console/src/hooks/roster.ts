import type { IdempotentMutation } from '@fitness/client/react';
import {
  getAttendanceReport,
  getClassMessageReach,
  getRoster,
  type RequestInput,
  sendClassMessage,
} from '@fitness/contract';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { downloadCsv } from '@/lib/download';
import {
  type EndpointQuery,
  type MutationCallbacks,
  useEndpointMutation,
  useEndpointQuery,
} from './endpoint';

export function useRosterQuery(classId: string): EndpointQuery<typeof getRoster> {
  return useEndpointQuery(getRoster, { params: { id: classId } }, { poll: true });
}

export function useClassMessageReachQuery(
  classId: string,
): EndpointQuery<typeof getClassMessageReach> {
  return useEndpointQuery(getClassMessageReach, { params: { id: classId } });
}

export function useClassMessageMutation(
  classId: string,
  callbacks: MutationCallbacks<{ body: string }>,
): IdempotentMutation<{ body: string }> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (body, idempotencyKey) =>
      api(sendClassMessage, { params: { id: classId }, body, idempotencyKey }),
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
