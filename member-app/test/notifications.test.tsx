import {
  addNewsItem,
  type BroadcastTopic,
  type ClassSession,
  collectSamplePushes,
  editClass,
  getConfig,
  getPushReach,
} from '@fitness/contract';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { localPush } from '@/device/local-push';
import { queryClient } from '@/lib/query-client';
import { PUSH_REGISTRATION, queryKeyOf } from '@/lib/query-keys';
import { saveToken } from '@/stores/token';
import { centre, closeApp, openApp, press } from './support/app';
import { phone } from './support/notifications';

const TOMORROW = '2027-03-02T18:00:00Z';

beforeEach(() => phone.reset());

/** The app takes the fake for a real centre, so that it uses the phone's own notifications. */
const openOnPhone: typeof openApp = async (...options) => {
  const signIn = { native: true, web: true };
  const config = { ...(await centre.staff(getConfig)), demo: false, signIn };
  queryClient.setQueryData(queryKeyOf(getConfig), config, { updatedAt: Date.now() + 3_600_000 });
  await openApp(...options);
};

// Testing Library knows the switch's role on iOS only.
const switchOf = (name: string) => screen.getByLabelText(name);
const isOn = (name: string) => switchOf(name).props.value ?? switchOf(name).props.on;

async function turn(name: string, on: boolean) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', on);
}

const expectReach = (topic: BroadcastTopic, devices: number) =>
  waitFor(async () =>
    expect(await centre.staff(getPushReach, { query: { topic } })).toMatchObject({ devices }),
  );

/** Cancels the class, and returns the titles that the phone was then sent. */
async function pushedOnCancelling({ id }: ClassSession, jobsAt: string) {
  await centre.staff(editClass, { params: { id }, body: { status: 'cancelled' } });
  const titles: string[] = [];
  // A broadcast after it marks the end, so that silence can be told from delay.
  await centre.staff(addNewsItem, { body: { kind: 'event', title: 'End', body: 'End' } });
  await centre.setClock(jobsAt);
  await waitFor(async () => {
    const { messages } = await centre.staff(collectSamplePushes, { body: { token: phone.token } });
    titles.push(...messages.map(({ title }) => title));
    expect(titles).toContain('End');
  });
  return titles.filter((title) => title !== 'End');
}

test('the first toggle asks for permission, and a visitor’s topics reach the server', async () => {
  await openOnPhone('/notifications');
  expect(phone.prompts).toBe(0);
  await turn('Offers', true);
  await turn('News', true);
  await expectReach('news', 1);
  await expectReach('offers', 1);
  await turn('Offers', false);
  await expectReach('offers', 0);

  expect(phone.prompts).toBe(1);
  expect([...phone.channels.keys()].sort()).toEqual(
    Platform.OS === 'android' ? ['bookings', 'events', 'news', 'offers', 'reminders'] : [],
  );
  await closeApp();
  await openOnPhone('/notifications');
  await waitFor(() => expect([isOn('News'), isOn('Offers')]).toEqual([true, false]));
});

test('a refused permission reverts the toggle, and leads to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.willAllow = false;
  await openOnPhone('/notifications');
  await turn('News', true);
  await press('Open Settings');

  expect(openSettings).toHaveBeenCalled();
  expect(isOn('News')).toBe(false);
  await expectReach('news', 0);
});

test('a toggle that the server did not save reverts, and says so', async () => {
  await centre.fail({ path: '/api/me/device-token', fault: '500' });
  await openOnPhone('/notifications');
  await turn('News', true);
  await screen.findByText('That wasn’t saved');
  await waitFor(() => expect(isOn('News')).toBe(false));
});

test('a new token is registered with the same topics', async () => {
  await openOnPhone('/notifications');
  await turn('News', true);
  await expectReach('news', 1);
  phone.renewToken('b'.repeat(64));
  await expectReach('news', 2);
});

