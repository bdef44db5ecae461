import { openSettings } from 'expo-linking';
import { NativeModules } from 'react-native';
import { appName } from '@/lib/settings';
import type { HealthSource } from './health-source';

interface Sample {
  id: string;
  start: string;
  end: string;
  /** Seconds, without pauses. */
  duration?: number;
}

interface HealthKitResults {
  isAvailable: boolean;
  initHealthKit: boolean;
  getAnchoredWorkouts: { data: Sample[] };
  getSamples: Sample[];
}

/** react-native-health's own exports are undefined on the New Architecture, but its module works. */
function callHealthKit<Method extends keyof HealthKitResults>(
  method: Method,
  ...options: object[]
): Promise<HealthKitResults[Method]> {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[method](
      ...options,
      (error: unknown, result: HealthKitResults[Method]) =>
        error ? reject(new Error('HealthKit failed', { cause: error })) : resolve(result),
    );
  });
}

/** HealthKit writes offsets as `+0100`, which is not a form that `Date` promises to read. */
function parseTime(text: string): number {
  return Date.parse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
}

export const phoneHealth: HealthSource = {
  name: 'Apple Health',
  advice: {
    denied: `In Settings, open Privacy & Security, then Health, then ${appName}, and turn on Workouts.`,
    unavailable: 'This device has no Health app. Connect on your iPhone instead.',
  },

  async requestAccess() {
    if (await callHealthKit('isAvailable')) {
      await callHealthKit('initHealthKit', { permissions: { read: ['Workout'], write: [] } });
    }
  },

  async readWorkouts(startDate, endDate) {
    if (!(await callHealthKit('isAvailable'))) return 'unavailable';
    // The first query has no durations. The second skips any workout that has no metadata.
    const [all, timed] = await Promise.all([
      callHealthKit('getSamples', { type: 'Workout', startDate, endDate }),
      callHealthKit('getAnchoredWorkouts', { startDate, endDate }),
    ]);
    const byId = new Map([...all, ...timed.data].map((sample) => [sample.id, sample]));
    return [...byId.values()].map(({ start, end, duration }) => ({
      start: parseTime(start),
      end: parseTime(end),
      duration: duration === undefined ? undefined : duration * 1000,
    }));
  },

  openSettings,
};
