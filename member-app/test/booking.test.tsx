import { type ErrorCode, editClass, getOwnBookings } from '@fitness/contract';
import type { Fault } from '@fitness/fake-centre';
import { describe, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { tokenStore } from '@/device/token-store';
import { CACHE_KEY } from '@/lib/offline-cache';
import { invalidate } from '@/lib/query-client';
import { centre, openApp, press } from './support/app';

const TONIGHT = '2027-03-01T18:00:00Z';
const TOMORROW = '2027-03-02T18:00:00Z';

async function openClass() {
  const member = await centre.addMember();
  const spin = await centre.addClass({ startsAt: TONIGHT });
  await openApp(`/class/${spin.id}`, member);
  await screen.findByRole('button', { name: 'Book', disabled: false });
  return member;
}

async function openBooked(route: (bookingId: string) => string) {
  const member = await centre.addMember();
  const spin = await centre.addClass({ startsAt: TONIGHT });
  const later = await centre.addClass({ startsAt: TOMORROW, capacity: 1 });
  await openApp(route((await member.book(spin)).id), member);
  return { member, spin, later };
}

test('a member books from the timetable, changes, and cancels', async () => {
  const member = await centre.addMember();
  await centre.addClass({ startsAt: TONIGHT });
  const later = await centre.addClass({ startsAt: TOMORROW });
  await openApp('/classes', member);

  await press(/Spin/, 'link');
  await press('Book');
  await screen.findByText('You have a space');
  await press('Change');
  await press(/Tomorrow/, 'link');
  await press('Move booking');
  await screen.findByText('Cancel by 16:00 tomorrow, or it is marked late.');
  expect(await centre.reread(later)).toMatchObject({ bookedCount: 1 });

  await press('Cancel');
  await press('Cancel booking');
  await screen.findByRole('button', { name: 'Book' });
  expect(await member.bookings()).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
});

describe('Book', () => {
  test.each<[ErrorCode, string]>([
    ['booking_limit', 'Booking limit reached'],
    ['membership_required', 'Join a membership to book'],
  ])('shows the reason for a 409 %s', async (code, message) => {
    await openClass();
    await centre.fail({ path: '/api/bookings', fault: '409', code });
    await press('Book');
    await screen.findByText(message);
    expect(screen.queryByText('Booked')).toBeNull();
  });

  test.each<[Fault['fault'], string, RegExp]>([
    ['500', 'You are not booked', /Something went wrong on our side\. Try again/],
    ['timeout', 'Couldn’t confirm', /It is safe to try again/],
  ])('changes nothing after a %s, and works when tried again', async (fault, title, detail) => {
    const member = await openClass();
    await centre.fail({ path: '/api/bookings', fault, times: 1 });
    await press('Book');
    await screen.findByText(detail);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(await member.bookings()).toEqual([]);

    await press('Book');
    await screen.findByText('Booked');
  });

  test('goes to Sign in after a 401, without the token or the member’s data', async () => {
    const member = await openClass();
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(CACHE_KEY)).toContain(member.user.id),
    );
    await centre.fail({ path: '/api/bookings', fault: '401' });
    await press('Book');

    await screen.findByRole('heading', { name: 'Sign in' });
    expect(await tokenStore.read()).toBeNull();
    const cache = await AsyncStorage.getItem(CACHE_KEY);
    expect(cache).not.toContain(member.user.id);
    expect(cache).toContain('Spin');
  });

  test('is not offered while the member’s bookings cannot be read', async () => {
    const member = await centre.addMember();
    const spin = await centre.addClass({ startsAt: TONIGHT });
    await centre.fail({ path: '/api/me/bookings', fault: '500' });
    await openApp(`/class/${spin.id}`, member);
    await screen.findByText('Couldn’t check your bookings');
    expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  });
});

test('a change to a class that just filled leaves the booking alone', async () => {
  const { member, spin, later } = await openBooked((id) => `/change/${id}`);
  await press(/Tomorrow/, 'link');
  await centre.fill(later, 1);
  await press('Move booking');
  await screen.findByText('Session just filled');
  expect(screen.getByText('Your booking has not moved.')).toBeOnTheScreen();
  expect(await member.bookings()).toMatchObject([{ sessionId: spin.id, status: 'booked' }]);
});

describe('My bookings', () => {
  test('keeps a booking whose cancellation met a 500', async () => {
    await openBooked(() => '/bookings');
    await centre.fail({ path: '/api/bookings', fault: '500' });
    await press(/^Cancel: Spin/);
    await press('Cancel booking');
    await screen.findByText('Your booking was not cancelled');
    expect(screen.getByText('Booked')).toBeOnTheScreen();
  });

  test('moves a started class to Past, with Cancel disabled and the reason', async () => {
    await openBooked(() => '/bookings');
    await centre.setClock('2027-03-01T18:05:00Z');
    await screen.findByText('Nothing booked');
    await press('Past', 'tab');
    await screen.findByText('This class has already started');
    expect(screen.getByRole('button', { name: /^Cancel: Spin/ })).toBeDisabled();
  });

  test('keeps a class that the centre cancelled in sight', async () => {
    const { spin } = await openBooked(() => '/bookings');
    await centre.staff(editClass, { params: { id: spin.id }, body: { status: 'cancelled' } });
    await screen.findByText('Class cancelled');
    expect(screen.queryByRole('button', { name: /^Cancel/ })).toBeNull();
  });

  test('shows earlier bookings a page at a time', async () => {
    const member = await centre.addMember();
    const spin = await centre.addClass({ startsAt: TONIGHT });
    for (let count = 0; count < 41; count++) await member.cancel(await member.book(spin));
    await openApp('/bookings', member);
    await press('Past', 'tab');
    for (const shown of [40, 41]) {
      await screen.findByRole('button', { name: 'Show earlier', busy: false });
      await centre.fail({ path: '/api/me/bookings', fault: 'late-answer', ms: 500, times: 1 });
      await press('Show earlier');
      // As `/live` does when a booking changes.
      void invalidate(getOwnBookings);
      await waitFor(() => expect(screen.getAllByText('Cancelled')).toHaveLength(shown));
    }
    expect(screen.queryByText('Show earlier')).toBeNull();
  });

  test('shows a failed load as a failure, never as no bookings', async () => {
    await centre.fail({ path: '/api/me/bookings', fault: '500' });
    await openBooked(() => '/bookings');
    await screen.findByText('Couldn’t load this');
    expect(screen.queryByText('Nothing booked')).toBeNull();
    await centre.mend();
    await screen.findByText('Booked');
  });
});
