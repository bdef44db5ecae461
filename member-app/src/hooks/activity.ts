import { serverNow } from '@fitness/client/react';
import {
  deleteActivityWeeks,
  getActivityWeeks,
  HttpError,
  uploadActivityWeeks,
  type WeekTotals,
} from '@fitness/contract';
import { reportedWeeks, weekStartOf } from '@fitness/rules';
import { DAY, startOfDay, toInstant } from '@fitness/time';
import { toast } from '@fitness/ui';
import { skipToken, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { create } from 'zustand';
import { phoneHealth } from '@/device/health';
import { fakeHealth } from '@/device/health-fake';
import type { HealthAccessError, HealthSource } from '@/device/health-source';
import { call } from '@/lib/api';
import { invalidate } from '@/lib/query-client';
import { HEALTH_READING } from '@/lib/query-keys';
import { createSerialQueue } from '@/lib/serial-queue';
import { setHealthLink, useHealthLink } from '@/stores/health-link';
import { useConfigQuery } from './config';
import {
  type EndpointQuery,
  type OnlineMutation,
  useEndpointQuery,
  useOnlineMutation,
} from './endpoint';

export const WEEKS_READ = 12;

/** The weeks that this phone can report, or why they could not be read. */
export type HealthReading = WeekTotals[] | HealthAccessError;

export const useUploadFailed = create<boolean>(() => false);

/** One request at a time, so that an upload in flight cannot land after the deletion. */
const enqueue = createSerialQueue();

/** The only way that health data leaves the phone. Without consent it does nothing. */
export function uploadIfAgreed(weeks: WeekTotals[]): Promise<void> {
  return enqueue(async () => {
    const agreed = useHealthLink.getState();
    if (agreed.link !== 'sharing' || weeks.length === 0) return;
    const error = await call(uploadActivityWeeks, {
      body: { weeks, consent: agreed.consentUnsent },
    }).then(
      () => undefined,
      (failure: Error) => failure,
    );
    // The member may have changed the switch, or signed out, meanwhile.
    if (useHealthLink.getState() !== agreed) return;
    const withdrawn = error instanceof HttpError && error.code === 'consent_withdrawn';
    useUploadFailed.setState(!!error && !withdrawn);
    if (withdrawn) {
      setHealthLink('linked');
      toast.info('Sharing is off', 'Your weekly totals were deleted from another device.');
    } else if (!error) {
      const uploaded = weeks.filter((week) => week.workouts > 0).map((week) => week.weekStart);
      useHealthLink.setState({ consentUnsent: undefined, uploaded });
    }
    void invalidate(getActivityWeeks);
  });
}

export function useUploadedWeeksQuery(): EndpointQuery<typeof getActivityWeeks> {
  return useEndpointQuery(getActivityWeeks);
}

export function useDeleteUploadedWeeksMutation(): OnlineMutation<void> {
  return useOnlineMutation({
    mutationFn: async () => {
      await enqueue(() => call(deleteActivityWeeks));
      await invalidate(getActivityWeeks);
    },
    onSuccess: () => toast.success('Your uploaded totals are deleted'),
    onError: () => toast.error('Couldn’t delete your totals', 'No more will be uploaded.'),
  });
}

async function readWeeks(source: HealthSource): Promise<HealthReading> {
  const now = serverNow();
  const firstWeek = weekStartOf(now, WEEKS_READ - 1);
  const workouts = await source.readWorkouts(startOfDay(firstWeek), toInstant(now));
  if (typeof workouts === 'string') return workouts;
  const weeks = reportedWeeks({
    workouts,
    firstWeek,
    readableFrom: now - (source.historyDays ?? Infinity) * DAY,
    uploaded: useHealthLink.getState().uploaded ?? [],
  });
  void uploadIfAgreed(weeks);
  return weeks;
}

export interface Activity {
  /** Undefined in a real centre's web app, and until it is known which kind of centre this is. */
  source: HealthSource | undefined;
  linked: boolean;
  reading: UseQueryResult<HealthReading>;
  refresh: () => Promise<unknown>;
}

/** Queries the health store whenever the screen comes into view. The reading is never saved. */
export function useActivity(): Activity {
  const config = useConfigQuery().data;
  const source = config && (config.demo ? fakeHealth : phoneHealth);
  const linked = useHealthLink(({ link }) => link !== 'off');
  const reading = useQuery({
    queryKey: HEALTH_READING,
    queryFn: source && linked ? () => readWeeks(source) : skipToken,
    subscribed: useIsFocused(),
    staleTime: 0,
  });
  return { source, linked, reading, refresh: async () => reading.isEnabled && reading.refetch() };
}
