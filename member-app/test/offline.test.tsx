import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { tokenStore } from '@/device/token-store';
import { CACHE_KEY } from '@/lib/offline-cache';
import { queryClient } from '@/lib/query-client';
import { centre, closeApp, openApp, press } from './support/app';

/** Launches once with a member booked into a class, and returns what that left in the cache. */
async function firstLaunch() {
  const member = await centre.addMember();
  await member.book(await centre.addClass({ startsAt: '2027-03-01T18:00:00Z' }));
  await openApp('/classes', member);
  await screen.findByText('Booked');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await closeApp();
  return (await AsyncStorage.getItem(CACHE_KEY)) ?? '';
}

test.each(['offline', '500', 'timeout'] as const)(
  'the timetable falls back to the cache on %s',
  async (fault) => {
    await firstLaunch();
    await centre.fail({ path: '/api', fault });
    await openApp('/classes');
    await screen.findByText(/^Offline – last updated 09:0\d$/);
    expect(screen.getByRole('link', { name: /Spin/ })).toHaveTextContent(/Booked.*4 left/);
  },
);

test.each([
  ['cut short', (cache: string) => cache.slice(0, cache.length / 2)],
  ['of another format', () => '{"clientState":{"queries":[null]}}'],
  ['of an older shape', (cache: string) => cache.replaceAll('"startsAt"', '"start"')],
  ['with a broken time', (cache: string) => cache.replaceAll('2027-03-01T18', 'teatime')],
])('a cache %s is dropped', async (_, damage) => {
  await AsyncStorage.setItem(CACHE_KEY, damage(await firstLaunch()));
  await centre.fail({ path: '/api', fault: 'offline' });
  await openApp('/classes');
  await screen.findByText('Couldn’t load this');
  await centre.mend();
  await screen.findByText('Spin');
});

test('a cached value that breaks a screen does not lock the member out', async () => {
  const cache = await firstLaunch();
  await AsyncStorage.setItem(CACHE_KEY, cache.replaceAll('"durationMin":45', '"durationMin":9e15'));
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  await centre.fail({ path: '/api', fault: 'offline' });
  await openApp('/account');
  await press('My bookings', 'link');
  await screen.findByText('Something went wrong');
  reported.mockRestore();

  await centre.mend();
  await press('Start again');
  await press('Classes', 'tab');
  await screen.findByText('Booked');
});

test('a member’s cached bookings are not shown once their token is gone', async () => {
  await firstLaunch();
  await tokenStore.erase();
  await centre.fail({ path: '/api', fault: 'offline' });
  await openApp('/classes');
  await screen.findByText('Spin');
  expect(screen.queryByText('Booked')).toBeNull();
});

test('polls that bring no news do not each rewrite the cache', async () => {
  await centre.addClass({ startsAt: '2027-03-01T18:00:00Z' });
  await openApp('/classes');
  await screen.findByText('Spin');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  try {
    await queryClient.refetchQueries();
    const setItem = jest.mocked(AsyncStorage.setItem).mockClear();
    await queryClient.refetchQueries();
    expect(setItem.mock.calls.filter(([key]) => key === CACHE_KEY)).toEqual([]);
  } finally {
    now.mockRestore();
  }
});
