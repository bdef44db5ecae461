import { getCentre, getMembershipTypes, saveCentre } from '@fitness/contract';
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { centre, closeApp, openApp, press } from './support/app';

const privacyUrl = 'https://example.ie/privacy';

test('Sign in, Account, Activity and Join each open the policy, and Join says why it asks', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await centre.reset({ sample: true });
  const saved = (await centre.staff(getCentre)).centre;
  if (saved) await centre.staff(saveCentre, { body: { ...saved, privacyUrl } });
  const [plan] = (await centre.staff(getMembershipTypes)).membershipTypes;
  const joiner = await centre.addMember('Joiner', { paidUp: false });

  for (const route of ['/sign-in', '/account', '/activity', `/join/${plan?.id}`]) {
    await closeApp();
    openURL.mockClear();
    await openApp(route, route === '/sign-in' ? undefined : joiner);
    await press('Privacy policy', 'link');
    await waitFor(() => expect(openURL).toHaveBeenCalledWith(privacyUrl));
  }
  expect(screen.getByText(/asks for your date of birth to .* phone number to/)).toBeOnTheScreen();
});
