import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { tokenStore } from '@/device/token-store';
import { CACHE_KEY } from '@/lib/offline-cache';
import { centre, openApp, press } from './support/app';

test('signing out takes the token and the member’s data off the phone', async () => {
  const member = await centre.addMember('Aoife Byrne');
  await openApp('/account', member);
  await screen.findByText('Active');
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('Aoife Byrne'));

  await press('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await tokenStore.read()).toBeNull();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(CACHE_KEY)).not.toContain(member.user.id),
  );
  await waitFor(() => expect(member.bookings()).rejects.toMatchObject({ code: 'unauthorized' }));
});
