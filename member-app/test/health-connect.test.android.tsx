import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { centre, openApp, press } from './support/app';
import { agreeToShare, uploaded } from './support/real-centre';

const EXERCISE = { accessType: 'read', recordType: 'ExerciseSession' };
const run = (day: string, from: string, to: string) => ({
  startTime: `2027-${day}T${from}:00Z`,
  endTime: `2027-${day}T${to}:00Z`,
});
const PAGES = {
  first: { records: [run('03-01', '07:00', '08:40')], pageToken: 'second' },
  second: {
    records: [run('03-01', '07:05', '08:30'), run('03-03', '18:00', '19:00')],
    pageToken: '',
  },
};

let phone: { status: number; granted: object[] };

// The package's own JavaScript runs, over this stand-in for its native module.
const native = {
  getSdkStatus: async () => phone.status,
  initialize: async () => true,
  requestPermission: jest.fn(async (_: object[]) => phone.granted),
  getGrantedPermissions: async () => phone.granted,
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(async (_: string, { pageToken = 'first' }: { pageToken?: 'first' }) => {
    if (phone.granted.length === 0) throw { code: 'PERMISSION_ERROR' };
    return PAGES[pageToken];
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