test('signing in links the device, and a sign-out made offline unlinks it later', async () => {
  const member = await centre.addMember();
  const spin = await centre.addClass({ startsAt: TOMORROW });
  const yoga = await centre.addClass({ name: 'Yoga', startsAt: TOMORROW });
  await Promise.all([member.book(spin), member.book(yoga)]);
  await openOnPhone('/notifications');
  await turn('Events', true);
  await expectReach('events', 1);
  const registered = (token: string | null) =>
    waitFor(() =>
      expect(queryClient.getQueryState([...PUSH_REGISTRATION, token])?.status).toBe('success'),
    );

  await saveToken(member.token);
  router.navigate('/account');
  await screen.findByText('Active');
  await registered(member.token);
  expect(await pushedOnCancelling(spin, '2027-03-01T10:00:00Z')).toEqual(['Cancelled: Spin']);

  await centre.fail({ path: '/api', fault: 'offline' });
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await closeApp();
  await centre.mend();
  await openOnPhone('/account');
  await registered(null);
  expect(await pushedOnCancelling(yoga, '2027-03-01T11:00:00Z')).toEqual([]);
});

test('permission is asked on first joining a waitlist, and not again once refused', async () => {
  phone.willAllow = false;
  const member = await centre.addMember();
  const spin = await centre.addClass({ startsAt: TOMORROW, capacity: 1 });
  await centre.fill(spin, 1);
  await openOnPhone(`/class/${spin.id}`, member);
  await screen.findByRole('button', { name: 'Join waitlist' });
  expect(phone.prompts).toBe(0);
  await press('Join waitlist');
  await screen.findByText('Notifications are off');

  await closeApp();
  await openOnPhone(`/class/${spin.id}`, member);
  await screen.findByText('You’re number 1 on the waitlist');
  expect(phone.prompts).toBe(1);
});

test('a tap that launches the app opens its class, once', async () => {
  const spin = await centre.addClass({ startsAt: TOMORROW });
  phone.tap(`/class/${spin.id}`);
  await openOnPhone('/');
  await screen.findByText('All about Spin.');
  expect(phone.lastTap).toBeNull();
  await press('Back');
  await screen.findByRole('tab', { name: 'Home' });
});

test('a tap opens only the screens that pushes are about', async () => {
  const spin = await centre.addClass({ startsAt: TOMORROW });
  const navigate = jest.spyOn(router, 'navigate');
  await openOnPhone('/account');
  await waitFor(() => expect(phone.isHeard()).toBe(true));
  for (const path of [
    'https://example.com',
    '//example.com',
    '/delete-account',
    '/class/../x',
    7,
  ]) {
    phone.tap(path);
  }
  phone.tap(`/class/${spin.id}`);
  await screen.findByText('All about Spin.');
  expect(navigate.mock.calls).toEqual([[`/class/${spin.id}`]]);
  navigate.mockRestore();
});

test('a push that arrives refreshes the bookings, and opens nothing', async () => {
  const member = await centre.addMember();
  await openOnPhone('/bookings', member);
  await screen.findByText('Nothing booked');
  await waitFor(() => expect(phone.isHeard()).toBe(true));
  // With /live refused, only the push can refresh the list.
  await centre.fail({ path: '/api/live', fault: '409' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const spin = await centre.addClass({ startsAt: TOMORROW });
  await member.book(spin);
  phone.receive(`/class/${spin.id}`);
  await screen.findByText('Spin');
  expect(screen.queryByText('All about Spin.')).toBeNull();
});

test('the demo’s service keeps its token and topics, and shows a fired push as a toast', async () => {
  const spin = await centre.addClass({ startsAt: TOMORROW });
  await openApp('/notifications');
  await turn('Events', true);
  await waitFor(() => expect(localPush.topics).toEqual(['events']));
  expect(await localPush.getToken()).toBe(await localPush.getToken());

  localPush.fire({ id: '1', title: 'New class', body: 'Spin', path: `/class/${spin.id}` });
  fireEvent.press(await screen.findByText('New class'));
  await screen.findByText('All about Spin.');
  expect(phone.prompts).toBe(0);
});
