/** @jest-environment ./test/support/real-centre-environment.ts */
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';
import { closeApp, openApp, press } from './support/app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('@/lib/settings', () => ({ apiUrl: `${process.env.REAL_SERVER_URL}/api` }));

const browser = jest.mocked(openAuthSessionAsync);

/** Submits the first form on the stand-in's page, and returns the link on the server's page. */
async function agreeAt(url: string): Promise<string> {
  const [form = ''] = (await axios.get<string>(url)).data.split('</form>');
  const fields = [...form.matchAll(/name="(\w+)" value="(.*?)"/g)].map(
    ([, name, value = '']) => `${name}=${encodeURIComponent(value.replaceAll('&quot;', '"'))}`,
  );
  const action = /action="(.*?)"/.exec(form)?.[1] ?? '';
  const page = (await axios.post<string>(action, fields.join('&'))).data;
  return /<a href="(.*?)">Open the app/.exec(page)?.[1]?.replaceAll('&amp;', '&') ?? '';
}

test('closing the browser leaves a visitor, and a second try signs in', async () => {
  await openApp('/sign-in');
  browser.mockResolvedValueOnce({ type: 'dismiss' } as never);
  await press('Sign in with Apple');
  await screen.findByText('Sign-in cancelled');
  expect(browser).toHaveBeenCalledWith(expect.any(String), 'sportscentre://sign-in');

  browser.mockImplementationOnce(async (url) => ({ type: 'success', url: await agreeAt(url) }));
  await press('Sign in with Apple');
  await screen.findByText('Siobhán O’Neill');
});

test('an app that was ended behind the browser finishes from the link, where it left off', async () => {
  const opened = new Promise<string>((resolve) => {
    browser.mockImplementationOnce((url) => new Promise(() => resolve(url)));
  });
  await openApp('/delete-account');
  await press('Sign in');
  await press('Sign in with Apple');
  const link = await agreeAt(await opened);
  await closeApp();

  await openApp(link.replace('sportscentre:/', ''));
  await screen.findByRole('button', { name: 'Delete my account' });
});
