import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { NativeModules } from 'react-native';
import { centre, openApp, press } from './support/app';
import { agreeToShare, uploaded } from './support/real-centre';

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  openSettings: jest.fn(),
}));

type Callback = (error: object | null, answer?: unknown) => void;
const answers = (answer: unknown) => jest.fn((_: object, done: Callback) => done(null, answer));

function stockHealthKit(samples: object[], anchored: object[]) {
  NativeModules.AppleHealthKit = {
    isAvailable: (done: Callback) => done(null, true),
    initHealthKit: answers(true),
    getSamples: answers(samples),
    getAnchoredWorkouts: answers({ anchor: 'YnBsaXN0', data: anchored }),
  };
  return NativeModules.AppleHealthKit;
}

const sample = (id: string, day: number, from: string, to: string) => ({
  id,
  start: `2027-06-${day}T${from}:00.000+0100`,
  end: `2027-06-${day}T${to}:00.000+0100`,
  sourceId: 'com.apple.health',
});

// A Thursday in summer, when Monday 00:10 in Dublin is still Sunday in UTC.
beforeEach(() => centre.reset({ now: '2027-06-17T12:00:00Z' }));

test('check 11: 160 minutes meet the goal, and only the totals leave the phone', async () => {
  const paused = sample('paused', 14, '00:10', '02:10');
  const copy = sample('copy', 14, '00:15', '01:00');
  const healthKit = stockHealthKit(
    [sample('no-metadata', 16, '18:00', '19:00'), copy, paused],
    [
      { ...copy, duration: 45 * 60 },
      { ...paused, duration: 100 * 60 },
    ],
  );
  const member = await centre.addMember();
  await openApp('/activity', member);
  await press('Connect health');

  await screen.findByText('160/150');
  expect(screen.getAllByText('Earned')).toHaveLength(1);
  expect(healthKit.initHealthKit.mock.calls[0][0].permissions).toEqual({
    read: ['Workout'],
    write: [],
  });
  expect(healthKit.getSamples.mock.calls[0][0]).toEqual({
    type: 'Workout',
    startDate: '2027-03-28T23:00:00.000Z',
    endDate: expect.stringMatching(/^2027-06-17T.*\.\d{3}Z$/),
  });
  expect(await uploaded(member)).toEqual([]);
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(saved)).not.toContain('activeMinutes');

  await agreeToShare();
  const week = { weekStart: '2027-06-14', activeMinutes: 160, workouts: 2, goalMinutes: 150 };
  await waitFor(async () =>
    expect(await uploaded(member)).toEqual([{ ...week, badges: ['Goal met'] }]),
  );
});

test('check 10: a refusal looks like no workouts, and gets the guidance', async () => {
  stockHealthKit([], []);
  const member = await centre.addMember();
  await openApp('/activity', member);
  await press('Connect health');
  await screen.findByText(/access may be off\. In Settings, open Privacy & Security/);

  await agreeToShare();
  await press('Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(await uploaded(member)).toEqual([]);
});

test('a read that fails is not shown as a week without exercise', async () => {
  const healthKit = stockHealthKit([sample('run', 15, '07:00', '07:30')], []);
  healthKit.getSamples.mockImplementationOnce((_: object, done: Callback) =>
    done({ message: 'Protected health data is inaccessible' }),
  );
  await openApp('/activity', await centre.addMember());
  await press('Connect health');
  await screen.findByText('Couldn’t read your workouts');
  await press('Try again');
  await screen.findByText('30/150');
});
