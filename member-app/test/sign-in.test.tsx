import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { tokenStore } from '@/device/token-store';
import { centre, openApp, press } from './support/app';

test('a refused sign-in leaves a visitor, with the reason', async () => {
  await centre.fail({ path: '/api/auth/apple', fault: '401' });
  await openApp('/sign-in');
  await press(/no membership/i);
  await screen.findByText('Sign-in was refused');
  expect(await tokenStore.read()).toBeNull();
});

test('an unreachable server offers a retry, which returns to Account', async () => {
  await centre.fail({ path: '/api/auth/apple', fault: 'offline' });
  await openApp('/account');
  await press('Sign in');
  await press(/no membership/i);
  await screen.findByText('Couldn’t sign you in');

  await centre.mend();
  await press('Try again');
  await screen.findByText('No membership yet');
  expect(await tokenStore.read()).toEqual(expect.any(String));
});
