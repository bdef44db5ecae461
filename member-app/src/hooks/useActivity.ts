import { serverNow } from '@fitness/client/react';
import type { WeekTotals } from '@fitness/contract';
import { startOfDay, toInstant, weeklyTotals, weekStartOf } from '@fitness/rules';
import { skipToken, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { phoneHealth } from '@/device/health';
import { fakeHealth } from '@/device/health-fake';
import type { HealthRefusal, HealthSource } from '@/device/health-source';
import { uploadIfAgreed } from '@/lib/activity-upload';
import { HEALTH_READING } from '@/lib/query-keys';
import { useHealthLink } from '@/stores/health-link';
import { useConfig } from './useConfig';

export const WEEKS_READ = 12;

/** The weeks that hold a workout, or why they could not be read. */
export type HealthReading = WeekTotals[] | HealthRefusal;

async function readWeeks(source: HealthSource): Promise<HealthReading> {
  const now = serverNow();
  const first = weekStartOf(now, WEEKS_READ - 1);
  const workouts = await source.readWorkouts(startOfDay(first), toInstant(now));
  if (typeof workouts === 'string') return workouts;
  // A workout that only ends inside the range would pass for the whole of the week before.
  const weeks = weeklyTotals(workouts).filter(({ weekStart }) => weekStart >= first);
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

/** Reads the health store whenever the screen comes into view. The reading is never saved. */
export function useActivity(): Activity {
  const config = useConfig().data;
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
