import type { Workout } from '@fitness/rules';
import {
  ExerciseSegmentType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  type RecordResult,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { appName } from '@/lib/settings';
import type { HealthSource } from './health-source';

const recordType = 'ExerciseSession';

async function start(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

function toWorkout(record: RecordResult<typeof recordType>): Workout {
  const [start, end] = [Date.parse(record.startTime), Date.parse(record.endTime)];
  const paused = (record.segments ?? [])
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .reduce((sum, pause) => sum + Date.parse(pause.endTime) - Date.parse(pause.startTime), 0);
  return { start, end, duration: end - start - paused };
}

export const phoneHealth: HealthSource = {
  name: 'Health Connect',
  advice: {
    denied: `In Settings, open Health Connect, then App permissions, then ${appName}, and allow Exercise.`,
    unavailable: 'Install or update Health Connect from Google Play, then try again.',
  },
  // Its history starts 30 days before access was first given, and again after a reinstall.
  historyDays: 30,

  async requestAccess() {
    if (await start()) await requestPermission([{ accessType: 'read', recordType }]);
  },

  async readWorkouts(startTime, endTime) {
    if (!(await start())) return 'unavailable';
    const granted = await getGrantedPermissions();
    if (!granted.some((permission) => permission.recordType === recordType)) return 'denied';

    const workouts: Workout[] = [];
    const timeRangeFilter = { operator: 'between' as const, startTime, endTime };
    let pageToken: string | undefined;
    do {
      const page = await readRecords(recordType, { timeRangeFilter, pageToken });
      workouts.push(...page.records.map(toWorkout));
      // The last page's token can be an empty string.
      pageToken = page.pageToken;
    } while (pageToken);
    return workouts;
  },

  openSettings: async () => openHealthConnectSettings(),
};
