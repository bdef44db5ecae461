import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { useHealthLink } from '@/stores/health-link';
import { centre, closeApp, openApp, press } from './support/app';
import { agreeToShare, uploaded } from './support/real-centre';

const EXERCISE = { accessType: 'read', recordType: 'ExerciseSession' };
const run = (day: string, from: string, to: string) => ({
  startTime: `2027-${day}T${from}:00Z`,
  endTime: `2027-${day}T${to}:00Z`,
});
const pages = () => ({
  first: { records: [run('03-01', '07:00', '08:40')], pageToken: 'second' },
  second: {
    records: [run('03-01', '07:05', '08:30'), run('03-03', '18:00', '19:00')],
    pageToken: '',
  },
});

let phone: { status: number; granted: object[]; records?: object[] };

// The package's own JavaScript runs, over this stand-in for its native module.
const native = {
  getSdkStatus: async () => phone.status,
  initialize: async () => true,
  requestPermission: jest.fn(async (_: object[]) => phone.granted),
  getGrantedPermissions: async () => phone.granted,
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(async (_: string, { pageToken = 'first' }: { pageToken?: 'first' }) => {
    if (phone.granted.length === 0) throw { code: 'PERMISSION_ERROR' };
    return phone.records ? { records: phone.records } : pages()[pageToken];
  }),
};
NativeModules.HealthConnect = native;

beforeEach(() => centre.reset({ now: '2027-03-04T12:00:00Z' }));

async function connect(state: typeof phone) {
  phone = state;
  const member = await centre.addMember();
  await openApp('/activity', member);
  await press('Connect health');
  return member;
}

test('check 11: every page is read, and a duplicate counts once', async () => {
  const member = await connect({ status: 3, granted: [EXERCISE] });
  await screen.findByText('160/150');
  expect(native.requestPermission).toHaveBeenLastCalledWith([EXERCISE]);
  expect(native.readRecords.mock.calls[0]?.[1]).toMatchObject({
    timeRangeFilter: { operator: 'between', startTime: '2026-12-14T00:00:00.000Z' },
  });

  await agreeToShare();
  await waitFor(async () =>
    expect(await uploaded(member)).toMatchObject([
      { activeMinutes: 160, workouts: 2, badges: ['Goal met'] },
    ]),
  );
});

test('check 10: a refusal gets the guidance and uploads nothing, until access is given', async () => {
  const member = await connect({ status: 3, granted: [] });
  await screen.findByText(/^In Settings, open Health Connect/);
  await agreeToShare();
  await press('Open Settings');
  await waitFor(() => expect(native.openHealthConnectSettings).toHaveBeenCalled());
  expect(await uploaded(member)).toEqual([]);

  phone.granted = [EXERCISE];
  await press('Try again');
  await screen.findByText('160/150');
  await waitFor(async () => expect(await uploaded(member)).toHaveLength(1));
});

test('a phone whose Health Connect needs an update is told so', async () => {
  await connect({ status: 2, granted: [] });
  await screen.findByText(/^Install or update Health Connect/);
});

test('a pause does not count, and a rest between sets does', async () => {
  const segments = [
    { ...run('03-01', '07:10', '07:35'), segmentType: 39 },
    { ...run('03-01', '07:40', '07:45'), segmentType: 44 },
  ];
  const records = [{ ...run('03-01', '07:00', '08:00'), segments }];
  await connect({ status: 3, granted: [EXERCISE], records });
  await screen.findByText('35/150');
});

test('a corrected or deleted workout lowers its week, and unreadable history does not', async () => {
  const old = run('01-14', '07:00', '07:20');
  const records = [old, run('02-23', '07:00', '08:00'), run('03-01', '07:00', '17:00')];
  const member = await connect({ status: 3, granted: [EXERCISE], records });
  const stored = async () => (await uploaded(member)).map(({ activeMinutes }) => activeMinutes);
  await screen.findByText('600/150');
  await agreeToShare();
  await waitFor(async () => expect(await stored()).toEqual([20, 60, 600]));
  await waitFor(() => expect(useHealthLink.getState().uploaded).toHaveLength(3));

  await closeApp();
  phone.records = [run('03-01', '07:00', '07:30')];
  await openApp('/activity');
  await waitFor(async () => expect(await stored()).toEqual([20, 0, 30]));
});
