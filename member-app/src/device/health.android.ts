import type { Workout } from '@fitness/rules';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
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

export const phoneHealth: HealthSource = {
  name: 'Health Connect',
  advice: {
    denied: `In Settings, open Health Connect, then App permissions, then ${appName}, and allow Exercise.`,
    unavailable: 'Install or update Health Connect from Google Play, then try again.',
  },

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
      for (const record of page.records) {
        workouts.push({ start: Date.parse(record.startTime), end: Date.parse(record.endTime) });
      }
      // The last page's token can be an empty string.
      pageToken = page.pageToken;
    } while (pageToken);
    return workouts;
  },

  openSettings: async () => openHealthConnectSettings(),
};
