// A real centre: each push goes through the server's own sender and a stand-in for APNs or FCM.
import { deleteAccount, getAccount, getPushReach } from '@fitness/contract';
import type { TestMember } from '@fitness/fake-centre';
import { beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { queryClient } from '@/lib/query-client';
import { PUSH_REGISTRATION } from '@/lib/query-keys';
import { usePushChoices } from '@/stores/push-choices';
import { saveToken } from '@/stores/token';
import { centre, closeApp, openApp, press } from './support/app';
import { type Payload, phone } from './support/notifications';

const TOMORROW = '2027-03-02T18:00:00Z';
const PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';

beforeEach(async () => {
  phone.reset();
  await centre.reset({ realPush: true });
});

const followers = async () =>
  (await centre.staff(getPushReach, { query: { topic: 'news' } })).devices;

const synced = (token: string | null) =>
  waitFor(() =>
    expect(queryClient.getQueryState([...PUSH_REGISTRATION, token])).toMatchObject({
      status: 'success',
      fetchStatus: 'idle',
    }),
  );

async function followNews(member: TestMember) {
  await openApp('/notifications', member);
  fireEvent(await screen.findByLabelText('News'), 'valueChange', true);
  await waitFor(() => expect(usePushChoices.getState().topics).toEqual(['news']));
}

test('a promotion goes from the server to the phone, and a tap opens its class', async () => {
  const [holder, waiter] = [await centre.addMember('Holder'), await centre.addMember()];
  const spin = await centre.addClass({ startsAt: TOMORROW, capacity: 1 });
  const held = await holder.book(spin);
  await waiter.book(spin);
  phone.granted = true;
  await followNews(waiter);
  await closeApp();

  await holder.cancel(held);
  await waitFor(async () => expect(await centre.pushed(PLATFORM)).toHaveLength(1));
  const [payload] = await centre.pushed<Payload>(PLATFORM);
  expect(JSON.stringify(payload)).toContain('You’re in: Spin');
  expect(PLATFORM === 'ios' || phone.channels.has(payload?.channelId ?? '')).toBe(true);

  if (payload) phone.tapPayload(payload);
  await openApp('/');
  await screen.findByText('All about Spin.');
  await screen.findByText('You have a space');
});

test('signing out offline stops the member’s pushes at once, and revokes on reconnecting', async () => {
  const member = await centre.addMember();
  await followNews(member);
  expect([phone.shows('bookings'), phone.shows('reminders')]).toEqual([true, true]);

  await centre.fail({ path: '/api', fault: 'offline' });
  router.navigate('/account');
  await press('Sign out');
  await press('Sign out anyway');
  await screen.findByRole('button', { name: 'Sign in' });
  expect([phone.shows('bookings'), phone.shows('reminders')]).toEqual([false, false]);

  await closeApp();
  await openApp('/account');
  await screen.findByText(/^Offline/);
  expect(phone.shows('bookings')).toBe(false);

  await centre.mend();
  await synced(null);
  await expect(member.call(getAccount)).rejects.toMatchObject({ code: 'unauthorized' });
  // What a visitor may follow comes back.
  expect([phone.shows('news'), await followers()]).toEqual([true, 1]);
});

test('a deleted account’s second phone does not register again, and hands on no switches', async () => {
  const member = await centre.addMember();
  await followNews(member);
  await closeApp();
  await member.call(deleteAccount);

  await openApp('/');
  await screen.findByRole('heading', { name: 'Sign in' });
  await synced(null);
  expect(await followers()).toBe(0);

  const next = await centre.addMember('Next');
  await saveToken(next.token);
  await synced(next.token);
  expect([await followers(), usePushChoices.getState().topics]).toEqual([0, []]);
});
